import type { ScreenPort } from '../../../src/ports/screen';
import type { Android } from './android';
import { listen, type Process } from './process';

function attempt(allowed: boolean, act: () => void): boolean {
  if (allowed) act();
  return allowed;
}

export function screenPort(
  { conditions, permissions, screen }: Android,
  process: Process,
): ScreenPort {
  const hasService = (): boolean => permissions.isConnected('accessibility');
  return {
    isUnlocked: () => screen.front() !== null,
    comeForward: (token) => {
      const exempt = hasService() || permissions.isGranted('home');
      if (screen.showsLauncher() || (exempt && !conditions.refusesBackgroundStarts)) {
        screen.startLauncher(token);
      }
    },
    pressHome: () => attempt(hasService(), () => screen.home()),
    lock: () => attempt(hasService(), () => screen.turnOff()),
    openShade: () =>
      attempt(hasService() || !conditions.shadeNeedsAccessibility, () => screen.openShade()),
    onWindowFocus: (listener) => listen(process.focusListeners, listener),
    onBack: (listener) => listen(process.backListeners, listener),
  };
}
