import type { AppKey } from '../apps/keys';
import { DONE, type Result, refuse } from '../result';
import type { TimeRange } from '../time/parseTime';
import { DAY_MS, HOUR_MS } from '../time/units';

export const MAX_FOCUS_MS = 4 * HOUR_MS;
export const MAX_BLOCK_MS = 7 * DAY_MS;
export const MAX_DETOX_MS = 90 * DAY_MS;

/** Strictest first. */
export const RESTRICTION_KINDS = ['detox', 'block', 'focus', 'schedule', 'limit'] as const;
export type RestrictionKind = (typeof RESTRICTION_KINDS)[number];

/**
 * Apps kept closed until a deadline. A spent limit becomes one of these, and so does the running
 * window of a schedule.
 */
export interface Restriction {
  readonly kind: RestrictionKind;
  /** A focus names the apps that it spares. Every other kind names those that it closes. */
  readonly apps: readonly AppKey[];
  readonly endsAtSteadyMs: number;
  /** The schedule or limit that it comes from. */
  readonly ruleId: string | null;
  /** A detox closes every copy of its apps but these, so that installing another is no way out. */
  readonly sparedCopies?: readonly AppKey[];
}

/** Equal times could mean all day or not at all. */
export function checkRange({ startMinute, endMinute }: TimeRange): Result {
  return startMinute === endMinute ? refuse('start and end must differ') : DONE;
}

/** An end before the start lies on the next day. */
export interface WeeklyHours extends TimeRange {
  /** The days on which a window starts. Day 0 is Sunday. */
  readonly days: readonly number[];
}

export const EVERY_DAY: readonly number[] = [0, 1, 2, 3, 4, 5, 6];

export interface Schedule extends WeeklyHours {
  readonly id: string;
  readonly apps: readonly AppKey[];
  /** Names a window that no longer follows the schedule: it ended early, or finishes on its own. */
  readonly detachedStartWallMs: number | null;
}

export interface Rules {
  readonly restrictions: readonly Restriction[];
  readonly schedules: readonly Schedule[];
}
