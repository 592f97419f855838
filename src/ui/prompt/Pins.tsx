import { chunk } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { attempt } from '../../commands/line/attempt';
import { type Entry, spoken } from '../../domain/apps/entries';
import { launch } from '../../runtime/apps/launch';
import { AppTitle } from '../apps/AppTitle';
import { Touchable } from '../kit/Touchable';
import { SPACE } from '../theme/metrics';
import { useTextScale } from '../theme/textScale';
import { useLauncher } from '../useLauncher';
import { GestureArea } from './GestureArea';
import type { PromptLayout } from './layout';

interface Props {
  readonly pins: readonly Entry[];
  readonly layout: PromptLayout;
  readonly onHold: (entry: Entry) => void;
}

export function Pins({ pins, layout, onHold }: Props): ReactNode {
  const launcher = useLauncher();
  const textScale = useTextScale();
  if (pins.length === 0) return null;

  const columns = chunk(pins, layout.pinsPerColumn);
  const isSplit = columns.length > 1;
  const size = isSplit || layout.isCompact || textScale > 1 ? 'body' : 'large';
  const grid = (
    <View style={isSplit ? styles.split : styles.single}>
      {columns.map((column, index) => (
        <View key={index} style={isSplit ? styles.half : null}>
          {column.map((entry) => (
            <Touchable
              key={entry.id}
              testID={`pin-${pins.indexOf(entry)}`}
              aria-label={spoken(entry.title)}
              onPress={() => attempt(launcher, () => launch(launcher, entry))}
              onLongPress={() => onHold(entry)}
              style={styles.pin}
            >
              <AppTitle entry={entry} size={size} />
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );

  if (layout.pinsHeightDp === null) return <GestureArea>{grid}</GestureArea>;
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.scrolling(layout.pinsHeightDp)}>
      {grid}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  single: { maxWidth: '100%' },
  split: { alignSelf: 'stretch', flexDirection: 'row', paddingRight: SPACE.medium },
  half: { flex: 1 },
  pin: { paddingLeft: SPACE.gutter, paddingRight: SPACE.small, paddingVertical: SPACE.tight },
  scrolling: (height: number) => ({ height, flexGrow: 0, flexShrink: 0 }),
});
