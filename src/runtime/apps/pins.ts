import { uniq } from 'es-toolkit/array/uniq';
import type { Entry } from '../../domain/apps/entries';
import type { EntryId } from '../../domain/apps/keys';
import { DONE, type Result, refuse } from '../../domain/result';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';
import { save } from '../core/save';
import { allEntries, entryById } from './catalog';
import { deleteEntryRows } from './entryRows';

export const MAX_PINS = 8;

const pinned = derived(
  (launcher) => [launcher.store.tables.pins.all(), allEntries(launcher)],
  (_, launcher) => {
    const all = uniq(pinnedIds(launcher).flatMap((id) => entryById(launcher, id) ?? []));
    // Its place may have been given away while private space was locked: a private pin then waits.
    const isPrivate = (entry: Entry): boolean => entry.profileKind === 'private';
    const placed = [...all.filter((entry) => !isPrivate(entry)), ...all.filter(isPrivate)];
    return { all, shown: all.filter((entry) => placed.indexOf(entry) < MAX_PINS) };
  },
);

/** The pins on the home screen, in order. */
export function pinsOf(launcher: Launcher): readonly Entry[] {
  return pinned(launcher).shown;
}

export function isPinned(launcher: Launcher, entry: Entry): boolean {
  return pinned(launcher).all.some(({ id }) => id === entry.id);
}

export function pin(launcher: Launcher, entries: readonly Entry[]): Result {
  const added = uniq(entries.filter((entry) => !isPinned(launcher, entry)).map(({ id }) => id));
  if (added.length === 0) return refuse('already pinned');
  if (pinsOf(launcher).length + added.length > MAX_PINS) return refuse(`max ${MAX_PINS} pins`);
  return saveOrder(launcher, [...pinnedIds(launcher), ...added]);
}

export function unpin(launcher: Launcher, entries: readonly Entry[]): Result {
  if (!entries.some((entry) => isPinned(launcher, entry))) return refuse('not pinned');
  return save(launcher, () => {
    for (const entry of entries) deleteEntryRows(launcher, launcher.store.tables.pins, entry);
  });
}

/** Swaps a pin with the one shown above (-1) or below (1) it. */
export function movePin(launcher: Launcher, entry: Entry, by: -1 | 1): Result {
  const shown = pinsOf(launcher);
  const neighbour = shown[shown.findIndex(({ id }) => id === entry.id) + by];
  const ids = pinnedIds(launcher);
  const [first, second] = [entry, neighbour].map((target) =>
    ids.find((id) => target && entryById(launcher, id)?.id === target.id),
  );
  if (!first || !second) return DONE;
  const swapped = new Map([
    [first, second],
    [second, first],
  ]);
  return saveOrder(
    launcher,
    ids.map((id) => swapped.get(id) ?? id),
  );
}

/** Every stored pin in order, whether or not it may be shown. */
export function pinnedIds(launcher: Launcher): EntryId[] {
  return [...launcher.store.tables.pins.all()]
    .sort(([, a], [, b]) => a.order - b.order)
    .map(([id]) => id);
}

function saveOrder(launcher: Launcher, ids: readonly EntryId[]): Result {
  return save(launcher, () => {
    for (const [order, id] of ids.entries()) launcher.store.tables.pins.set(id, { order });
  });
}
