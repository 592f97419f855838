import type { Entry } from '../../domain/apps/entries';
import { normalizeName } from '../../domain/apps/names';
import { aliasesOf, setAlias } from '../../runtime/apps/aliases';
import { titlesOf } from '../../runtime/apps/catalog';
import { groupsOf, setGroup } from '../../runtime/apps/groups';
import type { Launcher } from '../../runtime/core/context';
import { print, report } from '../../runtime/prompt/output';
import { type Command, form } from '../command';
import { checkName } from '../names';
import { entry } from '../params/entries';
import { type Param, refused, startingWith, value } from '../params/param';
import { appsOf, targets } from '../params/targets';
import { printEntries } from './lists';

const newName: Param<string> = {
  usage: '<name>',
  maxWords: 1,
  read: (_, text) => value(text, normalizeName(text)),
};

const aliasedEntry: Param<Entry> = {
  ...newName,
  read(launcher, text) {
    const name = normalizeName(text);
    const [owner] = [...aliasesOf(launcher)].find(([, alias]) => alias === name) ?? [];
    return owner ? { ...value(owner, name), entries: [owner] } : refused(`no alias: ${text}`);
  },
  complete: (launcher, text) => startingWith(text, [...aliasesOf(launcher).values()]),
};

const groupName: Param<string> = {
  ...newName,
  read(launcher, text) {
    const name = normalizeName(text);
    return groupsOf(launcher).has(name) ? value(name, name) : refused(`no group: ${text}`);
  },
  complete: (launcher, text) => startingWith(text, [...groupsOf(launcher).keys()]),
};

function listAliases(launcher: Launcher): void {
  const aliases = aliasesOf(launcher);
  const heading = aliases.size > 0 ? 'aliases' : 'no aliases';
  printEntries(
    launcher,
    heading,
    [...aliases.keys()],
    (app) => `${aliases.get(app)}: ${app.title}`,
  );
}

function describeGroup(launcher: Launcher, name: string): string {
  return `${name}: ${titlesOf(launcher, groupsOf(launcher).get(name) ?? [])}`;
}

function listGroups(launcher: Launcher): void {
  const lines = [...groupsOf(launcher).keys()].map((name) => describeGroup(launcher, name));
  print(launcher, ...(lines.length > 0 ? lines : ['no groups']));
}

/** A name may not be a command's, so these commands need to know all the others. */
export function namingCommands(commands: () => readonly Command[]): Command[] {
  return [
    {
      name: 'alias',
      summary: 'give an app a short name',
      forms: [
        form([newName, entry({ wholeApp: false })], (launcher, typed, app) => {
          const name = checkName(launcher, commands(), typed, app);
          if (!name.ok) return report(launcher, name);
          report(launcher, setAlias(launcher, app, name.value), `${name.value} is ${app.title}`);
        }),
        form([], listAliases),
      ],
      examples: ['alias insta instagram', 'alias home maps home'],
    },
    {
      name: 'unalias',
      summary: 'remove a short name',
      forms: [
        form([aliasedEntry], (launcher, app) =>
          report(launcher, setAlias(launcher, app, null), `removed the alias of ${app.title}`),
        ),
      ],
      examples: ['unalias home'],
    },
    {
      name: 'group',
      summary: 'name several apps at once',
      forms: [
        form([newName, targets()], (launcher, typed, chosen) => {
          const name = checkName(launcher, commands(), typed, 'group');
          if (!name.ok) return report(launcher, name);
          const saved = setGroup(launcher, name.value, appsOf(chosen));
          report(launcher, saved, describeGroup(launcher, name.value));
        }),
        form([], listGroups),
      ],
      examples: ['group social instagram, tiktok, reddit', 'group chat whatsapp'],
    },
    {
      name: 'ungroup',
      summary: 'remove a group',
      forms: [
        form([groupName], (launcher, name) => {
          const removed = `removed ${describeGroup(launcher, name)}`;
          report(launcher, setGroup(launcher, name, []), removed);
        }),
      ],
      examples: ['ungroup chat'],
    },
  ];
}
