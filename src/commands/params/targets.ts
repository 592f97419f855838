import { uniq } from 'es-toolkit/array/uniq';
import type { Entry } from '../../domain/apps/entries';
import type { AppKey } from '../../domain/apps/keys';
import { normalizeName } from '../../domain/apps/names';
import { entryOfApp } from '../../runtime/apps/catalog';
import { groupsOf, membersOf } from '../../runtime/apps/groups';
import type { Launcher } from '../../runtime/core/context';
import { entry } from './entries';
import { listOf } from './list';
import { type Param, type Reading, startingWith } from './param';

/** An app, or a group of them. */
export interface Target {
  readonly title: string;
  readonly group: string | null;
  /** A group's may include apps locked away in private space: name them only through `titlesOf`. */
  readonly apps: readonly AppKey[];
}

type Likely = (launcher: Launcher) => readonly AppKey[];

/** `likely` gives the apps that the command is about, such as the blocked ones for `unblock`. */
export function target(likely?: Likely): Param<Target> {
  const app = entry({
    wholeApp: true,
    likely: likely && ((launcher) => entriesOf(launcher, likely(launcher))),
  });
  return {
    ...app,
    read(launcher, text) {
      const name = normalizeName(text);
      if (!groupsOf(launcher).has(name)) return toTarget(app.read(launcher, text));
      const apps = membersOf(launcher, name);
      const entries = entriesOf(launcher, apps);
      return { kind: 'value', value: { title: name, group: name, apps }, shown: name, entries };
    },
    complete: (launcher, text) => [
      ...startingWith(text, [...groupsOf(launcher).keys()]),
      ...(app.complete?.(launcher, text) ?? []),
    ],
  };
}

export function targets(likely?: Likely): Param<Target[]> {
  return listOf(target(likely), '<apps>');
}

export function appsOf(chosen: readonly Target[]): AppKey[] {
  return uniq(chosen.flatMap(({ apps }) => apps));
}

/** "Instagram, social". */
export function namesOf(chosen: readonly { readonly title: string }[]): string {
  return uniq(chosen.map(({ title }) => title)).join(', ');
}

function entriesOf(launcher: Launcher, apps: readonly AppKey[]): Entry[] {
  return apps.flatMap((app) => entryOfApp(launcher, app) ?? []);
}

function toTarget(reading: Reading<Entry>): Reading<Target> {
  switch (reading.kind) {
    case 'value':
      return {
        ...reading,
        value: { title: reading.shown, group: null, apps: [reading.value.app] },
      };
    case 'ambiguous':
      return {
        kind: 'ambiguous',
        options: reading.options.map((option) => ({
          ...option,
          read: () => toTarget(option.read()),
        })),
      };
    default:
      return reading;
  }
}
