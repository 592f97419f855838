import type { DateTime } from 'luxon';
import { dateKeyOf } from '../../domain/time/local';
import { toSteadyMs } from '../../domain/time/now';
import { DAY_MS, MINUTE_MS } from '../../domain/time/units';
import { formatAgainstPrior, formatWeekTotal } from '../../domain/usage/figures';
import { compareWeeks, lastSummaryTime, type WeekComparison } from '../../domain/usage/week';
import type { Notice } from '../../ports/notices';
import type { Launcher, Outlook, Pass } from '../core/context';
import { derived } from '../core/memory';
import { isWorking, permissionLine } from '../permissions';
import type { Line } from '../prompt/output';
import { settingOf } from '../settings';
import { latestUsage } from './ledger';
import { ensureFreshUsage, FRESH_MS } from './read';
import { showWeek } from './stats';

const SUBJECT = 'weekly';
/** A summary that could not be posted for this long, the phone being off, is old news. */
const SUMMARY_LIFE_MS = DAY_MS;
const SUNDAYS_KEPT = 8;

const sundays = derived(
  (launcher) => {
    const { wallMs, zone } = launcher.now();
    return [Math.floor(wallMs / MINUTE_MS), zone];
  },
  ([minute, zone]) => {
    const last = lastSummaryTime(minute * MINUTE_MS, zone);
    return { last, date: dateKeyOf(last), next: last.plus({ weeks: 1 }) };
  },
);

export function reconcileWeeklySummary(
  launcher: Launcher,
  pass: Pass,
  hasAccess: boolean,
): Outlook {
  if (pass.signals.some((signal) => signal.kind === 'noticeAction' && signal.payload === SUBJECT)) {
    launcher.spawn('weekly summary', () => showWeek(launcher));
  }

  const { summarisedSundays } = launcher.store.values;
  const { last, date, next } = sundays(launcher);
  const done = summarisedSundays.get();
  const isWanted = hasAccess && settingOf(launcher, 'weeklySummaryEnabled');
  if (!done.includes(date)) {
    // With none on record, that Sunday came before the launcher was installed.
    const isNews = done.length > 0 && pass.now.wallMs - last.toMillis() <= SUMMARY_LIFE_MS;
    // Posted first: after a kill in between it is posted again, which does not alert twice.
    if (isWanted && isNews && !summarise(launcher, last)) return { wakeFor: ['unlock'] };
    launcher.store.record(() => summarisedSundays.set([...done, date].slice(-SUNDAYS_KEPT)));
  }
  return { dueAtSteadyMs: isWanted ? toSteadyMs(next.toMillis(), pass.now) : null };
}

/** Why a summary could not be given, with the way to mend it. */
export function weeklySummaryProblem(launcher: Launcher): Line | null {
  if (!isWorking(launcher, 'usage')) return permissionLine(launcher, 'usage');
  return launcher.ports.notices.canPost('weekly') ? null : permissionLine(launcher, 'post');
}

/** False while the log has not been read as far as that Sunday. After a boot that takes an unlock. */
function summarise(launcher: Launcher, sunday: DateTime): boolean {
  const { notices } = launcher.ports;
  const latest = ensureFreshUsage(launcher) && latestUsage(launcher);
  if (!latest || latest.cursor.wallMs < sunday.toMillis() - FRESH_MS) return false;
  const comparison = compareWeeks(latest.days, sunday);
  if (comparison.week.daysRecorded > 0 && notices.canPost('weekly')) {
    notices.post(toNotice(sunday, comparison));
  }
  return true;
}

function toNotice(sunday: DateTime, comparison: WeekComparison): Notice {
  return {
    id: `${SUBJECT} ${dateKeyOf(sunday)}`,
    channel: 'weekly',
    title: `your week: ${formatWeekTotal(comparison.week)}`,
    text: formatAgainstPrior(comparison),
    lockScreenTitle: 'weekly summary',
    tapPayload: SUBJECT,
    buttons: [],
  };
}
