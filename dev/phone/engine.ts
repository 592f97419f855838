import { delay } from 'es-toolkit/promise';
import type { SqlJsStatic } from 'sql.js';
import { SECOND_MS } from '../../src/domain/time/units';
import type { FilesPort } from '../../src/ports/files';
import type { Ports } from '../../src/ports/ports';
import { Android, type Host } from './android/android';
import type { Process } from './android/process';
import type { AndroidState } from './android/state';
import { nextTask } from './nextTask';

/** More wakes than this without a rest means that the launcher keeps waking itself. */
const WAKE_LOOP_LIMIT = 1000;

export interface PhoneOptions<App> {
  readonly sql: SqlJsStatic;
  /** Called once for each process. */
  readonly start: (ports: Ports) => App;
  /** The real-time delay port. Real timers by default. */
  readonly delay?: (durationMs: number) => Promise<void>;
  /** Runs last in every control, so that a page can wait for React. */
  readonly afterSettle?: () => void | Promise<void>;
  /** Runs on the instance that `reset` starts, before the call resolves. */
  readonly afterReset?: (app: App) => unknown;
  /** Called, often, whenever something may have changed. */
  readonly onChange?: () => void;
  /** The computer's own download and file picker. */
  readonly files?: FilesPort;
}

/** Starts the launcher's process, wakes it, and knows when all is quiet again. */
export class Engine<App = unknown> {
  android: Android;
  /** How many calls of `passTime` are under way. */
  timeJumps = 0;
  private readonly host: Host;
  private running: { readonly process: Process; readonly app: App } | null = null;
  private passing = Promise.resolve();
  private wakeRequested = false;
  private wakesWithoutRest = 0;
  private readonly crashes: unknown[] = [];
  private readonly waitsWithinWakes = new Set<Promise<void>>();

  constructor(
    private readonly options: PhoneOptions<App>,
    state: AndroidState,
  ) {
    this.host = {
      sql: options.sql,
      files: options.files,
      delay: options.delay ?? ((durationMs) => this.realDelay(durationMs)),
      requestWake: () => this.requestWake(),
      touch: options.onChange ?? (() => {}),
    };
    this.android = new Android(this.host, state);
  }

  get app(): App | null {
    return this.running?.process.alive ? this.running.app : null;
  }

  /** Swaps the whole phone for another. */
  replace(state: AndroidState): Android {
    this.android.kill();
    this.android.disk.close();
    this.android = new Android(this.host, state);
    return this.android;
  }

  async act<Value>(change: (android: Android) => Value): Promise<Awaited<Value>> {
    const changing = change(this.android);
    this.host.touch();
    const value = await changing;
    await this.quieten();
    this.host.touch();
    if (this.options.afterSettle) {
      // What React commits may call ports in turn.
      do await this.options.afterSettle();
      while (await this.quieten());
    }
    this.android.screen.announceFocus();
    return value;
  }

  /** Stretches asked for together pass one after another, so that they add up. */
  passTime(durationMs: number): Promise<void> {
    const pass = (): Promise<void> => this.ringAlarmsThrough(durationMs);
    this.passing = this.passing.then(pass, pass);
    return this.passing;
  }

  /** Lets the launcher work until only the outside world could move it. True if it was woken. */
  async quieten(): Promise<boolean> {
    const { alarm, clock, state } = this.android;
    const wakesAtStart = state.wakes;
    let wakes: number;
    do {
      wakes = state.wakes;
      alarm.ringIfDue();
      clock.announceMinute();
      await nextTask();
      while (this.android.process?.runningWakes && this.waitsWithinWakes.size > 0) {
        await Promise.race(this.waitsWithinWakes);
        await nextTask();
      }
    } while (state.wakes !== wakes && alarm.ringsAtMs() <= clock.trueMs());
    this.wakesWithoutRest = 0;
    if (this.crashes.length > 0) throw this.crashes.splice(0)[0];
    return state.wakes !== wakesAtStart;
  }

  private async ringAlarmsThrough(durationMs: number): Promise<void> {
    if (!Number.isFinite(durationMs) || durationMs < 0) {
      throw new Error(`Cannot advance by ${durationMs}`);
    }
    this.timeJumps += 1;
    try {
      await this.passUntil(this.android.clock.trueMs() + durationMs);
    } finally {
      this.timeJumps -= 1;
    }
  }

  private async passUntil(untilMs: number): Promise<void> {
    const { android } = this;
    for (;;) {
      await this.quieten();
      if (!android.process) {
        // Given any time at all, Android restarts a process whose services it had bound.
        android.permissions.bindServices();
        await this.quieten();
      }
      const ringsAtMs = android.alarm.ringsAtMs();
      android.clock.passUntil(Math.min(ringsAtMs, untilMs));
      if (ringsAtMs > untilMs || android !== this.android) return;
    }
  }

  /** Countdowns and timeouts last a second or more, and nothing waits for those. */
  private realDelay(durationMs: number): Promise<void> {
    const wait: Promise<void> = delay(durationMs).finally(() => this.waitsWithinWakes.delete(wait));
    if (durationMs < SECOND_MS && this.android.process?.runningWakes)
      this.waitsWithinWakes.add(wait);
    return wait;
  }

  private requestWake(): void {
    if (this.wakeRequested) return;
    this.wakeRequested = true;
    void Promise.resolve().then(() => this.wake());
  }

  private async wake(): Promise<void> {
    const { android } = this;
    this.wakeRequested = false;
    if (!android.signals.claimWake()) return;
    if (++this.wakesWithoutRest > WAKE_LOOP_LIMIT) {
      const kinds = android.signals.queued().map(({ kind }) => kind);
      this.crashes.push(new Error(`The launcher keeps waking itself: ${kinds.join(', ')}`));
      return;
    }
    android.state.wakes += 1;
    const isCold = android.process === null;
    const process = android.process ?? android.spawn();
    process.runningWakes += 1;
    try {
      if (isCold)
        this.running = { process, app: this.options.start(android.gate.portsFor(process)) };
      await process.wakeHandler?.();
    } catch (error) {
      // Code that fails because it was killed would never have run on a phone.
      if (process.alive) this.crashes.push(error);
      if (process.alive && this.running?.process !== process) android.kill();
    } finally {
      process.runningWakes -= 1;
      this.host.touch();
    }
  }
}
