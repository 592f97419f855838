import { isCheckDue } from '../../domain/entitlement/entitlement';
import { MINUTE_MS } from '../../domain/time/units';
import type { Launcher, Outlook, Pass } from '../core/context';
import { memory } from '../core/memory';
import { followPurchase, noteSheetClosed } from './paywall';
import { proHoldsUntilSteadyMs } from './pro';
import { checkPurchasesQuietly } from './purchases';

/** Checks ride on the hourly pass and set no alarm of their own. This is their least distance. */
const RETRY_AFTER_MS = 30 * MINUTE_MS;

const lastCheck = memory(() => ({ steadyMs: -Infinity }));

export function reconcileEntitlement(launcher: Launcher, pass: Pass): Outlook {
  if (pass.isFirst) {
    launcher.ports.billing.onPurchaseUpdate((update) =>
      launcher.spawn('Pro', async () => followPurchase(launcher, update)),
    );
  }
  // Play does not always say that its sheet was left.
  if (pass.saw('launcherResumed')) noteSheetClosed(launcher);

  if (pass.isFirst || wantsCheck(launcher, pass)) {
    lastCheck(launcher).steadyMs = pass.now.steadyMs;
    checkPurchasesQuietly(launcher);
  }
  return { dueAtSteadyMs: proHoldsUntilSteadyMs(launcher) };
}

function wantsCheck(launcher: Launcher, pass: Pass): boolean {
  const entitlement = launcher.store.values.entitlement.get();
  const isDue = isCheckDue(entitlement, pass.now.steadyMs);
  const isUnsettled =
    entitlement.standing === 'purchased' ? isDue : entitlement.standing !== 'none';
  // The user may be back from paying, or from getting online.
  if (isUnsettled && pass.saw('launcherResumed')) return true;
  return isDue && pass.now.steadyMs - lastCheck(launcher).steadyMs >= RETRY_AFTER_MS;
}
