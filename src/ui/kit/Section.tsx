import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE } from '../theme/metrics';
import { Text } from './Text';

interface Props {
  readonly title: string;
  readonly spoken?: string;
  readonly children?: ReactNode;
}

export function Section({ title, spoken, children }: Props): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-label={spoken} size="small" tone="dim" style={styles.title}>
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACE.medium,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.gutter,
    paddingBottom: SPACE.tight,
  },
  title: { flexShrink: 1 },
  rule: { flexGrow: 1, height: 1, backgroundColor: theme.rule },
}));
