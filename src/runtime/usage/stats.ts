import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { type AppKey, appKeyOf } from '../../domain/apps/keys';
import { plural } from '../../domain/plural';
import { formatTime } from '../../domain/time/format';
import { dateKeyOf, localTime } from '../../domain/time/local';
import { chart } from '../../domain/usage/chart';
import {
  daysUpTo,
  EMPTY_DAY,
  mostUsed,
  todayOf,
  type UsageDay,
  type UsageDays,
  usageOfAll,
} from '../../domain/usage/days';
import {
  formatAgainstPrior,
  formatScreenTime,
  formatUsage,
  formatWeekTotal,
  inColumns,
} from '../../domain/usage/figures';
import {
  compareWeeks,
  DAYS_IN_WEEK,
  lastSummaryTime,
  SUMMARY_MINUTE_OF_DAY,
} from '../../domain/usage/week';
import { mayShow, profilesOf, titlesOf } from '../apps/catalog';
import { launchCounts } from '../apps/launchCounts';
import { whenAppsAreListed } from '../apps/reconcile';
import type { Launcher } from '../core/context';
import { isWorking, permissionLine } from '../permissions';
import { type Line, print } from '../prompt/output';
import { limitNote } from '../restrictions/limitNote';
import { latestUsage } from './ledger';
import { readUsage } from './read';
import { hasScreenTime, measuredPackages } from './today';

const TOP_APPS = 5;

type Reply = readonly (Line | string)[];

export function showToday(launcher: Launcher): Promise<void> {
  return printFresh(launcher, (days) => {
    const day = days[todayOf(launcher.now())] ?? EMPTY_DAY;
    return [
      `today ${formatScreenTime(day.totalMs)}`,
      ...topApps(launcher, day),
      ...backedOut(launcher, () => true),
    ];
  });
}

/** One app, or a group as one. */
export function showApps(
  launcher: Launcher,
  title: string,
  apps: readonly AppKey[],
): Promise<void> {
  return printFresh(launcher, (days) => {
    const shown = apps.filter((app) => mayShow(launcher, app));
    // Private space may have been locked while the log was being read.
    if (shown.length === 0) return [];
    const pauses = backedOut(launcher, (app) => shown.includes(app));
    const packageNames = measuredPackages(launcher, shown);
    if (packageNames.length === 0) {
      return [{ text: 'no data', hint: `Android gives no screen time for ${title}` }, ...pauses];
    }

    const now = launcher.now();
    const dates = daysUpTo(localTime(now.wallMs, now.zone), DAYS_IN_WEEK);
    const unmeasured = shown.filter((app) => !hasScreenTime(launcher, app));
    return [
      title,
      `today ${formatUsage(usageOfAll(days[todayOf(now)], packageNames))}`,
      ...limitsLeft(launcher, shown),
      ...chart(days, dates, (day) => usageOfAll(day, packageNames).foregroundMs),
      ...(unmeasured.length > 0 ? [`no data for ${titlesOf(launcher, unmeasured)}`] : []),
      ...pauses,
    ];
  });
}

/** This week day by day, and what the latest Sunday's summary said. */
export function showWeek(launcher: Launcher): Promise<void> {
  return printFresh(launcher, (days) => {
    const { wallMs, zone } = launcher.now();
    const today = localTime(wallMs, zone);
    const dates = daysUpTo(today, today.weekday);
    const bars = chart(days, dates, (day) => day.totalMs);

    const sunday = lastSummaryTime(wallMs, zone);
    const comparison = compareWeeks(days, sunday);
    const total = formatWeekTotal(comparison.week);
    const hint = `up to sunday ${formatTime(SUMMARY_MINUTE_OF_DAY, launcher.ports.clock.formats())}`;
    if (sunday.hasSame(today, 'day')) {
      return [{ text: `this week ${total}`, hint }, formatAgainstPrior(comparison), ...bars];
    }

    const soFarMs = sumBy(dates, (date) => days[dateKeyOf(date)]?.totalMs ?? 0);
    return [
      `this week so far ${formatScreenTime(soFarMs)}`,
      ...bars,
      ...(comparison.week.daysRecorded > 0 ? [{ text: `last week ${total}`, hint }] : []),
      formatAgainstPrior(comparison),
    ];
  });
}

async function printFresh(launcher: Launcher, replyTo: (days: UsageDays) => Reply): Promise<void> {
  const latest = (await readUsage(launcher)) && latestUsage(launcher);
  if (latest) whenAppsAreListed(launcher, () => print(launcher, ...replyTo(latest.days)));
  else if (!isWorking(launcher, 'usage')) print(launcher, permissionLine(launcher, 'usage'));
  else print(launcher, { text: 'screen time could not be read', hint: 'try again' });
}

function topApps(launcher: Launcher, day: UsageDay): string[] {
  const [personal] = profilesOf(launcher, 'personal');
  if (!personal) return [];
  return inColumns(
    mostUsed(day, TOP_APPS).map(([packageName, usage]) => ({
      title: titlesOf(launcher, [appKeyOf({ profileId: personal.id, packageName })]),
      usage,
    })),
  );
}

function backedOut(launcher: Launcher, includes: (app: AppKey) => boolean): Line[] {
  const countOver = (days: number): number =>
    sumBy([...launchCounts(launcher, 'backedOut', days)], ([app, count]) =>
      includes(app) && mayShow(launcher, app) ? count : 0,
    );
  const inWeek = countOver(DAYS_IN_WEEK);
  if (inWeek === 0) return [];
  const text = `backed out of ${plural(countOver(1), 'pause')} today`;
  return [{ text, hint: `${inWeek} in ${DAYS_IN_WEEK} days` }];
}

/** A group's apps may be under different limits, or some under none. */
function limitsLeft(launcher: Launcher, apps: readonly AppKey[]): Line[] {
  return Object.entries(groupBy(apps, (app) => limitNote(launcher, app) ?? ''))
    .filter(([note]) => note !== '')
    .map(([text, limited]) => ({
      text,
      hint: limited.length < apps.length ? titlesOf(launcher, limited) : undefined,
    }));
}
