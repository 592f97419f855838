import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { AppKey, EntryId } from '../../domain/apps/keys';
import type { AppRecords } from '../../domain/transfer/appRecords';
import type { Table } from '../../store/definitions';
import { pinnedIds } from '../apps/pins';
import type { Launcher } from '../core/context';
import { detachWindows } from '../restrictions/records';
import { limitsOf, nextId, schedulesOf } from '../restrictions/rules';

export type LocalRecords = AppRecords<AppKey, EntryId>;

/** Private space included, locked or not. */
export function readAppRecords(launcher: Launcher): LocalRecords {
  const { tables, values } = launcher.store;
  return {
    choices: [...tables.choices.all()].map(([app, row]) => ({ app, ...row })),
    pins: pinnedIds(launcher),
    aliases: [...tables.aliases.all()].map(([entry, { name }]) => ({ name, entry })),
    swipeUp: values.swipeUpEntry.get(),
    groups: [...tables.groups.all()].map(([name, { apps }]) => ({ name, apps })),
    schedules: [...schedulesById(launcher).values()],
    limits: [...limitsById(launcher).values()],
    detoxApps: values.detoxApps.get(),
  };
}

/** Replaces them all, and loosens nothing that is running. Belongs inside a commit. */
export function writeAppRecords(launcher: Launcher, records: LocalRecords): void {
  const { tables, values } = launcher.store;
  detachWindows(launcher, schedulesOf(launcher));
  const schedules = replaceRules(launcher, 'schedule', schedulesById(launcher), records.schedules);
  for (const [id, { apps, groups, ...hours }] of schedules) {
    tables.schedules.set(id, { subject: { apps, groups }, ...hours, detachedStartWallMs: null });
  }
  const limits = replaceRules(launcher, 'limit', limitsById(launcher), records.limits);
  for (const [id, { apps, groups, ...budget }] of limits) {
    tables.limits.set(id, { subject: { apps, groups }, ...budget });
  }

  replaceRows(
    tables.choices,
    records.choices.map(({ app, ...row }) => [app, row]),
  );
  replaceRows(
    tables.pins,
    records.pins.map((entry, order) => [entry, { order }]),
  );
  replaceRows(
    tables.aliases,
    records.aliases.map(({ entry, name }) => [entry, { name }]),
  );
  replaceRows(
    tables.groups,
    records.groups.map(({ name, apps }) => [name, { apps: [...apps] }]),
  );
  values.swipeUpEntry.set(records.swipeUp);
  values.detoxApps.set(records.detoxApps);
}

function schedulesById(launcher: Launcher): Map<string, LocalRecords['schedules'][number]> {
  return new Map(
    schedulesOf(launcher).map(({ id, subject, days, startMinute, endMinute }) => [
      id,
      { ...subject, days, startMinute, endMinute },
    ]),
  );
}

function limitsById(launcher: Launcher): Map<string, LocalRecords['limits'][number]> {
  return new Map(
    limitsOf(launcher).map(({ id, subject, timeMs, opens }) => [id, { ...subject, timeMs, opens }]),
  );
}

/**
 * Keeps the rules that are wanted as they are, and deletes the others, whose restrictions run on
 * to their end. Returns the rules still to be added, with their ids.
 */
function replaceRules<Rule>(
  { store }: Launcher,
  kind: 'schedule' | 'limit',
  current: ReadonlyMap<string, Rule>,
  wanted: readonly Rule[],
): [id: string, rule: Rule][] {
  const table = store.tables[`${kind}s`];
  const firstId = Number(nextId(table));
  const missing = [...wanted];
  for (const [id, rule] of current) {
    const index = missing.findIndex((other) => isEqual(other, rule));
    if (index >= 0) missing.splice(index, 1);
    else table.delete(id);
  }
  const { restrictions } = store.tables;
  for (const [id, running] of restrictions.all()) {
    const isOrphan = running.kind === kind && running.ruleId !== null && !table.get(running.ruleId);
    if (isOrphan) restrictions.set(id, { ...running, ruleId: null });
  }
  return missing.map((rule, index) => [String(firstId + index), rule]);
}

function replaceRows<Id extends string, Row>(
  table: Table<Id, Row>,
  rows: readonly (readonly [NoInfer<Id>, NoInfer<Row>])[],
): void {
  for (const id of table.ids()) table.delete(id);
  for (const [id, row] of rows) table.set(id, row);
}
