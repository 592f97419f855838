import path from 'node:path';
import { WAKE_TASK } from '../../modules/launcher/nativeModules';
import { PROFILE_KINDS } from '../../src/domain/apps/facts';
import * as kotlin from './support/kotlin';
import { captures, codeIn, filesIn, read } from './support/source';
import * as typescript from './support/typescript';

// No compiler sees both languages, so these tests read the source of each.

describe('Kotlin and TypeScript agree on', () => {
  test('modules, functions, sync or async, and each argument down to its fields', () => {
    const declared = typescript.modules();
    expect(declared.LauncherApps.launch).toEqual({
      isAsync: false,
      parameters: [{ profileId: 'number', packageName: 'string' }, 'string'],
    });
    expect(kotlin.modules()).toEqual(declared);
  });

  test('the fields of every reply', () => {
    const types = [
      'Activity',
      'ChatMessage',
      'ClockReading',
      'Listing',
      'PostedNotification',
      'Profile',
      'Roles',
      'Shortcut',
      'UsageEvent',
    ];
    const declared = types.map((type) => [type, new Set(Object.keys(typescript.membersOf(type)))]);
    expect(kotlin.facts()).toEqual(Object.fromEntries(declared));
  });

  test('the kinds of signal and their fields', () => {
    const declared = typescript.signals();
    const sent = kotlin.signals();
    expect(new Set(sent.map(({ kind }) => kind))).toEqual(new Set(Object.keys(declared)));
    expect(sent).toEqual(sent.map(({ kind }) => ({ kind, fields: declared[kind] })));
  });

  test('the names of profile kinds, usage events and services', () => {
    expect(kotlin.stringsIn('profileKind')).toEqual(new Set(PROFILE_KINDS));
    expect(kotlin.stringsIn('usageEventType')).toEqual(typescript.stringsOf('UsageEventType'));
    expect(new Set(captures(kotlin.code, /"service" to "(\w+)"/g))).toEqual(
      typescript.stringsOf('ServiceName'),
    );
  });

  test('the name of the wake task', () => {
    expect(captures(kotlin.code, /WAKE_TASK = "(\w+)"/g)).toEqual([WAKE_TASK]);
  });

  test('the module that each port asks for', () => {
    const asked = captures(read('src/android/ports.ts'), /(\w+): requireNativeModule\('\1'\)/g);
    expect(new Set(asked)).toEqual(new Set(Object.keys(kotlin.modules())));
  });
});

describe('the manifests', () => {
  const manifests = read(`${kotlin.MODULE_SOURCES}/AndroidManifest.xml`) + codeIn('plugins', '.ts');
  const classesExtending = (parents) =>
    new Set(
      filesIn(kotlin.MODULE_SOURCES, '.kt')
        .map(read)
        .flatMap((file) =>
          captures(file, new RegExp(`^class (\\w+) : (?:${parents})\\(\\)`, 'gm')).map(
            (name) => `${file.match(/^package (.+)/)[1]}.${name}`,
          ),
        ),
    );

  test('name exactly the activities, receivers and services that exist', () => {
    const named = captures(manifests, /["'](expo\.modules\.textlauncher\.[\w.]+)["']/g);
    expect(new Set(named)).toEqual(classesExtending('Activity|BroadcastReceiver|\\w+Service'));
  });

  test('name exactly the Expo modules that exist', () => {
    const { android } = JSON.parse(read('modules/launcher/expo-module.config.json'));
    expect(new Set(android.modules)).toEqual(classesExtending('Module'));
  });

  test('use, with the Kotlin, exactly the resources that exist', () => {
    const folder = `${kotlin.MODULE_SOURCES}/res`;
    const defined = filesIn(folder, '.xml').flatMap((file) => {
      const type = path.basename(path.dirname(file));
      if (type !== 'values') return `${type}/${path.basename(file, '.xml')}`;
      return captures(read(file), /<string name="(\w+)"/g).map((name) => `string/${name}`);
    });
    const used = [
      ...captures(manifests + codeIn(folder, '.xml'), /["']@(\w+\/\w+)["']/g),
      ...captures(kotlin.code, /\bR\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
    ];
    expect(new Set(used)).toEqual(new Set(defined));
  });
});
