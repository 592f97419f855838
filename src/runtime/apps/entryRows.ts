import type { Entry } from '../../domain/apps/entries';
import type { EntryId } from '../../domain/apps/keys';
import type { Table } from '../../store/definitions';
import type { Launcher } from '../core/context';
import { entryById } from './catalog';

/** Deletes the entry's rows, including those stored under an activity name it no longer has. */
export function deleteEntryRows<Row>(
  launcher: Launcher,
  table: Table<EntryId, Row>,
  entry: Entry,
): void {
  for (const id of table.ids()) if (entryById(launcher, id)?.id === entry.id) table.delete(id);
}
