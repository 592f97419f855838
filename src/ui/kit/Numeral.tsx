import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { TYPE } from '../theme/metrics';
import { Text } from './Text';

/** What fits between the gutters of a 320 dp phone at full size. */
const FULL_SIZE_CHARACTERS = 6;
const COUNTDOWN_SCALE = 1.75;

interface Props {
  readonly spoken?: string;
  readonly children: string;
}

/** One large figure, which shrinks rather than wrap. */
export function Numeral({ spoken, children }: Props): ReactNode {
  const isCountdown = /^\d+$/.test(children);
  const scale = isCountdown ? COUNTDOWN_SCALE : Math.min(1, FULL_SIZE_CHARACTERS / children.length);
  return (
    <Text role="timer" aria-label={spoken} size="numeral" style={styles.fitted(scale)}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  fitted: (scale: number) => ({
    fontSize: TYPE.numeral.fontSize * scale,
    lineHeight: TYPE.numeral.lineHeight * scale,
    // Large digits carry a wide margin of their own, which would indent them from the text beneath.
    marginLeft: -4 * scale,
  }),
});
