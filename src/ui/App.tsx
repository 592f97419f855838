// Unistyles must know the themes before the first style sheet is created.
import './theme/unistyles';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Launcher } from '../runtime/core/context';
import { recordFault } from '../runtime/core/faults';
import { settingOf } from '../runtime/settings';
import { ErrorBoundary } from './fallback/ErrorBoundary';
import { Toasts } from './kit/Toasts';
import { useKeyboardDp } from './kit/useKeyboardDp';
import { Navigator } from './navigation/Navigator';
import { Overlays } from './overlays/Overlays';
import { ThemeProvider } from './theme/ThemeProvider';
import { LauncherContext, useLauncher } from './useLauncher';

export function App({ launcher }: { readonly launcher: Launcher }): ReactNode {
  return (
    <ErrorBoundary
      ports={launcher.ports}
      onError={(error) => recordFault(launcher, 'a screen', error)}
    >
      <LauncherContext value={launcher}>
        <Surroundings>
          <Overlays>
            <Navigator launcher={launcher} />
          </Overlays>
          <Toasts />
        </Surroundings>
      </LauncherContext>
    </ErrorBoundary>
  );
}

function Surroundings({ children }: { readonly children: ReactNode }): ReactNode {
  const launcher = useLauncher();
  const keyboardDp = useKeyboardDp();
  useEffect(() => launcher.ports.clock.onMinute(() => launcher.changed()), [launcher]);
  return (
    <ThemeProvider
      mode={settingOf(launcher, 'theme')}
      scheme={settingOf(launcher, 'scheme')}
      textSize={settingOf(launcher, 'textSize')}
    >
      <GestureHandlerRootView>
        <View testID="above-keyboard" style={{ flex: 1, paddingBottom: keyboardDp }}>
          {children}
        </View>
      </GestureHandlerRootView>
    </ThemeProvider>
  );
}
