import type { SqlJsStatic } from 'sql.js';
import { SECOND_MS } from '../../src/domain/time/units';
import type { Launcher } from '../../src/runtime/core/context';
import { createLauncher } from '../../src/runtime/launcher';
import { finishOnboarding } from '../../src/runtime/onboarding';
import { SimulatedPhone } from '../phone/phone';
import { browserFiles } from './browserFiles';
import { loadPhone, savePhone } from './savedPhone';

export type DevPhone = SimulatedPhone<Launcher>;

/** Joins the simulated phone to the page: its storage, its real time and its rendering. */
export class Simulator {
  readonly phone: DevPhone;
  /** Grows whenever the launcher's screens must be mounted afresh. */
  generation = 0;
  /** The controls that are waiting for React. */
  awaitingCommit: readonly (() => void)[] = [];
  private readonly listeners = new Set<() => void>();
  private isAnnouncing = false;

  constructor(sql: SqlJsStatic) {
    this.phone = new SimulatedPhone({
      sql,
      files: browserFiles,
      start: (ports) => {
        this.generation += 1;
        return createLauncher(ports);
      },
      afterReset: (launcher) => {
        finishOnboarding(launcher);
        this.generation += 1;
      },
      afterSettle: () => this.nextCommit(),
      onChange: () => this.announce(),
    });
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  switchOn(): Promise<void> {
    const save = (): void => savePhone(this.phone.inspect.snapshot());
    window.addEventListener('pagehide', save);
    document.addEventListener('visibilitychange', save);
    // Rings due alarms and turns the minute while the clock runs.
    setInterval(() => void this.phone.settle(), SECOND_MS);
    const saved = loadPhone();
    return saved ? this.phone.restore(saved) : this.startOver();
  }

  /** The default phone, in this computer's zone and language. */
  startOver(): Promise<void> {
    const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    return this.phone.firstRun({ locale, zone: timeZone });
  }

  private nextCommit(): Promise<void> {
    return new Promise((resolve) => {
      const committed = (): void => {
        this.awaitingCommit = this.awaitingCommit.filter((waiter) => waiter !== committed);
        resolve();
      };
      this.awaitingCommit = [...this.awaitingCommit, committed];
      this.announce();
    });
  }

  /** Deferred, because the launcher also calls its ports while React renders. */
  private announce(): void {
    if (this.isAnnouncing) return;
    this.isAnnouncing = true;
    queueMicrotask(() => {
      this.isAnnouncing = false;
      for (const listener of this.listeners) listener();
    });
  }
}
