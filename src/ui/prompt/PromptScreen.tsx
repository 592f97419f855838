import { type ReactNode, type RefObject, useCallback, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { Entry } from '../../domain/apps/entries';
import { entryById } from '../../runtime/apps/catalog';
import { pinsOf } from '../../runtime/apps/pins';
import { outputLines } from '../../runtime/prompt/output';
import { Screen } from '../kit/Screen';
import { useTextScale } from '../theme/textScale';
import { useLauncher } from '../useLauncher';
import { AppMenu } from './AppMenu';
import { Clock } from './Clock';
import { GestureArea } from './GestureArea';
import { layoutOf } from './layout';
import { Output } from './Output';
import { Pins } from './Pins';
import { type LineHandle, PromptLine } from './PromptLine';
import { StatusLine } from './StatusLine';
import { useFreshReply } from './useFreshReply';

export function PromptScreen({ line }: { readonly line: RefObject<LineHandle | null> }): ReactNode {
  const launcher = useLauncher();
  const textScale = useTextScale();
  const reply = useFreshReply();
  const [heightDp, setHeightDp] = useState(Infinity);
  const [held, setHeld] = useState<Entry | null>(null);
  const recall = useCallback((text: string) => line.current?.fill(text), [line]);
  const closeMenu = (): void => setHeld(null);

  const lines = outputLines(launcher);
  const pins = pinsOf(launcher);
  const menuEntry = held && entryById(launcher, held.id);
  const layout = layoutOf({ heightDp, textScale, pinCount: pins.length, reply });
  const hasClock = !layout.isCramped || (reply.length === 0 && !menuEntry);

  return (
    <Screen>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) =>
          // A screen that another one covers measures nothing, and would come back in the wrong shape.
          setHeightDp(nativeEvent.layout.height || heightDp)
        }
      >
        <GestureArea isMain>
          {hasClock ? (
            <>
              <Clock isCompact={layout.isCompact} />
              <StatusLine isCompact={layout.isCompact} />
            </>
          ) : null}
        </GestureArea>
        <Output
          launcher={launcher}
          lines={lines}
          reply={reply}
          onRecall={recall}
          onHold={setHeld}
        />
        <PromptLine
          ref={line}
          maxSuggestions={layout.maxSuggestions}
          isRuled={lines.length > 0 && (pins.length > 0 || Boolean(menuEntry))}
          onHold={setHeld}
          onChange={closeMenu}
        >
          {menuEntry ? (
            <AppMenu entry={menuEntry} maxHeightDp={layout.menuDp} onClose={closeMenu} />
          ) : (
            <Pins pins={pins} shape={layout.pins} onHold={setHeld} />
          )}
        </PromptLine>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Whatever does not fit is lost at the top, so the prompt is always there.
  fill: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
});
