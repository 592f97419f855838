import { xor } from 'es-toolkit/array/xor';
import type { Zone } from 'luxon';
import type { Formats } from './formats';
import { dateKeyOf, localTime } from './local';
import type { Now } from './now';
import { DAY_GROUPS, DAY_NAMES } from './parseDays';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

export const MONDAY_FIRST: readonly number[] = [1, 2, 3, 4, 5, 6, 0];

function twoUnits(large: number, largeUnit: string, small: number, smallUnit: string): string {
  const head = `${Math.floor(large)}${largeUnit}`;
  return small < 1 ? head : `${head} ${Math.floor(small)}${smallUnit}`;
}

/** "45s", "10m", "1h 30m" or "29d 23h", rounded down. */
export function formatDuration(ms: number): string {
  if (ms >= DAY_MS) return twoUnits(ms / DAY_MS, 'd', (ms % DAY_MS) / HOUR_MS, 'h');
  if (ms >= HOUR_MS) return twoUnits(ms / HOUR_MS, 'h', (ms % HOUR_MS) / MINUTE_MS, 'm');
  if (ms >= MINUTE_MS) return `${Math.floor(ms / MINUTE_MS)}m`;
  return `${Math.max(0, Math.floor(ms / SECOND_MS))}s`;
}

/** "1m 30s" or "1d 2h 5m": for saying back a duration that the user typed. */
export function formatExactDuration(ms: number): string {
  const parts = [
    `${Math.floor(ms / DAY_MS)}d`,
    `${Math.floor((ms % DAY_MS) / HOUR_MS)}h`,
    `${Math.floor((ms % HOUR_MS) / MINUTE_MS)}m`,
    `${Math.floor((ms % MINUTE_MS) / SECOND_MS)}s`,
  ];
  return parts.filter((part) => !part.startsWith('0')).join(' ') || '0s';
}

/** Rounded up and never in seconds, so the wait is never longer than it says. */
export function formatTimeLeft(ms: number): string {
  if (ms <= 0) return '0m';
  const stepMs = ms > DAY_MS ? HOUR_MS : MINUTE_MS;
  return formatDuration(Math.ceil(ms / stepMs) * stepMs);
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function toHHmm(minuteOfDay: number): string {
  return `${twoDigits(Math.floor(minuteOfDay / 60))}:${twoDigits(minuteOfDay % 60)}`;
}

/** "18:00" or "6:00 PM". */
export function formatTime(minuteOfDay: number, formats: Formats): string {
  if (formats.uses24HourClock) return toHHmm(minuteOfDay);
  const hour = Math.floor(minuteOfDay / 60);
  return `${hour % 12 || 12}:${twoDigits(minuteOfDay % 60)} ${hour < 12 ? 'AM' : 'PM'}`;
}

export function formatClock(wallMs: number, zone: Zone, formats: Formats): string {
  const { hour, minute } = localTime(wallMs, zone);
  return formatTime(hour * 60 + minute, formats);
}

/** "thu 7 jan". */
export function formatDate(wallMs: number, zone: Zone): string {
  return localTime(wallMs, zone).toFormat('ccc d LLL').toLowerCase();
}

/** "18:00" today, else "tomorrow 18:00" or "sat 9 jan 18:00". */
export function formatWhen(wallMs: number, now: Now, formats: Formats): string {
  const time = formatClock(wallMs, now.zone, formats);
  const today = localTime(now.wallMs, now.zone);
  const dateKey = dateKeyOf(localTime(wallMs, now.zone));
  if (dateKey === dateKeyOf(today)) return time;
  if (dateKey === dateKeyOf(today.plus({ days: 1 }))) return `tomorrow ${time}`;
  return `${formatDate(wallMs, now.zone)} ${time}`;
}

/** "daily", "weekdays" or "mon,wed": what `parseDays` reads back. */
export function formatDays(days: readonly number[]): string {
  for (const [name, group] of DAY_GROUPS) {
    if (xor(group, days).length === 0) return name;
  }
  return MONDAY_FIRST.filter((day) => days.includes(day))
    .map((day) => DAY_NAMES[day]?.slice(0, 3))
    .join(',');
}
