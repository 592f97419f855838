import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { type TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { choose, complete, submit } from '../../commands/line/submit';
import { suggest } from '../../commands/line/suggest';
import type { Entry } from '../../domain/apps/entries';
import { earlierLines } from '../../runtime/prompt/output';
import { Input } from '../kit/Input';
import { Text } from '../kit/Text';
import { useBack } from '../kit/useBack';
import { SPACE } from '../theme/metrics';
import { useTextScale } from '../theme/textScale';
import { useLauncher } from '../useLauncher';
import { Cursor } from './Cursor';
import { LineControl } from './LineControl';
import { type Draft, draftOf, recall } from './recall';
import { Shown } from './Shown';
import { Suggestions } from './Suggestions';
import { raiseKeyboard, useKeyboardOnArrival } from './useKeyboardOnArrival';
import { useStableHandler } from './useStableHandler';

export interface LineHandle {
  /** Puts text in the prompt, ready to be edited. */
  fill(text: string): void;
  reset(): void;
}

interface Props {
  readonly ref: Ref<LineHandle>;
  readonly maxSuggestions: number;
  /** Whether a line parts it from the output above. */
  readonly isRuled: boolean;
  readonly onHold: (entry: Entry) => void;
  readonly onChange: () => void;
  /** Shown while there is nothing to suggest. */
  readonly children: ReactNode;
}

// React skips an element that it has seen before.
const SIGN = <Text aria-hidden>{'> '}</Text>;

/** The typed text lives here, so that a keystroke renders only the input and the suggestions. */
export function PromptLine(props: Props): ReactNode {
  const { ref, maxSuggestions, isRuled, onHold, onChange, children } = props;
  const launcher = useLauncher();
  const hint = useTextScale() > 1 ? '  help' : '  an app, or help';
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState<Draft>(draftOf(''));
  const { text } = draft;

  function write(next: string): void {
    setDraft(draftOf(next));
    onChange();
  }
  function fill(next: string): void {
    write(next);
    if (next) raiseKeyboard(input.current);
  }
  const reset = useStableHandler(() => write(''));

  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key } = event.nativeEvent;
    const isShifted = 'shiftKey' in event.nativeEvent && event.nativeEvent.shiftKey;
    if (key === 'ArrowUp' || key === 'ArrowDown') {
      event.preventDefault();
      setDraft(recall(draft, earlierLines(launcher), key === 'ArrowUp' ? 1 : -1));
    } else if (key === 'Escape') {
      reset();
    } else if (key === 'Tab' && !isShifted) {
      // With nothing left to complete, Tab moves on as it does anywhere else.
      const completed = complete(launcher, text);
      if (completed !== text) event.preventDefault();
      setDraft(draftOf(completed));
    }
  }

  useImperativeHandle(ref, () => ({ fill, reset }));
  useKeyboardOnArrival(input);
  useBack(text ? reset : undefined);

  const all = suggest(launcher, text);
  // Where not all fit, the search row at the far end stays.
  const rows = all.filter(
    (_, place) => place === 0 || place < maxSuggestions - 1 || place === all.length - 1,
  );
  const fillsRoom = rows.length > 0 && rows.length >= maxSuggestions - 1;

  return (
    <>
      {isRuled && !fillsRoom ? <View style={styles.rule} /> : null}
      <Shown when={rows.length === 0}>{children}</Shown>
      <Suggestions
        rows={rows}
        fillsRoom={fillsRoom}
        onChoose={(row) => fill(choose(launcher, text, row))}
        onHold={(entry) => {
          reset();
          onHold(entry);
        }}
      />
      <View style={styles.line}>
        {SIGN}
        <View style={styles.field}>
          <Input
            ref={input}
            testID="prompt"
            aria-label="prompt"
            placeholder={hint}
            value={text}
            enterKeyHint="go"
            importantForAutofill="no"
            blurOnSubmit={false}
            onChangeText={write}
            onKeyPress={onKeyPress}
            onSubmitEditing={({ nativeEvent }) => write(submit(launcher, nativeEvent.text))}
          />
          <Cursor isShown={text === ''} />
        </View>
        <LineControl hasText={text !== ''} onClear={reset} />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.gutter,
    borderTopWidth: 1,
    borderColor: theme.rule,
  },
  rule: { height: 1, marginHorizontal: SPACE.gutter, backgroundColor: theme.rule },
  field: { flex: 1, justifyContent: 'center' },
}));
