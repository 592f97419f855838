import { MINUTE_MS } from '../../../src/domain/time/units';
import type { Android } from './android';
import type { Process } from './process';

const INEXACT_LATENESS_MS = 10 * MINUTE_MS;
const RETRY_DELAY_MS = 5 * MINUTE_MS;

export interface AlarmState {
  readonly atTrueMs: number;
  readonly exact: boolean;
}

export class Alarm {
  private setBy: Process | null = null;
  private retryAtMs = Infinity;

  constructor(private readonly android: Android) {}

  set(atTrueMs: number): void {
    const exact = this.android.permissions.isGranted('alarms');
    this.android.state.alarm = { atTrueMs, exact };
    this.setBy = this.android.process;
    // The retry stands behind an exact alarm, which goes when its permission does.
    this.retryAtMs = exact ? atTrueMs + RETRY_DELAY_MS : Infinity;
  }

  /** As the Kotlin receivers do. It rings only if the wake ends before setting the alarm. */
  armRetry(): void {
    this.retryAtMs = this.android.clock.trueMs() + RETRY_DELAY_MS;
  }

  clear(): void {
    this.android.state.alarm = null;
    this.retryAtMs = Infinity;
  }

  /** The launcher's alarm or the retry, whichever rings first. */
  next(): AlarmState | null {
    const retry = { atTrueMs: this.retryAtMs, exact: false };
    return this.retryAtMs < this.deadlineRingsAtMs() ? retry : this.android.state.alarm;
  }

  /** In true time. Infinity without an alarm. */
  ringsAtMs(): number {
    return Math.min(this.deadlineRingsAtMs(), this.retryAtMs);
  }

  ringIfDue(): void {
    const nowMs = this.android.clock.trueMs();
    if (this.ringsAtMs() > nowMs) return;
    if (this.deadlineRingsAtMs() <= nowMs) this.android.state.alarm = null;
    this.retryAtMs = Infinity;
    this.android.signals.emit({ kind: 'alarm' });
  }

  private deadlineRingsAtMs(): number {
    const { alarm } = this.android.state;
    if (!alarm) return Infinity;
    return alarm.atTrueMs + (alarm.exact || this.hasListenerAlarm() ? 0 : INEXACT_LATENESS_MS);
  }

  /** The exact alarm that needs no permission lasts while its process is alive and uncached. */
  private hasListenerAlarm(): boolean {
    const { permissions } = this.android;
    const uncached =
      permissions.isGranted('home') ||
      permissions.isConnected('listener') ||
      permissions.isConnected('accessibility');
    return uncached && this.setBy?.alive === true;
  }
}
