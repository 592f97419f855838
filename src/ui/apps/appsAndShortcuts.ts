import { type Entry, isShortcut } from '../../domain/apps/entries';
import { allApps, allEntries } from '../../runtime/apps/catalog';
import type { Launcher } from '../../runtime/core/context';

/** All that a pin, an alias or a swipe can open: the apps from A to Z, then their shortcuts. */
export function appsAndShortcuts(launcher: Launcher): Entry[] {
  return [...allApps(launcher), ...allEntries(launcher).filter(({ target }) => isShortcut(target))];
}
