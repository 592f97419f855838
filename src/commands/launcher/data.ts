import { isLocked } from '../../domain/apps/entries';
import { plural } from '../../domain/plural';
import { profilesOf } from '../../runtime/apps/catalog';
import type { Launcher } from '../../runtime/core/context';
import { exportData } from '../../runtime/data/export';
import { importData, pickExport } from '../../runtime/data/import';
import { isDetoxRunning, resetData } from '../../runtime/data/reset';
import { print, report } from '../../runtime/prompt/output';
import { askToType, askYes } from '../../runtime/prompt/questions';
import { type Command, form } from '../command';

async function exportFile(launcher: Launcher): Promise<void> {
  const leavesOutPrivate = profilesOf(launcher).some(
    (space) => isLocked(space) && !space.entryHidden,
  );
  const saved = await exportData(launcher);
  if (!saved.ok) return print(launcher, saved.reason);
  print(launcher, `saved ${saved.value}`);
  if (leavesOutPrivate) print(launcher, 'private space is locked, so it was left out');
}

async function importFile(launcher: Launcher): Promise<void> {
  const picked = await pickExport(launcher);
  if (!picked.ok) return print(launcher, picked.reason);
  const { profiles, screenTime } = picked.value;
  print(
    launcher,
    'this file will replace:',
    '- your settings and digest times',
    `- your screen time, with its ${plural(Object.keys(screenTime).length, 'day')}`,
  );
  if (profiles.length > 0) {
    print(
      launcher,
      `- pins, aliases, groups, pauses, schedules, limits and other choices for ${profiles.join(', ')} apps`,
    );
  }
  const run = (): void => report(launcher, importData(launcher, picked.value), 'imported');
  askYes(launcher, { text: 'import the file', run });
}

function askReset(launcher: Launcher): void {
  print(launcher, 'this erases all settings, choices, screen time and held notifications');
  if (isDetoxRunning(launcher)) print(launcher, 'the detox goes on');
  const run = (): void => report(launcher, resetData(launcher), 'everything erased');
  askToType(launcher, 'reset', { text: 'erase everything', run });
}

export const dataCommands: readonly Command[] = [
  {
    name: 'export',
    summary: 'save your settings to a file',
    forms: [form([], exportFile)],
    examples: ['export'],
  },
  {
    name: 'import',
    summary: 'take your settings from a file',
    forms: [form([], importFile)],
    examples: ['import'],
  },
  {
    name: 'reset',
    summary: 'erase all your data',
    forms: [form([], askReset)],
    examples: ['reset'],
  },
];
