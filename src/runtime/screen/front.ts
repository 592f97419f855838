import type { AppRef } from '../../domain/apps/facts';
import type { Signal } from '../../ports/signals';
import { hasLauncherIcon, rolesOf } from '../apps/roles';
import type { Launcher, Pass } from '../core/context';
import { memory } from '../core/memory';

export type Front =
  | { readonly kind: 'launcher' }
  | { readonly kind: 'unknown' }
  | {
      readonly kind: 'app';
      readonly packageName: string;
      /** Known only when the launcher itself opened this copy, and nothing has come in front since. */
      readonly profileId: number | null;
      /** Its latest window. */
      readonly className: string | null;
    };

interface FrontState {
  front: Front;
  arrivals: number;
}

const state = memory((): FrontState => ({ front: { kind: 'unknown' }, arrivals: 0 }));

/** The last thing known to be in front. It stays so while the screen is off. */
export function frontOf(launcher: Launcher): Front {
  return state(launcher).front;
}

/** Grows each time something comes in front or the phone is unlocked. */
export function arrivalCount(launcher: Launcher): number {
  return state(launcher).arrivals;
}

export function noteLaunched(launcher: Launcher, { packageName, profileId }: AppRef): void {
  arrive(launcher, { kind: 'app', packageName, profileId, className: null });
}

/** For what the usage log says, when no window signal has said it. */
export function noteAppInFront(launcher: Launcher, packageName: string): void {
  if (!isInFront(launcher, packageName)) {
    arrive(launcher, { kind: 'app', packageName, profileId: null, className: null });
  }
}

export function isInFront(launcher: Launcher, packageName: string): boolean {
  const front = frontOf(launcher);
  return front.kind === 'app' && front.packageName === packageName;
}

export function reconcileFront(launcher: Launcher, pass: Pass): void {
  for (const signal of pass.signals) follow(launcher, signal);
}

function follow(launcher: Launcher, signal: Signal): void {
  const front = frontOf(launcher);
  switch (signal.kind) {
    case 'home':
      // Behind the lock screen the launcher is not resumed, so no pause would say that it has gone.
      if (launcher.ports.screen.isUnlocked()) arrive(launcher, { kind: 'launcher' });
      break;
    case 'launcherResumed':
      arrive(launcher, { kind: 'launcher' });
      break;
    case 'launcherPaused':
      if (front.kind === 'launcher') arrive(launcher, { kind: 'unknown' });
      break;
    case 'service':
      // While the service was away the user may have moved on, perhaps to a call.
      if (signal.service === 'accessibility' && signal.connected && front.kind === 'app') {
        arrive(launcher, { kind: 'unknown' });
      }
      break;
    case 'unlock':
      arrive(launcher, front);
      break;
    case 'window': {
      const { packageName, className } = signal;
      if (front.kind === 'app' && front.packageName === packageName) {
        arrive(launcher, { ...front, className });
      } else if (takesOverScreen(launcher, packageName)) {
        arrive(launcher, { kind: 'app', packageName, profileId: null, className });
      }
      break;
    }
    default:
  }
}

/** Keyboards, the shade and dialogs raise windows over an app that is still in front. */
function takesOverScreen(launcher: Launcher, packageName: string): boolean {
  const { self, keyboards, homes, diallers, emergency } = rolesOf(launcher);
  if (packageName === self || keyboards.includes(packageName)) return false;
  // While we are home, another home's window is Recents, after which the app may raise none.
  if (homes.includes(packageName)) return !launcher.ports.permissions.isGranted('home');
  return (
    hasLauncherIcon(launcher, packageName) ||
    [diallers, emergency].some((role) => role.includes(packageName))
  );
}

function arrive(launcher: Launcher, front: Front): void {
  state(launcher).front = front;
  state(launcher).arrivals += 1;
}
