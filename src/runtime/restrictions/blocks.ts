import { intersection } from 'es-toolkit/array/intersection';
import { uniq } from 'es-toolkit/array/uniq';
import type { AppKey } from '../../domain/apps/keys';
import type { Result } from '../../domain/result';
import { titlesOf } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { runningOf } from './inForce';
import { loosen, type OnSaved } from './loosen';
import { closeApps, detachWindows, releaseApps } from './records';
import { schedulesOf } from './rules';
import { checkBlockable } from './vital';

export function startBlock(
  launcher: Launcher,
  apps: readonly AppKey[],
  durationMs: number,
): Result {
  const checked = checkBlockable(launcher, apps);
  if (!checked.ok) return checked;
  return save(launcher, () => closeApps(launcher, { kind: 'block', apps }, durationMs));
}

/** The apps that `unblock` has something to end for. */
export function unblockableApps(launcher: Launcher): AppKey[] {
  return uniq(runningOf(launcher, 'block', 'schedule').flatMap(({ apps }) => apps));
}

/** Ends the apps' blocks and running windows. Their schedules apply again from the next window. */
export function unblock(launcher: Launcher, apps: readonly AppKey[], onSaved: OnSaved): void {
  const change = (): void => {
    const theirs = schedulesOf(launcher).filter((rule) => intersection(rule.apps, apps).length > 0);
    detachWindows(launcher, theirs);
    releaseApps(launcher, apps, ({ kind }) => kind === 'block' || kind === 'schedule');
  };
  const title = `unblock ${titlesOf(launcher, apps)}`;
  loosen(launcher, { freesAnApp: true, title, confirmLabel: 'Unblock', change }, onSaved);
}
