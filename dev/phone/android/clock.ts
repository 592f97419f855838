import { DateTime } from 'luxon';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { ClockPort } from '../../../src/ports/clock';
import type { Android } from './android';
import { listen, type Process } from './process';
import { zoneOffsetMinutes } from './zoneOffsets';

export interface ClockState {
  /** The true time, which no setting moves. */
  trueMs: number;
  /** The computer's time when `trueMs` held. Null while the clock is stopped. */
  runningSinceMs: number | null;
  /** How far the phone's clock is ahead of the true time. */
  errorMs: number;
  bootedAtMs: number;
  bootCount: number;
  zone: string;
}

/** A time without an offset is read in the zone. */
function parseTime(iso: string, zone: string): number {
  const time = DateTime.fromISO(iso, { zone });
  if (!time.isValid) throw new Error(`Cannot read "${iso}" in ${zone}: ${time.invalidReason}`);
  return time.toMillis();
}

export function newClock(now: string | undefined, zone: string): ClockState {
  const trueMs = now === undefined ? Date.now() : parseTime(now, zone);
  const runningSinceMs = now === undefined ? trueMs : null;
  return { trueMs, runningSinceMs, errorMs: 0, bootedAtMs: trueMs - HOUR_MS, bootCount: 1, zone };
}

export class Clock {
  private shownMinute: number;

  constructor(
    private readonly android: Android,
    private readonly state: ClockState,
  ) {
    this.shownMinute = this.minute();
  }

  trueMs(): number {
    const { trueMs, runningSinceMs } = this.state;
    return runningSinceMs === null ? trueMs : trueMs + Date.now() - runningSinceMs;
  }

  wallMs(): number {
    return this.trueMs() + this.state.errorMs;
  }

  passUntil(trueMs: number): void {
    this.state.trueMs += Math.max(0, trueMs - this.trueMs());
  }

  /** Returns how far the clock moved. */
  set(iso: string): number {
    const movedMs = parseTime(iso, this.state.zone) - this.wallMs();
    this.state.errorMs += movedMs;
    return movedMs;
  }

  announceMinute(): void {
    if (this.minute() === this.shownMinute || !this.android.screen.showsLauncher()) return;
    this.shownMinute = this.minute();
    for (const listener of this.android.process?.minuteListeners ?? []) listener();
  }

  port(process: Process): ClockPort {
    const { android, state } = this;
    return {
      read: () => {
        const trueMs = this.trueMs();
        const { errorMs, bootedAtMs, bootCount } = state;
        return { wallMs: trueMs + errorMs, elapsedMs: trueMs - bootedAtMs, bootCount };
      },
      zoneName: () => state.zone,
      offsetMinutesAt: (wallMs) => zoneOffsetMinutes(state.zone, wallMs),
      formats: () => {
        const { uses24HourClock, decimalSeparator } = android.conditions;
        return { uses24HourClock, decimalSeparator };
      },
      setAlarm: (atElapsedMs) => android.alarm.set(state.bootedAtMs + atElapsedMs),
      onMinute: (listener) => listen(process.minuteListeners, listener),
      delay: (durationMs) => android.host.delay(durationMs),
    };
  }

  private minute(): number {
    return Math.floor(this.wallMs() / MINUTE_MS);
  }
}
