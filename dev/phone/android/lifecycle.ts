import { SECOND_MS } from '../../../src/domain/time/units';
import type { Android } from './android';

const BOOT_DURATION_MS = 20 * SECOND_MS;

export interface RebootOptions {
  /** From switching off until the launcher starts. */
  readonly offMs?: number;
  /** False is a flat battery: no shutdown is announced or logged. */
  readonly clean?: boolean;
  /** What the clock wrongly shows afterwards, in ISO form. */
  readonly clock?: string;
  /** Stops at the lock screen. */
  readonly locked?: boolean;
}

export function shutDown({ screen, signals, usage }: Android): void {
  screen.turnOff();
  usage.log('shutdown');
  signals.emit({ kind: 'shutdown' });
}

/** Ends the process along with its alarm and its notices. */
function stopLauncher(android: Android): void {
  android.kill();
  android.alarm.clear();
  android.state.notices.shown.clear();
}

export function powerCycle(android: Android, options: RebootOptions): void {
  const { clock, screen, signals, state, usage } = android;
  const { offMs = 0 } = options;
  stopLauncher(android);
  usage.endTrueSpan();
  state.screen.on = false;
  state.shade.entries.clear();
  state.usage.readable = false;
  if (state.conditions.torch === 'on') state.conditions.torch = 'off';

  clock.passUntil(clock.trueMs() + offMs);
  state.clock.bootedAtMs = clock.trueMs() - Math.min(offMs, BOOT_DURATION_MS);
  state.clock.bootCount += 1;
  if (options.clock !== undefined) clock.set(options.clock);

  usage.log('startup');
  signals.emit({ kind: 'boot' });
  screen.home();
  if (!options.locked) screen.unlock();
}

export function forceStop(android: Android): void {
  android.permissions.set('accessibility', false);
  stopLauncher(android);
  android.signals.emit({ kind: 'boot' });
  android.screen.startLauncher();
}

export function updateLauncher(android: Android): void {
  stopLauncher(android);
  android.state.permissions.connected.listener = false;
  android.signals.emit({ kind: 'boot' });
}

export function reinstall(android: Android): void {
  const { permissions, conditions } = android.state;
  stopLauncher(android);
  android.disk.replace(null);
  permissions.granted = {};
  permissions.connected = { listener: false, accessibility: false };
  conditions.channelsOff = [];
  android.screen.startLauncher();
}
