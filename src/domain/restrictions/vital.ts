import type { Roles } from '../apps/facts';
import type { PostedNotification } from '../digest/facts';
import { isLiveCallOrAlarm } from '../digest/live';

const VITAL_ROLES = [
  ['diallers', 'it makes calls'],
  ['emergency', 'it is for emergencies'],
  ['clocks', 'it rings alarms'],
  ['settings', 'it controls the phone'],
  ['installers', 'it removes apps'],
  ['keyboards', 'it is a keyboard'],
  ['homes', 'it is a home screen'],
] as const;

/** Why no rule may ever close the package. Null for an ordinary app. */
export function whyVital(packageName: string, roles: Roles): string | null {
  if (packageName === roles.self) return 'it is the launcher';
  return VITAL_ROLES.find(([role]) => roles[role].includes(packageName))?.[1] ?? null;
}

/** A blocked messenger must still be able to ring, and its call to be answered and ended. */
export function showsCallOrAlarm(
  packageName: string,
  shade: readonly PostedNotification[],
): boolean {
  return shade.some((posted) => posted.packageName === packageName && isLiveCallOrAlarm(posted));
}

/** Any app may raise Play's sheet for a payment, which is not a visit to the store. */
export function isPurchaseSheet(packageName: string, className: string | null): boolean {
  return packageName === 'com.android.vending' && className?.includes('.billing.') === true;
}
