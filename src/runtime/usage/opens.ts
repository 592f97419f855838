import type { Launcher } from '../core/context';

/** Opens over 7 days by package: the same map until they change. Null without usage access. */
export function opensThisWeek(_launcher: Launcher): ReadonlyMap<string, number> | null {
  return null;
}
