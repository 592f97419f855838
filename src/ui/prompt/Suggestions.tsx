import { compact } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { createContext, memo, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_SUGGESTIONS, type Suggestion } from '../../commands/line/suggestion';
import { type Entry, spoken } from '../../domain/apps/entries';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { SPACE } from '../theme/metrics';
import { Shown } from './Shown';
import { useStableHandler } from './useStableHandler';

/** The best row comes last, nearest the prompt. */
const PLACES = range(MAX_SUGGESTIONS).reverse();

const Rows = createContext<readonly Suggestion[]>([]);

interface Props {
  readonly rows: readonly Suggestion[];
  readonly onChoose: (row: Suggestion) => void;
  readonly onHold: (entry: Entry) => void;
}

/** Six slots are built once. A keystroke changes only their words, and which of them show. */
export function Suggestions({ rows, onChoose, onHold }: Props): ReactNode {
  const press = useStableHandler((place: number, isLong: boolean) => {
    const row = rows[place];
    if (isLong && row?.entry) onHold(row.entry);
    else if (row) onChoose(row);
  });

  return (
    <Rows value={rows}>
      {PLACES.map((place) => (
        <Shown key={place} when={place < rows.length} testID={`suggestion-${place}`}>
          <Slot place={place} spokenAs={spokenIfUnlike(rows[place])} onPress={press} />
        </Shown>
      ))}
    </Rows>
  );
}

function spokenIfUnlike(row: Suggestion | undefined): string | undefined {
  const written = compact([row?.text, row?.note]).join(', ');
  return spoken(written) === written ? undefined : spoken(written);
}

interface SlotProps {
  readonly place: number;
  readonly spokenAs: string | undefined;
  readonly onPress: (place: number, isLong: boolean) => void;
}

const Slot = memo(function Slot({ place, spokenAs, onPress }: SlotProps): ReactNode {
  const isTop = place === 0;
  return (
    <Touchable
      aria-label={spokenAs}
      inverse={isTop}
      onPress={() => onPress(place, false)}
      onLongPress={() => onPress(place, true)}
      style={styles.slot(isTop)}
    >
      <Text tone={isTop ? 'ground' : 'ink'} numberOfLines={isTop ? 3 : 1} style={styles.text}>
        <Words place={place} part="text" />
      </Text>
      <Text size="small" tone={isTop ? 'ground' : 'dim'} numberOfLines={1} style={styles.note}>
        <Words place={place} part="note" />
      </Text>
    </Touchable>
  );
});

function Words({
  place,
  part,
}: {
  readonly place: number;
  readonly part: 'text' | 'note';
}): ReactNode {
  return useContext(Rows)[place]?.[part];
}

const styles = StyleSheet.create({
  slot: (isTop: boolean) => ({
    flexDirection: 'row',
    flexWrap: isTop ? 'wrap' : 'nowrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
  }),
  text: { flexShrink: 0, maxWidth: '100%', paddingRight: SPACE.medium },
  note: { flexShrink: 1 },
});
