import { differenceBy } from 'es-toolkit/array/differenceBy';
import { appKeyOf } from '../../domain/apps/keys';
import type { HeldItem } from '../../domain/digest/held';
import { DONE, type Result, refuse } from '../../domain/result';
import { countHeld, findHeld, putHeld, removeHeld } from '../../store/held';
import { entryOfApp } from '../apps/catalog';
import { launch } from '../apps/launch';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';
import { save } from '../core/save';
import { isInFront } from '../screen/front';
import { overlayOf } from '../screen/overlay';
import { withdrawSummary } from './delivery';
import { dropPastLimit } from './hold';
import { senderTitle } from './items';

/** What "Clear all" last removed. Its tap actions are kept for as long as it can be undone. */
const cleared = memory((): { items: readonly HeldItem[] } => ({ items: [] }));

/** Runs the notification's own action, or opens its app. The item stays unless that worked. */
export function openHeld(launcher: Launcher, item: HeldItem): Result {
  const app = appKeyOf(item);
  const entry = entryOfApp(launcher, app);
  const openWith = (): boolean => launcher.ports.shade.runTapAction(item.key);
  if (entry) launch(launcher, entry, { skipPause: true, openWith });
  if (overlayOf(launcher)?.kind === 'block') return DONE;
  if (!isInFront(launcher, item.packageName)) {
    return refuse(`could not open ${senderTitle(launcher, app)}`);
  }
  const removed = remove(launcher, [item]);
  forgetTapActions(launcher, [item.key]);
  return removed;
}

/** Takes the items that were shown, so that one arriving under the user's thumb survives. */
export function clearHeld(launcher: Launcher, items: readonly HeldItem[]): Result {
  const removed = remove(launcher, items);
  if (!removed.ok) return removed;
  const expired = differenceBy(cleared(launcher).items, items, ({ key }) => key);
  cleared(launcher).items = items;
  forgetTapActions(
    launcher,
    expired.map(({ key }) => key),
  );
  return DONE;
}

export function undoClear(launcher: Launcher): Result {
  const restored = save(launcher, (database) => {
    for (const item of cleared(launcher).items) putHeld(database, item, item.id);
    dropPastLimit(launcher, database);
  });
  if (restored.ok) forgetCleared(launcher);
  return restored;
}

export function forgetCleared(launcher: Launcher): void {
  cleared(launcher).items = [];
}

function remove(launcher: Launcher, items: readonly HeldItem[]): Result {
  let isEmpty = false;
  const removed = save(launcher, (database) => {
    for (const { id } of items) removeHeld(database, id);
    isEmpty = countHeld(database) === 0;
  });
  if (removed.ok && isEmpty) withdrawSummary(launcher);
  return removed;
}

/** Lets go of the tap actions that no held item needs any more. */
function forgetTapActions({ ports, store }: Launcher, keys: readonly string[]): void {
  const { database } = store;
  if (database) ports.shade.forgetTapActions(keys.filter((key) => !findHeld(database, key)));
}
