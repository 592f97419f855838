import type { Database } from '../ports/database';
import type { Table, TableDefinition } from './definitions';
import { decodeRecord, readIds, readRecord, readRecords, writeRecord } from './records';

/** Without a database the table is empty, and `commit` lets no write reach it. */
export function tableOnDisk(
  database: Database | null,
  name: string,
  definition: TableDefinition,
): Table<string, object> {
  const isId = (id: string): boolean => definition.id.safeParse(id).success;
  return {
    all() {
      const rows = new Map<string, object>();
      for (const record of database ? readRecords(database, [name]) : []) {
        const row = isId(record.id) && decodeRecord(record, definition.row);
        if (row) rows.set(record.id, row);
      }
      return rows;
    },
    get(id) {
      const record = database && readRecord(database, name, id);
      return record ? decodeRecord(record, definition.row) : undefined;
    },
    ids: () => (database ? readIds(database, name).filter(isId) : []),
    set(id, row) {
      if (database) writeRecord(database, name, definition.id.parse(id), definition.row.parse(row));
    },
    delete(id) {
      if (database) writeRecord(database, name, id, undefined);
    },
  };
}
