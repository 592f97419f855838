import { intersection } from 'es-toolkit/array/intersection';
import { union } from 'es-toolkit/array/union';
import { names } from '../../domain/restrictions/decision';
import {
  type Budget,
  closeUntilMidnight,
  type DailyLimit,
  isSpent,
  remainderOf,
  tightest,
} from '../../domain/restrictions/limits';
import type { Now } from '../../domain/time/now';
import { MINUTE_MS } from '../../domain/time/units';
import type { Launcher, Outlook } from '../core/context';
import { derived, memory } from '../core/memory';
import { frontOf, isInFront } from '../screen/front';
import { latestUsage } from '../usage/ledger';
import { ensureFreshUsage } from '../usage/read';
import { limitUsageNow } from './limitDay';
import { addRestriction } from './records';
import { areRulesAwake, limitsOf } from './rules';

const unspentLimits = derived(
  (launcher) => [limitsOf(launcher), launcher.store.tables.restrictions.all()],
  ([limits, restrictions]) => {
    const spent = [...restrictions.values()].filter(({ kind }) => kind === 'limit');
    return limits.filter(({ id }) => !spent.some(({ ruleId }) => ruleId === id));
  },
);

/** Every limit is gone over once for each change to the limits and each read of the usage log. */
const review = derived(
  (launcher) => [unspentLimits(launcher), latestUsage(launcher)],
  () => ({ isDone: false }),
);

const lastLook = memory((): { inUse: readonly DailyLimit[] } => ({ inUse: [] }));

/** Closes what is spent, and sets the alarm for the second at which the app in front will be. */
export function watchLimits(launcher: Launcher, now: Now): Outlook {
  const limits = unspentLimits(launcher);
  if (limits.length === 0 || !areRulesAwake(launcher)) return {};
  const wakeFor = ['window', 'unlock'] as const;

  const inUse = limits.filter((limit) => isInUse(launcher, limit));
  const drawnOn = union(inUse, intersection(lastLook(launcher).inUse, limits));
  if (drawnOn.length > 0 && !ensureFreshUsage(launcher)) return { wakeFor };
  lastLook(launcher).inUse = inUse;

  const toJudge = review(launcher).isDone ? drawnOn : limits;
  review(launcher).isDone = true;
  closeSpent(launcher, toJudge, now);
  return { wakeFor, dueAtSteadyMs: now.steadyMs + timeToRunOutMs(launcher, inUse) };
}

/** The least that any of these limits has left. Without usage access, nothing is known. */
export function leftToday(launcher: Launcher, limits: readonly DailyLimit[]): Budget {
  const usageOf = limitUsageNow(launcher);
  return tightest(
    limits.flatMap((limit) => {
      const use = usageOf(limit.apps);
      return use ? [remainderOf(limit, use)] : [];
    }),
  );
}

function closeSpent(launcher: Launcher, limits: readonly DailyLimit[], now: Now): void {
  // In doubt, the last allowed open is not cut short.
  const isFrontUnknown = frontOf(launcher).kind === 'unknown';
  const usageOf = limitUsageNow(launcher);
  const spent = limits.filter((limit) => {
    const use = usageOf(limit.apps);
    return use && isSpent(limit, use, isFrontUnknown || isInUse(launcher, limit));
  });
  if (spent.length === 0) return;
  launcher.store.record(() => {
    for (const limit of spent) addRestriction(launcher, closeUntilMidnight(limit, now));
  });
  launcher.reconcile();
}

function timeToRunOutMs(launcher: Launcher, inUse: readonly DailyLimit[]): number {
  const { timeMs } = leftToday(launcher, inUse);
  if (!timeMs || !launcher.ports.screen.isUnlocked()) return Infinity;
  const open = latestUsage(launcher)?.cursor.foreground.open ?? [];
  // The log may lag, or the window may be a work copy, for which a last second never runs out.
  const isCounting = open.some(({ packageName }) => isInFront(launcher, packageName));
  return isCounting ? timeMs : Math.max(timeMs, MINUTE_MS);
}

function isInUse(launcher: Launcher, { apps }: DailyLimit): boolean {
  const front = frontOf(launcher);
  return front.kind === 'app' && names(apps, front);
}
