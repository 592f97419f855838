import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE } from '../theme/metrics';
import { Text } from './Text';

interface Props {
  readonly title: string;
  /** What to do next. */
  readonly hint: string;
}

export function EmptyState({ title, hint }: Props): ReactNode {
  return (
    <View style={styles.empty}>
      <Text>{title}</Text>
      <Text size="small" tone="dim">
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { rowGap: SPACE.tight, padding: SPACE.gutter },
});
