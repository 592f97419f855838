import { union } from 'es-toolkit/array/union';
import type { AppKey } from '../../domain/apps/keys';
import { nextMidnightWallMs } from '../../domain/restrictions/limits';
import { type Now, toSteadyMs } from '../../domain/time/now';
import { type AppUsage, sumUsage, todayOf, usageOfAll } from '../../domain/usage/days';
import type { Launcher, Pass } from '../core/context';
import { latestUsage, savedLedger } from '../usage/ledger';
import { measuredPackages, usageNow } from '../usage/today';
import { limitsOf } from './rules';

/** Setting the clock to another date refills no limit: the day that was left runs to its end. */
export function noteDateLeft(launcher: Launcher, pass: Pass): void {
  const { clockAnchor, datesLeft } = launcher.store.values;
  // The anchor is renewed last in a pass, so it still tells the time of the old clock.
  const anchor = clockAnchor.get();
  if (!pass.saw('clock') || !anchor || limitsOf(launcher).length === 0) return;
  const { now } = pass;
  const before = { ...now, wallMs: anchor.wallMs + now.steadyMs - anchor.steadyMs };
  if (todayOf(before) === todayOf(now)) return;
  const earlier = datesStillCounted(launcher, now);
  const endsAtSteadyMs =
    earlier.length > 0
      ? datesLeft.get().endsAtSteadyMs
      : toSteadyMs(nextMidnightWallMs(before), before);
  launcher.store.record(() =>
    datesLeft.set({ dates: union(earlier, [todayOf(before)]), endsAtSteadyMs }),
  );
}

/** Like `usageNow`, with the dates that were left. */
export function limitUsageNow(launcher: Launcher): (apps: readonly AppKey[]) => AppUsage | null {
  const usageToday = usageNow(launcher);
  if (launcher.store.values.datesLeft.get().dates.length === 0) return usageToday;
  const now = launcher.now();
  const others = datesStillCounted(launcher, now)
    .filter((date) => date !== todayOf(now))
    .map((date) => (latestUsage(launcher) ?? savedLedger(launcher)).days[date]);
  return (apps) => {
    const today = usageToday(apps);
    const packageNames = measuredPackages(launcher, apps);
    return today && sumUsage([today, ...others.map((day) => usageOfAll(day, packageNames))]);
  };
}

function datesStillCounted({ store }: Launcher, now: Now): readonly string[] {
  const { dates, endsAtSteadyMs } = store.values.datesLeft.get();
  return now.steadyMs < endsAtSteadyMs ? dates : [];
}
