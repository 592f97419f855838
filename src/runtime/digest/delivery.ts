import { isEqual } from 'es-toolkit/predicate/isEqual';
import { checkSlot } from '../../domain/digest/slots';
import { summarise } from '../../domain/digest/summary';
import type { Now } from '../../domain/time/now';
import { countHeld, listHeld } from '../../store/held';
import { areAppsListed } from '../apps/reconcile';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';
import { senderTitle } from './items';
import { digestTimes } from './times';

export const SUMMARY_PAYLOAD = 'digest show';

interface Check {
  readonly times: unknown;
  readonly now: Now;
  readonly nextAtMs: number;
}

// Every notification causes a pass, and finding slots costs more than holding it.
const checked = memory((): { last: Check | null } => ({ last: null }));

/** When the clock will show the next digest time. Infinity without one. */
export function nextDigestAtMs(launcher: Launcher): number {
  return checked(launcher).last?.nextAtMs ?? Infinity;
}

/** Records a digest as owed once a time has come round, or the last one has been turned off. */
export function noteOwedDigest(launcher: Launcher, now: Now): void {
  const times = digestTimes(launcher);
  const { last } = checked(launcher);
  const isSame = last?.times === times && last.now.zone === now.zone;
  if (isSame && last.now.wallMs <= now.wallMs && now.wallMs < last.nextAtMs) return;

  const { digestPassedDates, isDigestOwed } = launcher.store.values;
  const before = digestPassedDates.get();
  const slots = times
    .filter((time) => time.enabled)
    .map(({ minuteOfDay: minute }) => ({
      minute,
      ...checkSlot(minute, before[minute] ?? [], now),
    }));
  const after = Object.fromEntries(slots.map((slot) => [slot.minute, slot.passedDates]));
  if (!isEqual(before, after)) {
    launcher.store.record(() => {
      digestPassedDates.set(after);
      if (slots.length === 0 || slots.some((slot) => slot.isDue)) isDigestOwed.set(true);
    });
  }
  const nextAtMs = Math.min(...slots.map((slot) => slot.nextAtMs));
  checked(launcher).last = { times, now, nextAtMs };
}

/** A digest stays owed until it can be posted, with the apps' names. An empty one is silent. */
export function deliverOwedDigest(launcher: Launcher): void {
  const { ports, store } = launcher;
  const { isDigestOwed, lastAnnouncedId, droppedCount, summaryCount } = store.values;
  if (!isDigestOwed.get() || !store.database) return;
  if (!areAppsListed(launcher)) return;

  const items = listHeld(store.database, lastAnnouncedId.get());
  const [newest] = items;
  if (!newest) return store.record(() => isDigestOwed.set(false));
  if (!ports.notices.canPost('digest')) return;

  const digest = {
    items,
    earlierCount: countHeld(store.database) - items.length,
    droppedCount: droppedCount.get(),
  };
  // Posted before it is marked: after a kill in between, the same id does not alert twice.
  ports.notices.post({
    ...summarise(digest, (app) => senderTitle(launcher, app)),
    id: summaryId(summaryCount.get() + 1),
    channel: 'digest',
    tapPayload: SUMMARY_PAYLOAD,
    buttons: [],
  });
  withdrawSummary(launcher);
  store.record(() => {
    isDigestOwed.set(false);
    lastAnnouncedId.set(newest.id);
    droppedCount.set(0);
    summaryCount.set(summaryCount.get() + 1);
  });
}

/** Takes the last summary that was marked as delivered out of the shade. */
export function withdrawSummary({ ports, store }: Launcher): void {
  ports.notices.cancel(summaryId(store.values.summaryCount.get()));
}

function summaryId(count: number): string {
  return `digest ${count}`;
}
