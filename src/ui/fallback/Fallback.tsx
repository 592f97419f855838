import { attempt } from 'es-toolkit/util/attempt';
import { type ReactNode, useState } from 'react';
// The Unistyles plugin swaps components imported by name for its own, and it may be what failed.
import * as Native from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { type Entry, isShortcut, spoken } from '../../domain/apps/entries';
import { refOf } from '../../domain/apps/keys';
import { compact } from '../../domain/matching/fold';
import type { Ports } from '../../ports/ports';
import { useKeyboardDp } from '../kit/useKeyboardDp';
import { FONT_FAMILY, SPACE, TOUCH_DP, TYPE } from '../theme/metrics';
import { PALETTES } from '../theme/palettes';
import { useIcons } from './useIcons';

interface Props {
  readonly ports: Pick<Ports, 'apps' | 'device'>;
  readonly reason: string;
  readonly onRetry?: () => void;
}

interface Way {
  readonly title: string;
  /** False when Android refuses. */
  readonly open: () => boolean | void;
}

/** Without a first guess, nothing is drawn until Android has measured the window. */
const UNMEASURED = {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** A home screen must always open apps. This one needs no storage, launcher, navigator or theme. */
export function Fallback({ ports, reason, onRetry }: Props): ReactNode {
  const icons = useIcons(ports.apps);
  const paddingBottom = useKeyboardDp();
  const [text, setText] = useState('');
  const [failure, setFailure] = useState<string | null>(null);

  const toWay = ({ title, app, target }: Entry): Way => ({
    title,
    open: () => !isShortcut(target) && ports.apps.launch(refOf(app), target.className),
  });
  const ways = matching(text, [
    ...(onRetry ? [{ title: 'try again', open: onRetry }] : []),
    {
      title: "Android's Settings",
      open: () => ports.device.send({ action: 'android.settings.SETTINGS' }),
    },
    ...icons.map(toWay),
  ]);

  function take({ title, open }: Way): void {
    const [error, isOpen] = attempt(open);
    setFailure(error || isOpen === false ? `could not open ${title}` : null);
    setText('');
  }

  return (
    <SafeAreaProvider initialMetrics={UNMEASURED} style={[styles.ground, { paddingBottom }]}>
      <SafeAreaView testID="fallback" style={styles.ground}>
        <Native.StatusBar barStyle="light-content" />
        <Native.View role="alert" style={styles.notice}>
          <Native.Text numberOfLines={3} style={styles.text}>
            {reason}
          </Native.Text>
          <Native.Text style={styles.dim}>
            {failure ?? 'your data is kept, and apps still open'}
          </Native.Text>
        </Native.View>
        <Native.FlatList
          data={ways}
          keyboardShouldPersistTaps="always"
          initialNumToRender={16}
          renderItem={({ item }) => (
            <Native.Pressable
              role="button"
              aria-label={spoken(item.title)}
              onPress={() => take(item)}
              style={({ pressed }) => [styles.row, pressed && styles.pressed]}
            >
              <Native.Text style={styles.text}>{item.title}</Native.Text>
            </Native.Pressable>
          )}
        />
        <Native.TextInput
          testID="prompt"
          aria-label="prompt"
          placeholder="type an app"
          placeholderTextColor={dim}
          cursorColor={ink}
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          onSubmitEditing={() => compact(text) && ways[0] && take(ways[0])}
          style={[styles.text, styles.row, styles.prompt]}
        />
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

/** The sooner the typed letters come in a title, the higher it stands. */
function matching(text: string, ways: readonly Way[]): Way[] {
  const placeIn = ({ title }: Way): number => compact(title).indexOf(compact(text));
  return ways.filter((way) => placeIn(way) >= 0).sort((a, b) => placeIn(a) - placeIn(b));
}

const { ground, ink, dim, rule, wash } = PALETTES['mono-dark'];

const styles = {
  ground: { flex: 1, backgroundColor: ground },
  notice: { padding: SPACE.gutter, borderBottomWidth: 1, borderColor: rule },
  text: { ...TYPE.body, fontFamily: FONT_FAMILY, color: ink },
  dim: { ...TYPE.small, fontFamily: FONT_FAMILY, color: dim },
  row: { minHeight: TOUCH_DP, justifyContent: 'center', paddingHorizontal: SPACE.gutter },
  pressed: { backgroundColor: wash },
  prompt: { borderTopWidth: 1, borderColor: rule },
} as const;
