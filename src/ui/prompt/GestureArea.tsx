import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { attempt } from '../../commands/line/attempt';
import { swipeUp } from '../../runtime/apps/swipeUp';
import { lockScreen, openShade } from '../../runtime/utilities/screen';
import { SPACE } from '../theme/metrics';
import { useLauncher } from '../useLauncher';

const SLOP_DP = 16;
const SWIPE_DP = 40;

const ACTIONS = [
  { name: 'shade', label: 'open notifications', run: openShade },
  { name: 'swipeUp', label: 'open the swipe-up app', run: swipeUp },
  { name: 'lock', label: 'lock the screen', run: lockScreen },
];

interface Props {
  /** The main area takes all spare height, and offers the gestures to TalkBack as actions. */
  readonly isMain?: boolean;
  readonly children: ReactNode;
}

/** A swipe may start anywhere in it. A double-tap counts only beside and beneath its children. */
export function GestureArea({ isMain = false, children }: Props): ReactNode {
  const launcher = useLauncher();
  const { swipe, doubleTap } = useMemo(
    () => ({
      swipe: Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY([-SLOP_DP, SLOP_DP])
        .onEnd(({ translationX, translationY }, isFinished) => {
          const isSwipe = Math.abs(translationY) >= Math.max(SWIPE_DP, Math.abs(translationX));
          const act = translationY > 0 ? openShade : swipeUp;
          if (isFinished && isSwipe) attempt(launcher, () => act(launcher));
        }),
      doubleTap: Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .onStart(() => attempt(launcher, () => lockScreen(launcher))),
    }),
    [launcher],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-x">
      <View collapsable={false} style={isMain ? styles.main : styles.area}>
        <GestureDetector gesture={doubleTap}>
          {isMain ? (
            <View
              accessible
              role="group"
              aria-label="home screen gestures"
              accessibilityActions={ACTIONS.map(({ name, label }) => ({ name, label }))}
              onAccessibilityAction={({ nativeEvent: { actionName } }) =>
                attempt(launcher, () =>
                  ACTIONS.find(({ name }) => name === actionName)?.run(launcher),
                )
              }
              testID="empty-area"
              style={styles.backdrop}
            />
          ) : (
            <View collapsable={false} style={styles.backdrop} />
          )}
        </GestureDetector>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'flex-start' },
  main: {
    alignItems: 'flex-start',
    flexGrow: 1,
    flexShrink: 1,
    overflow: 'hidden',
    paddingBottom: SPACE.section + SPACE.medium,
  },
  backdrop: { position: 'absolute', inset: 0 },
});
