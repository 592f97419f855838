import { partition } from 'es-toolkit/array/partition';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { checkRange, type Schedule, type WeeklyHours } from '../../domain/restrictions/rules';
import { formatHours } from '../../domain/restrictions/wording';
import type { Result } from '../../domain/result';
import type { Subject } from '../../store/schema/restrictions';
import { mayShow } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { isRunning } from './inForce';
import { loosen, type OnSaved } from './loosen';
import { releaseApps } from './records';
import { appsOfSubject, nextId, type Rule, setSubject, titleOfSubject } from './rules';
import { checkBlockable } from './vital';

/** Adding a schedule again makes no second one, and resumes a window that was ended early. */
export function addSchedule(launcher: Launcher, subject: Subject, hours: WeeklyHours): Result {
  const checks = [checkRange(hours), checkBlockable(launcher, appsOfSubject(launcher, subject))];
  const refusal = checks.find(({ ok }) => !ok);
  if (refusal) return refusal;

  const { schedules } = launcher.store.tables;
  const row = { subject, ...hours, detachedStartWallMs: null };
  const twin = schedules
    .ids()
    .find((id) => isEqual({ ...schedules.get(id), detachedStartWallMs: null }, row));
  return save(launcher, () => schedules.set(twin ?? nextId(schedules), row));
}

/** It goes on for any apps that are locked away in private space, which the user cannot see. */
export function removeSchedule(launcher: Launcher, schedule: Rule, onSaved: OnSaved): void {
  const { id, subject, apps } = schedule;
  const [seen, unseen] = partition(apps, (app) => mayShow(launcher, app));
  const change = (): void => {
    setSubject(launcher.store.tables.schedules, id, { apps: unseen, groups: [] });
    releaseApps(launcher, seen, ({ kind, ruleId }) => kind === 'schedule' && ruleId === id);
  };
  const title = `remove the schedule for ${titleOfSubject(launcher, subject)}`;
  const freesAnApp = isRunning(launcher, 'schedule', id);
  loosen(launcher, { freesAnApp, title, confirmLabel: 'Remove', change }, onSaved);
}

/** "22:00-07:00 daily", and whether that is now. */
export function describeHours(launcher: Launcher, schedule: Schedule): string {
  const hours = formatHours(schedule, launcher.ports.clock.formats());
  return isRunning(launcher, 'schedule', schedule.id) ? `${hours}, running` : hours;
}
