import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect } from 'react';
import type { TextInput } from 'react-native';
import { arrivalCount, frontOf } from '../../runtime/screen/front';
import { overlayOf } from '../../runtime/screen/overlay';
import { settingOf } from '../../runtime/settings';
import { useLauncher } from '../useLauncher';

/** Raises the keyboard whenever the prompt comes into view, if the user wants that. */
export function useKeyboardOnArrival(input: RefObject<TextInput | null>): void {
  const launcher = useLauncher();
  const isShown = useIsFocused() && !overlayOf(launcher) && frontOf(launcher).kind !== 'app';
  const isWanted = settingOf(launcher, 'keyboardOnArrival');
  const arrival = arrivalCount(launcher);

  useEffect(() => {
    if (!isShown) input.current?.blur();
    else if (isWanted) input.current?.focus();
  }, [input, isShown, isWanted, arrival]);
}
