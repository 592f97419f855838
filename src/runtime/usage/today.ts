import type { AppKey } from '../../domain/apps/keys';
import type { Launcher } from '../core/context';

/** These apps' use today, up to this instant. Null without access, or if none has screen time. */
export function usageToday(
  _launcher: Launcher,
  _apps: readonly AppKey[],
): { foregroundMs: number; opens: number } | null {
  return null;
}
