import { DateTime } from 'luxon';
import { PhoneZone } from '../../src/domain/time/zone';
import { LAUNCHER_PACKAGE } from '../phone/android/system';
import { zoneOffsetMinutes } from '../phone/android/zoneOffsets';
import type { Inspector } from '../phone/controls/inspector';

const SYSTEM_LABELS = new Map([
  [LAUNCHER_PACKAGE, 'Text Launcher'],
  ['com.android.launcher3', 'The phone’s own launcher'],
  ['com.android.packageinstaller', 'Package installer'],
]);

export function labelOf(inspect: Inspector, packageName: string): string {
  return SYSTEM_LABELS.get(packageName) ?? inspect.label(packageName) ?? packageName;
}

/** Read after every port call, so it uses the model's cached offsets rather than a named zone. */
export function phoneTime(inspect: Inspector, wallMs: number = inspect.wallMs()): DateTime {
  const name = inspect.raw().clock.zone;
  const zone = new PhoneZone(name, (atMs) => zoneOffsetMinutes(name, atMs));
  return DateTime.fromMillis(wallMs, { zone, locale: 'en' });
}
