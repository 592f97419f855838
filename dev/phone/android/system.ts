import { mapValues } from 'es-toolkit/object';
import type { Roles } from '../../../src/domain/apps/facts';

export const LAUNCHER_PACKAGE = 'app.textlauncher';
export const SYSTEM_UI_PACKAGE = 'com.android.systemui';

/** The usual packages for each job. The first stands in, without an icon, if none is installed. */
const USUAL = {
  homes: ['com.android.launcher3', 'com.google.android.apps.nexuslauncher'],
  diallers: ['com.android.dialer', 'com.google.android.dialer'],
  emergency: [
    'com.android.emergency',
    'com.google.android.apps.safetyhub',
    'com.android.cellbroadcastreceiver',
    'com.google.android.cellbroadcastreceiver',
  ],
  clocks: ['com.android.deskclock', 'com.google.android.deskclock'],
  settings: ['com.android.settings'],
  installers: ['com.android.packageinstaller', 'com.google.android.packageinstaller'],
  keyboards: ['com.android.inputmethod.latin', 'com.google.android.inputmethod.latin'],
  sms: ['com.android.messaging', 'com.google.android.apps.messaging', 'com.android.mms'],
  calendars: ['com.android.calendar', 'com.google.android.calendar'],
  maps: ['com.google.android.apps.maps'],
  browsers: ['com.android.browser', 'com.android.chrome', 'org.mozilla.firefox'],
  stores: ['com.android.vending'],
} as const;

export type Job = keyof typeof USUAL;

export function packageFor(job: Job, isInstalled: (packageName: string) => boolean): string {
  return USUAL[job].find(isInstalled) ?? USUAL[job][0];
}

export function roles(): Roles {
  const { browsers: _browsers, stores: _stores, ...jobs } = mapValues(USUAL, (all) => [...all]);
  return { ...jobs, self: LAUNCHER_PACKAGE, homes: [LAUNCHER_PACKAGE, ...jobs.homes] };
}
