import type { Zone } from 'luxon';
import { atMinuteOfDay, dateKeyOf, localTime } from '../time/local';
import { HOUR_MS } from '../time/units';
import { type AppUsage, EMPTY_DAY, type UsageDay, type UsageDays, usageOf } from './days';
import { SUMMARY_MINUTE_OF_DAY } from './week';

interface DayDraft {
  elapsedMs: number;
  totalMs: number;
  beforeSummaryMs: number;
  packages: Record<string, AppUsage>;
}

interface Page {
  readonly day: DayDraft;
  readonly summaryWallMs: number;
  readonly endWallMs: number;
}

/**
 * Walks forward through time and credits each instant once, to its local day. That is why no total
 * can exceed the time elapsed, whatever the log says. Days that it does not reach keep their identity.
 */
export class Tally {
  readonly days: Record<string, UsageDay>;
  private page: Page | null = null;

  constructor(
    days: UsageDays,
    public wallMs: number,
    private readonly zone: Zone,
  ) {
    this.days = { ...days };
  }

  /** Time passes with these packages in front. */
  advanceTo(toWallMs: number, packageNames: readonly string[]): void {
    while (this.wallMs < toWallMs) {
      const { day, summaryWallMs, endWallMs } = this.currentPage();
      const spanMs = Math.min(toWallMs, endWallMs) - this.wallMs;
      day.elapsedMs += spanMs;
      if (packageNames.length > 0) {
        day.totalMs += spanMs;
        day.beforeSummaryMs += Math.max(0, Math.min(spanMs, summaryWallMs - this.wallMs));
      }
      for (const packageName of packageNames) credit(day, packageName, spanMs, 0);
      this.wallMs += spanMs;
    }
  }

  countOpen(packageName: string): void {
    credit(this.currentPage().day, packageName, 0, 1);
  }

  private currentPage(): Page {
    if (this.page && this.wallMs < this.page.endWallMs) return this.page;
    const start = localTime(this.wallMs, this.zone).startOf('day');
    const date = dateKeyOf(start);
    const stored = this.days[date] ?? EMPTY_DAY;
    const day = { ...stored, packages: { ...stored.packages } };
    const midnightMs = start.plus({ days: 1 }).startOf('day').toMillis();
    this.days[date] = day;
    this.page = {
      day,
      summaryWallMs: atMinuteOfDay(start, SUMMARY_MINUTE_OF_DAY).toMillis(),
      // Where clocks go back across midnight, the day ends a second time.
      endWallMs: midnightMs > this.wallMs ? midnightMs : midnightMs + HOUR_MS,
    };
    return this.page;
  }
}

function credit(day: DayDraft, packageName: string, spanMs: number, opens: number): void {
  const usage = usageOf(day, packageName);
  day.packages[packageName] = {
    foregroundMs: usage.foregroundMs + spanMs,
    opens: usage.opens + opens,
  };
}
