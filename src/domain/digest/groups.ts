import { SECOND_MS } from '../time/units';
import type { PostedNotification } from './facts';

/** Apps post a group's summary and its children moments apart, in either order. */
export const GROUP_SETTLE_MS = 5 * SECOND_MS;

/**
 * - `keep`: a child is still in the shade, and dismissing the summary would take it along.
 * - `dismiss`: it only repeats children that are held.
 * - `wait`: its children may be on their way.
 * - `hold`: it came alone, so it is the message.
 */
export type SummaryFate = 'keep' | 'dismiss' | 'wait' | 'hold';

/** What becomes of a group's summary that has no reason of its own to pass. */
export function fateOfGroupSummary(
  summary: PostedNotification,
  shade: readonly PostedNotification[],
  lastHeldChildAtMs: number | null,
  wallMs: number,
): SummaryFate {
  const { groupKey, postedAtMs } = summary;
  if (shade.some((each) => each.groupKey === groupKey && !each.isGroupSummary)) return 'keep';
  if (lastHeldChildAtMs !== null && lastHeldChildAtMs >= postedAtMs - GROUP_SETTLE_MS) {
    return 'dismiss';
  }
  return Math.abs(wallMs - postedAtMs) < GROUP_SETTLE_MS ? 'wait' : 'hold';
}
