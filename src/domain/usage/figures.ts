import { plural } from '../plural';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import type { AppUsage } from './days';
import { DAYS_IN_WEEK, type WeekComparison, type WeekTotal } from './week';

/** A longer title pushes its own figures along, and no others. */
const MAX_TITLE_COLUMN = 10;

interface UsageRow {
  readonly title: string;
  readonly usage: AppUsage;
}

/** "30 sec", "12 min" or "2 h 5 min", rounded down. Hours never become days. */
export function formatScreenTime(ms: number): string {
  if (ms >= SECOND_MS && ms < MINUTE_MS) return `${Math.floor(ms / SECOND_MS)} sec`;
  const minutes = wholeMinutes(ms);
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

/** "12 min, 3 opens". */
export function formatUsage({ foregroundMs, opens }: AppUsage): string {
  return `${formatScreenTime(foregroundMs)}, ${plural(opens, 'open')}`;
}

export function inColumns(rows: readonly UsageRow[]): string[] {
  const timeOf = ({ usage }: UsageRow): string => formatScreenTime(usage.foregroundMs);
  const titleWidth = Math.min(MAX_TITLE_COLUMN, Math.max(...rows.map((row) => row.title.length)));
  const timeWidth = Math.max(...rows.map((row) => timeOf(row).length));
  return rows.map((row) => {
    const title = row.title.padEnd(titleWidth + timeWidth - timeOf(row).length);
    return `${title}  ${formatUsage(row.usage)}`;
  });
}

export function formatWeekTotal({ totalMs, daysRecorded }: WeekTotal): string {
  const total = formatScreenTime(totalMs);
  return daysRecorded < DAYS_IN_WEEK ? `${total} in ${plural(daysRecorded, 'day')}` : total;
}

/** A week with days missing would always look like an improvement, so it gets no verdict. */
export function formatAgainstPrior({ week, prior }: WeekComparison): string {
  if (prior.daysRecorded === 0) return 'no prior week to compare';
  const priorTotal = formatWeekTotal(prior);
  if (Math.min(week.daysRecorded, prior.daysRecorded) < DAYS_IN_WEEK)
    return `prior week ${priorTotal}`;
  // The change is that between the two figures as shown.
  const minutes = wholeMinutes(week.totalMs) - wholeMinutes(prior.totalMs);
  if (minutes === 0) return 'same as the prior week';
  const change = formatScreenTime(Math.abs(minutes) * MINUTE_MS);
  return `${change} ${minutes < 0 ? 'less' : 'more'} than the prior week (${priorTotal})`;
}

function wholeMinutes(ms: number): number {
  return Math.floor(ms / MINUTE_MS);
}
