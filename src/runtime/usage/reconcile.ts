import { HOUR_MS } from '../../domain/time/units';
import type { Launcher, Outlook, Pass } from '../core/context';
import { isWorking } from '../permissions';
import { forgetLatestUsage } from './ledger';
import { isReadingUsage, lastReadSteadyMs, requestUsageRead } from './read';
import { reconcileWeeklySummary } from './weeklySummary';

/** Only asks for reads. They run after the pass, so that none can delay a block. */
export function reconcileUsage(launcher: Launcher, pass: Pass): Outlook {
  const hasAccess = isWorking(launcher, 'usage');
  if (!hasAccess) forgetLatestUsage(launcher);
  const nextReadSteadyMs = hasAccess ? readIfDue(launcher, pass) : Infinity;
  const { dueAtSteadyMs, wakeFor } = reconcileWeeklySummary(launcher, pass, hasAccess);
  return { dueAtSteadyMs: Math.min(nextReadSteadyMs, dueAtSteadyMs ?? Infinity), wakeFor };
}

function readIfDue(launcher: Launcher, pass: Pass): number {
  const hourlySteadyMs = lastReadSteadyMs(launcher) + HOUR_MS;
  const mayHaveMissedWindows = pass.signals.some(
    (signal) => signal.kind === 'service' && signal.service === 'accessibility',
  );
  const isOverdue = pass.now.steadyMs >= hourlySteadyMs && !isReadingUsage(launcher);
  if (isOverdue || mayHaveMissedWindows || pass.saw('launcherResumed', 'clock')) {
    requestUsageRead(launcher);
  }
  return isReadingUsage(launcher) ? Infinity : hourlySteadyMs;
}
