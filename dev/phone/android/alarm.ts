import { MINUTE_MS } from '../../../src/domain/time/units';
import type { Android } from './android';
import type { Process } from './process';

const INEXACT_LATENESS_MS = 10 * MINUTE_MS;

export interface AlarmState {
  readonly atTrueMs: number;
  readonly exact: boolean;
}

export class Alarm {
  private setBy: Process | null = null;

  constructor(private readonly android: Android) {}

  set(atTrueMs: number): void {
    this.android.state.alarm = { atTrueMs, exact: this.android.permissions.isGranted('alarms') };
    this.setBy = this.android.process;
  }

  /** In true time. Infinity without an alarm. */
  ringsAtMs(): number {
    const { alarm } = this.android.state;
    if (!alarm) return Infinity;
    return alarm.atTrueMs + (alarm.exact || this.hasListenerAlarm() ? 0 : INEXACT_LATENESS_MS);
  }

  ringIfDue(): void {
    if (this.ringsAtMs() > this.android.clock.trueMs()) return;
    this.android.state.alarm = null;
    this.android.signals.emit({ kind: 'alarm' });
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
