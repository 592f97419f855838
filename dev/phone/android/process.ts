import type { AppRef } from '../../../src/domain/apps/facts';
import type { PurchaseUpdate } from '../../../src/ports/billing';
import type { SignalKind } from '../../../src/ports/signals';

/** One life of the launcher's process, with all that dies when it does. */
export class Process {
  alive = true;
  runningWakes = 0;
  wakeHandler: (() => Promise<void>) | null = null;
  muted: ReadonlySet<SignalKind> = new Set();
  readonly minuteListeners = new Set<() => void>();
  readonly focusListeners = new Set<() => void>();
  readonly backListeners = new Set<() => boolean>();
  readonly purchaseListeners = new Set<(update: PurchaseUpdate) => void>();
  readonly tapActions = new Map<string, AppRef>();
}

/** Returns the stop. */
export function listen<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
