import { ok, type Result, refuse } from '../result';
import { formatDuration } from '../time/format';
import { HOUR_MS, MINUTE_MS } from '../time/units';

export const MIN_PAUSE_SECONDS = 3;
export const MAX_PAUSE_SECONDS = 30;

export const MAX_SESSION_MS = 4 * HOUR_MS;
export const EXTENSION_MS = 5 * MINUTE_MS;
/** Offered when a pause ends. */
export const QUICK_SESSIONS_MS = [5 * MINUTE_MS, 10 * MINUTE_MS, 20 * MINUTE_MS] as const;
/** After this long, a reminder is about something the user has long stopped doing. */
export const REMINDER_LIFE_MS = HOUR_MS;

export function isPauseLength(seconds: number): boolean {
  return Number.isInteger(seconds) && seconds >= MIN_PAUSE_SECONDS && seconds <= MAX_PAUSE_SECONDS;
}

export function checkDuration(durationMs: number, minMs: number, maxMs: number): Result<number> {
  if (durationMs > maxMs) return refuse(`max ${formatDuration(maxMs)}`);
  if (durationMs < minMs) return refuse(`min ${formatDuration(minMs)}`);
  return ok(durationMs);
}
