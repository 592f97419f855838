import type { DateTime } from 'luxon';
import { atMinuteOfDay, dateKeyOf, localTime } from '../time/local';
import type { Now } from '../time/now';
import { HOUR_MS } from '../time/units';

/** What onboarding offers, as minutes of the day. */
export const SUGGESTED_DIGEST_MINUTES: readonly number[] = [9 * 60, 15 * 60, 21 * 60];

export const MAX_DIGEST_TIMES = 24;

const DATES_KEPT = 7;
/** A slot this far ahead was reached by a wrong clock, and is owed when it really comes. */
const WRONG_CLOCK_MS = 12 * HOUR_MS;

interface SlotCheck {
  readonly isDue: boolean;
  /** The dates on which this time has come round. A date and a time make a slot. */
  readonly passedDates: string[];
  readonly nextAtMs: number;
}

/** The day of the last slot at or before `wallMs`. */
function lastSlotDay(minuteOfDay: number, wallMs: number, now: Now): DateTime {
  const today = localTime(wallMs, now.zone);
  return atMinuteOfDay(today, minuteOfDay).toMillis() <= wallMs ? today : today.minus({ days: 1 });
}

/**
 * Only the last slot counts, so missed digests arrive as one. Slots are told apart by date, not by
 * a latest-time mark, so a moved clock neither repeats nor stops them. A time with no dates yet is
 * new, and waits for its first slot.
 */
export function checkSlot(
  minuteOfDay: number,
  passedDates: readonly string[],
  now: Now,
): SlotCheck {
  const day = lastSlotDay(minuteOfDay, now.wallMs, now);
  const date = dateKeyOf(day);
  const horizon = dateKeyOf(lastSlotDay(minuteOfDay, now.wallMs + WRONG_CLOCK_MS, now));
  const kept = passedDates.filter((each) => each <= horizon);
  const hasPassed = kept.includes(date);
  return {
    isDue: !hasPassed && passedDates.length > 0,
    passedDates: hasPassed ? kept : [...kept, date].slice(-DATES_KEPT),
    nextAtMs: atMinuteOfDay(day.plus({ days: 1 }), minuteOfDay).toMillis(),
  };
}
