import { localTime } from '../../domain/time/local';
import { opensInWeekTo } from '../../domain/usage/week';
import type { Launcher } from '../core/context';
import { derived, keptIfEqual } from '../core/memory';
import { latestUsage } from './ledger';

type Opens = ReadonlyMap<string, number> | null;

/** Opens over 7 days by package: the same map until they change. Null without usage access. */
export const opensThisWeek: (launcher: Launcher) => Opens = derived(
  (launcher) => [latestUsage(launcher)],
  ([latest], launcher, previous: Opens | undefined): Opens => {
    if (!latest) return null;
    const opens = opensInWeekTo(latest.days, localTime(latest.cursor.wallMs, launcher.now().zone));
    return keptIfEqual(previous, opens);
  },
);
