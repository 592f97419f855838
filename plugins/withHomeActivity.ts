import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';
import { mainFilter } from './intentFilter';

/** Makes MainActivity a home screen and nothing else: no icon, and no link for others to open. */
export const withHomeActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    activity.$['android:excludeFromRecents'] = 'true';
    activity.$['android:stateNotNeeded'] = 'true';
    activity.$['android:taskAffinity'] = '';
    activity['intent-filter'] = [mainFilter('HOME', 'DEFAULT')];
    return mod;
  });
