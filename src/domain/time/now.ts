import type { Zone } from 'luxon';

/** One instant on both of the launcher's time lines. */
export interface Now {
  /** What the phone's clock shows. Schedules, digests and days follow it. */
  readonly wallMs: number;
  /** Time that really passed (see steady.ts). Every duration and deadline runs on it. */
  readonly steadyMs: number;
  readonly zone: Zone;
}

export function toSteadyMs(wallMs: number, now: Now): number {
  return now.steadyMs + (wallMs - now.wallMs);
}

export function toWallMs(steadyMs: number, now: Now): number {
  return now.wallMs + (steadyMs - now.steadyMs);
}
