import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { arrivalCount, frontOf } from '../../runtime/screen/front';
import { overlayOf } from '../../runtime/screen/overlay';
import { settingOf } from '../../runtime/settings';
import { useLauncher } from '../useLauncher';

const RETRY_MS = 400;

/** An input keeps its focus when the keyboard is put away, and focusing it again does nothing. */
export function raiseKeyboard(input: TextInput | null): void {
  if (!Keyboard.isVisible()) input?.blur();
  input?.focus();
}

/** Raises the keyboard whenever the prompt comes into view, if the user wants that. */
export function useKeyboardOnArrival(input: RefObject<TextInput | null>): void {
  const launcher = useLauncher();
  const isShown = useIsFocused() && !overlayOf(launcher) && frontOf(launcher).kind !== 'app';
  const isWanted = settingOf(launcher, 'keyboardOnArrival') && isShown;
  const arrival = arrivalCount(launcher);

  useEffect(() => {
    if (isWanted) raiseKeyboard(input.current);
    else input.current?.blur();
  }, [input, isWanted, arrival]);

  // After the home gesture Android ignores the request until the window has focus, and at times then.
  useEffect(() => {
    if (!isWanted) return;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const stop = launcher.ports.screen.onWindowFocus(() => {
      raiseKeyboard(input.current);
      clearTimeout(retry);
      retry = setTimeout(
        () => input.current?.isFocused() && raiseKeyboard(input.current),
        RETRY_MS,
      );
    });
    return () => {
      stop();
      clearTimeout(retry);
    };
  }, [launcher, input, isWanted]);
}
