import { isShortcut } from '../../domain/apps/entries';
import { plural } from '../../domain/plural';
import { allApps } from '../../runtime/apps/catalog';
import { changeChoices, choicesOf, hiddenApps } from '../../runtime/apps/choices';
import { showInfo, uninstall } from '../../runtime/apps/manage';
import { pin, pinsOf, unpin } from '../../runtime/apps/pins';
import { addedShortcuts } from '../../runtime/apps/shortcuts';
import type { Launcher } from '../../runtime/core/context';
import { report } from '../../runtime/prompt/output';
import { type Command, form } from '../command';
import { entry } from '../params/entries';
import { listOf } from '../params/list';
import { word } from '../params/param';
import { appsOf, namesOf, type Target, targets } from '../params/targets';
import { printEntries } from './lists';

function listApps(launcher: Launcher): void {
  const entries = [...allApps(launcher), ...addedShortcuts(launcher)].filter(
    ({ app }) => !choicesOf(launcher, app).hidden,
  );
  printEntries(launcher, plural(entries.length, 'app'), entries);
}

function listHidden(launcher: Launcher): void {
  const entries = hiddenApps(launcher);
  printEntries(launcher, plural(entries.length, 'hidden app'), entries);
}

function setHidden(launcher: Launcher, chosen: readonly Target[], hidden: boolean): void {
  const saved = changeChoices(launcher, appsOf(chosen), { hidden });
  report(launcher, saved, `${hidden ? 'hid' : 'unhid'} ${namesOf(chosen)}`);
}

export const appCommands: readonly Command[] = [
  {
    name: 'apps',
    summary: 'list your apps',
    forms: [form([], listApps), form([word('hidden')], listHidden)],
    examples: ['apps', 'apps hidden'],
  },
  {
    name: 'pin',
    summary: 'keep an app on the home screen',
    forms: [
      form([listOf(entry({ wholeApp: false }), '<app>')], (launcher, entries) =>
        report(launcher, pin(launcher, entries), `pinned ${namesOf(entries)}`),
      ),
    ],
    examples: ['pin calendar', 'pin maps, whatsapp'],
  },
  {
    name: 'unpin',
    summary: 'take an app off the home screen',
    forms: [
      form([listOf(entry({ wholeApp: false, likely: pinsOf }), '<app>')], (launcher, entries) =>
        report(launcher, unpin(launcher, entries), `unpinned ${namesOf(entries)}`),
      ),
    ],
    examples: ['unpin calendar'],
  },
  {
    name: 'hide',
    summary: 'stop suggesting an app',
    forms: [form([targets()], (launcher, chosen) => setHidden(launcher, chosen, true))],
    examples: ['hide reddit'],
  },
  {
    name: 'unhide',
    summary: 'suggest a hidden app again',
    forms: [
      form(
        [targets((launcher) => hiddenApps(launcher).map(({ app }) => app))],
        (launcher, chosen) => setHidden(launcher, chosen, false),
      ),
    ],
    examples: ['unhide reddit'],
  },
  {
    name: 'info',
    summary: "open Android's page for an app",
    forms: [
      form([entry({ wholeApp: true })], (launcher, app) =>
        report(launcher, showInfo(launcher, app)),
      ),
    ],
    examples: ['info calendar'],
  },
  {
    name: 'uninstall',
    summary: 'remove an app or an added shortcut',
    forms: [
      form([entry({ wholeApp: false })], (launcher, chosen) => {
        // Android confirms, and reports on, the removal of an app.
        const confirmation = isShortcut(chosen.target) ? [`removed ${chosen.title}`] : [];
        report(launcher, uninstall(launcher, chosen), ...confirmation);
      }),
    ],
    examples: ['uninstall pinterest'],
  },
];
