import { memoize } from 'es-toolkit/function/memoize';
import type { DateTime, Zone } from 'luxon';
import { atMinuteOfDay, localTime, weekdayOf } from '../time/local';
import { DAY_MS, MINUTE_MS } from '../time/units';
import type { Schedule } from './rules';

/** One stretch of a schedule. Its end is exclusive. */
interface Window {
  readonly startWallMs: number;
  readonly endWallMs: number;
}

/** The window that is running, or else the next one. Null if no day is named. */
type WindowFinder = (schedule: Schedule) => Window | null;

/** Weekly hours repeat within this many days, even if a change of clocks swallows them once. */
export const REPEAT_DAYS = 15;

/** Finds windows as seen from one instant. Each local day is worked out once, for all schedules. */
export function windowsFrom(wallMs: number, zone: Zone): WindowFinder {
  // Counting from an earlier day gives a repeated midnight its first instant.
  const earlier = localTime(wallMs, zone).minus({ days: 2 }).startOf('day');
  const midnight = memoize((day: number) => earlier.plus({ days: day + 2 }).startOf('day'));

  function instant(day: number, minuteOfDay: number): number {
    const startMs = midnight(day).toMillis();
    const clocksChange = midnight(day + 1).toMillis() - startMs !== DAY_MS;
    return clocksChange
      ? firstReached(midnight(day), minuteOfDay)
      : startMs + minuteOfDay * MINUTE_MS;
  }

  return ({ days, startMinute, endMinute, detachedStartWallMs }) => {
    for (let day = -1; day <= REPEAT_DAYS; day++) {
      if (!days.includes(weekdayOf(midnight(day)))) continue;
      const startWallMs = instant(day, startMinute);
      if (startWallMs === detachedStartWallMs) continue;
      const endWallMs = instant(endMinute < startMinute ? day + 1 : day, endMinute);
      if (endWallMs > Math.max(wallMs, startWallMs)) return { startWallMs, endWallMs };
    }
    return null;
  };
}

/** A skipped time is reached as the clocks jump past it: hours ending at 02:30 are over at 03:00. */
function firstReached(day: DateTime, minuteOfDay: number): number {
  const time = atMinuteOfDay(day, minuteOfDay);
  let wallMs = time.toMillis();
  if (time.hour * 60 + time.minute === minuteOfDay) return wallMs;
  while (day.zone.offset(wallMs - MINUTE_MS) === time.offset) wallMs -= MINUTE_MS;
  return wallMs;
}
