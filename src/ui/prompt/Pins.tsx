import { chunk } from 'es-toolkit/array/chunk';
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
  readonly shape: PromptLayout['pins'];
  readonly onHold: (entry: Entry) => void;
}

export function Pins({ pins, shape, onHold }: Props): ReactNode {
  const launcher = useLauncher();
  const size = useTextScale() <= 1 && shape === 'column' ? 'large' : 'body';
  if (pins.length === 0) return null;

  const buttons = pins.map((entry, place) => (
    <Touchable
      key={entry.id}
      testID={`pin-${place}`}
      aria-label={spoken(entry.title)}
      onPress={() => attempt(launcher, () => launch(launcher, entry))}
      onLongPress={() => onHold(entry)}
      style={styles.pin}
    >
      <AppTitle entry={entry} size={size} />
    </Touchable>
  ));
  return <GestureArea>{arrange(buttons, shape)}</GestureArea>;
}

function arrange(buttons: readonly ReactNode[], shape: Props['shape']): ReactNode {
  switch (shape) {
    case 'column':
      return <View style={styles.column}>{buttons}</View>;
    case 'twoColumns':
      return (
        <View style={styles.twoColumns}>
          {chunk(buttons, Math.ceil(buttons.length / 2)).map((column, side) => (
            <View key={side} style={styles.half}>
              {column}
            </View>
          ))}
        </View>
      );
    case 'strip':
      return (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="always"
          style={styles.strip}
        >
          {buttons}
        </ScrollView>
      );
  }
}

const styles = StyleSheet.create({
  column: { maxWidth: '100%' },
  twoColumns: { alignSelf: 'stretch', flexDirection: 'row', paddingRight: SPACE.medium },
  half: { flex: 1 },
  strip: { alignSelf: 'stretch' },
  pin: { paddingLeft: SPACE.gutter, paddingRight: SPACE.small, paddingVertical: SPACE.tight },
});
