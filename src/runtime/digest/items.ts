import { type AppKey, refOf } from '../../domain/apps/keys';
import type { HeldItem } from '../../domain/digest/held';
import { heldFingerprint, listHeld } from '../../store/held';
import { titleOf } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';

/** A digest marks its items by one value, so that it is delivered even when the disk is full. */
export function withAnnounced({ store }: Launcher, item: HeldItem): HeldItem {
  const isAnnounced = item.id <= store.values.lastAnnouncedId.get();
  return isAnnounced ? { ...item, announcedLines: item.lines.length } : item;
}

/** Newest first. The same array until it changes. */
export const heldItems: (launcher: Launcher) => readonly HeldItem[] = derived(
  ({ store: { database } }) => [database, database && heldFingerprint(database)],
  ([database]) => (database ? listHeld(database) : []),
);

/** Nothing private is ever held, so an app in a profile that has gone may be named. */
export function senderTitle(launcher: Launcher, app: AppKey): string {
  return titleOf(launcher, app) ?? refOf(app).packageName;
}

/** How many were dropped past the limit since the last summary. */
export function droppedCountOf(launcher: Launcher): number {
  return launcher.store.values.droppedCount.get();
}
