import { sumBy } from 'es-toolkit/math/sumBy';
import { pick } from 'es-toolkit/object/pick';
import type { DateTime } from 'luxon';
import { dateKeyOf, localTime } from '../time/local';
import type { Now } from '../time/now';

const DAYS_KEPT = 35;

export interface AppUsage {
  readonly foregroundMs: number;
  readonly opens: number;
}

/** One local day. A day that the log never covered has no record, which is not the same as zero. */
export interface UsageDay {
  /** Real time that the log covered under this date. Flying west makes it more than 24 hours. */
  readonly elapsedMs: number;
  /** Time with any app in front. Two apps side by side count once. */
  readonly totalMs: number;
  /** The part of the total before the hour of the weekly summary. */
  readonly beforeSummaryMs: number;
  readonly packages: Readonly<Record<string, AppUsage>>;
}

/** By date, "YYYY-MM-DD". */
export type UsageDays = Readonly<Record<string, UsageDay>>;

const NO_USAGE: AppUsage = { foregroundMs: 0, opens: 0 };
export const EMPTY_DAY: UsageDay = { elapsedMs: 0, totalMs: 0, beforeSummaryMs: 0, packages: {} };

export function sumUsage(usages: readonly AppUsage[]): AppUsage {
  return {
    foregroundMs: sumBy(usages, (usage) => usage.foregroundMs),
    opens: sumBy(usages, (usage) => usage.opens),
  };
}

export function usageOf(day: UsageDay | undefined, packageName: string): AppUsage {
  return day?.packages[packageName] ?? NO_USAGE;
}

/** Several packages as one. Side by side they cannot add up to more than the day holds. */
export function usageOfAll(day: UsageDay | undefined, packageNames: readonly string[]): AppUsage {
  const { foregroundMs, opens } = sumUsage(packageNames.map((name) => usageOf(day, name)));
  return { foregroundMs: Math.min(foregroundMs, day?.totalMs ?? 0), opens };
}

export function mostUsed(day: UsageDay, count: number): [packageName: string, usage: AppUsage][] {
  return Object.entries(day.packages)
    .sort(([, a], [, b]) => b.foregroundMs - a.foregroundMs || b.opens - a.opens)
    .slice(0, count);
}

export function joinDays(first: UsageDay, second: UsageDay): UsageDay {
  const packages = { ...first.packages };
  for (const [packageName, usage] of Object.entries(second.packages)) {
    packages[packageName] = sumUsage([usageOf(first, packageName), usage]);
  }
  return {
    elapsedMs: first.elapsedMs + second.elapsedMs,
    totalMs: first.totalMs + second.totalMs,
    beforeSummaryMs: first.beforeSummaryMs + second.beforeSummaryMs,
    packages,
  };
}

export function todayOf(now: Now): string {
  return dateKeyOf(localTime(now.wallMs, now.zone));
}

/** `count` days that end with `last`, oldest first. */
export function daysUpTo(last: DateTime, count: number): DateTime[] {
  return Array.from({ length: count }, (_, index) => last.minus({ days: count - 1 - index }));
}

/** Five weeks by count and not by date, so that a clock set a year ahead costs no history. */
export function keepFiveWeeks<Day>(
  days: Readonly<Record<string, Day>>,
  today: string,
): Record<string, Day> {
  const others = Object.keys(days).filter((date) => date !== today);
  return pick(days, [...others.sort().slice(1 - DAYS_KEPT), today]);
}
