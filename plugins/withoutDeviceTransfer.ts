import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** From Android 12, `allowBackup: false` no longer stops data being copied to a new phone. */
export const withoutDeviceTransfer: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/launcher_no_extraction';
    return mod;
  });
