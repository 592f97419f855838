import { mean } from 'es-toolkit/math/mean';
import type { DateTime } from 'luxon';
import { dateKeyOf } from '../time/local';
import type { UsageDay, UsageDays } from './days';
import { formatScreenTime } from './figures';

const BAR_CELLS = 12;
const EIGHTHS = ' ▏▎▍▌▋▊▉';

interface ChartRow {
  readonly text: string;
  /** The figures without the bar. */
  readonly spoken?: string;
}

/** A bar for each date, then the average. A day with no record is left out of it, not taken as 0. */
export function chart(
  days: UsageDays,
  dates: readonly DateTime[],
  measure: (day: UsageDay) => number,
): ChartRow[] {
  const points = dates.map((date) => {
    const day = days[dateKeyOf(date)];
    return { date, ms: day ? measure(day) : null };
  });
  const knownMs = points.flatMap(({ ms }) => ms ?? []);
  const fullMs = Math.max(...knownMs);
  const bars = points.map(({ date, ms }) => {
    const figure = ms === null ? 'no data' : formatScreenTime(ms);
    return {
      text: `${date.toFormat('ccc').toLowerCase()} ${textBar(ms ?? 0, fullMs)} ${figure}`,
      spoken: `${date.toFormat('cccc')}, ${figure}`,
    };
  });
  if (knownMs.length === 0) return bars;
  return [...bars, { text: `average ${formatScreenTime(mean(knownMs))} a day` }];
}

/** Always the same width, so that the figures line up. Any use at all shows. */
function textBar(ms: number, fullMs: number): string {
  const eighths = ms > 0 ? Math.max(1, Math.round((ms / fullMs) * BAR_CELLS * 8)) : 0;
  return ('█'.repeat(Math.floor(eighths / 8)) + EIGHTHS.charAt(eighths % 8))
    .trimEnd()
    .padEnd(BAR_CELLS);
}
