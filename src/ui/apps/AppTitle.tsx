import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Entry, PROFILE_MARKS } from '../../domain/apps/entries';
import { Text } from '../kit/Text';
import type { TypeSize } from '../theme/metrics';

interface Props {
  readonly entry: Entry;
  readonly size: TypeSize;
}

/** One line. A long name is cut short, but never the mark that tells a work app from its twin. */
export function AppTitle({ entry: { title, profileKind }, size }: Props): ReactNode {
  const mark = PROFILE_MARKS[profileKind] && ` ${PROFILE_MARKS[profileKind]}`;
  return (
    <View style={styles.title}>
      <Text size={size} numberOfLines={1} style={styles.name}>
        {title.slice(0, title.length - mark.length)}
      </Text>
      {mark ? (
        <Text size={size} tone="dim" style={styles.mark}>
          {mark}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  mark: { flexShrink: 0 },
});
