import { difference, union } from 'es-toolkit/array';
import type { AppKey } from '../../domain/apps/keys';
import type { Result } from '../../domain/result';
import { mayShow } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { closeApps } from './records';
import { checkBlockable } from './vital';

// Nothing here ends a detox, and nothing elsewhere may.

/** The apps chosen for the next detox, among those that may be shown. */
export function detoxApps(launcher: Launcher): AppKey[] {
  return launcher.store.values.detoxApps.get().filter((app) => mayShow(launcher, app));
}

/** Replaces the part of the list that the user can see. A running detox is not affected. */
export function setDetoxApps(launcher: Launcher, chosen: readonly AppKey[]): Result {
  const list = launcher.store.values.detoxApps;
  const checked = checkBlockable(launcher, difference(chosen, list.get()));
  if (!checked.ok) return checked;
  const unseen = difference(list.get(), detoxApps(launcher));
  return save(launcher, () => list.set(union(chosen, unseen)));
}

/** `apps` are those that the user was shown and said yes to. */
export function startDetox(
  launcher: Launcher,
  apps: readonly AppKey[],
  durationMs: number,
): Result {
  return save(launcher, () => closeApps(launcher, 'detox', apps, durationMs));
}
