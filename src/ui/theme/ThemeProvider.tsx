import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useLayoutEffect } from 'react';
import { UnistylesRuntime, useUnistyles } from 'react-native-unistyles';
import type { Settings } from '../../runtime/settings';
import { PALETTES } from './palettes';
import { ChosenTextScale, TEXT_SCALES } from './textScale';

interface Props {
  readonly mode: Settings['theme'];
  readonly scheme: Settings['scheme'];
  readonly textSize: Settings['textSize'];
  readonly children: ReactNode;
}

export function ThemeProvider({ mode, scheme, textSize, children }: Props): ReactNode {
  const { rt } = useUnistyles();
  const isLight = (mode === 'system' ? rt.colorScheme : mode) === 'light';
  const themeName = `${scheme}-${isLight ? 'light' : 'dark'}` as const;

  useLayoutEffect(() => {
    UnistylesRuntime.setTheme(themeName);
    UnistylesRuntime.setRootViewBackgroundColor(PALETTES[themeName].ground);
  }, [themeName]);

  return (
    <ChosenTextScale value={TEXT_SCALES[textSize]}>
      <StatusBar style={isLight ? 'dark' : 'light'} />
      {children}
    </ChosenTextScale>
  );
}
