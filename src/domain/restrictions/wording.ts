import { plural } from '../plural';
import { formatDays, formatTime, formatTimeLeft } from '../time/format';
import type { Formats } from '../time/formats';
import type { TimeRange } from '../time/parseTime';
import { DAY_MS } from '../time/units';
import type { Budget } from './limits';
import type { RestrictionKind, WeeklyHours } from './rules';

export const WAYS_OUT: Readonly<Record<RestrictionKind, string>> = {
  detox: 'a detox runs to its end',
  block: '"unblock" ends it early',
  focus: '"focus off" ends it early',
  schedule: '"unblock" ends it early',
  limit: '"limit" changes it',
};

/** "1h 30m". A detox counts in days, "30 days", until its last one. */
export function formatWait(kind: RestrictionKind, leftMs: number): string {
  const inDays = kind === 'detox' && leftMs >= DAY_MS;
  return inDays ? plural(Math.ceil(leftMs / DAY_MS), 'day') : formatTimeLeft(leftMs);
}

/** "22:00-07:00". */
export function formatRange(range: TimeRange, formats: Formats): string {
  return `${formatTime(range.startMinute, formats)}-${formatTime(range.endMinute, formats)}`;
}

/** "22:00-07:00 weekdays". */
export function formatHours(hours: WeeklyHours, formats: Formats): string {
  return `${formatRange(hours, formats)} ${formatDays(hours.days)}`;
}

/** "30m", "5 opens" or "30m and 5 opens". */
export function formatBudget({ timeMs = null, opens = null }: Partial<Budget>): string {
  return [
    ...(timeMs === null ? [] : [formatTimeLeft(timeMs)]),
    ...(opens === null ? [] : [plural(opens, 'open')]),
  ].join(' and ');
}
