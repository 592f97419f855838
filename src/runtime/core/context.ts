import type { Now } from '../../domain/time/now';
import type { Ports } from '../../ports/ports';
import type { Signal, SignalKind } from '../../ports/signals';
import type { Store } from '../../store/store';

/** One running launcher. Every action and query takes it as its first argument. */
export interface Launcher {
  readonly ports: Ports;
  readonly store: Store;
  /** State that dies with the process. Reach it through `memory` and `derived`. */
  readonly slots: Map<object, unknown>;
  now(): Now;
  /** Takes the queued signals, does whatever is due and sets the alarm. Safe to call at any time. */
  reconcile(): void;
  /** Runs slow work outside the pass, keeps the phone awake for it, and reconciles afterwards. */
  spawn(name: string, work: () => Promise<void>): void;
  /** Tells the screens to read again. Commits and passes do this themselves. */
  changed(): void;
  readonly subscribe: (listener: () => void) => () => void;
  /** Grows with every change. */
  readonly version: () => number;
}

export interface Pass {
  readonly now: Now;
  /** Oldest first. */
  readonly signals: readonly Signal[];
  /** The process has just started, so signals may have been lost. */
  readonly isFirst: boolean;
  saw(...kinds: SignalKind[]): boolean;
}

/** The signals that come too often to wake for unless a step asks. */
export const FREQUENT_SIGNALS = [
  'window',
  'notificationPosted',
  'notificationRemoved',
  'unlock',
  'screenOff',
] as const satisfies readonly SignalKind[];

/** What a step waits for. */
export interface Outlook {
  readonly dueAtSteadyMs?: number | null;
  readonly wakeFor?: readonly (typeof FREQUENT_SIGNALS)[number][];
}

/** One subject's part of a pass. Synchronous, and running it twice does nothing twice. */
export type Step = (launcher: Launcher, pass: Pass) => Outlook | void;
