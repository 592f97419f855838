import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Entry } from '../../domain/apps/entries';
import type { AppKey } from '../../domain/apps/keys';
import type { Result } from '../../domain/result';
import { type AppChoices, DEFAULT_CHOICES } from '../../store/schema/apps';
import type { Launcher } from '../core/context';
import { derived, keptIfEqual } from '../core/memory';
import { save } from '../core/save';
import { allEntries, entryOfApp } from './catalog';

export function choicesOf(launcher: Launcher, app: AppKey): AppChoices {
  return launcher.store.tables.choices.get(app) ?? DEFAULT_CHOICES;
}

/** The same set until it changes, whatever happens to other choices. */
export const hiddenKeysOf: (launcher: Launcher) => ReadonlySet<AppKey> = derived(
  (launcher) => [launcher.store.tables.choices.all()],
  ([choices], _, previous: ReadonlySet<AppKey> | undefined): ReadonlySet<AppKey> =>
    keptIfEqual(
      previous,
      new Set([...choices].flatMap(([app, { hidden }]) => (hidden ? app : []))),
    ),
);

export const hiddenApps: (launcher: Launcher) => readonly Entry[] = derived(
  (launcher) => [hiddenKeysOf(launcher), allEntries(launcher)],
  ([apps], launcher) => [...apps].flatMap((app) => entryOfApp(launcher, app) ?? []),
);

export function changeChoices(
  launcher: Launcher,
  apps: readonly AppKey[],
  change: Partial<AppChoices>,
): Result {
  const { choices } = launcher.store.tables;
  const rows = apps.map((app) => [app, { ...choicesOf(launcher, app), ...change }] as const);
  return save(launcher, () => {
    for (const [app, row] of rows) {
      if (isEqual(row, DEFAULT_CHOICES)) choices.delete(app);
      else choices.set(app, row);
    }
  });
}
