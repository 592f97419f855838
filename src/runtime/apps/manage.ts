import { type Entry, isShortcut } from '../../domain/apps/entries';
import { refOf } from '../../domain/apps/keys';
import { DONE, type Result, refuse } from '../../domain/result';
import type { Launcher } from '../core/context';
import { entryOfApp } from './catalog';
import { removeShortcut } from './shortcuts';

export function showInfo(launcher: Launcher, entry: Entry): Result {
  const icon = entryOfApp(launcher, entry.app)?.target;
  const isShown =
    icon && !isShortcut(icon) && launcher.ports.apps.showInfo(refOf(entry.app), icon.className);
  return isShown ? DONE : refuse(`no info for ${entry.title}`);
}

/** Uninstalling a web app must remove the shortcut, and never the browser behind it. */
export function uninstall(launcher: Launcher, entry: Entry): Result {
  if (isShortcut(entry.target)) return removeShortcut(launcher, entry);
  const isAsked = launcher.ports.apps.requestUninstall(refOf(entry.app));
  return isAsked ? DONE : refuse(`cannot uninstall ${entry.title}`);
}
