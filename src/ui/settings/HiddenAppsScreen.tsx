import type { ReactNode } from 'react';
import { changeChoices, choicesOf } from '../../runtime/apps/choices';
import { AppPicker } from '../apps/AppPicker';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';

export function HiddenAppsScreen(): ReactNode {
  const launcher = useLauncher();
  return (
    <AppPicker
      title="hidden apps"
      note="A hidden app is not suggested. It opens by its full name, and is still counted and blocked."
      isChosen={({ app }) => choicesOf(launcher, app).hidden}
      onPick={({ app }, hidden) => toastIfRefused(changeChoices(launcher, [app], { hidden }))}
    />
  );
}
