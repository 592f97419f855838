import type { Entry } from '../../domain/apps/entries';
import type { Result } from '../../domain/result';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';
import { save } from '../core/save';
import { allEntries, entryById } from './catalog';
import { deleteEntryRows } from './entryRows';

/** The alias of each entry that has one and may be shown. */
export const aliasesOf: (launcher: Launcher) => ReadonlyMap<Entry, string> = derived(
  (launcher) => [launcher.store.tables.aliases.all(), allEntries(launcher)],
  ([rows], launcher) =>
    new Map(
      [...rows].flatMap(([id, { name }]) => {
        const entry = entryById(launcher, id);
        return entry ? [[entry, name] as const] : [];
      }),
    ),
);

/** Replaces the entry's alias; null removes it. The name comes from `checkName`. */
export function setAlias(launcher: Launcher, entry: Entry, name: string | null): Result {
  const { aliases } = launcher.store.tables;
  return save(launcher, () => {
    deleteEntryRows(launcher, aliases, entry);
    if (name !== null) aliases.set(entry.id, { name });
  });
}
