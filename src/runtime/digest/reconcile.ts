import { toSteadyMs } from '../../domain/time/now';
import { MINUTE_MS } from '../../domain/time/units';
import type { Launcher, Outlook, Pass } from '../core/context';
import { contain } from '../core/faults';
import { memory } from '../core/memory';
import { permissionState } from '../permissions';
import { showScreen } from '../screen/requests';
import { deliverOwedDigest, nextDigestAtMs, noteOwedDigest, SUMMARY_PAYLOAD } from './delivery';
import { followHolding } from './filter';
import { takeIn } from './intake';

/** Reviving the listener can itself disconnect it, which must not loop. */
const REVIVE_EVERY_MS = MINUTE_MS;

const revival = memory(() => ({ triedAtSteadyMs: -Infinity }));

export function reconcileDigest(launcher: Launcher, pass: Pass): Outlook {
  const wasTapped = pass.signals.some(
    (signal) => signal.kind === 'noticeAction' && signal.payload === SUMMARY_PAYLOAD,
  );
  if (wasTapped) showScreen(launcher, 'Digest');

  // Whatever goes wrong with the shade, what is already held must still be announced.
  const intake = contain(launcher, 'holding notifications', () => watchShade(launcher, pass));
  noteOwedDigest(launcher, pass.now);
  deliverOwedDigest(launcher);
  return {
    dueAtSteadyMs: Math.min(
      toSteadyMs(nextDigestAtMs(launcher), pass.now),
      intake?.dueAtSteadyMs ?? Infinity,
    ),
    wakeFor: intake?.wakeFor ?? ['notificationPosted'],
  };
}

function watchShade(launcher: Launcher, pass: Pass): Outlook {
  if (pass.isFirst || pass.saw('service', 'alarm', 'launcherResumed')) {
    reviveListener(launcher, pass.now.steadyMs);
  }
  const holding = followHolding(launcher);
  return {
    dueAtSteadyMs: holding === 'on' ? takeIn(launcher, pass) : null,
    wakeFor: holding === 'off' ? [] : ['notificationPosted'],
  };
}

function reviveListener(launcher: Launcher, steadyMs: number): void {
  const state = revival(launcher);
  if (steadyMs - state.triedAtSteadyMs < REVIVE_EVERY_MS) return;
  if (permissionState(launcher, 'listener') !== 'disconnected') return;
  state.triedAtSteadyMs = steadyMs;
  launcher.ports.permissions.reconnectListener();
}
