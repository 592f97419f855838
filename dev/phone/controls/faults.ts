import type { UsageNoise } from '../android/usage';
import type { Engine } from '../engine';

/** Faults that lie in wait. Arming one causes nothing yet, so these return at once. */
export class FaultControls {
  constructor(private readonly engine: Pick<Engine, 'android'>) {}

  /** The process dies instead of making its nth port call from now, counted from 1. */
  killAtCall(nth: number): void {
    this.engine.android.gate.callsUntilKill = nth;
  }

  /** The nth SQL statement from now that writes fails, once. */
  failWrite(nth: number): void {
    this.engine.android.disk.writesUntilFailure = nth;
  }

  /** These port calls, such as "usage.events", throw until `clear`. */
  failCalls(calls: readonly string[]): void {
    this.engine.android.gate.failing = new Set(calls);
  }

  setUsageNoise(noise: UsageNoise | null): void {
    this.engine.android.state.usage.noise = noise && { ...noise };
  }

  /** Kills the process and swaps its database file, for an old or a damaged one. */
  replaceDatabase(bytes: Uint8Array): void {
    this.engine.android.kill();
    this.engine.android.disk.replace(bytes);
  }

  /** Disarms the kill, the failing write and the failing calls. True if kill or write had struck. */
  clear(): boolean {
    const { disk, gate } = this.engine.android;
    const struck = gate.callsUntilKill <= 0 || disk.writesUntilFailure <= 0;
    this.killAtCall(Infinity);
    this.failWrite(Infinity);
    this.failCalls([]);
    return struck;
  }
}
