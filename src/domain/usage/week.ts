import { sum } from 'es-toolkit/math/sum';
import type { DateTime, Zone } from 'luxon';
import { atMinuteOfDay, dateKeyOf, localTime, weekdayOf } from '../time/local';
import { daysUpTo, type UsageDays } from './days';

export const SUMMARY_MINUTE_OF_DAY = 19 * 60;
export const DAYS_IN_WEEK = 7;

/** Monday to Sunday 19:00. */
export interface WeekTotal {
  readonly totalMs: number;
  readonly daysRecorded: number;
}

export interface WeekComparison {
  readonly week: WeekTotal;
  readonly prior: WeekTotal;
}

/** The latest Sunday 19:00 that has come. */
export function lastSummaryTime(wallMs: number, zone: Zone): DateTime {
  const today = localTime(wallMs, zone);
  const sunday = atMinuteOfDay(today.minus({ days: weekdayOf(today) }), SUMMARY_MINUTE_OF_DAY);
  return sunday.toMillis() <= wallMs ? sunday : sunday.minus({ weeks: 1 });
}

export function compareWeeks(days: UsageDays, sunday: DateTime): WeekComparison {
  return { week: weekTotal(days, sunday), prior: weekTotal(days, sunday.minus({ weeks: 1 })) };
}

/** By package, over `last` and the six days before it. */
export function opensInWeekTo(days: UsageDays, last: DateTime): Map<string, number> {
  const totals = new Map<string, number>();
  for (const date of daysUpTo(last, DAYS_IN_WEEK)) {
    for (const [packageName, { opens }] of Object.entries(days[dateKeyOf(date)]?.packages ?? {})) {
      totals.set(packageName, (totals.get(packageName) ?? 0) + opens);
    }
  }
  return totals;
}

function weekTotal(days: UsageDays, sunday: DateTime): WeekTotal {
  const totalsMs = daysUpTo(sunday, DAYS_IN_WEEK).flatMap((date) => {
    const day = days[dateKeyOf(date)];
    if (!day) return [];
    return weekdayOf(date) === 0 ? day.beforeSummaryMs : day.totalMs;
  });
  return { totalMs: sum(totalsMs), daysRecorded: totalsMs.length };
}
