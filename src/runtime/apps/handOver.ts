import { DONE, type Result, refuse } from '../../domain/result';
import type { Intent } from '../../ports/device';
import type { Launcher } from '../core/context';
import { isBlocked } from '../restrictions/gate';
import { showOverlay } from '../screen/overlay';
import { allApps } from './catalog';
import { rolesOf } from './roles';

const WHEN_MISSING = { sms: 'no messaging app', browsers: 'no browser' } as const;

/** Sends an intent meant for the app in this role, unless that app is blocked. */
export function handOver(
  launcher: Launcher,
  role: keyof typeof WHEN_MISSING,
  intent: Intent,
): Result {
  const holders = rolesOf(launcher)[role];
  const app = allApps(launcher).find(
    ({ profileKind, packageName }) => profileKind === 'personal' && holders.includes(packageName),
  )?.app;
  if (app && isBlocked(launcher, app)) {
    showOverlay(launcher, { kind: 'block', app });
    return DONE;
  }
  return launcher.ports.device.send(intent) ? DONE : refuse(WHEN_MISSING[role]);
}
