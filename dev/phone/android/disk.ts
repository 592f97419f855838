import { attempt } from 'es-toolkit/util';
import type { Database as Sqlite, SqlJsStatic, Statement } from 'sql.js';
import type { Database, SqlValue } from '../../../src/ports/database';
import type { Conditions } from './conditions';

const WRITES = /\b(insert|update|delete|replace|create|drop|alter|vacuum)\b/i;

/** The launcher's SQLite file, which outlives its processes. */
export class Disk {
  /** Counts down with each write; the one that reaches zero fails. */
  writesUntilFailure = Infinity;
  private sqlite: Sqlite;
  private loaded: Uint8Array | null = null;
  private inTransaction = false;
  private readonly statements = new Map<string, Statement>();

  constructor(
    private readonly sql: SqlJsStatic,
    private readonly conditions: Conditions,
  ) {
    this.sqlite = new sql.Database();
  }

  bytes(): Uint8Array {
    // sql.js cannot export a file that it cannot open, but nor can it have changed it.
    return this.loaded && !this.opens() ? this.loaded : this.sqlite.export();
  }

  /** Null leaves an empty file. */
  replace(bytes: Uint8Array | null): void {
    this.close();
    this.loaded = bytes;
    this.sqlite = new this.sql.Database(bytes?.slice());
  }

  close(): void {
    this.sqlite.close();
    this.statements.clear();
  }

  rows<Row>(sql: string, params: SqlValue[]): Row[] {
    const statement = this.prepared(sql);
    const rows: Row[] = [];
    statement.bind(params);
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  }

  rollBack(): void {
    if (!this.inTransaction) return;
    this.inTransaction = false;
    this.prepared('ROLLBACK').run();
  }

  /** `beforeCommit` is the last moment at which a kill undoes a transaction. */
  port(beforeCommit: () => void): Database {
    return {
      execSync: (sql) => {
        this.admit(sql);
        this.sqlite.exec(sql);
      },
      runSync: (sql, params) => {
        this.admit(sql);
        this.prepared(sql).run(params);
        return { changes: this.sqlite.getRowsModified() };
      },
      getAllSync: <Row>(sql: string, params: SqlValue[]) => {
        this.admit(sql);
        return this.rows<Row>(sql, params);
      },
      withTransactionSync: (task) => {
        this.admit('BEGIN');
        this.prepared('BEGIN').run();
        this.inTransaction = true;
        try {
          task();
          beforeCommit();
          this.prepared('COMMIT').run();
          this.inTransaction = false;
        } finally {
          this.rollBack();
        }
      },
    };
  }

  private opens(): boolean {
    const [error] = attempt(() => this.sqlite.exec('SELECT 1 FROM sqlite_master'));
    return error === null;
  }

  private admit(sql: string): void {
    if (this.conditions.databaseUnreadable) throw new Error('disk I/O error');
    if (WRITES.test(sql) && (--this.writesUntilFailure === 0 || this.conditions.diskFull)) {
      throw new Error('database or disk is full');
    }
  }

  private prepared(sql: string): Statement {
    const statement = this.statements.get(sql) ?? this.sqlite.prepare(sql);
    this.statements.set(sql, statement);
    return statement;
  }
}
