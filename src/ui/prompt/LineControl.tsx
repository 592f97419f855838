import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { attempt } from '../../commands/line/attempt';
import { listen } from '../../runtime/utilities/voice';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { SPACE } from '../theme/metrics';
import { useLauncher } from '../useLauncher';

interface Props {
  readonly hasText: boolean;
  readonly onClear: () => void;
}

/** Beside the prompt: voice input for an empty line, and otherwise a way to empty it. */
export const LineControl = memo(function LineControl({ hasText, onClear }: Props): ReactNode {
  const launcher = useLauncher();
  return (
    <Touchable
      aria-label={hasText ? 'clear the line' : 'mic, voice input'}
      onPress={hasText ? onClear : () => attempt(launcher, () => listen(launcher))}
      style={styles.control}
    >
      <Text size={hasText ? 'body' : 'small'} tone="dim">
        {hasText ? '×' : 'mic'}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  control: { alignSelf: 'stretch', paddingHorizontal: SPACE.gutter },
});
