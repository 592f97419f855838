import type { AppKey } from '../../domain/apps/keys';
import { dateKeyOf, localTime } from '../../domain/time/local';
import { HOUR_MS } from '../../domain/time/units';
import { daysUpTo, todayOf } from '../../domain/usage/days';
import type { Launcher } from '../core/context';
import { derived, memory } from '../core/memory';

const DAYS_KEPT = 7;

type Outcome = 'opened' | 'backedOut';

const writes = memory(() => ({ count: 0 }));

export function countLaunch(launcher: Launcher, app: AppKey, outcome: Outcome): void {
  const { launchDays } = launcher.store.tables;
  const now = launcher.now();
  const today = todayOf(now);
  const oldest = dateKeyOf(localTime(now.wallMs, now.zone).minus({ days: DAYS_KEPT - 1 }));
  launcher.store.commit(() => {
    const day = launchDays.get(today) ?? { opened: {}, backedOut: {} };
    const counts = { ...day[outcome], [app]: (day[outcome][app] ?? 0) + 1 };
    launchDays.set(today, { ...day, [outcome]: counts });
    for (const date of launchDays.ids()) if (date < oldest || date > today) launchDays.delete(date);
  });
  forgetLaunchCounts(launcher);
}

/** Makes the next ranking read them again. */
export function forgetLaunchCounts(launcher: Launcher): void {
  writes(launcher).count += 1;
}

/** By app, over today and the days before it: 1 is today alone, and 7 is all that is kept. */
export function launchCounts(
  launcher: Launcher,
  outcome: Outcome,
  days: number,
): ReadonlyMap<AppKey, number> {
  const totals = new Map<AppKey, number>();
  const { wallMs, zone } = launcher.now();
  for (const date of daysUpTo(localTime(wallMs, zone), days)) {
    const day = launcher.store.tables.launchDays.get(dateKeyOf(date));
    for (const [app, count] of Object.entries(day?.[outcome] ?? {}) as [AppKey, number][]) {
      totals.set(app, (totals.get(app) ?? 0) + count);
    }
  }
  return totals;
}

/** The launcher's own count of opens over 7 days. Read again after a launch, and hourly. */
export const launchesThisWeek: (launcher: Launcher) => ReadonlyMap<AppKey, number> = derived(
  (launcher) => [writes(launcher).count, Math.floor(launcher.ports.clock.read().wallMs / HOUR_MS)],
  (_, launcher) => launchCounts(launcher, 'opened', DAYS_KEPT),
);
