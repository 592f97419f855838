import { type AppKey, refOf } from '../../domain/apps/keys';
import { isEssential } from '../../domain/digest/essentials';
import type { Result } from '../../domain/result';
import { profileById } from '../apps/catalog';
import { changeChoices, choicesOf } from '../apps/choices';
import { rolesOf } from '../apps/roles';
import type { Launcher } from '../core/context';

/** Whether the app's notifications arrive at once. A focus spares the same apps. */
export function isAllowed(launcher: Launcher, app: AppKey): boolean {
  const chosen = choicesOf(launcher, app).notificationAllowed;
  if (chosen !== null) return chosen;
  const { profileId, packageName } = refOf(app);
  const profileKind = profileById(launcher, profileId)?.kind ?? 'personal';
  return isEssential(packageName, profileKind, rolesOf(launcher));
}

export function setAllowed(launcher: Launcher, apps: readonly AppKey[], allowed: boolean): Result {
  return changeChoices(launcher, apps, { notificationAllowed: allowed });
}
