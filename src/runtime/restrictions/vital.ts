import { once } from 'es-toolkit/function/once';
import { type AppKey, refOf } from '../../domain/apps/keys';
import { showsCallOrAlarm, whyVital } from '../../domain/restrictions/vital';
import { DONE, type Result, refuse } from '../../domain/result';
import { titleOf } from '../apps/catalog';
import { hasLauncherIcon, rolesOf } from '../apps/roles';
import type { Launcher } from '../core/context';

export function isNeverBlocked(launcher: Launcher, packageName: string): boolean {
  return (
    whyVital(packageName, rolesOf(launcher)) !== null || !hasLauncherIcon(launcher, packageName)
  );
}

/** Tells whether an app shows a call or an alarm. Reads the shade once, so use it and drop it. */
export function ringingNow({ ports }: Launcher): (packageName: string) => boolean {
  const shade = once(() => ports.shade.list() ?? []);
  return (packageName) => showsCallOrAlarm(packageName, shade());
}

/** Refuses a rule that could never work. */
export function checkBlockable(launcher: Launcher, apps: readonly AppKey[]): Result {
  for (const app of apps) {
    const title = titleOf(launcher, app);
    const why = whyVital(refOf(app).packageName, rolesOf(launcher));
    if (title && why) return refuse(`${title} is never blocked: ${why}`);
  }
  return DONE;
}
