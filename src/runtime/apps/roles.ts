import type { Roles } from '../../domain/apps/facts';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';

// Asked of Android one at a time, so that a cold start can block before the apps are listed.
const known = memory((): { roles: Roles | null; icons: Map<string, boolean> } => ({
  roles: null,
  icons: new Map(),
}));

export function rolesOf(launcher: Launcher): Roles {
  const facts = known(launcher);
  facts.roles ??= launcher.ports.apps.roles();
  return facts.roles;
}

export function hasLauncherIcon(launcher: Launcher, packageName: string): boolean {
  const { icons } = known(launcher);
  const hasIcon = icons.get(packageName) ?? launcher.ports.apps.hasLauncherIcon(packageName);
  icons.set(packageName, hasIcon);
  return hasIcon;
}

export function forgetRoles(launcher: Launcher): void {
  const facts = known(launcher);
  facts.roles = null;
  facts.icons.clear();
}
