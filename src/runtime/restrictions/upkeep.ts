import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import type { AppKey } from '../../domain/apps/keys';
import type { Restriction } from '../../domain/restrictions/rules';
import type { Subject } from '../../store/schema/restrictions';
import type { Launcher } from '../core/context';
import { detachWindows, releaseApps } from './records';
import { limitsOf, type Rule, schedulesOf, setSubject } from './rules';

/** Every app that `forgetRestrictedApp` would remove from a record. */
export function restrictedApps(launcher: Launcher): AppKey[] {
  const { tables, values } = launcher.store;
  const restrictions = [...tables.restrictions.all().values()].filter(forgetsUninstalled);
  const records = [...restrictions, ...schedulesOf(launcher), ...limitsOf(launcher)];
  return [...values.detoxApps.get(), ...records.flatMap(({ apps }) => apps)];
}

/** The app was uninstalled, and has left its groups already. Belongs inside a commit. */
export function forgetRestrictedApp(launcher: Launcher, app: AppKey): void {
  const { tables, values } = launcher.store;
  values.detoxApps.set(without(values.detoxApps.get(), app));
  releaseApps(launcher, [app], forgetsUninstalled);
  changeSubjects(launcher, ({ apps, groups }) => ({
    apps: without(apps, app),
    groups: groups.filter((name) => tables.groups.get(name)),
  }));
  disownOrphans(launcher);
}

/**
 * The group is about to hold these apps, or with null, to be removed, in which case its rules keep
 * its apps. Belongs inside a commit.
 */
export function followGroupEdit(
  launcher: Launcher,
  group: string,
  apps: readonly AppKey[] | null,
): void {
  const members = launcher.store.tables.groups.get(group)?.apps ?? [];
  if (apps === null) {
    return changeSubjects(launcher, (subject) =>
      subject.groups.includes(group)
        ? { apps: union(members, subject.apps), groups: without(subject.groups, group) }
        : subject,
    );
  }
  const namesGroup = ({ subject }: Rule): boolean => subject.groups.includes(group);
  const schedules = schedulesOf(launcher).filter(namesGroup);
  const added = difference(apps, members);
  if (difference(members, apps).length > 0) detachWindows(launcher, schedules);
  widenRunning(launcher, 'schedule', schedules, added);
  widenRunning(launcher, 'limit', limitsOf(launcher).filter(namesGroup), added);
}

/** What outlives its rule runs to its end, and must not pass to the next rule to get that id. */
function disownOrphans({ store }: Launcher): void {
  const { restrictions, schedules, limits } = store.tables;
  for (const [id, restriction] of restrictions.all()) {
    const { kind, ruleId } = restriction;
    const isOrphan = ruleId !== null && !(kind === 'limit' ? limits : schedules).get(ruleId);
    if (isOrphan) restrictions.set(id, { ...restriction, ruleId: null });
  }
}

function widenRunning(
  { store }: Launcher,
  kind: 'schedule' | 'limit',
  rules: readonly Rule[],
  added: readonly AppKey[],
): void {
  for (const [id, restriction] of store.tables.restrictions.all()) {
    if (restriction.kind !== kind || !rules.some((rule) => rule.id === restriction.ruleId))
      continue;
    store.tables.restrictions.set(id, { ...restriction, apps: union(restriction.apps, added) });
  }
}

/** A focus and a detox keep the lists that they began with, or reinstalling would get round them. */
function forgetsUninstalled({ kind }: Restriction): boolean {
  return kind !== 'focus' && kind !== 'detox';
}

function changeSubjects(launcher: Launcher, change: (subject: Subject) => Subject): void {
  const { schedules, limits } = launcher.store.tables;
  for (const [id, { subject }] of schedules.all()) setSubject(schedules, id, change(subject));
  for (const [id, { subject }] of limits.all()) setSubject(limits, id, change(subject));
}
