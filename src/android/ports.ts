import { delay } from 'es-toolkit/promise/delay';
import { requireNativeModule } from 'expo';
import * as Localization from 'expo-localization';
import { openDatabaseSync } from 'expo-sqlite';
import { AppState, BackHandler, PermissionsAndroid } from 'react-native';
import type { NativeModules } from '../../modules/launcher/nativeModules';
import type { Formats } from '../domain/time/formats';
import type { Ports } from '../ports/ports';
import { readBattery } from './battery';
import { createBilling } from './billing';
import { readContacts } from './contacts';
import { createFiles } from './files';
import { readFormats } from './formats';
import { onMinute } from './minuteTick';
import { requestPermission } from './permissions';
import { listen } from './voice';
import type { WakeTask } from './wakeTask';

/**
 * The real phone, and the one file that imports native packages. Those that a wake does not need
 * load on first use, so that they neither delay a block nor can keep the home screen from starting.
 */
export function createAndroidPorts(wakeTask: WakeTask): Ports {
  const native: NativeModules = {
    LauncherApps: requireNativeModule('LauncherApps'),
    LauncherClock: requireNativeModule('LauncherClock'),
    LauncherDevice: requireNativeModule('LauncherDevice'),
    LauncherFiles: requireNativeModule('LauncherFiles'),
    LauncherNotices: requireNativeModule('LauncherNotices'),
    LauncherPermissions: requireNativeModule('LauncherPermissions'),
    LauncherScreen: requireNativeModule('LauncherScreen'),
    LauncherShade: requireNativeModule('LauncherShade'),
    LauncherSignals: requireNativeModule('LauncherSignals'),
    LauncherUsage: requireNativeModule('LauncherUsage'),
  };
  const {
    LauncherClock: clock,
    LauncherDevice: device,
    LauncherPermissions: permissions,
    LauncherScreen: screen,
    LauncherSignals: signals,
  } = native;
  // Asked for on every keystroke, and slow to read. It cannot change without a signal.
  let formats: Formats | undefined;

  return {
    apps: native.LauncherApps,
    notices: native.LauncherNotices,
    shade: native.LauncherShade,
    usage: native.LauncherUsage,
    billing: createBilling(() => import('expo-iap')),
    files: createFiles(native.LauncherFiles, () => import('expo-file-system')),
    openDatabase: () => openDatabaseSync('launcher.db'),

    clock: {
      read: () => clock.read(),
      zoneName: () => clock.zoneName(),
      offsetMinutesAt: (wallMs) => clock.offsetMinutesAt(wallMs),
      setAlarm: (atElapsedMs) => clock.setAlarm(atElapsedMs),
      formats: () => (formats ??= readFormats(Localization)),
      onMinute: (listener) => onMinute(AppState, clock, listener),
      delay,
    },

    device: {
      send: (intent) => device.send(intent),
      isTorchOn: () => device.isTorchOn(),
      setTorch: (on) => device.setTorch(on),
      isEmergencyNumber: (number) => device.isEmergencyNumber(number),
      isOnline: () => device.isOnline(),
      battery: () => import('expo-battery').then(readBattery),
      contacts: () => import('expo-contacts').then(readContacts),
      listen: () => import('expo-intent-launcher').then(listen),
      async copy(text) {
        const clipboard = await import('expo-clipboard');
        await clipboard.setStringAsync(text);
      },
    },

    permissions: {
      isGranted: (name) => permissions.isGranted(name),
      isConnected: (service) => permissions.isConnected(service),
      reconnectListener: () => permissions.reconnectListener(),
      disableAccessibility: () => permissions.disableAccessibility(),
      isAdvancedProtectionOn: () => permissions.isAdvancedProtectionOn(),
      request: (name) => requestPermission(native, PermissionsAndroid, name),
    },

    screen: {
      isUnlocked: () => screen.isUnlocked(),
      comeForward: (token) => screen.comeForward(token),
      pressHome: () => screen.pressHome(),
      lock: () => screen.lock(),
      openShade: () => screen.openShade(),
      onWindowFocus(listener) {
        const subscription = AppState.addEventListener('focus', listener);
        return () => subscription.remove();
      },
      onBack(listener) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
        return () => subscription.remove();
      },
    },

    signals: {
      take() {
        formats = undefined;
        return signals.take();
      },
      mute: (kinds) => signals.mute(kinds),
      onWake: (handler) => wakeTask.onWake(handler),
    },
  };
}
