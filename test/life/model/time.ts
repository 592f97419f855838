import { zoneOffsetMinutes } from '../../../dev/phone/android/zoneOffsets';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { User } from '../../support/user';

export interface Deadline {
  readonly earliestMs: number;
  readonly latestMs: number;
}

/**
 * The true time, and how far a launcher may be wrong about it. A clock change across a reboot is
 * undetectable, so each one widens every running deadline by its size, and nothing else does.
 */
export class Time {
  private gainedMs = 0;
  private lostMs = 0;
  /** Every error that the clock has had since the launcher could last write it down. */
  private errorsMs = [0];
  /** Until the launcher has saved anything in a new boot, the reboot is not over for it. */
  private isBootUnsaved = false;

  constructor(private readonly inspect: User['phone']['inspect']) {}

  deadlineIn(durationMs: number): Deadline {
    const atMs = this.inspect.trueMs() + durationMs;
    return { earliestMs: atMs + this.gainedMs, latestMs: atMs - this.lostMs };
  }

  leastLeftMs({ earliestMs }: Deadline) {
    return earliestMs - this.inspect.trueMs() - this.gainedMs;
  }

  mostLeftMs({ latestMs }: Deadline) {
    return latestMs - this.inspect.trueMs() + this.lostMs;
  }

  isExact() {
    return this.gainedMs + this.lostMs === 0;
  }

  noteClock(isSaved: boolean) {
    const { errorMs } = this.inspect.raw().clock;
    if (this.isBootUnsaved && !this.errorsMs.includes(errorMs)) this.noteReboot();
    this.isBootUnsaved &&= !isSaved;
    this.errorsMs = isSaved ? [errorMs] : [...new Set([...this.errorsMs, errorMs])];
  }

  noteReboot() {
    const { errorMs } = this.inspect.raw().clock;
    this.isBootUnsaved = true;
    this.gainedMs += Math.max(0, errorMs - Math.min(...this.errorsMs));
    this.lostMs += Math.max(0, Math.max(...this.errorsMs) - errorMs);
    this.errorsMs.push(errorMs);
  }

  /** What the clock shows, as if the zone were UTC. */
  localMs() {
    return this.inspect.wallMs() + this.offsetMsIn(0);
  }

  /** Local days since 1970. */
  today() {
    return Math.floor(this.localMs() / DAY_MS);
  }

  /** The last local day on which the clock has shown this minute. */
  lastDayAt(minuteOfDay: number) {
    return Math.floor((this.localMs() - minuteOfDay * MINUTE_MS) / DAY_MS);
  }

  /** For a time of day that no change of the clocks skips or repeats. */
  untilMs(day: number, minuteOfDay: number) {
    const onClockMs = day * DAY_MS + minuteOfDay * MINUTE_MS - this.localMs();
    const withOffsetIn = (inMs: number) => onClockMs + this.offsetMsIn(0) - this.offsetMsIn(inMs);
    return withOffsetIn(withOffsetIn(onClockMs));
  }

  private offsetMsIn(inMs: number) {
    const { zone } = this.inspect.raw().clock;
    return zoneOffsetMinutes(zone, this.inspect.wallMs() + inMs) * MINUTE_MS;
  }
}

/** Day 0 of 1970 was a Thursday, and weekday 0 is Sunday. */
export const weekdayOf = (day: number) => (day + 4) % 7;
