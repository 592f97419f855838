import type { Result } from '../../domain/result';
import { forgetLaunchCounts } from '../apps/launchCounts';
import type { Launcher } from '../core/context';
import { forgetCleared } from '../digest/answers';
import { forgetExchanges } from '../prompt/output';
import { eraseUsage } from '../usage/ledger';

export function isDetoxRunning({ store }: Launcher): boolean {
  return [...store.tables.restrictions.all().values()].some(({ kind }) => kind === 'detox');
}

/** Erases everything but a running detox, and Pro, which an offline phone could not get back. */
export function resetData(launcher: Launcher): Result {
  const { store, ports } = launcher;
  const detoxes = [...store.tables.restrictions.all()].filter(([, { kind }]) => kind === 'detox');
  // A detox's deadline means nothing without the anchor that it is counted from.
  const anchor = store.values.clockAnchor.get();
  const entitlement = store.values.entitlement.get();
  const erased = store.erase(() => {
    for (const [id, detox] of detoxes) store.tables.restrictions.set(id, detox);
    store.values.clockAnchor.set(anchor);
    store.values.entitlement.set(entitlement);
    store.values.onboarded.set(true);
    eraseUsage(launcher);
  });
  if (!erased.ok) return erased;
  ports.notices.cancelAll();
  forgetCleared(launcher);
  forgetExchanges(launcher);
  forgetLaunchCounts(launcher);
  launcher.reconcile();
  return erased;
}
