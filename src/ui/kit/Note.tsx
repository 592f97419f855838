import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE } from '../theme/metrics';
import { Text } from './Text';

/** A paragraph between the gutters: small and dim unless told otherwise. */
export function Note(props: Omit<ComponentProps<typeof Text>, 'style'>): ReactNode {
  return <Text size="small" tone="dim" style={styles.note} {...props} />;
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small },
});
