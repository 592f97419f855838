import { uniqBy } from 'es-toolkit/array/uniqBy';
import { type Entry, isShortcut } from '../../domain/apps/entries';
import { allApps, allEntries } from '../../runtime/apps/catalog';
import type { Launcher } from '../../runtime/core/context';

/** One icon of each app, for a choice that holds for the whole app. */
export function eachApp(launcher: Launcher): Entry[] {
  return uniqBy(allApps(launcher), ({ app }) => app);
}

/** All that a pin, an alias or a swipe can open: the apps from A to Z, then their shortcuts. */
export function appsAndShortcuts(launcher: Launcher): Entry[] {
  return [...allApps(launcher), ...allEntries(launcher).filter(({ target }) => isShortcut(target))];
}
