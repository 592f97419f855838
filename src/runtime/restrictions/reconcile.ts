import type { Restriction } from '../../domain/restrictions/rules';
import type { Now } from '../../domain/time/now';
import type { Launcher, Outlook, Pass } from '../core/context';
import { isPro } from '../entitlement/pro';
import { enforce } from './enforce';
import { inForceOf } from './inForce';
import { noteDateLeft } from './limitDay';
import { deleteRestrictions, detachWindows } from './records';
import { areRulesAwake, schedulesOf } from './rules';
import { watchLimits } from './spending';

export function reconcileRestrictions(launcher: Launcher, pass: Pass): Outlook {
  followPro(launcher);
  const front = enforce(launcher, pass.now);
  deleteExpired(launcher, pass.now);
  noteDateLeft(launcher, pass);
  const limits = watchLimits(launcher, pass.now);

  const { running, boundarySteadyMs } = inForceOf(launcher, pass.now);
  return {
    dueAtSteadyMs: Math.min(boundarySteadyMs ?? Infinity, limits.dueAtSteadyMs ?? Infinity),
    wakeFor: [
      ...(limits.wakeFor ?? []),
      ...(running.length > 0 ? (['window', 'unlock'] as const) : []),
      ...(front.kind === 'ringing' ? (['notificationPosted', 'notificationRemoved'] as const) : []),
    ],
  };
}

/** When Pro lapses, whatever is running finishes, a schedule's window included. */
function followPro(launcher: Launcher): void {
  const isPaid = isPro(launcher);
  if (isPaid === areRulesAwake(launcher)) return;
  launcher.store.record(() => {
    detachWindows(launcher, schedulesOf(launcher));
    launcher.store.values.rulesAwake.set(isPaid);
  });
}

function deleteExpired(launcher: Launcher, now: Now): void {
  const isOver = ({ endsAtSteadyMs }: Restriction): boolean => endsAtSteadyMs <= now.steadyMs;
  if ([...launcher.store.tables.restrictions.all().values()].some(isOver)) {
    launcher.store.record(() => deleteRestrictions(launcher, isOver));
  }
}
