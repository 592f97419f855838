import type { AppKey } from '../apps/keys';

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
}

/** Minutes count from local midnight. An end before the start lies on the next day. */
export interface WeeklyHours {
  /** The days on which a window starts. Day 0 is Sunday. */
  readonly days: readonly number[];
  readonly startMinute: number;
  readonly endMinute: number;
}

/** The apps of a rule that stands from day to day. */
export interface Subject {
  readonly apps: readonly AppKey[];
  /** The group whose edits `apps` follows. */
  readonly group: string | null;
}

export interface Schedule extends Subject, WeeklyHours {
  readonly id: string;
}

export interface Rules {
  readonly restrictions: readonly Restriction[];
  readonly schedules: readonly Schedule[];
}
