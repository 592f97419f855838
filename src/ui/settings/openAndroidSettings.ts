import type { Intent } from '../../ports/device';
import type { Launcher } from '../../runtime/core/context';
import { showToast } from '../kit/Toasts';

export function openAndroidSettings({ ports }: Launcher, page: Intent): void {
  if (!ports.device.send(page)) showToast("find it in Android's Settings, under Apps");
}
