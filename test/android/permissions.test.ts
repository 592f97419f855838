import { requestPermission } from '../../src/android/permissions';

/** Asks for a permission and returns what Android was asked to show, in order. */
async function shownFor(
  name,
  { granted = false, grants = false, afterMs = 2000, missing = [] } = {},
) {
  const shown = [];
  let elapsedMs = 0;
  let isGranted = granted;
  async function dialog(title) {
    shown.push(title);
    elapsedMs += afterMs;
    isGranted = grants;
  }
  const native = {
    LauncherApps: { roles: () => ({ self: 'our.app' }) },
    LauncherClock: { read: () => ({ elapsedMs }) },
    LauncherDevice: {
      send: (intent) => !missing.includes(intent.action) && shown.push(intent) > 0,
    },
    LauncherPermissions: { isGranted: () => isGranted, requestHomeRole: () => dialog('home role') },
  };
  await requestPermission(native, { request: dialog }, name);
  return shown;
}

const page = (name, rest) => ({ action: `android.settings.${name}`, ...rest });
const APP_INFO = page('APPLICATION_DETAILS_SETTINGS', { uri: 'package:our.app' });

describe.each([
  ['home', 'home role', page('HOME_SETTINGS')],
  [
    'post',
    'android.permission.POST_NOTIFICATIONS',
    page('APP_NOTIFICATION_SETTINGS', {
      extras: { 'android.provider.extra.APP_PACKAGE': 'our.app' },
    }),
  ],
  ['contacts', 'android.permission.READ_CONTACTS', APP_INFO],
  ['call', 'android.permission.CALL_PHONE', APP_INFO],
])('%s', (name, dialog, settings) => {
  test('is asked for in a dialog, whose answer stands', async () => {
    expect(await shownFor(name, { grants: true, afterMs: 100 })).toEqual([dialog]);
    expect(await shownFor(name, { grants: false })).toEqual([dialog]);
  });

  test('goes to Settings when Android refuses without asking', async () => {
    expect(await shownFor(name, { afterMs: 100 })).toEqual([dialog, settings]);
  });

  test('goes to Settings once granted, where it can be changed', async () => {
    expect(await shownFor(name, { granted: true })).toEqual([settings]);
  });
});

test.each([
  ['usage', page('USAGE_ACCESS_SETTINGS')],
  ['listener', page('ACTION_NOTIFICATION_LISTENER_SETTINGS')],
  ['accessibility', page('ACCESSIBILITY_SETTINGS')],
  ['alarms', page('REQUEST_SCHEDULE_EXACT_ALARM', { uri: 'package:our.app' })],
])('%s opens its page of Settings, or else App info', async (name, settings) => {
  expect(await shownFor(name)).toEqual([settings]);
  expect(await shownFor(name, { missing: [settings.action] })).toEqual([APP_INFO]);
  await expect(shownFor(name, { missing: [settings.action, APP_INFO.action] })).rejects.toThrow(
    'Settings would not open',
  );
});
