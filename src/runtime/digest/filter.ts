import type { AppRef } from '../../domain/apps/facts';
import { appKeyOf } from '../../domain/apps/keys';
import type { PostedNotification } from '../../domain/digest/facts';
import { reasonToPass } from '../../domain/digest/pass';
import { profileById } from '../apps/catalog';
import { hasLauncherIcon, rolesOf } from '../apps/roles';
import type { Launcher } from '../core/context';
import { permissionState } from '../permissions';
import { isAllowed } from './allowed';
import { passingWordsOf } from './passingWords';
import { isDigestOn } from './times';

export type Holdable = PostedNotification & AppRef;

/**
 * Starts or stops holding. Nothing is held that no summary could announce, nor anything posted
 * before holding began, as the signals of the pass in which it has `begun` were.
 */
export function followHolding(launcher: Launcher): 'off' | 'begun' | 'on' {
  const { ports, store } = launcher;
  const { shadeBeforeHolding } = store.values;
  const wasHolding = shadeBeforeHolding.get() !== null;
  const shouldHold =
    isDigestOn(launcher) &&
    ports.notices.canPost('digest') &&
    permissionState(launcher, 'listener') !== 'denied';
  if (wasHolding && !shouldHold) store.record(() => shadeBeforeHolding.set(null));
  if (!wasHolding && shouldHold) {
    // Noted one by one, since a start time would be wrong once the clock is moved.
    const versions = ports.shade.list()?.map(({ key, postedAtMs }) => [key, postedAtMs] as const);
    if (versions) store.record(() => shadeBeforeHolding.set(Object.fromEntries(versions)));
  }
  if (!shouldHold) return 'off';
  return wasHolding ? 'on' : 'begun';
}

/** Those that have no reason to stay in the shade. */
export function holdable(
  launcher: Launcher,
  notifications: readonly PostedNotification[],
): Holdable[] {
  const before = launcher.store.values.shadeBeforeHolding.get();
  const filter = {
    roles: rolesOf(launcher),
    passingWords: passingWordsOf(launcher),
    redactionText: launcher.ports.shade.redactionText(),
  };
  return notifications.filter((notification): notification is Holdable => {
    const { key, postedAtMs, profileId, packageName } = notification;
    if (profileId === null || before?.[key] === postedAtMs) return false;
    const sender = {
      profileKind: profileById(launcher, profileId)?.kind ?? null,
      isAllowed: isAllowed(launcher, appKeyOf({ profileId, packageName })),
      hasLauncherIcon: hasLauncherIcon(launcher, packageName),
    };
    return reasonToPass(notification, sender, filter) === null;
  });
}
