import { memo, type ReactNode, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { OutputLine } from '../../runtime/prompt/output';
import { SPACE } from '../theme/metrics';
import { type LineActions, PrintedLine, spokenLine } from './PrintedLine';

interface Props extends LineActions {
  readonly lines: readonly OutputLine[];
}

export const Output = memo(function Output({ lines, ...actions }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const replyTopDp = useRef(0);
  const reply = useLatestReply(lines);

  // Scrolling stops at the end, so a short reply shows whole and a long one from its first line.
  const showReply = (): void =>
    scroller.current?.scrollTo({ y: replyTopDp.current, animated: false });

  useEffect(() => {
    if (reply.length > 0)
      AccessibilityInfo.announceForAccessibility(reply.map(spokenLine).join('. '));
  }, [reply]);

  return (
    <ScrollView
      ref={scroller}
      testID="output"
      role="log"
      aria-label="output"
      tabIndex={lines.length > 0 ? 0 : -1}
      keyboardShouldPersistTaps="always"
      persistentScrollbar
      onLayout={showReply}
      onContentSizeChange={showReply}
      style={styles.output}
    >
      {lines.map((line) => (
        <View
          key={line.id}
          onLayout={({ nativeEvent }) => {
            if (line !== reply[0]) return;
            replyTopDp.current = nativeEvent.layout.y;
            showReply();
          }}
        >
          <PrintedLine line={line} {...actions} />
        </View>
      ))}
    </ScrollView>
  );
});

/** The replies that were printed last, together. */
function useLatestReply(lines: readonly OutputLine[]): readonly OutputLine[] {
  const [seen, setSeen] = useState({ lines, reply: lines.slice(-1) });
  if (seen.lines !== lines) {
    const added = lines.filter((line) => !seen.lines.includes(line));
    const replies = added.filter((line) => !line.isEcho);
    setSeen({ lines, reply: replies.length > 0 ? replies : added });
  }
  return seen.reply;
}

const styles = StyleSheet.create((theme) => ({
  output: {
    flexGrow: 0,
    flexShrink: 1,
    marginBottom: SPACE.small,
    outlineColor: theme.ink,
    outlineOffset: -2,
  },
}));
