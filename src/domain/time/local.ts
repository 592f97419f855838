import { DateTime, type Zone } from 'luxon';

/** The only way to a local date. The fixed locale keeps luxon off `Intl`; the app is in English. */
export function localTime(wallMs: number, zone: Zone): DateTime {
  return DateTime.fromMillis(wallMs, { zone, locale: 'en-US' });
}

/**
 * The instant at which the clock shows `minuteOfDay` on that day. Resolving from midnight gives a
 * repeated time its first instant whenever it is asked; a skipped time moves forward by the gap.
 */
export function atMinuteOfDay(day: DateTime, minuteOfDay: number): DateTime {
  return day.startOf('day').set({ hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 });
}

/** Day 0 is Sunday. */
export function weekdayOf(day: DateTime): number {
  return day.weekday % 7;
}

/** "YYYY-MM-DD". */
export function dateKeyOf(day: DateTime): string {
  return day.toFormat('yyyy-MM-dd');
}
