// Lets Expo load the plugins, which are TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withForwardingActivity } from './plugins/withForwardingActivity';
import { withHomeActivity } from './plugins/withHomeActivity';
import { withoutDebugPermissions } from './plugins/withoutDebugPermissions';
import { withoutDeviceTransfer } from './plugins/withoutDeviceTransfer';

const BLACK = '#000000';
const MARK = './assets/mark.png';
/** Android names an embedded font's family after its file. */
const FONT =
  './node_modules/@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf';

const config: ExpoConfig = {
  name: 'Text Launcher',
  slug: 'text-launcher',
  version,
  platforms: ['android'],
  userInterfaceStyle: 'automatic',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  android: {
    package: 'app.textlauncher',
    allowBackup: false,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BLACK },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.VIBRATE',
      'android.permission.WRITE_CONTACTS',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    'expo-contacts',
    ['expo-font', { fonts: [FONT] }],
    'expo-iap',
    ['expo-splash-screen', { backgroundColor: BLACK, image: MARK, imageWidth: 200 }],
  ],
};

export default [
  withHomeActivity,
  withForwardingActivity,
  withoutDeviceTransfer,
  withoutDebugPermissions,
].reduce((edited, plugin) => plugin(edited), config);
