import { localTime } from '../time/local';
import { type Now, toSteadyMs } from '../time/now';
import { MINUTE_MS } from '../time/units';
import type { Restriction, Subject } from './rules';

/** What a day allows. Null leaves that measure free. */
export interface Budget {
  readonly minutes: number | null;
  readonly opens: number | null;
}

/** All of its apps draw on one budget. */
export interface DailyLimit extends Subject, Budget {
  readonly id: string;
}

export interface Use {
  readonly foregroundMs: number;
  readonly opens: number;
}

export interface Remainder {
  readonly timeMs: number | null;
  readonly opens: number | null;
}

export function remainderOf({ minutes, opens }: Budget, use: Use): Remainder {
  return {
    timeMs: minutes === null ? null : Math.max(0, minutes * MINUTE_MS - use.foregroundMs),
    opens: opens === null ? null : Math.max(0, opens - use.opens),
  };
}

/** Time runs out mid-use, but the last allowed open lasts until the user leaves the app. */
export function isSpent(budget: Budget, use: Use, inUse: boolean): boolean {
  const finishedOpens = inUse ? use.opens - 1 : use.opens;
  const left = remainderOf(budget, { ...use, opens: finishedOpens });
  return left.timeMs === 0 || left.opens === 0;
}

/** Midnight is fixed on steady time here, so that moving the clock forward cannot bring it. */
export function closeUntilMidnight({ id, apps }: DailyLimit, now: Now): Restriction {
  const midnight = localTime(now.wallMs, now.zone).endOf('day').toMillis() + 1;
  return { kind: 'limit', apps, endsAtSteadyMs: toSteadyMs(midnight, now), ruleId: id };
}

export function allowsMore(next: Budget, previous: Budget): boolean {
  const raises = (measure: keyof Budget): boolean =>
    (next[measure] ?? Infinity) > (previous[measure] ?? Infinity);
  return raises('minutes') || raises('opens');
}
