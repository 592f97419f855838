import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { allowsMore, type Budget, type DailyLimit } from '../../domain/restrictions/limits';
import type { Restriction } from '../../domain/restrictions/rules';
import { type Result, refuse } from '../../domain/result';
import type { Subject } from '../../store/schema/restrictions';
import type { Launcher } from '../core/context';
import { hasScreenTime } from '../usage/today';
import { isRunning, runningOf } from './inForce';
import { loosen, type OnSaved } from './loosen';
import { deleteRestrictions, releaseApps } from './records';
import { appsOfSubject, limitsOf, nextId, type Rule, setSubject, titleOfSubject } from './rules';
import { checkBlockable } from './vital';

/** Each app gets a limit of its own, and each group one to share. */
export function splitSubject({ apps, groups }: Subject): Subject[] {
  return [
    ...groups.map((group) => ({ apps: [], groups: [group] })),
    ...apps.map((app) => ({ apps: [app], groups: [] })),
  ];
}

/** Sets one limit for each subject. A measure that `budget` leaves out stays as it was. */
export function setLimits(
  launcher: Launcher,
  subjects: readonly Subject[],
  budget: Partial<Budget>,
  onSaved: OnSaved,
): void {
  const refusal = subjects.map((one) => checkLimitable(launcher, one)).find(({ ok }) => !ok);
  if (refusal) return onSaved(refusal);

  const edits = subjects.map((subject) => {
    const old = limitsOf(launcher).find((limit) => isEqual(limit.subject, subject));
    const row = { subject, timeMs: old?.timeMs ?? null, opens: old?.opens ?? null, ...budget };
    const reopens = old && allowsMore(row, old) && isRunning(launcher, 'limit', old.id);
    return { id: old?.id, row, reopens };
  });
  const change = (): void => {
    const { limits } = launcher.store.tables;
    for (const { id = nextId(limits), row, reopens } of edits) {
      limits.set(id, row);
      if (reopens) reopen(launcher, id);
    }
  };
  const title = `raise the limit on ${titleOfSubject(launcher, ...subjects)}`;
  const freesAnApp = edits.some(({ reopens }) => reopens);
  loosen(launcher, { freesAnApp, title, confirmLabel: 'Raise', change }, onSaved);
}

/** The limits that name any of these apps or groups themselves. */
export function limitsNaming(launcher: Launcher, chosen: Subject): (DailyLimit & Rule)[] {
  return limitsOf(launcher).filter(({ subject }) => !isEqual(subtract(subject, chosen), subject));
}

/** Takes these apps and groups out of the limits. A limit left with none is deleted. */
export function removeLimits(
  launcher: Launcher,
  limits: readonly Rule[],
  chosen: Subject,
  onSaved: OnSaved,
): void {
  const table = launcher.store.tables.limits;
  // An import, or leaving a group, takes an app's limit away and leaves the app closed.
  const stranded = difference(
    intersection(
      appsOfSubject(launcher, chosen),
      runningOf(launcher, 'limit').flatMap(({ apps }) => apps),
    ),
    limitsOf(launcher).flatMap(({ id, apps }) => (isRunning(launcher, 'limit', id) ? apps : [])),
  );
  const change = (): void => {
    releaseApps(launcher, stranded, ({ kind }) => kind === 'limit');
    for (const { id, subject } of limits) {
      setSubject(table, id, subtract(subject, chosen));
      if (table.get(id)) releaseApps(launcher, chosen.apps, isSpentLimit(id));
      else reopen(launcher, id);
    }
  };
  const title = `remove the limit on ${titleOfSubject(launcher, chosen)}`;
  const freesAnApp =
    stranded.length > 0 || limits.some(({ id }) => isRunning(launcher, 'limit', id));
  loosen(launcher, { freesAnApp, title, confirmLabel: 'Remove', change }, onSaved);
}

function checkLimitable(launcher: Launcher, subject: Subject): Result {
  const apps = appsOfSubject(launcher, subject);
  return apps.some((app) => hasScreenTime(launcher, app))
    ? checkBlockable(launcher, apps)
    : refuse(
        `no limit on ${titleOfSubject(launcher, subject)}: Android gives no screen time for it`,
      );
}

function reopen(launcher: Launcher, id: string): void {
  deleteRestrictions(launcher, isSpentLimit(id));
}

function isSpentLimit(id: string): (restriction: Restriction) => boolean {
  return ({ kind, ruleId }) => kind === 'limit' && ruleId === id;
}

function subtract({ apps, groups }: Subject, removed: Subject): Subject {
  return { apps: difference(apps, removed.apps), groups: difference(groups, removed.groups) };
}
