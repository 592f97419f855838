import { memo, type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TYPE } from '../theme/metrics';
import { useTextScale } from '../theme/textScale';
import { Shown } from './Shown';

const BLINK_MS = 600;
const BLOCK = <Block />;

/** The block on an empty line, which blinks with the keyboard up or down. */
export const Cursor = memo(function Cursor({ isShown }: { readonly isShown: boolean }): ReactNode {
  return (
    <View style={styles.place}>
      <Shown when={isShown}>{BLOCK}</Shown>
    </View>
  );
});

function Block(): ReactNode {
  const scale = useTextScale();
  const isStill = useReducedMotion();
  const [isLit, setIsLit] = useState(true);

  // A timer rests while the launcher is off screen, and an endless animation would ask for every frame.
  useEffect(() => {
    if (isStill) return;
    const timer = setInterval(() => setIsLit((was) => !was), BLINK_MS);
    return () => clearInterval(timer);
  }, [isStill]);

  // Unlit, it still covers the input's own caret, which pasting needs and so cannot be hidden.
  return (
    <View style={styles.cell(scale, 'ground')}>
      <Shown when={isLit || isStill} testID="cursor">
        <View style={styles.cell(scale, 'ink')} />
      </Shown>
    </View>
  );
}

function useReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const changes = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => changes.remove();
  }, []);
  return isReduced;
}

const styles = StyleSheet.create((theme) => ({
  place: { position: 'absolute', pointerEvents: 'none' },
  cell: (scale: number, colour: 'ground' | 'ink') => ({
    width: TYPE.body.fontSize * 0.6 * scale,
    height: TYPE.body.fontSize * 1.4 * scale,
    backgroundColor: theme[colour],
  }),
}));
