import { uniq } from 'es-toolkit/array/uniq';
import type { AppKey } from '../../domain/apps/keys';
import type { DailyLimit } from '../../domain/restrictions/limits';
import type { Schedule } from '../../domain/restrictions/rules';
import type { Table } from '../../store/definitions';
import type { Subject } from '../../store/schema/restrictions';
import { mayShow, titlesOf } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';

/** A schedule or a limit: what stands from day to day, and gives rise to restrictions. */
export interface Rule {
  readonly id: string;
  readonly subject: Subject;
  /** The subject with its groups spelt out. */
  readonly apps: readonly AppKey[];
}

export type RuleTable<Row> = Table<string, Row & { subject: Subject }>;

function rulesIn<Row>(
  tableOf: (launcher: Launcher) => RuleTable<Row>,
): (launcher: Launcher) => readonly (Readonly<Row> & Rule)[] {
  return derived(
    (launcher) => [tableOf(launcher).all(), launcher.store.tables.groups.all()],
    ([rows], launcher) =>
      [...rows]
        .sort(([first], [second]) => Number(first) - Number(second))
        .map(([id, row]) => ({ ...row, id, apps: appsOfSubject(launcher, row.subject) })),
  );
}

/** Oldest first, awake or not. */
export const schedulesOf: (launcher: Launcher) => readonly (Schedule & Rule)[] = rulesIn(
  ({ store }) => store.tables.schedules,
);

/** Oldest first, awake or not. */
export const limitsOf: (launcher: Launcher) => readonly (DailyLimit & Rule)[] = rulesIn(
  ({ store }) => store.tables.limits,
);

/** Without Pro, schedules and limits sleep, undeleted. */
export function areRulesAwake({ store }: Launcher): boolean {
  return store.values.rulesAwake.get();
}

/** Leaves out what is wholly about a locked private space. */
export function visible<T extends Pick<Rule, 'apps'>>(launcher: Launcher, all: readonly T[]): T[] {
  return all.filter(({ apps }) => apps.some((app) => mayShow(launcher, app)));
}

export function appsOfSubject({ store }: Launcher, { apps, groups }: Subject): AppKey[] {
  return uniq([...groups.flatMap((name) => store.tables.groups.get(name)?.apps ?? []), ...apps]);
}

/** "social, YouTube". */
export function titleOfSubject(launcher: Launcher, ...subjects: readonly Subject[]): string {
  const apps = subjects.flatMap((subject) => subject.apps);
  const shown = subjects
    .flatMap(({ groups }) => groups)
    .filter((name) =>
      launcher.store.tables.groups.get(name)?.apps.some((app) => mayShow(launcher, app)),
    );
  return [...shown, titlesOf(launcher, apps)].filter(Boolean).join(', ');
}

/** A rule left with nothing to be about is deleted. Belongs inside a commit. */
export function setSubject<Row>(table: RuleTable<Row>, id: string, subject: Subject): void {
  const row = table.get(id);
  if (row && subject.apps.length + subject.groups.length > 0) table.set(id, { ...row, subject });
  else table.delete(id);
}

export function nextId(table: { ids(): string[] }): string {
  return String(Math.max(0, ...table.ids().map(Number)) + 1);
}
