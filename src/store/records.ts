import type * as z from 'zod/mini';
import type { Database } from '../ports/database';

/** Every row of every table, and every value, is one JSON record. */
export const RECORDS_SCHEMA_SQL = `
  CREATE TABLE records (
    collection TEXT NOT NULL,
    id TEXT NOT NULL,
    json TEXT NOT NULL,
    PRIMARY KEY (collection, id)
  );
  CREATE TABLE damaged_records (collection TEXT, id TEXT, json TEXT);`;

export const VALUES_COLLECTION = 'values';

export interface StoredRecord {
  readonly collection: string;
  readonly id: string;
  readonly json: string;
}

export function readRecords(database: Database, collections: string[]): StoredRecord[] {
  const placeholders = collections.map(() => '?').join();
  return database.getAllSync<StoredRecord>(
    `SELECT * FROM records WHERE collection IN (${placeholders}) ORDER BY rowid`,
    collections,
  );
}

export function readRecord(
  database: Database,
  collection: string,
  id: string,
): StoredRecord | undefined {
  return database.getAllSync<StoredRecord>(
    'SELECT * FROM records WHERE collection = ? AND id = ?',
    [collection, id],
  )[0];
}

export function readIds(database: Database, collection: string): string[] {
  return database
    .getAllSync<{ id: string }>('SELECT id FROM records WHERE collection = ?', [collection])
    .map(({ id }) => id);
}

/** Undefined content deletes the record. */
export function writeRecord(
  database: Database,
  collection: string,
  id: string,
  content: unknown,
): void {
  if (content === undefined) {
    database.runSync('DELETE FROM records WHERE collection = ? AND id = ?', [collection, id]);
    return;
  }
  database.runSync(
    'INSERT INTO records VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET json = excluded.json',
    [collection, id, JSON.stringify(content)],
  );
}

/** Undefined when the record is damaged. */
export function decodeRecord<T>({ json }: StoredRecord, schema: z.ZodMiniType<T>): T | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}

/** Moves damaged records to where no later write can replace them. */
export function setAside(database: Database, damaged: readonly StoredRecord[]): void {
  for (const { collection, id, json } of damaged) {
    database.runSync('INSERT INTO damaged_records VALUES (?, ?, ?)', [collection, id, json]);
    writeRecord(database, collection, id, undefined);
  }
}
