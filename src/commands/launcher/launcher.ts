import { uniq } from 'es-toolkit/array/uniq';
import type { Launcher } from '../../runtime/core/context';
import { faultsOf } from '../../runtime/core/faults';
import {
  askPermission,
  PERMISSION_NAMES,
  PERMISSIONS,
  permissionState,
} from '../../runtime/permissions';
import { clearOutput, type Line, print, report } from '../../runtime/prompt/output';
import { showScreen } from '../../runtime/screen/requests';
import { changeSetting, settingOf } from '../../runtime/settings';
import { statusOf } from '../../runtime/status';
import { searchWeb } from '../../runtime/web';
import { type Command, form } from '../command';
import { freeText, word } from '../params/param';

function printStatus(launcher: Launcher): void {
  const { running, problems } = statusOf(launcher);
  const denied = PERMISSION_NAMES.filter(
    (name) => permissionState(launcher, name) === 'denied',
  ).map(
    (name): Line => ({
      text: `${PERMISSIONS[name].title}: off`,
      hint: PERMISSIONS[name].without,
      onTap: () => askPermission(launcher, name),
    }),
  );
  const faults = uniq(faultsOf(launcher).map(({ where }) => `fault in ${where}`));
  print(
    launcher,
    ...(running.length > 0 ? running : ['nothing running']),
    ...problems,
    ...denied,
    ...faults,
  );
}

function describeTheme(launcher: Launcher): string {
  return `theme ${settingOf(launcher, 'theme')}, ${settingOf(launcher, 'scheme')}`;
}

export const launcherCommands: readonly Command[] = [
  {
    name: 'settings',
    summary: "open the launcher's settings",
    forms: [form([], (launcher) => showScreen(launcher, 'Settings'))],
    examples: ['settings'],
  },
  {
    name: 'status',
    summary: 'what is running, and what cannot work',
    forms: [form([], printStatus)],
    examples: ['status'],
  },
  {
    name: 'theme',
    summary: 'change the look',
    forms: [
      form([word('dark', 'light', 'system')], (launcher, mode) =>
        report(launcher, changeSetting(launcher, 'theme', mode), describeTheme(launcher)),
      ),
      form([word('green', 'mono', 'amber')], (launcher, scheme) =>
        report(launcher, changeSetting(launcher, 'scheme', scheme), describeTheme(launcher)),
      ),
    ],
    examples: ['theme light', 'theme amber'],
  },
  {
    name: 'search',
    summary: 'search the web',
    forms: [
      form([freeText('<text>')], (launcher, text) => report(launcher, searchWeb(launcher, text))),
    ],
    examples: ['search bus times'],
  },
  {
    name: 'clear',
    summary: 'empty the output',
    forms: [form([], clearOutput)],
    examples: ['clear'],
  },
];
