import { difference } from 'es-toolkit/array/difference';
import type { AppKey } from '../../domain/apps/keys';
import type { Restriction, Schedule } from '../../domain/restrictions/rules';
import { windowsFrom } from '../../domain/restrictions/windows';
import { toSteadyMs } from '../../domain/time/now';
import type { Launcher } from '../core/context';
import { areRulesAwake, nextId, type Rule } from './rules';

// Everything here belongs inside a commit or a record.

export function addRestriction({ store }: Launcher, restriction: Restriction): void {
  store.tables.restrictions.set(nextId(store.tables.restrictions), restriction);
}

/** Closes the apps for at least this long. An app that is already closed for longer stays so. */
export function closeApps(
  launcher: Launcher,
  wanted: Pick<Restriction, 'kind' | 'apps' | 'sparedCopies'>,
  durationMs: number,
): void {
  const { kind } = wanted;
  const endsAtSteadyMs = launcher.now().steadyMs + durationMs;
  const closedLonger = [...launcher.store.tables.restrictions.all().values()]
    .filter((other) => other.kind === kind && other.endsAtSteadyMs >= endsAtSteadyMs)
    .flatMap((other) => other.apps);
  const apps = difference(wanted.apps, closedLonger);
  releaseApps(launcher, apps, (other) => other.kind === kind);
  if (apps.length > 0) addRestriction(launcher, { ...wanted, apps, endsAtSteadyMs, ruleId: null });
}

/** Takes the apps out of the matching restrictions. One left with none is deleted. */
export function releaseApps(
  { store }: Launcher,
  released: readonly AppKey[],
  matches: (restriction: Restriction) => boolean,
): void {
  const { restrictions } = store.tables;
  for (const [id, restriction] of restrictions.all()) {
    if (!matches(restriction)) continue;
    const apps = difference(restriction.apps, released);
    if (apps.length > 0) restrictions.set(id, { ...restriction, apps });
    else restrictions.delete(id);
  }
}

export function deleteRestrictions(
  { store }: Launcher,
  matches: (restriction: Restriction) => boolean,
): void {
  const { restrictions } = store.tables;
  for (const [id, restriction] of restrictions.all()) {
    if (matches(restriction)) restrictions.delete(id);
  }
}

/** Makes each running window a restriction of its own, which no change to its schedule affects. */
export function detachWindows(launcher: Launcher, schedules: readonly (Schedule & Rule)[]): void {
  if (!areRulesAwake(launcher)) return;
  const now = launcher.now();
  const windowOf = windowsFrom(now.wallMs, now.zone);
  for (const schedule of schedules) {
    const window = windowOf(schedule);
    if (!window || window.startWallMs > now.wallMs) continue;
    const { id, apps, ...row } = schedule;
    const endsAtSteadyMs = toSteadyMs(window.endWallMs, now);
    addRestriction(launcher, { kind: 'schedule', apps, endsAtSteadyMs, ruleId: id });
    launcher.store.tables.schedules.set(id, { ...row, detachedStartWallMs: window.startWallMs });
  }
}
