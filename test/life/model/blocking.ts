import { difference, intersection } from 'es-toolkit/array';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { ESSENTIAL, GROUP, isPrivate, ORDINARY } from '../apps';
import { type Deadline, type Time, weekdayOf } from './time';

const GRACE_MS = 7 * DAY_MS;

export const WEEKDAYS = {
  daily: [0, 1, 2, 3, 4, 5, 6],
  weekdays: [1, 2, 3, 4, 5],
  weekends: [0, 6],
};

interface Closure {
  readonly kind: 'focus' | 'block' | 'detox' | 'schedule';
  apps: string[];
  readonly end: Deadline;
  /** Those of the schedule whose window it is. */
  readonly hours?: string;
}

interface Rule {
  /** An app's title or the group's name. Null once the group has been removed. */
  target: string | null;
  apps: string[];
}

interface Schedule extends Rule {
  /** As the launcher lists them. */
  readonly hours: string;
  readonly startMinute: number;
  readonly endMinute: number;
  readonly days: keyof typeof WEEKDAYS;
  /** The days whose window may no longer follow the clock. */
  readonly looseDays: Set<number>;
}

interface Limit extends Rule {
  minutes: number;
}

/**
 * What the user can count on being closed. Tightening counts once it is confirmed, and loosening
 * as soon as it may have happened.
 */
export class Blocking {
  closures: Closure[] = [];
  /** What an export carries. */
  choices = {
    schedules: [] as Schedule[],
    limits: [] as Limit[],
    group: [] as string[],
    mayBeAllowed: [] as string[],
  };
  private proEnd: Deadline | null = null;
  private use = { day: 0, msByApp: {} };

  constructor(private readonly time: Time) {}

  appsOf(target: string) {
    return target === GROUP ? this.choices.group : [target];
  }

  /** An import may hold rules for private space until some later unlock, so those are left out. */
  ruleFor(target: string): Rule {
    return { target, apps: this.appsOf(target).filter((app) => !isPrivate(app)) };
  }

  rules(): Rule[] {
    return [...this.choices.schedules, ...this.choices.limits];
  }

  close(kind: Closure['kind'], apps: string[], durationMs: number, hours?: string) {
    this.closures.push({ kind, apps, end: this.time.deadlineIn(durationMs), hours });
  }

  focus(durationMs: number) {
    const spared = [...ESSENTIAL, ...this.choices.mayBeAllowed, 'Outlook'];
    this.close('focus', difference(ORDINARY, spared), durationMs);
  }

  release(apps: string[], matches: (closure: Closure) => boolean) {
    for (const closure of this.closures.filter(matches)) {
      closure.apps = difference(closure.apps, apps);
    }
  }

  /** Their running windows go on to their ends, whatever becomes of the schedules or the clock. */
  keepWindows(schedules = this.choices.schedules) {
    for (const schedule of schedules) {
      const window = this.windowOf(schedule);
      if (!window) continue;
      if (this.isPro()) this.close('schedule', schedule.apps, window.leftMs, schedule.hours);
      schedule.looseDays.add(window.day);
    }
  }

  doubtWindows(schedules = this.choices.schedules) {
    for (const schedule of schedules) schedule.looseDays.add(this.windowOf(schedule)?.day);
  }

  schedulesOn(apps: string[]) {
    return this.choices.schedules.filter((rule) => intersection(rule.apps, apps).length > 0);
  }

  notePro(isConfirmed: boolean) {
    this.proEnd = isConfirmed ? this.time.deadlineIn(GRACE_MS) : null;
  }

  isPro() {
    return this.proEnd !== null && this.time.leastLeftMs(this.proEnd) > 0;
  }

  /** The app was in front for the time that has just passed. */
  noteUse(app: string, durationMs: number) {
    if (this.use.day !== this.time.today()) this.forgetUse();
    const { msByApp } = this.use;
    msByApp[app] = (msByApp[app] ?? 0) + Math.min(durationMs, this.time.localMs() % DAY_MS);
  }

  forgetUse() {
    this.use = { day: this.time.today(), msByApp: {} };
  }

  running() {
    this.closures = this.closures.filter(
      ({ apps, end }) => apps.length > 0 && this.time.leastLeftMs(end) > 0,
    );
    return this.closures;
  }

  whyClosed(app: string, hasUsageAccess: boolean) {
    const closure = this.running().find(({ apps }) => apps.includes(app));
    if (closure || !this.isPro()) return closure?.kind;
    if (this.schedulesOn([app]).some((schedule) => this.windowOf(schedule))) return 'schedule';
    return hasUsageAccess && this.allowanceMs(app) <= 0 ? 'limit' : undefined;
  }

  /** The most that the app's daily limits can have left. */
  allowanceMs(app: string) {
    const used = this.use.day === this.time.today() ? this.use.msByApp : {};
    const leftOf = ({ apps, minutes }: Limit) =>
      apps.reduce((leftMs, each) => leftMs - (used[each] ?? 0), minutes * MINUTE_MS);
    return Math.min(...this.choices.limits.filter(({ apps }) => apps.includes(app)).map(leftOf));
  }

  private windowOf({ startMinute, endMinute, days, looseDays }: Schedule) {
    const day = this.time.lastDayAt(startMinute);
    if (!WEEKDAYS[days].includes(weekdayOf(day)) || looseDays.has(day)) return null;
    const leftMs = this.time.untilMs(endMinute < startMinute ? day + 1 : day, endMinute);
    return leftMs > 0 ? { day, leftMs } : null;
  }
}
