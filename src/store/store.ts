import { mapValues } from 'es-toolkit/object/mapValues';
import { createStore, type Store as TinyStore } from 'tinybase/store';
import { DONE, ok, type Result, refuse } from '../domain/result';
import type { Database } from '../ports/database';
import type { TableDefinition, ValueDefinition } from './definitions';
import { type Snapshots, tableInMemory, valueInMemory } from './inMemory';
import { load } from './load';
import { migrate } from './migrations';
import { tableOnDisk } from './onDisk';
import { type StoredRecord, setAside } from './records';
import { TABLES, type Tables, VALUES, type Values } from './schema/schema';
import { transact, type UndoLog } from './undo';
import { changedRecords, everyRecord, type RecordIds, writeThrough } from './writeThrough';

export interface Store {
  readonly tables: Tables;
  readonly values: Values;
  /** For reading held notifications. Null when there is a `problem`. */
  readonly database: Database | null;
  /** Why storage could not be opened. The store then holds defaults and leaves the file alone. */
  readonly problem: string | null;
  /** How many records failed their schema at this start. They are kept, apart from the rest. */
  readonly damagedCount: number;
  /** Makes a change in memory and on disk, or in neither. Inside another change, it joins that one. */
  commit(change: (database: Database) => void): Result;
  /**
   * Notes something that is true whether or not it can be saved, such as a reminder having been
   * given. If the write fails, it stays in memory and goes to disk with the next one that works.
   * Only for tables held in memory, and values.
   */
  record(change: () => void): void;
  /** A commit that starts from nothing, and leaves no trace in the file of what was there. */
  erase(refill: () => void): Result;
}

interface StoreListener {
  onChange(): void;
  onWriteError(error: unknown): void;
}

export function openStore(openDatabase: () => Database, listener: StoreListener): Store {
  const tiny = createStore();
  const snapshots: Snapshots = new Map();
  const undoLog: UndoLog = [];
  const opened = open(openDatabase, tiny);
  const database = opened.ok ? opened.value.database : null;
  let damaged = opened.ok ? opened.value.damaged : [];
  let unsaved: RecordIds = new Map();
  let isChanging = false;

  function commit(change: (database: Database) => void): Result {
    if (!opened.ok) return refuse(`not saved: ${opened.reason}`);
    const { database } = opened.value;
    if (isChanging) {
      change(database);
      return DONE;
    }
    isChanging = true;
    try {
      // Both transactions roll back when anything inside them throws.
      transact(tiny, undoLog, () =>
        database.withTransactionSync(() => {
          setAside(database, damaged);
          change(database);
          writeThrough(tiny, database, changedRecords(tiny, unsaved));
        }),
      );
      damaged = [];
      unsaved = new Map();
      return DONE;
    } catch (error) {
      snapshots.clear();
      listener.onWriteError(error);
      return refuse('not saved: storage is full or failing');
    } finally {
      isChanging = false;
      listener.onChange();
    }
  }

  function record(change: () => void): void {
    if (isChanging) {
      change();
      return;
    }
    isChanging = true;
    try {
      transact(tiny, undoLog, () => {
        change();
        unsaved = changedRecords(tiny, unsaved);
      });
    } finally {
      isChanging = false;
    }
    if (unsaved.size > 0) commit(() => {});
    listener.onChange();
  }

  function erase(refill: () => void): Result {
    const erased = commit((database) => {
      database.execSync('DELETE FROM records; DELETE FROM damaged_records; DELETE FROM held');
      const content = tiny.getContent();
      undoLog.push(() => tiny.setContent(content));
      tiny.delTables().delValues();
      snapshots.clear();
      refill();
      writeThrough(tiny, database, everyRecord(tiny));
    });
    try {
      // Deleting has zeroed the rows. This also rewrites the pages that they were moved out of.
      if (erased.ok) database?.execSync('VACUUM');
    } catch (error) {
      listener.onWriteError(error);
    }
    return erased;
  }

  return {
    tables: mapValues(TABLES, (table: TableDefinition, name) =>
      table.onDisk
        ? tableOnDisk(database, name, table)
        : tableInMemory(tiny, snapshots, undoLog, name, table),
    ) as unknown as Tables,
    values: mapValues(VALUES, (value: ValueDefinition, name) =>
      valueInMemory(tiny, snapshots, undoLog, name, value),
    ) as Values,
    database,
    problem: opened.ok ? null : opened.reason,
    damagedCount: damaged.length,
    commit,
    record,
    erase,
  };
}

function open(
  openDatabase: () => Database,
  tiny: TinyStore,
): Result<{ database: Database; damaged: StoredRecord[] }> {
  try {
    const database = openDatabase();
    const migrated = migrate(database);
    if (!migrated.ok) return migrated;
    // Without this, deleted messages stay readable in the file's free pages.
    database.execSync('PRAGMA secure_delete = ON');
    return ok({ database, damaged: load(database, tiny) });
  } catch {
    return refuse('your data could not be read');
  }
}
