import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { expo, ROOT } from './expo';

const { Manifest } = AndroidConfig;
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins'];
const PREBUILD = ['prebuild', '--platform', 'android', '--no-install'];

/** Works on a copy, since prebuild replaces android/ and edits package.json. */
export async function checkProject(copy: string): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT, input), path.join(copy, input), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  const android = path.join(copy, 'android');
  const manifestOf = (variant: string): Promise<AndroidManifest> =>
    Manifest.readAndroidManifestAsync(
      path.join(android, 'app/src', variant, 'AndroidManifest.xml'),
    );

  expo(copy, ...PREBUILD);
  const main = await manifestOf('main');
  checkActivities(main);
  checkDataStays(main, await manifestOf('release'));
  checkResources(android);

  expo(copy, ...PREBUILD, '--no-clean');
  assert.deepEqual(await manifestOf('main'), main);
  console.log('project: home activity, no backup, no internet in release; prebuild is repeatable');
}

function checkActivities(main: AndroidManifest): void {
  const home = Manifest.getMainActivityOrThrow(main);
  assert.deepEqual(filtersOf(home), [['MAIN', 'HOME', 'DEFAULT']]);
  assert.equal(home.$['android:exported'], 'true');
  assert.equal(home.$['android:launchMode'], 'singleTask');
  assert.equal(home.$['android:excludeFromRecents'], 'true');
  assert.equal(home.$['android:stateNotNeeded'], 'true');
  assert.equal(home.$['android:taskAffinity'], '');
  assert.equal(home.$['android:windowSoftInputMode'], 'adjustResize');

  const icon = Manifest.getRunnableActivity(main);
  assert.ok(icon?.$['android:name'].endsWith('.ForwardingActivity'), 'the icon only forwards');
}

function checkDataStays(main: AndroidManifest, release: AndroidManifest): void {
  const { $ } = Manifest.getMainApplicationOrThrow(main);
  assert.equal($['android:allowBackup'], 'false');
  assert.equal($['android:dataExtractionRules'], '@xml/launcher_no_extraction');

  const name = 'android.permission.INTERNET';
  const internetIn = ({ manifest }: AndroidManifest): object => ({
    ...manifest['uses-permission']?.find((entry) => entry.$['android:name'] === name)?.$,
  });
  assert.deepEqual(internetIn(main), { 'android:name': name }, 'a debug build can reach Metro');
  assert.deepEqual(internetIn(release), { 'android:name': name, 'tools:node': 'remove' });
}

function checkResources(android: string): void {
  const read = (file: string): string => readFileSync(path.join(android, file), 'utf8');
  assert.match(read('gradle.properties'), /^android\.minSdkVersion=29$/m);
  assert.match(read('app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);
  assert.match(read('app/src/main/res/values/colors.xml'), /"splashscreen_background">#000000</);
  const font = path.join(android, 'app/src/main/assets/fonts/JetBrainsMono_400Regular.ttf');
  assert.ok(existsSync(font), 'the font is embedded');
}

/** Each filter's actions and categories, by the last word of their names. */
function filtersOf(activity: AndroidConfig.Manifest.ManifestActivity): string[][] {
  return (activity['intent-filter'] ?? []).map(({ action = [], category = [] }) =>
    [...action, ...category].map(({ $ }) => $['android:name'].replace(/.*\./, '')),
  );
}
