import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  readonly label: string;
  /** What TalkBack says, when that differs from the label. */
  readonly spoken?: string;
  /** A screen has one `primary` button at most. `plain` is for the end of a row or a header. */
  readonly kind?: 'primary' | 'outline' | 'plain';
  readonly disabled?: boolean;
  readonly autoFocus?: boolean;
  readonly testID?: string;
  readonly onPress: () => void;
}

export function Button({
  label,
  spoken,
  kind = 'outline',
  disabled = false,
  ...props
}: Props): ReactNode {
  const inverse = kind === 'primary' && !disabled;
  const restingTone = disabled ? 'dim' : 'ink';
  return (
    <Touchable
      aria-label={spoken}
      inverse={inverse}
      disabled={disabled}
      style={[styles.button, kind === 'plain' ? styles.plain(disabled) : styles.boxed(disabled)]}
      {...props}
    >
      <Text tone={inverse ? 'ground' : restingTone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side between the gutters. They share the width, and wrap when they must. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create((theme) => ({
  button: { paddingHorizontal: SPACE.medium, paddingVertical: SPACE.small },
  plain: (disabled: boolean) => ({ opacity: disabled ? 0.35 : 1 }),
  boxed: (disabled: boolean) => ({
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACE.small,
    borderWidth: 1,
    borderStyle: disabled ? 'dashed' : 'solid',
    borderColor: disabled ? theme.rule : theme.ink,
  }),
  label: { textAlign: 'center' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.small,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.tight,
  },
}));
