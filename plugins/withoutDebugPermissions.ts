import path from 'node:path';
import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

/** A debug build needs these for Metro and its overlays, so `blockedPermissions` cannot have them. */
export const DEBUG_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** Writes a manifest that takes them out of release builds, whichever library asks for them. */
export const withoutDebugPermissions: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const file = path.join(
        mod.modRequest.platformProjectRoot,
        'app/src/release/AndroidManifest.xml',
      );
      await AndroidConfig.Manifest.writeAndroidManifestAsync(file, {
        manifest: {
          $: {
            'xmlns:android': 'http://schemas.android.com/apk/res/android',
            'xmlns:tools': 'http://schemas.android.com/tools',
          },
          'uses-permission': DEBUG_PERMISSIONS.map((name) => ({
            $: { 'android:name': name, 'tools:node': 'remove' },
          })),
          queries: [],
        },
      });
      return mod;
    },
  ]);
