import { xor } from 'es-toolkit/array/xor';
import type { ReactNode } from 'react';
import { detoxApps, setDetoxApps } from '../../runtime/restrictions/detox';
import { blockNotes } from '../../runtime/restrictions/gate';
import { AppPicker } from '../apps/AppPicker';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { blockableApps } from './blockableApps';

export function DetoxAppsScreen(): ReactNode {
  const launcher = useLauncher();
  const blockNoteOn = blockNotes(launcher);
  const apps = detoxApps(launcher);
  return (
    <AppPicker
      title="detox apps"
      note={
        'Type "detox 7d" to close these for a week, with Pro. A running detox keeps the apps that it began with.'
      }
      entries={blockableApps(launcher)}
      isChosen={({ app }) => apps.includes(app)}
      detailOf={({ app }) => blockNoteOn(app) ?? undefined}
      onPick={({ app }) => toastIfRefused(setDetoxApps(launcher, xor(apps, [app])))}
    />
  );
}
