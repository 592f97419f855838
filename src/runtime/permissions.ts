import type { PermissionName } from '../ports/permissions';
import type { Launcher } from './core/context';
import { recordFault } from './core/faults';
import type { Line } from './prompt/output';
import { showScreen } from './screen/requests';

export type PermissionState = 'granted' | 'denied' | 'disconnected';

interface Permission {
  readonly title: string;
  /** One honest line on what it is for. */
  readonly purpose: string;
  /** What cannot work without it. */
  readonly without: string;
}

export const PERMISSIONS: Readonly<Record<PermissionName, Permission>> = {
  home: {
    title: 'home app',
    purpose: 'Home brings you to the prompt.',
    without: 'Home opens another launcher',
  },
  usage: {
    title: 'usage access',
    purpose: 'Reads when each app was open, for screen time.',
    without: 'no screen time or limits',
  },
  post: {
    title: 'notifications',
    purpose: 'Posts reminders, digests and the weekly summary.',
    without: 'no reminders or digests',
  },
  alarms: {
    title: 'exact alarms',
    purpose: 'Ends sessions and blocks on the minute.',
    without: 'reminders may be late',
  },
  listener: {
    title: 'notification access',
    purpose: 'Reads your notifications, to hold the noisy ones for a digest.',
    without: 'nothing is held',
  },
  accessibility: {
    title: 'accessibility',
    purpose: 'Sees which app is in front, to block it, and locks the screen.',
    without: 'blocks cover only the launcher',
  },
  contacts: {
    title: 'contacts',
    purpose: 'Finds people by name for call and msg.',
    without: 'no calls by name',
  },
  call: {
    title: 'phone calls',
    purpose: 'Lets call dial at once instead of opening the dialler.',
    without: 'call opens the dialler',
  },
};

export const PERMISSION_NAMES = Object.keys(PERMISSIONS) as readonly PermissionName[];

/** Never cached: Android does not announce most changes. */
export function permissionState({ ports }: Launcher, name: PermissionName): PermissionState {
  const isService = name === 'listener' || name === 'accessibility';
  if (isService && ports.permissions.isConnected(name)) return 'granted';
  if (!ports.permissions.isGranted(name)) return 'denied';
  return isService ? 'disconnected' : 'granted';
}

/** Granted and, for a service, connected. */
export function isWorking(launcher: Launcher, name: PermissionName): boolean {
  return permissionState(launcher, name) === 'granted';
}

/** Accessibility is asked for only from the screen that says what is read and why. */
export function askPermission(launcher: Launcher, name: PermissionName): void {
  if (name === 'accessibility') showScreen(launcher, 'AccessibilityDisclosure');
  else void requestFromAndroid(launcher, name);
}

/** Resolves once Android's dialog has closed, or its page of Settings has opened. */
export async function requestFromAndroid(launcher: Launcher, name: PermissionName): Promise<void> {
  try {
    await launcher.ports.permissions.request(name);
  } catch (error) {
    recordFault(launcher, 'asking for a permission', error);
  }
  launcher.reconcile();
}

/** What a feature says when it lacks this permission, with the way to grant it. */
export function permissionLine(launcher: Launcher, name: PermissionName): Line {
  const onTap = (): void => askPermission(launcher, name);
  if (name === 'usage') return { text: 'grant usage access', onTap };
  const { title } = PERMISSIONS[name];
  const hint =
    permissionState(launcher, name) === 'disconnected'
      ? `${title} is on but not connected: turn it off and on`
      : `${name === 'home' ? 'set as' : 'allow'} ${title}`;
  return { text: 'permission needed', hint, onTap };
}
