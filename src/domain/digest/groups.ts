import { SECOND_MS } from '../time/units';
import { contentOf } from './content';
import type { PostedNotification } from './facts';

/** Apps post a group's summary and its children moments apart, in either order. */
export const GROUP_SETTLE_MS = 5 * SECOND_MS;

/**
 * - `keep`: dismissing it would take a child along, or it has no text to hold.
 * - `dismiss`: it only repeats children that are held.
 * - `wait`: its children may be on their way.
 * - `hold`: it came alone, so it is the message.
 */
type SummaryFate = 'keep' | 'dismiss' | 'wait' | 'hold';

interface Group {
  readonly hasChildInShade: boolean;
  readonly lastHeldChildAtMs: number | null;
}

/** What becomes of a group's summary that has no reason of its own to pass. */
export function fateOfGroupSummary(
  summary: PostedNotification,
  { hasChildInShade, lastHeldChildAtMs }: Group,
  wallMs: number,
): SummaryFate {
  const { postedAtMs } = summary;
  if (hasChildInShade) return 'keep';
  if (lastHeldChildAtMs !== null && lastHeldChildAtMs >= postedAtMs - GROUP_SETTLE_MS) {
    return 'dismiss';
  }
  if (contentOf(summary).lines.length === 0) return 'keep';
  return Math.abs(wallMs - postedAtMs) < GROUP_SETTLE_MS ? 'wait' : 'hold';
}
