import { existsSync } from 'node:fs';
import path from 'node:path';
import { DEBUG_PERMISSIONS } from '../../plugins/withoutDebugPermissions';
import { expo, ROOT } from '../../scripts/android/expo';
import { MODULE_SOURCES } from './support/kotlin';
import { captures, read } from './support/source';

const moduleManifest = read(`${MODULE_SOURCES}/AndroidManifest.xml`);

function dependencyManifests() {
  return Object.keys(JSON.parse(read('package-lock.json')).packages)
    .filter((folder) => folder.startsWith('node_modules/'))
    .flatMap((folder) => [`${folder}/android`, `${folder}/ReactAndroid`])
    .map((project) => `${project}/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(path.join(ROOT, file)))
    .map(read);
}

test('a release asks for these permissions and no others, its npm dependencies included', () => {
  const config = JSON.parse(expo(ROOT, 'config', '--type', 'introspect', '--json'));
  const own = config._internal.modResults.android.manifest.manifest['uses-permission'];
  const merged = new Set(
    [moduleManifest, ...dependencyManifests()].flatMap((manifest) =>
      captures(manifest, /<uses-permission[^>]*?android:name="([^"]+)"/g),
    ),
  );
  expect(merged).toContain('android.permission.INTERNET');
  for (const { $ } of own) {
    if ($['tools:node'] === 'remove') merged.delete($['android:name']);
    else merged.add($['android:name']);
  }
  for (const name of DEBUG_PERMISSIONS) merged.delete(name);

  expect(merged).toEqual(
    new Set([
      'android.permission.ACCESS_HIDDEN_PROFILES',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CALL_PHONE',
      'android.permission.EXPAND_STATUS_BAR',
      'android.permission.PACKAGE_USAGE_STATS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.QUERY_ADVANCED_PROTECTION_MODE',
      'android.permission.READ_CONTACTS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.REQUEST_DELETE_PACKAGES',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.WAKE_LOCK',
      'com.android.alarm.permission.SET_ALARM',
      'com.android.vending.BILLING',
    ]),
  );
}, 60_000);

test('no other app can start a component of the module', () => {
  const components = moduleManifest.match(/<(activity|receiver|service)\s[^>]*>/g);
  const isClosed = (component) =>
    /android:exported="false"|android:permission="[^"]*\.SYSTEM_ONLY"/.test(component);
  expect(components.filter((component) => !isClosed(component))).toEqual([]);
  expect(moduleManifest).toMatch(
    /<permission [^>]*SYSTEM_ONLY" android:protectionLevel="signature"/,
  );
});

test('the accessibility service gets window changes and no content', () => {
  const service = read(`${MODULE_SOURCES}/res/xml/launcher_window_service.xml`);
  expect(service).toContain('android:accessibilityEventTypes="typeWindowStateChanged"');
  expect(service).toContain('android:canRetrieveWindowContent="false"');
});
