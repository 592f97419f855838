import type { Store as TinyStore } from 'tinybase/store';

/** What takes back each write of the open transaction, oldest first. */
export type UndoLog = (() => void)[];

/** TinyBase's own rollback restores no cell or value that holds an array or an object. */
export function transact(tiny: TinyStore, undoLog: UndoLog, change: () => void): void {
  try {
    tiny.transaction(change);
  } catch (error) {
    for (const undo of undoLog.reverse()) undo();
    throw error;
  } finally {
    undoLog.length = 0;
  }
}
