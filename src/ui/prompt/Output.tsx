import { memo, type ReactNode, useEffect, useRef } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { OutputLine } from '../../runtime/prompt/output';
import { SPACE } from '../theme/metrics';
import { type LineActions, PrintedLine, spokenLine } from './PrintedLine';

interface Props extends LineActions {
  readonly lines: readonly OutputLine[];
  readonly reply: readonly OutputLine[];
}

export const Output = memo(function Output(props: Props): ReactNode {
  const { lines, reply, ...actions } = props;
  const scroller = useRef<ScrollView>(null);
  const replyTopDp = useRef(0);

  // Scrolling stops at the end, so a short reply shows whole and a long one from its first line.
  function showLatest(): void {
    if (reply.length > 0) scroller.current?.scrollTo({ y: replyTopDp.current, animated: false });
    else scroller.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    const words = reply.map(spokenLine).join('. ');
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [reply]);

  return (
    <ScrollView
      ref={scroller}
      testID="output"
      role="log"
      aria-label="output"
      tabIndex={lines.length > 0 ? 0 : -1}
      keyboardShouldPersistTaps="always"
      fadingEdgeLength={SPACE.medium}
      onLayout={showLatest}
      onContentSizeChange={showLatest}
      style={styles.output}
    >
      {lines.map((line) => (
        <View
          key={line.id}
          onLayout={({ nativeEvent }) => {
            if (line !== reply[0]) return;
            replyTopDp.current = nativeEvent.layout.y;
            showLatest();
          }}
        >
          <PrintedLine line={line} {...actions} />
        </View>
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create((theme) => ({
  output: {
    flexGrow: 0,
    // So large that the output gives up all of its height before the clock gives up any.
    flexShrink: 10_000,
    marginBottom: SPACE.small,
    outlineColor: theme.ink,
    outlineOffset: -2,
  },
}));
