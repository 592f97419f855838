import type { Row, Store as TinyStore, Value } from 'tinybase/store';
import type { Database } from '../ports/database';
import type { TableDefinition, ValueDefinition } from './definitions';
import { decodeRecord, readRecords, type StoredRecord, VALUES_COLLECTION } from './records';
import { TABLES, VALUES } from './schema/schema';

const tables = new Map<string, TableDefinition>(
  Object.entries(TABLES).filter(([, table]) => !table.onDisk),
);
const values = new Map<string, ValueDefinition>(Object.entries(VALUES));

/** Fills TinyBase from SQLite, and returns the records that failed their schema. */
export function load(database: Database, tiny: TinyStore): StoredRecord[] {
  const records = readRecords(database, [VALUES_COLLECTION, ...tables.keys()]);
  return tiny.transaction(() => records.filter((record) => !loadRecord(tiny, record)));
}

function loadRecord(tiny: TinyStore, record: StoredRecord): boolean {
  const table = tables.get(record.collection);
  if (table) {
    const row = table.id.safeParse(record.id).success && decodeRecord(record, table.row);
    if (row) tiny.setRow(record.collection, record.id, row as Row);
    return Boolean(row);
  }
  const definition = values.get(record.id);
  // A value that a later version added stays where it is.
  if (!definition) return true;
  const value = decodeRecord(record, definition.schema);
  if (value !== undefined) tiny.setValue(record.id, value as Value);
  return value !== undefined;
}
