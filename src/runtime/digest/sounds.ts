import type { Entry } from '../../domain/apps/entries';
import { DONE, type Result } from '../../domain/result';
import { showInfo } from '../apps/manage';
import type { Launcher } from '../core/context';

/** Android sounds before it tells a listener, so only the app's own setting can silence it. */
export function openNotificationSettings(launcher: Launcher, entry: Entry): Result {
  // The intent cannot name a profile. App info can, and leads to the same page.
  const isOpen =
    entry.profileKind === 'personal' &&
    launcher.ports.device.send({
      action: 'android.settings.APP_NOTIFICATION_SETTINGS',
      extras: { 'android.provider.extra.APP_PACKAGE': entry.packageName },
    });
  return isOpen ? DONE : showInfo(launcher, entry);
}
