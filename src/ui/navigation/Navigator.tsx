import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { attempt } from '../../commands/line/attempt';
import type { Launcher } from '../../runtime/core/context';
import { needsOnboarding } from '../../runtime/onboarding';
import { isWorking } from '../../runtime/permissions';
import { dismissOverlay, overlayOf } from '../../runtime/screen/overlay';
import { type ScreenRequest, takeScreenRequests } from '../../runtime/screen/requests';
import { hideToast, showToast } from '../kit/Toasts';
import { BackClaims } from '../kit/useBack';
import { Onboarding } from '../onboarding/Onboarding';
import type { LineHandle } from '../prompt/PromptLine';
import { PromptScreen } from '../prompt/PromptScreen';
import { useLauncher } from '../useLauncher';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

export function Navigator({ launcher }: { readonly launcher: Launcher }): ReactNode {
  const { theme } = useUnistyles();
  const navigation = useNavigationContainerRef();
  const line = useRef<LineHandle>(null);
  const [backClaims] = useState(() => new Set<() => void>());
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady) return;
    function follow(request: ScreenRequest): void {
      switch (request.kind) {
        case 'show':
          return navigation.navigate(request.screen, undefined, { pop: true });
        case 'home':
          hideToast();
          navigation.navigate('Home', undefined, { pop: true });
          return line.current?.reset();
        case 'fill':
          return line.current?.fill(request.text);
        case 'toast':
          return showToast(request.text);
      }
    }
    const drain = (): void => takeScreenRequests(launcher).forEach(follow);
    drain();
    return launcher.subscribe(drain);
  }, [launcher, navigation, isReady]);

  useEffect(
    () =>
      launcher.ports.screen.onBack(() => {
        const claim = [...backClaims].at(-1);
        if (overlayOf(launcher)) attempt(launcher, () => dismissOverlay(launcher));
        else if (claim) claim();
        else if (navigation.canGoBack()) navigation.goBack();
        // Back never leaves a home screen. Until it is one, the launcher is an app like any other.
        else return isWorking(launcher, 'home');
        return true;
      }),
    [launcher, navigation, backClaims],
  );

  return (
    <BackClaims value={backClaims}>
      <NavigationContainer
        ref={navigation}
        theme={{ ...DarkTheme, colors: { ...DarkTheme.colors, background: theme.ground } }}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="Home">{() => <Home line={line} />}</Stack.Screen>
          {Object.entries(SCREENS).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </BackClaims>
  );
}

function Home({ line }: { readonly line: RefObject<LineHandle | null> }): ReactNode {
  return needsOnboarding(useLauncher()) ? <Onboarding /> : <PromptScreen line={line} />;
}
