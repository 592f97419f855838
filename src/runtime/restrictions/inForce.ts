import { type InForce, inForceAt } from '../../domain/restrictions/decision';
import type { Restriction, RestrictionKind, Rules } from '../../domain/restrictions/rules';
import { type Now, toWallMs } from '../../domain/time/now';
import { SECOND_MS } from '../../domain/time/units';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';
import { areRulesAwake, schedulesOf } from './rules';

const cacheOf = derived(
  (launcher) => [
    launcher.store.tables.restrictions.all(),
    areRulesAwake(launcher) ? schedulesOf(launcher) : null,
  ],
  ([restrictions, schedules]): { readonly rules: Rules; inForce?: InForce } => ({
    rules: { restrictions: [...restrictions.values()], schedules: schedules ?? [] },
  }),
);

/** Worked out again only when a rule changes, a boundary passes or the clock is moved. */
export function inForceOf(launcher: Launcher, now: Now = launcher.now()): InForce {
  const cache = cacheOf(launcher);
  if (!cache.inForce || isStale(cache.inForce, now)) cache.inForce = inForceAt(cache.rules, now);
  return cache.inForce;
}

export function runningOf(launcher: Launcher, ...kinds: RestrictionKind[]): Restriction[] {
  return inForceOf(launcher).running.filter(({ kind }) => kinds.includes(kind));
}

/** Whether a schedule is in one of its windows, or a limit is spent. */
export function isRunning(launcher: Launcher, kind: 'schedule' | 'limit', id: string): boolean {
  return runningOf(launcher, kind).some(({ ruleId }) => ruleId === id);
}

function isStale({ since, boundarySteadyMs }: InForce, now: Now): boolean {
  const movedMs = Math.abs(now.wallMs - toWallMs(now.steadyMs, since));
  return (
    now.steadyMs >= (boundarySteadyMs ?? Infinity) ||
    now.zone !== since.zone ||
    movedMs >= SECOND_MS
  );
}
