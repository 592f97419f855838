import type { Result } from '../../domain/result';
import type { Database } from '../../ports/database';
import type { Launcher } from './context';

/** Commits a change that the user asked for, and puts it into effect at once. */
export function save(launcher: Launcher, change: (database: Database) => void): Result {
  const saved = launcher.store.commit(change);
  launcher.reconcile();
  return saved;
}
