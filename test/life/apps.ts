import type { AppSpec } from '../../dev/phone/android/packages';

/** By title. They are few, so that random steps keep meeting on the same app. */
export const APPS: Record<string, Required<Pick<AppSpec, 'packageName' | 'label' | 'profile'>>> = {
  Instagram: app('Instagram', 'com.instagram.android'),
  Reddit: app('Reddit', 'com.reddit.frontpage'),
  WhatsApp: app('WhatsApp', 'com.whatsapp'),
  YouTube: app('YouTube', 'com.google.android.youtube'),
  Messages: app('Messages', 'com.google.android.apps.messaging'),
  Outlook: app('Outlook', 'com.microsoft.office.outlook'),
  'Outlook [w]': app('Outlook', 'com.microsoft.office.outlook', 'work'),
  'Tinder [p]': app('Tinder', 'com.tinder', 'private'),
  'Daylio [p]': app('Daylio', 'net.daylio', 'private'),
  Phone: app('Phone', 'com.google.android.dialer'),
  Clock: app('Clock', 'com.google.android.deskclock'),
  Safety: app('Safety', 'com.google.android.apps.safetyhub'),
  Settings: app('Settings', 'com.android.settings'),
};

export const TITLES = Object.keys(APPS);
export const VITAL = ['Phone', 'Clock', 'Safety', 'Settings'];
export const ORDINARY = TITLES.filter((title) => !VITAL.includes(title));
export const ESSENTIAL = ['Messages', 'Outlook [w]'];
export const GROUP = 'social';

export const isPrivate = (title: string) => APPS[title]?.profile === 'private';
export const aliasFor = (title: string) => `my${APPS[title].label.toLowerCase()}`;

export function copiesOf(packageName: string) {
  return TITLES.filter((title) => APPS[title].packageName === packageName);
}

function app(label: string, packageName: string, profile: AppSpec['profile'] = 'personal') {
  return { label, packageName, profile };
}
