import type { Row, Store as TinyStore, Value as TinyValue } from 'tinybase/store';
import type { Table, TableDefinition, Value, ValueDefinition } from './definitions';
import type { UndoLog } from './undo';

/**
 * TinyBase copies on every read. Snapshots, by definition, make reads free and let callers tell
 * by identity that nothing has changed.
 */
export type Snapshots = Map<TableDefinition | ValueDefinition, unknown>;

function snapshotOf<T>(
  snapshots: Snapshots,
  key: TableDefinition | ValueDefinition,
  read: () => T,
): T {
  if (!snapshots.has(key)) snapshots.set(key, read());
  return snapshots.get(key) as T;
}

// Writes pass their schema first, so that nothing is stored which the next start would refuse.

export function tableInMemory(
  tiny: TinyStore,
  snapshots: Snapshots,
  undoLog: UndoLog,
  name: string,
  definition: TableDefinition,
): Table<string, object> {
  const read = (): Map<string, object> =>
    new Map(tiny.getRowIds(name).map((id) => [id, tiny.getRow(name, id)]));
  const all = (): Map<string, object> => snapshotOf(snapshots, definition, read);
  const put = (id: string, row?: Row): unknown =>
    row ? tiny.setRow(name, id, row) : tiny.delRow(name, id);
  const readOne = (id: string): Row | undefined =>
    tiny.hasRow(name, id) ? tiny.getRow(name, id) : undefined;
  function write(id: string, row?: Row): void {
    const old = readOne(id);
    undoLog.push(() => put(id, old));
    put(id, row);
    snapshots.delete(definition);
  }
  return {
    all,
    // Between the writes of one change, a new snapshot for each read would take quadratic time.
    get: (id) => (undoLog.length > 0 ? readOne(id) : all().get(id)),
    ids: () => tiny.getRowIds(name),
    set: (id, row) => write(definition.id.parse(id), definition.row.parse(row) as Row),
    delete: (id) => write(id),
  };
}

export function valueInMemory(
  tiny: TinyStore,
  snapshots: Snapshots,
  undoLog: UndoLog,
  name: string,
  definition: ValueDefinition,
): Value<unknown> {
  const read = (): unknown => (tiny.hasValue(name) ? tiny.getValue(name) : definition.initial);
  return {
    get: () => snapshotOf(snapshots, definition, read),
    set(value) {
      const old = tiny.getValue(name);
      undoLog.push(() => (old === undefined ? tiny.delValue(name) : tiny.setValue(name, old)));
      tiny.setValue(name, definition.schema.parse(value) as TinyValue);
      snapshots.delete(definition);
    },
  };
}
