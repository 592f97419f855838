import { type AppKey, refOf } from '../../domain/apps/keys';
import { isEssential } from '../../domain/digest/essentials';
import { isUrgentApp } from '../../domain/digest/pass';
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

/** Why the app's notifications pass whatever the user chooses. Null for an ordinary app. */
export function whyNeverHeld(launcher: Launcher, app: AppKey): string | null {
  const { profileId, packageName } = refOf(app);
  if (isUrgentApp(packageName, rolesOf(launcher))) return 'calls, alarms and alerts always pass';
  const isPrivate = profileById(launcher, profileId)?.kind === 'private';
  return isPrivate ? 'private space always passes' : null;
}
