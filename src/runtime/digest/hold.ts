import { merge } from '../../domain/digest/merge';
import { ok, type Result } from '../../domain/result';
import type { Database } from '../../ports/database';
import { dropOverflow, findHeld, putHeld, removeHeld } from '../../store/held';
import type { Launcher } from '../core/context';
import type { Holdable } from './filter';
import { withAnnounced } from './items';

/**
 * Stores the versions, oldest first, and only then takes them out of the shade. If the write fails,
 * all stay where they are. Returns those that were dismissed.
 */
export function hold(launcher: Launcher, versions: readonly Holdable[]): Result<Holdable[]> {
  const { ports, store } = launcher;
  if (versions.length === 0) return ok([]);
  let endedKeys: string[] = [];
  const stored = store.commit((database) => {
    for (const version of versions) storeVersion(launcher, database, version);
    endedKeys = dropPastLimit(launcher, database);
  });
  if (!stored.ok) return stored;
  const latest = [...new Map(versions.map((version) => [version.key, version])).values()];
  // The shade refuses if it has a newer version, whose own signal is then on its way.
  const dismissed = latest.filter(({ key, postedAtMs }) => ports.shade.dismiss(key, postedAtMs));
  if (endedKeys.length > 0) ports.shade.forgetTapActions(endedKeys);
  return ok(dismissed);
}

/** Counts what goes, and returns the keys left without an item. Belongs inside a commit. */
export function dropPastLimit({ store }: Launcher, database: Database): string[] {
  const { droppedCount } = store.values;
  const { count, endedKeys } = dropOverflow(database);
  if (count > 0) droppedCount.set(droppedCount.get() + count);
  return endedKeys;
}

function storeVersion(launcher: Launcher, database: Database, version: Holdable): void {
  const earlier = findHeld(database, version.key);
  const { kind, item } = merge(version, earlier && withAnnounced(launcher, earlier));
  if (earlier && kind === 'grown') removeHeld(database, earlier.id);
  putHeld(database, item, earlier && kind === 'repeated' ? earlier.id : null);
}
