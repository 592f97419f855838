import { DONE, type Result, refuse } from '../domain/result';
import type { Database } from '../ports/database';
import { HELD_SCHEMA_SQL } from './held';
import { RECORDS_SCHEMA_SQL } from './records';

/** Step n takes a database from format n to n + 1. A released step never changes. */
const MIGRATIONS: readonly ((database: Database) => void)[] = [
  (database) => {
    database.execSync(RECORDS_SCHEMA_SQL);
    database.execSync(HELD_SCHEMA_SQL);
  },
];

export function migrate(database: Database): Result {
  const [header] = database.getAllSync<{ user_version: number }>('PRAGMA user_version', []);
  const format = header?.user_version ?? 0;
  if (format > MIGRATIONS.length) return refuse('your data is from a newer version of this app');
  if (format < MIGRATIONS.length) {
    database.withTransactionSync(() => {
      for (const step of MIGRATIONS.slice(format)) step(database);
      database.execSync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return DONE;
}
