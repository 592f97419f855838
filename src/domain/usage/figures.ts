import { MINUTE_MS, SECOND_MS } from '../time/units';
import type { AppUsage } from './days';
import { DAYS_IN_WEEK, type WeekComparison, type WeekTotal } from './week';

const BAR_CELLS = 10;
const EIGHTHS = ' ▏▎▍▌▋▊▉';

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
  return `${formatScreenTime(foregroundMs)}, ${opens} ${opens === 1 ? 'open' : 'opens'}`;
}

/** Always the same width, so that what follows lines up. Any use at all shows. */
export function textBar(ms: number, fullMs: number): string {
  const eighths = ms > 0 ? Math.max(1, Math.round((ms / fullMs) * BAR_CELLS * 8)) : 0;
  const bar = '█'.repeat(Math.floor(eighths / 8)) + EIGHTHS.charAt(eighths % 8);
  return bar.trimEnd().padEnd(BAR_CELLS);
}

export function formatWeekTotal({ totalMs, daysRecorded }: WeekTotal): string {
  const total = formatScreenTime(totalMs);
  return daysRecorded < DAYS_IN_WEEK ? `${total} (${daysRecorded} of 7 days recorded)` : total;
}

/** A week with days missing would always look like an improvement, so it gets no verdict. */
export function formatAgainstPrior({ week, prior }: WeekComparison): string {
  if (prior.daysRecorded === 0) return 'no prior week to compare';
  const priorTotal = formatWeekTotal(prior);
  if (Math.min(week.daysRecorded, prior.daysRecorded) < DAYS_IN_WEEK)
    return `prior week: ${priorTotal}`;
  // The change is that between the two figures as shown.
  const minutes = wholeMinutes(week.totalMs) - wholeMinutes(prior.totalMs);
  if (minutes === 0) return 'same as the prior week';
  const change = formatScreenTime(Math.abs(minutes) * MINUTE_MS);
  return `${change} ${minutes < 0 ? 'less' : 'more'} than the prior week (${priorTotal})`;
}

function wholeMinutes(ms: number): number {
  return Math.floor(ms / MINUTE_MS);
}
