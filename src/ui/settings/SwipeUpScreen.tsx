import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Entry } from '../../domain/apps/entries';
import { setSwipeUpEntry, swipeUpEntryOf } from '../../runtime/apps/swipeUp';
import { AppPicker } from '../apps/AppPicker';
import { appsAndShortcuts } from '../apps/candidates';
import { Button, ButtonRow } from '../kit/Button';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';

export function SwipeUpScreen(): ReactNode {
  const launcher = useLauncher();
  const navigation = useNavigation();
  const current = swipeUpEntryOf(launcher);

  function choose(entry: Entry | null): void {
    if (toastIfRefused(setSwipeUpEntry(launcher, entry))) navigation.goBack();
  }

  return (
    <AppPicker
      title="swipe-up app"
      note={`A swipe up on the home screen opens ${current?.title ?? 'the app you choose'}.`}
      entries={appsAndShortcuts(launcher)}
      onPick={choose}
      footer={
        current && (
          <ButtonRow>
            <Button label="open nothing" onPress={() => choose(null)} />
          </ButtonRow>
        )
      }
    />
  );
}
