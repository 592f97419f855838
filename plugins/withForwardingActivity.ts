import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';
import { mainFilter } from './intentFilter';

const NAME = 'expo.modules.textlauncher.home.ForwardingActivity';

/**
 * Gives the icon to an activity that only forwards, since opening a home activity by its icon
 * starts a second copy. `expo run:android` looks for it in the app's manifest, not the module's.
 */
export const withForwardingActivity: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = application.activity?.filter(({ $ }) => $['android:name'] !== NAME) ?? [];
    application.activity = [
      ...others,
      {
        $: {
          'android:name': NAME,
          'android:excludeFromRecents': 'true',
          'android:exported': 'true',
          'android:theme': '@android:style/Theme.NoDisplay',
        },
        'intent-filter': [mainFilter('LAUNCHER')],
      },
    ];
    return mod;
  });
