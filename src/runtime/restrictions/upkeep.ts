import type { AppKey } from '../../domain/apps/keys';
import type { Launcher } from '../core/context';

/** Every app that `forgetRestrictedApp` would remove from a record. */
export function restrictedApps(_launcher: Launcher): AppKey[] {
  return [];
}

/** The app was uninstalled. Belongs inside a commit. */
export function forgetRestrictedApp(_launcher: Launcher, _app: AppKey): void {}

/** The group is about to hold these apps, or with null, to be removed. Belongs inside a commit. */
export function followGroupEdit(
  _launcher: Launcher,
  _group: string,
  _apps: readonly AppKey[] | null,
): void {}
