import {
  graceEndsAtSteadyMs,
  type ProState,
  proStateAt,
} from '../../domain/entitlement/entitlement';
import type { Launcher } from '../core/context';
import type { Line } from '../prompt/output';
import { showScreen } from '../screen/requests';

export function proStateOf(launcher: Launcher): ProState {
  return proStateAt(launcher.store.values.entitlement.get(), launcher.now().steadyMs);
}

export function isPro(launcher: Launcher): boolean {
  return proStateOf(launcher) === 'active';
}

/** When Pro ends unless the store confirms it again. Null when it is not active. */
export function proHoldsUntilSteadyMs(launcher: Launcher): number | null {
  return isPro(launcher) ? graceEndsAtSteadyMs(launcher.store.values.entitlement.get()) : null;
}

export function proLine(launcher: Launcher): Line {
  return { text: 'Pro feature', hint: 'see Pro', onTap: () => showScreen(launcher, 'Paywall') };
}
