import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { attempt } from '../../commands/line/attempt';
import { listen } from '../../runtime/utilities/voice';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { SPACE } from '../theme/metrics';
import { useLauncher } from '../useLauncher';
import { Shown } from './Shown';

interface Props {
  readonly hasText: boolean;
  readonly onClear: () => void;
}

const CLEAR = <Text tone="dim">✕</Text>;
const MIC = (
  <Text size="small" tone="dim">
    mic
  </Text>
);

/** Beside the prompt: voice input for an empty line, and otherwise a way to empty it. */
export const LineControl = memo(function LineControl({ hasText, onClear }: Props): ReactNode {
  const launcher = useLauncher();
  return (
    <Touchable
      aria-label={hasText ? 'clear the line' : 'mic, voice input'}
      onPress={hasText ? onClear : () => attempt(launcher, () => listen(launcher))}
      style={styles.control}
    >
      <Shown when={hasText}>{CLEAR}</Shown>
      <Shown when={!hasText}>{MIC}</Shown>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  control: { alignSelf: 'stretch', paddingHorizontal: SPACE.gutter },
});
