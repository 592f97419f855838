import { DONE, ok, type Result, refuse } from '../../domain/result';
import type { Launcher } from '../core/context';

/** Toggles unless told which way, and returns whether the torch is now on. */
export function switchTorch({ ports }: Launcher, wanted?: boolean): Result<boolean> {
  const isOn = ports.device.isTorchOn();
  if (isOn === null) return refuse('no torch');
  const on = wanted ?? !isOn;
  return ports.device.setTorch(on) || on === isOn ? ok(on) : refuse('camera in use');
}

/** Android lets no app switch Wi-Fi, and some phones lack its small panel. */
export function openWifi({ ports: { device } }: Launcher): Result {
  const opened =
    device.send({ action: 'android.settings.panel.action.WIFI' }) ||
    device.send({ action: 'android.settings.WIFI_SETTINGS' });
  return opened ? DONE : refuse('no wi-fi settings');
}

export function openBluetooth({ ports }: Launcher): Result {
  const opened = ports.device.send({ action: 'android.settings.BLUETOOTH_SETTINGS' });
  return opened ? DONE : refuse('no bluetooth settings');
}
