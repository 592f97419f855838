import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import type { AppKey } from '../../domain/apps/keys';
import { names, strictestOn } from '../../domain/restrictions/decision';
import type { Result } from '../../domain/result';
import { allApps, mayShow } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { inForceOf } from './inForce';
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
  const sparedCopies = allApps(launcher)
    .filter(
      ({ app, packageName }) =>
        !apps.includes(app) && names(apps, { packageName, profileId: null }),
    )
    // This detox may take over from a shorter one, and must not open what that has closed.
    .filter((copy) => strictestOn(inForceOf(launcher), copy)?.kind !== 'detox')
    .map(({ app }) => app);
  return save(launcher, () =>
    closeApps(launcher, { kind: 'detox', apps, sparedCopies }, durationMs),
  );
}
