import { takeWhile } from 'es-toolkit/array/takeWhile';
import { dateKeyOf, localTime } from '../time/local';
import { type Now, toSteadyMs, toWallMs } from '../time/now';
import { SECOND_MS } from '../time/units';
import { joinDays, type UsageDays } from './days';
import type { UsageEvent } from './facts';
import { type Cursor, type Folded, foldEvents } from './fold';
import type { KindOf } from './foreground';

/** The two clocks drift, and Android leaves its log alone for a correction this small. */
const DRIFT_MS = 2 * SECOND_MS;

/** Where an earlier instant is in the log now. Android shifts the log when the clock is moved. */
export function placeInLog(then: Omit<Now, 'zone'>, now: Now): number {
  const shiftedMs = toWallMs(then.steadyMs, now);
  return Math.abs(shiftedMs - then.wallMs) > DRIFT_MS ? shiftedMs : then.wallMs;
}

/** Counts on the old clock what was shown but not yet stored, so that it keeps its date too. */
export function settleBeforeMove(
  stored: Folded,
  shown: Cursor,
  events: readonly UsageEvent[],
  kindOf: KindOf,
  now: Now,
): Folded {
  const shiftMs = placeInLog(stored.cursor, now) - stored.cursor.wallMs;
  if (shiftMs === 0) return stored;
  const then = { ...now, wallMs: now.wallMs - shiftMs };
  const shownWallMs = toWallMs(shown.steadyMs, then);
  const unread = events
    .map((event) => ({ ...event, wallMs: event.wallMs - shiftMs }))
    .filter(({ wallMs }) => wallMs > stored.cursor.wallMs && wallMs <= shownWallMs);
  // The present instant may bring more events, so it is read again. Only an open would count twice.
  const past = takeWhile(unread, (event) => event.wallMs < then.wallMs || event.type !== 'resumed');
  const { days, cursor } = foldEvents(stored, past, kindOf, then);
  const wallMs = Math.min(cursor.wallMs, then.wallMs - 1);
  return { days, cursor: { ...cursor, wallMs, steadyMs: toSteadyMs(wallMs, then) } };
}

/** Moves the cursor with the log. Stored days keep their dates, so nothing is counted twice. */
export function followClock(folded: Folded, now: Now): Folded {
  const wallMs = placeInLog(folded.cursor, now);
  if (wallMs === folded.cursor.wallMs) return folded;
  return { cursor: { ...folded.cursor, wallMs }, days: reclaimDaysAhead(folded.days, wallMs, now) };
}

/**
 * A clock set ahead and back again leaves use under a date yet to come, and a hole of that length
 * in today. It is moved into the hole, so that the other day starts at zero.
 */
function reclaimDaysAhead(stored: UsageDays, wallMs: number, now: Now): UsageDays {
  const midnight = localTime(wallMs, now.zone).startOf('day');
  const date = dateKeyOf(midnight);
  const roomMs = wallMs - midnight.toMillis() + DRIFT_MS;
  const days = { ...stored };
  for (const [otherDate, other] of Object.entries(stored)) {
    const today = days[date];
    if (!today || otherDate <= date || today.elapsedMs + other.elapsedMs > roomMs) continue;
    days[date] = joinDays(today, other);
    delete days[otherDate];
  }
  return days;
}
