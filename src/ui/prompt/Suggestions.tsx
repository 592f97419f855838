import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Suggestion } from '../../commands/line/suggestion';
import { type Entry, spoken } from '../../domain/apps/entries';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { SPACE } from '../theme/metrics';

interface Props {
  readonly rows: readonly Suggestion[];
  readonly onChoose: (row: Suggestion) => void;
  readonly onHold: (entry: Entry) => void;
}

/** The best row is nearest the prompt. Rows are keyed by place, so typing changes only their text. */
export function Suggestions({ rows, onChoose, onHold }: Props): ReactNode {
  return (
    <View style={styles.list}>
      {rows.map((row, place) => {
        const { text, note, entry } = row;
        const isTop = place === 0;
        return (
          <Touchable
            key={place}
            testID={`suggestion-${place}`}
            aria-label={spoken(note ? `${text}, ${note}` : text)}
            inverse={isTop}
            onPress={() => onChoose(row)}
            onLongPress={entry && (() => onHold(entry))}
            style={isTop ? styles.topRow : styles.row}
          >
            <Text tone={isTop ? 'ground' : 'ink'} numberOfLines={isTop ? 3 : 1} style={styles.text}>
              {text}
            </Text>
            {note ? (
              <Text
                size="small"
                tone={isTop ? 'ground' : 'dim'}
                numberOfLines={1}
                style={styles.note}
              >
                {note}
              </Text>
            ) : null}
          </Touchable>
        );
      })}
    </View>
  );
}

const ROW = {
  flexDirection: 'row',
  alignItems: 'center',
  alignContent: 'center',
  justifyContent: 'space-between',
  columnGap: SPACE.gutter,
  paddingHorizontal: SPACE.gutter,
  paddingVertical: SPACE.tight,
} as const;

const styles = StyleSheet.create({
  list: { flexDirection: 'column-reverse' },
  row: { ...ROW },
  topRow: { ...ROW, flexWrap: 'wrap' },
  text: { flexShrink: 0, maxWidth: '100%' },
  note: { flexShrink: 1 },
});
