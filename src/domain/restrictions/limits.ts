import type { AppKey } from '../apps/keys';
import { localTime } from '../time/local';
import { type Now, toSteadyMs } from '../time/now';
import type { AppUsage } from '../usage/days';
import type { Restriction } from './rules';

/** What a day allows, or what is left of that. Null leaves the measure free. */
export interface Budget {
  readonly timeMs: number | null;
  readonly opens: number | null;
}

/** All of its apps draw on one budget. */
export interface DailyLimit extends Budget {
  readonly id: string;
  readonly apps: readonly AppKey[];
}

export function remainderOf({ timeMs, opens }: Budget, use: AppUsage): Budget {
  return {
    timeMs: timeMs === null ? null : Math.max(0, timeMs - use.foregroundMs),
    opens: opens === null ? null : Math.max(0, opens - use.opens),
  };
}

/** What several budgets on one app leave it. */
export function tightest(budgets: readonly Budget[]): Budget {
  const least = (measure: keyof Budget): number | null => {
    const amounts = budgets.flatMap((budget) => budget[measure] ?? []);
    return amounts.length > 0 ? Math.min(...amounts) : null;
  };
  return { timeMs: least('timeMs'), opens: least('opens') };
}

/** Time runs out mid-use, but the last allowed open lasts until the user leaves the app. */
export function isSpent(budget: Budget, use: AppUsage, inUse: boolean): boolean {
  const finishedOpens = inUse ? use.opens - 1 : use.opens;
  const left = remainderOf(budget, { ...use, opens: finishedOpens });
  return left.timeMs === 0 || left.opens === 0;
}

export function nextMidnightWallMs({ wallMs, zone }: Now): number {
  return localTime(wallMs, zone).endOf('day').toMillis() + 1;
}

/** Midnight is fixed on steady time here, so that moving the clock forward cannot bring it. */
export function closeUntilMidnight({ id, apps }: DailyLimit, now: Now): Restriction {
  return {
    kind: 'limit',
    apps,
    endsAtSteadyMs: toSteadyMs(nextMidnightWallMs(now), now),
    ruleId: id,
  };
}

export function allowsMore(next: Budget, previous: Budget): boolean {
  const raises = (measure: keyof Budget): boolean =>
    (next[measure] ?? Infinity) > (previous[measure] ?? Infinity);
  return raises('timeMs') || raises('opens');
}
