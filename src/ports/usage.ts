import type { UsageEvent } from '../domain/usage/facts';

export interface UsagePort {
  /**
   * The personal profile's events from `fromWallMs` up to, not including, `toWallMs`. The log holds
   * ten days at most, and when the clock is moved Android shifts it by the same amount. Empty
   * without usage access, and null until the first unlock after a boot.
   */
  events(fromWallMs: number, toWallMs: number): Promise<readonly UsageEvent[] | null>;
}
