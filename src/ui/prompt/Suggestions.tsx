import { compact } from 'es-toolkit/array/compact';
import { range } from 'es-toolkit/math/range';
import { createContext, memo, type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MAX_SUGGESTIONS, type Suggestion } from '../../commands/line/suggestion';
import { type Entry, spoken } from '../../domain/apps/entries';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { SPACE, TOUCH_DP } from '../theme/metrics';
import { inLineOrder } from './inLineOrder';
import { Shown } from './Shown';
import { useStableHandler } from './useStableHandler';

/** The best row comes last, nearest the prompt. */
const PLACES = range(MAX_SUGGESTIONS).reverse();

const Rows = createContext<readonly Suggestion[]>([]);

interface Props {
  readonly rows: readonly Suggestion[];
  /** They leave the output so little room that only a sliver of a line would show. */
  readonly fillsRoom: boolean;
  readonly onChoose: (row: Suggestion) => void;
  readonly onHold: (entry: Entry) => void;
}

/** Six slots are built once. A keystroke changes only their words, and which of them show. */
export function Suggestions({ rows, fillsRoom, onChoose, onHold }: Props): ReactNode {
  const press = useStableHandler((place: number, isLong: boolean) => {
    const row = rows[place];
    if (isLong && row?.entry) onHold(row.entry);
    else if (row) onChoose(row);
  });

  return (
    <Rows value={rows}>
      <Filler isShown={fillsRoom} />
      {PLACES.map((place) => (
        <Slot
          key={place}
          place={place}
          isShown={place < rows.length}
          spokenAs={spokenIfUnlike(rows[place])}
          onPress={press}
        />
      ))}
    </Rows>
  );
}

function spokenIfUnlike(row: Suggestion | undefined): string | undefined {
  const written = compact([row?.text, row?.note]).join(', ');
  return spoken(written) === written ? undefined : spoken(written);
}

const Filler = memo(function Filler({ isShown }: { readonly isShown: boolean }): ReactNode {
  return (
    <View style={styles.filler}>
      <Shown when={isShown}>
        <View style={styles.filling} />
      </Shown>
    </View>
  );
});

interface RowProps {
  readonly place: number;
  readonly spokenAs: string | undefined;
  readonly onPress: (place: number, isLong: boolean) => void;
}

const Slot = memo(function Slot({
  isShown,
  ...row
}: RowProps & { readonly isShown: boolean }): ReactNode {
  return (
    <Shown when={isShown} testID={`suggestion-${row.place}`}>
      <Row {...row} />
    </Shown>
  );
});

const Row = memo(function Row({ place, spokenAs, onPress }: RowProps): ReactNode {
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
  return inLineOrder(useContext(Rows)[place]?.[part] ?? '');
}

const styles = StyleSheet.create({
  filler: { flexShrink: 100, overflow: 'hidden' },
  filling: { height: TOUCH_DP * 2 },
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
