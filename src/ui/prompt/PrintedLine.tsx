import { compact } from 'es-toolkit/array/compact';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { attempt } from '../../commands/line/attempt';
import { type Entry, spoken } from '../../domain/apps/entries';
import type { Launcher } from '../../runtime/core/context';
import type { Item, OutputLine } from '../../runtime/prompt/output';
import { Text } from '../kit/Text';
import { Touchable } from '../kit/Touchable';
import { SPACE } from '../theme/metrics';
import { inLineOrder } from './inLineOrder';

/** More than a screenful. The rest of a long list is drawn just after. */
const FIRST_ITEMS = 40;

export interface LineActions {
  readonly launcher: Launcher;
  readonly onRecall: (text: string) => void;
  readonly onHold: (entry: Entry) => void;
}

export function spokenLine(line: OutputLine): string {
  return spoken(line.spoken ?? compact([line.text, line.hint]).join(', '));
}

export const PrintedLine = memo(function PrintedLine(
  props: LineActions & { readonly line: OutputLine },
): ReactNode {
  const { line, launcher, onRecall, onHold } = props;
  const { text, hint, onTap, items } = line;
  if (line.isEcho) {
    return (
      <Touchable
        aria-label={`recall ${spoken(text)}`}
        onPress={() => onRecall(text)}
        style={styles.echo}
      >
        <Text tone="dim" numberOfLines={3}>{`> ${inLineOrder(text)}`}</Text>
      </Touchable>
    );
  }

  // The underline goes on whichever part names the way out.
  const words = (
    <View style={styles.words}>
      <Text tone={items ? 'dim' : 'ink'} style={onTap && !hint ? styles.link : styles.plain}>
        {inLineOrder(text)}
      </Text>
      {hint ? (
        <Text tone="dim" style={onTap ? styles.link : styles.plain}>
          {inLineOrder(hint)}
        </Text>
      ) : null}
    </View>
  );
  return (
    <>
      {onTap ? (
        <Touchable aria-label={spokenLine(line)} onPress={() => attempt(launcher, onTap)}>
          {words}
        </Touchable>
      ) : null}
      {!onTap && text ? (
        <View accessible role="group" aria-label={spokenLine(line)}>
          {words}
        </View>
      ) : null}
      {items ? <Items items={items} launcher={launcher} onHold={onHold} /> : null}
    </>
  );
});

function Items(
  props: Omit<LineActions, 'onRecall'> & { readonly items: readonly Item[] },
): ReactNode {
  const { items, launcher, onHold } = props;
  const count = useDeferredValue(items.length, FIRST_ITEMS);
  return (
    <View style={styles.items}>
      {items.slice(0, count).map(({ text, onTap, entry }) => (
        <Touchable
          key={text}
          aria-label={spoken(text)}
          onPress={() => attempt(launcher, onTap)}
          onLongPress={entry && (() => onHold(entry))}
          style={styles.item}
        >
          <Text style={styles.link}>{inLineOrder(text)}</Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  echo: { justifyContent: 'flex-end', paddingTop: SPACE.gutter, paddingHorizontal: SPACE.gutter },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
  },
  plain: { maxWidth: '100%' },
  link: { maxWidth: '100%', textDecorationLine: 'underline' },
  items: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: SPACE.gutter / 2 },
  item: { maxWidth: '100%', paddingHorizontal: SPACE.gutter / 2 },
});
