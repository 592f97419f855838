import { union } from 'es-toolkit/array/union';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { Budget } from '../restrictions/limits';
import type { WeeklyHours } from '../restrictions/rules';

interface Subject<App> {
  readonly apps: readonly App[];
  readonly groups: readonly string[];
}

/**
 * Every choice that names an app. An app is `profile:package`, where the profile is a number on a
 * phone and a kind of profile in a file.
 */
export interface AppRecords<App extends string = string, Entry extends string = string> {
  readonly choices: readonly {
    readonly app: App;
    readonly hidden: boolean;
    readonly pauseSeconds: number;
    readonly notificationAllowed: boolean | null;
  }[];
  readonly pins: readonly Entry[];
  readonly aliases: readonly { readonly name: string; readonly entry: Entry }[];
  readonly swipeUp: Entry | null;
  readonly groups: readonly { readonly name: string; readonly apps: readonly App[] }[];
  readonly schedules: readonly (Subject<App> & WeeklyHours)[];
  readonly limits: readonly (Subject<App> & Budget)[];
  readonly detoxApps: readonly App[];
}

export function profileOf(appOrEntry: string): string {
  return appOrEntry.slice(0, appOrEntry.indexOf(':'));
}

/** Every app and entry that the records name, repeats included. */
export function namedIn(records: AppRecords): string[] {
  const { choices, pins, aliases, swipeUp, groups, schedules, limits, detoxApps } = records;
  return [
    choices.map(({ app }) => app),
    aliases.map(({ entry }) => entry),
    [...groups, ...schedules, ...limits].flatMap(({ apps }) => apps),
    pins,
    swipeUp ?? [],
    detoxApps,
  ].flat();
}

/** Drops the profiles that get no new name, and any group or rule that this leaves empty. */
export function renameProfiles(
  records: AppRecords,
  rename: (profile: string) => string | undefined,
): AppRecords {
  const renamed = (key: string): string[] => {
    const profile = rename(profileOf(key));
    return profile === undefined ? [] : [profile + key.slice(key.indexOf(':'))];
  };
  const groups = records.groups
    .map(({ name, apps }) => ({ name, apps: apps.flatMap(renamed) }))
    .filter(({ apps }) => apps.length > 0);
  const groupNames = new Set(groups.map(({ name }) => name));
  const renameRules = <Rule extends Subject<string>>(rules: readonly Rule[]): Rule[] =>
    rules
      .map((rule) => ({
        ...rule,
        apps: rule.apps.flatMap(renamed),
        groups: rule.groups.filter((name) => groupNames.has(name)),
      }))
      .filter((rule) => rule.apps.length + rule.groups.length > 0);

  return {
    choices: records.choices.flatMap((row) => renamed(row.app).map((app) => ({ ...row, app }))),
    pins: records.pins.flatMap(renamed),
    aliases: records.aliases.flatMap((row) =>
      renamed(row.entry).map((entry) => ({ ...row, entry })),
    ),
    swipeUp: (records.swipeUp && renamed(records.swipeUp)[0]) ?? null,
    groups,
    schedules: renameRules(records.schedules),
    limits: renameRules(records.limits),
    detoxApps: records.detoxApps.flatMap(renamed),
  };
}

/** Joins records about different profiles. A group or rule that spans both becomes whole again. */
export function mergeRecords(added: AppRecords, kept: AppRecords): AppRecords {
  return {
    choices: [...added.choices, ...kept.choices],
    pins: union(added.pins, kept.pins),
    aliases: [...added.aliases, ...kept.aliases],
    swipeUp: added.swipeUp ?? kept.swipeUp,
    groups: joinTwins(added.groups, kept.groups),
    schedules: joinTwins(added.schedules, kept.schedules),
    // Two apps with equal limits have a budget each, so only the very same subject is one limit.
    limits: uniqBy([...added.limits, ...kept.limits], ({ apps, groups }) =>
      [...apps, ...groups].join(),
    ),
    detoxApps: union(added.detoxApps, kept.detoxApps),
  };
}

/** Twins differ only in their apps. */
function joinTwins<Row extends { readonly apps: readonly string[] }>(
  added: readonly Row[],
  kept: readonly Row[],
): Row[] {
  const rows = [...added];
  for (const row of kept) {
    const index = added.findIndex((other) => isEqual({ ...other, apps: row.apps }, row));
    const twin = rows[index];
    if (twin) rows[index] = { ...twin, apps: union(twin.apps, row.apps) };
    else rows.push(row);
  }
  return rows;
}
