import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { SPACE, TOUCH_DP } from '../theme/metrics';
import { fontOf, useTextScale } from '../theme/textScale';

export interface InputProps extends TextInputProps {
  readonly ref?: Ref<TextInput>;
}

/** A bare line of input in the theme, which the keyboard neither corrects nor capitalises. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { theme } = useUnistyles();
  const scale = useTextScale();
  return (
    <TextInput
      allowFontScaling={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      disableFullscreenUI
      cursorColor={theme.ink}
      selectionColor={theme.rule}
      selectionHandleColor={theme.ink}
      placeholderTextColor={theme.dim}
      underlineColorAndroid="transparent"
      style={[styles.input(scale), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  input: (scale: number) => ({
    ...fontOf('body', scale),
    color: theme.ink,
    fontVariant: ['no-contextual'],
    minHeight: TOUCH_DP,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.tight,
    outlineStyle: 'solid',
    outlineWidth: 0,
    _web: { _selection: { backgroundColor: theme.rule } },
  }),
}));
