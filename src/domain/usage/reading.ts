import { partition } from 'es-toolkit/array/partition';
import { type Now, toSteadyMs } from '../time/now';
import { DAY_MS, SECOND_MS } from '../time/units';
import { keepFiveWeeks, todayOf, type UsageDays } from './days';
import type { UsageEvent } from './facts';
import { type Cursor, type Folded, foldEvents, foldTime } from './fold';
import { type KindOf, NOTHING_IN_FRONT } from './foreground';
import { followClock, placeInLog, settleBeforeMove } from './movedClock';

/** How long Android keeps events differs from phone to phone. */
const LOG_LIFE_MS = { least: 3 * DAY_MS, most: 10 * DAY_MS };
/** An event reaches the log a moment after its time, so the newest are read again. */
const SETTLING_MS = 5 * SECOND_MS;

/** All that is stored. The cursor is null until a first event has been counted. */
export interface Ledger {
  readonly cursor: Cursor | null;
  readonly days: UsageDays;
}

export interface Reading {
  /** What no later event can change. To be stored, and read on from. */
  readonly settled: Ledger;
  /** The same, with the newest events and the span still open. To be shown. */
  readonly current: Folded;
}

/** The part of the log to ask for. The end is exclusive. */
export function unreadRange(
  cursor: Cursor | null,
  now: Now,
): [fromWallMs: number, toWallMs: number] {
  const fromWallMs =
    cursor && !mayHaveExpired(cursor, now)
      ? placeInLog(cursor, now) + 1
      : now.wallMs - LOG_LIFE_MS.most;
  return [fromWallMs, now.wallMs + 1];
}

/** Counts the events of `unreadRange`. Reading in pieces gives what reading at once gives. */
export function readLog(
  ledger: Ledger,
  rawEvents: readonly UsageEvent[],
  kindOf: KindOf,
  now: Now,
  lastShown?: Cursor,
): Reading {
  const events = tidy(rawEvents);
  const { cursor, days } = ledger;
  const known =
    cursor && lastShown && settleBeforeMove({ cursor, days }, lastShown, events, kindOf, now);
  const { start, unread } = findPlace(known ?? ledger, events, now);
  const settledWallMs = now.wallMs - SETTLING_MS;
  const [older, newest] = partition(unread, (event) => event.wallMs <= settledWallMs);

  const origin = start ?? {
    days: ledger.days,
    cursor: cursorAt(unread[0]?.wallMs ?? now.wallMs, now),
  };
  const upToNow = (from: Folded): Folded =>
    foldTime(foldEvents(from, newest, kindOf, now), now.wallMs, now);
  let folded = foldEvents(ledger.cursor ? origin : { ...origin, days: {} }, older, kindOf, now);
  const isSpanOpen = folded.cursor.foreground.open.length > 0;
  if (!ledger.cursor && Object.keys(ledger.days).length > 0) {
    // Imported days may hold that span already, so nothing is settled until it has ended.
    if (isSpanOpen)
      return { settled: ledger, current: keepFullerDays(upToNow(folded), ledger.days) };
    folded = keepFullerDays(folded, ledger.days);
  }
  // An open span is not settled: if the battery goes flat, the log never says when it ended.
  if (!isSpanOpen) folded = foldTime(folded, settledWallMs, now);
  folded = { ...folded, days: keepFiveWeeks(folded.days, todayOf(now)) };

  return { settled: start || older.length > 0 ? folded : ledger, current: upToNow(folded) };
}

/** `start` is null if the log does not reach back to the cursor: the gap gets no record. */
function findPlace(
  { cursor, days }: Ledger,
  events: readonly UsageEvent[],
  now: Now,
): { start: Folded | null; unread: readonly UsageEvent[] } {
  if (!cursor) return { start: null, unread: events };
  const start = followClock({ cursor, days }, now);
  const unread = events.filter((event) => event.wallMs > start.cursor.wallMs);
  const hasGap = mayHaveExpired(cursor, now) && unread.length === events.length;
  return { start: hasGap ? null : start, unread };
}

function mayHaveExpired(cursor: Cursor, now: Now): boolean {
  return now.steadyMs - cursor.steadyMs > LOG_LIFE_MS.least;
}

export function cursorAt(wallMs: number, now: Now): Cursor {
  return { wallMs, steadyMs: toSteadyMs(wallMs, now), foreground: NOTHING_IN_FRONT };
}

/** Without a cursor, stored days may hold the same use as the log, which may be partly expired. */
function keepFullerDays(folded: Folded, stored: UsageDays): Folded {
  const days = { ...folded.days };
  for (const [date, day] of Object.entries(stored)) {
    if (day.totalMs >= (days[date]?.totalMs ?? 0)) days[date] = day;
  }
  return { ...folded, days };
}

/** In order of time, without repeats. */
function tidy(events: readonly UsageEvent[]): UsageEvent[] {
  return [...events]
    .sort((first, second) => first.wallMs - second.wallMs)
    .filter((event, index, sorted) => !isRepeat(event, sorted[index - 1]));
}

function isRepeat(event: UsageEvent, previous: UsageEvent | undefined): boolean {
  return (
    event.wallMs === previous?.wallMs &&
    event.type === previous.type &&
    event.packageName === previous.packageName &&
    event.className === previous.className
  );
}
