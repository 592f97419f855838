import type { Store as TinyStore } from 'tinybase/store';
import type { Database } from '../ports/database';
import { VALUES_COLLECTION, writeRecord } from './records';

/** Ids by collection. */
export type RecordIds = ReadonlyMap<string, ReadonlySet<string>>;

/** What TinyBase's open transaction has changed, added to `earlier`. */
export function changedRecords(tiny: TinyStore, earlier: RecordIds): RecordIds {
  const [tables, values] = tiny.getTransactionChanges();
  const [, , changedCells] = tiny.getTransactionLog();
  const changed = new Map(earlier);
  const add = (collection: string, ids: string[]): void => {
    if (ids.length === 0) return;
    changed.set(collection, new Set([...(earlier.get(collection) ?? []), ...ids]));
  };
  // The log names the rows of a table that was emptied; the changes say only that it is gone.
  for (const table of Object.keys(tables)) add(table, Object.keys(changedCells[table] ?? {}));
  add(VALUES_COLLECTION, Object.keys(values));
  return changed;
}

export function everyRecord(tiny: TinyStore): RecordIds {
  const rows = tiny.getTableIds().map((table) => [table, new Set(tiny.getRowIds(table))] as const);
  return new Map([...rows, [VALUES_COLLECTION, new Set(tiny.getValueIds())]]);
}

/** Copies these records from TinyBase to SQLite as they now stand. */
export function writeThrough(tiny: TinyStore, database: Database, records: RecordIds): void {
  for (const [collection, ids] of records) {
    for (const id of ids) writeRecord(database, collection, id, contentOf(tiny, collection, id));
  }
}

function contentOf(tiny: TinyStore, collection: string, id: string): unknown {
  if (collection === VALUES_COLLECTION) return tiny.getValue(id);
  return tiny.hasRow(collection, id) ? tiny.getRow(collection, id) : undefined;
}
