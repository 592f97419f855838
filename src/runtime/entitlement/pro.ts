import type { Launcher } from '../core/context';
import type { Line } from '../prompt/output';
import { showScreen } from '../screen/requests';

export function isPro(_launcher: Launcher): boolean {
  return false;
}

export function proLine(launcher: Launcher): Line {
  return { text: 'Pro feature', hint: 'see Pro', onTap: () => showScreen(launcher, 'Paywall') };
}
