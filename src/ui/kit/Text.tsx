import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { TypeSize } from '../theme/metrics';
import { fontOf, useTextScale } from '../theme/textScale';

/** `ground` is for inverse video. */
export type Tone = 'ink' | 'dim' | 'ground';

interface Props extends TextProps {
  readonly size?: TypeSize;
  readonly tone?: Tone;
}

export function Text({ size = 'body', tone = 'ink', style, ...props }: Props): ReactNode {
  const scale = useTextScale();
  return (
    <NativeText
      allowFontScaling={false}
      style={[styles.text(size, tone, scale), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  text: (size: TypeSize, tone: Tone, scale: number) => ({
    ...fontOf(size, scale),
    color: theme[tone],
    // The face would join "->" or "--" in someone's message into one sign.
    fontVariant: ['no-contextual'],
    textAlign: 'left',
  }),
}));
