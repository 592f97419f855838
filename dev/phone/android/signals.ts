import type { Signal, SignalKind, SignalsPort } from '../../../src/ports/signals';
import type { Android } from './android';
import type { Process } from './process';

const MUTED_LIMIT = 200;
const BROADCASTS: ReadonlySet<SignalKind> = new Set([
  'alarm',
  'alarmPermission',
  'boot',
  'clock',
  'locale',
  'profiles',
  'screenOff',
  'shutdown',
  'unlock',
]);

export class Signals {
  /** While held, signals queue up and nothing wakes, as during a slow cold start. */
  held = false;
  private wakeOwed = false;
  private queue: Signal[] = [];
  private readonly countByKind = new Map<SignalKind, number>();

  constructor(private readonly android: Android) {}

  emit(signal: Signal): void {
    const muted = this.android.process?.muted.has(signal.kind) ?? false;
    const count = this.countByKind.get(signal.kind) ?? 0;
    if (muted && count >= MUTED_LIMIT) {
      const oldest = this.queue.findIndex(({ kind }) => kind === signal.kind);
      this.queue.splice(oldest, 1);
    } else {
      this.countByKind.set(signal.kind, count + 1);
    }
    this.queue.push(signal);
    if (muted) return;
    if (BROADCASTS.has(signal.kind)) this.android.alarm.armRetry();
    this.wakeOwed = true;
    this.android.host.requestWake();
  }

  /** Whether a wake should start now. Answers yes once for each batch. */
  claimWake(): boolean {
    if (this.held || !this.wakeOwed) return false;
    this.wakeOwed = false;
    return true;
  }

  queued(): readonly Signal[] {
    return this.queue;
  }

  take(): readonly Signal[] {
    const taken = this.queue;
    this.queue = [];
    this.countByKind.clear();
    return taken;
  }

  lose(): void {
    this.take();
    this.wakeOwed = false;
  }

  port(process: Process): SignalsPort {
    return {
      take: () => (this.android.conditions.signalsComeSingly ? this.takeOne(process) : this.take()),
      onWake: (handler) => {
        process.wakeHandler = handler;
      },
      mute: (kinds) => {
        process.muted = new Set(kinds);
      },
    };
  }

  /** Up to the first signal that is worth a wake. The others have yet to arrive. */
  private takeOne({ muted }: Process): readonly Signal[] {
    const all = this.take();
    const count = all.findIndex(({ kind }) => !muted.has(kind)) + 1 || all.length;
    for (const signal of all.slice(count)) this.emit(signal);
    return all.slice(0, count);
  }
}
