import { sum } from 'es-toolkit/math';
import type { DateTime } from 'luxon';
import { atMinuteOfDay, dateKeyOf, localTime, weekdayOf } from '../time/local';
import type { Now } from '../time/now';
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
export function lastSummaryTime(now: Now): DateTime {
  const today = localTime(now.wallMs, now.zone);
  const sunday = atMinuteOfDay(today.minus({ days: weekdayOf(today) }), SUMMARY_MINUTE_OF_DAY);
  return sunday.toMillis() <= now.wallMs ? sunday : sunday.minus({ weeks: 1 });
}

export function compareWeeks(days: UsageDays, sunday: DateTime): WeekComparison {
  return { week: weekTotal(days, sunday), prior: weekTotal(days, sunday.minus({ weeks: 1 })) };
}

function weekTotal(days: UsageDays, sunday: DateTime): WeekTotal {
  const totalsMs = daysUpTo(sunday, DAYS_IN_WEEK).flatMap((date) => {
    const day = days[dateKeyOf(date)];
    if (!day) return [];
    return weekdayOf(date) === 0 ? day.beforeSummaryMs : day.totalMs;
  });
  return { totalMs: sum(totalsMs), daysRecorded: totalsMs.length };
}
