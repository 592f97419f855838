import { differenceBy } from 'es-toolkit/array/differenceBy';
import { groupBy } from 'es-toolkit/array/groupBy';
import { intersectionBy } from 'es-toolkit/array/intersectionBy';
import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { PostedNotification } from '../../domain/digest/facts';
import { fateOfGroupSummary, GROUP_SETTLE_MS } from '../../domain/digest/groups';
import type { Now } from '../../domain/time/now';
import { lastChildPostedAtMs } from '../../store/held';
import type { Launcher, Pass } from '../core/context';
import { memory } from '../core/memory';
import { type Holdable, holdable } from './filter';
import { hold } from './hold';

interface Intake {
  /** Signals may have been missed, so the shade itself has to be read. */
  isSweepOwed: boolean;
  /** Every version of the group summaries that wait in the shade for their children. */
  waiting: readonly Holdable[];
}

const intake = memory((): Intake => ({ isSweepOwed: true, waiting: [] }));

/** Holds what has been posted. Returns the steady time at which to look again, if any. */
export function takeIn(launcher: Launcher, pass: Pass): number | null {
  const state = intake(launcher);
  const posted = pass.signals.flatMap((signal) =>
    signal.kind === 'notificationPosted' ? [signal.notification] : [],
  );
  const isSweep = state.isSweepOwed || state.waiting.length > 0 || pass.saw('service', 'profiles');
  if (posted.length === 0 && !isSweep) return null;

  // Stays set if anything below fails, so that the next pass tries again.
  state.isSweepOwed = true;
  const signalled = holdable(launcher, posted);
  // A group is judged whole, as it stands in the shade.
  const readsShade = isSweep || signalled.some(({ groupKey }) => groupKey !== null);
  const swept = readsShade ? holdable(launcher, launcher.ports.shade.list() ?? []) : [];
  // What only the sweep found came before any signal, and past the limit the oldest must go.
  const signalledKeys = new Set(signalled.map(({ key }) => key));
  const [current, missed] = partition(swept, ({ key }) => signalledKeys.has(key));
  const versions = [...missed, ...signalled, ...current];
  const [summaries, others] = partition(versions, (each) => each.isGroupSummary);
  const dismissed = hold(launcher, others);
  if (!dismissed.ok) return null;
  const unsettled = [...state.waiting, ...summaries];
  state.waiting = settleGroups(launcher, unsettled, dismissed.value, pass.now);
  state.isSweepOwed = false;
  return state.waiting.length > 0 ? pass.now.steadyMs + GROUP_SETTLE_MS : null;
}

/** Returns the versions that go on waiting. */
function settleGroups(
  launcher: Launcher,
  summaries: readonly Holdable[],
  dismissed: readonly Holdable[],
  now: Now,
): Holdable[] {
  const { ports, store } = launcher;
  const { database } = store;
  if (summaries.length === 0 || !database) return [];
  // Read afresh, for a child posted meanwhile. Android may still list what was just dismissed.
  const shade = differenceBy(ports.shade.list() ?? [], dismissed, versionOf);
  const children = shade.filter((each) => !each.isGroupSummary);
  const groupsWithChildren = new Set(children.map(({ groupKey }) => groupKey));
  const versionsByKey = groupBy(summaries, ({ key }) => key);
  return intersectionBy(shade, summaries, versionOf).flatMap((summary) => {
    const versions = versionsByKey[summary.key] ?? [];
    const group = {
      hasChildInShade: groupsWithChildren.has(summary.groupKey),
      lastHeldChildAtMs: lastChildPostedAtMs(database, summary.groupKey),
    };
    const fate = fateOfGroupSummary(summary, group, now.wallMs);
    if (fate === 'dismiss') ports.shade.dismiss(summary.key, summary.postedAtMs);
    if (fate === 'hold') hold(launcher, versions);
    return fate === 'wait' ? uniqBy(versions, versionOf) : [];
  });
}

function versionOf({ key, postedAtMs }: PostedNotification): string {
  return `${postedAtMs} ${key}`;
}
