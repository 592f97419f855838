import { memoize } from 'es-toolkit/function';
import type { UsageDays } from '../../domain/usage/days';
import type { KindOf, PackageKind } from '../../domain/usage/foreground';
import { hasLauncherIcon, rolesOf } from '../apps/roles';
import type { Launcher } from '../core/context';

/** An app is whatever has a launcher icon, or had screen time before it was uninstalled. */
export function packageKinds(launcher: Launcher, days: UsageDays): KindOf {
  const { self, homes, settings } = rolesOf(launcher);
  return memoize((packageName: string): PackageKind => {
    // Android's Settings is a home app too, for the moments before the first unlock.
    const isHome = homes.includes(packageName) && !settings.includes(packageName);
    if (isHome || packageName === self) return 'home';
    const wasCounted = Object.values(days).some((day) => packageName in day.packages);
    return wasCounted || hasLauncherIcon(launcher, packageName) ? 'app' : 'system';
  });
}
