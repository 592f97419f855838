import type { Permission, PermissionsAndroid } from 'react-native';
import type { NativeModules } from '../../modules/launcher/nativeModules';
import { appInfoPage } from '../domain/apps/appInfoPage';
import type { Intent } from '../ports/device';
import type { PermissionName } from '../ports/permissions';

/** Android does not say whether it showed its dialog, but nobody reads and refuses one this fast. */
const UNSEEN_REFUSAL_MS = 700;

const RUNTIME_PERMISSIONS: Partial<Record<PermissionName, Permission>> = {
  post: 'android.permission.POST_NOTIFICATIONS',
  contacts: 'android.permission.READ_CONTACTS',
  call: 'android.permission.CALL_PHONE',
};

type Dialogs = Pick<typeof PermissionsAndroid, 'request'>;

export async function requestPermission(
  native: NativeModules,
  dialogs: Dialogs,
  name: PermissionName,
): Promise<void> {
  if (await answeredInDialog(native, dialogs, name)) return;
  const packageName = native.LauncherApps.roles().self;
  // Some makers leave pages out of Settings, but every phone has App info.
  const pages = [settingsPage(name, packageName), appInfoPage(packageName)];
  if (!pages.some((page) => native.LauncherDevice.send(page))) {
    throw new Error('Settings would not open');
  }
}

async function answeredInDialog(
  { LauncherPermissions: permissions, LauncherClock: clock }: NativeModules,
  dialogs: Dialogs,
  name: PermissionName,
): Promise<boolean> {
  const permission = RUNTIME_PERMISSIONS[name];
  const hasDialog = permission !== undefined || name === 'home';
  if (!hasDialog || permissions.isGranted(name)) return false;
  const askedAtMs = clock.read().elapsedMs;
  await (permission ? dialogs.request(permission) : permissions.requestHomeRole());
  return permissions.isGranted(name) || clock.read().elapsedMs - askedAtMs > UNSEEN_REFUSAL_MS;
}

function settingsPage(name: PermissionName, packageName: string): Intent {
  switch (name) {
    case 'home':
      return { action: 'android.settings.HOME_SETTINGS' };
    case 'usage':
      return { action: 'android.settings.USAGE_ACCESS_SETTINGS' };
    case 'listener':
      return { action: 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS' };
    case 'accessibility':
      return { action: 'android.settings.ACCESSIBILITY_SETTINGS' };
    case 'alarms':
      return {
        action: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
        uri: `package:${packageName}`,
      };
    case 'post':
      return {
        action: 'android.settings.APP_NOTIFICATION_SETTINGS',
        extras: { 'android.provider.extra.APP_PACKAGE': packageName },
      };
    case 'contacts':
    case 'call':
      return appInfoPage(packageName);
  }
}
