import { union } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import type { Activity, Roles } from '../../../src/domain/apps/facts';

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

/** The model has no manifests, so any other app tells its job by its label or its package's end. */
const NAMES: Partial<Record<Job, RegExp>> = {
  diallers: /(^|\.)(phone|diall?er)$/i,
  emergency: /(^|\.)emergency$/i,
  clocks: /(^|\.)(desk|alarm)?clock(package)?$/i,
  settings: /(^|\.)settings$/i,
  keyboards: /(keyboard|gboard|honeyboard|swiftkey)$|\.inputmethod\./i,
  sms: /(^|\.)(messages|messaging|sms|mms)$/i,
  calendars: /(^|\.)calendar$/i,
  maps: /(^|\.)maps$/i,
  browsers: /(^|\.)(s?browser|chrome|firefox)$/i,
};

/** Those of the icons' packages that do the job, the default one first. */
function packagesFor(job: Job, icons: readonly Activity[]): string[] {
  const named = icons.filter(({ packageName, label }) =>
    [packageName, label].some((name) => NAMES[job]?.test(name)),
  );
  return union(
    USUAL[job].filter((usual) => icons.some(({ packageName }) => packageName === usual)),
    named.map(({ packageName }) => packageName),
  );
}

export function packageFor(job: Job, icons: readonly Activity[]): string {
  return packagesFor(job, icons)[0] ?? USUAL[job][0];
}

export function rolesAmong(icons: readonly Activity[]): Roles {
  const { stores: _stores, ...jobs } = mapValues(USUAL, (usual, job) =>
    union(packagesFor(job, icons), usual),
  );
  return {
    ...jobs,
    self: LAUNCHER_PACKAGE,
    homes: [LAUNCHER_PACKAGE, ...jobs.homes],
    browsers: [packageFor('browsers', icons)],
  };
}
