import { DONE, type Result, refuse } from '../../domain/result';
import { atMinuteOfDay, localTime } from '../../domain/time/local';
import { SECOND_MS } from '../../domain/time/units';
import type { Intent } from '../../ports/device';
import type { Launcher } from '../core/context';

export function setClockAlarm(launcher: Launcher, minuteOfDay: number): Result {
  return askClockApp(launcher, 'android.intent.action.SET_ALARM', {
    'android.intent.extra.alarm.HOUR': Math.floor(minuteOfDay / 60),
    'android.intent.extra.alarm.MINUTES': minuteOfDay % 60,
  });
}

export function startClockTimer(launcher: Launcher, durationMs: number): Result {
  return askClockApp(launcher, 'android.intent.action.SET_TIMER', {
    'android.intent.extra.alarm.LENGTH': Math.floor(durationMs / SECOND_MS),
  });
}

/** How long until the phone's clock next shows this time. */
export function msUntil(launcher: Launcher, minuteOfDay: number): number {
  const { wallMs, zone } = launcher.now();
  const waitMs = (days: number): number =>
    atMinuteOfDay(localTime(wallMs, zone).plus({ days }), minuteOfDay).toMillis() - wallMs;
  return waitMs(0) > 0 ? waitMs(0) : waitMs(1);
}

function askClockApp({ ports }: Launcher, action: string, details: Intent['extras']): Result {
  const extras = { ...details, 'android.intent.extra.alarm.SKIP_UI': true };
  return ports.device.send({ action, extras }) ? DONE : refuse('no clock app');
}
