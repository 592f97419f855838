import type { Result } from '../../domain/result';
import { SECOND_MS } from '../../domain/time/units';
import type { Database } from '../../ports/database';
import type { Launcher } from './context';
import { contain } from './faults';

const PASS_OWED_MS = 10 * SECOND_MS;

/** Commits a change that the user asked for, and puts it into effect at once. */
export function save(launcher: Launcher, change: (database: Database) => void): Result {
  ensurePass(launcher);
  const saved = launcher.store.commit(change);
  launcher.reconcile();
  return saved;
}

/**
 * Comes before storing a deadline, whose alarm only the following pass sets. If the process dies in
 * between, this alarm brings that pass; otherwise the pass replaces it.
 */
export function ensurePass(launcher: Launcher): void {
  const { clock } = launcher.ports;
  contain(launcher, 'setting the alarm', () =>
    clock.setAlarm(clock.read().elapsedMs + PASS_OWED_MS),
  );
}
