import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE } from '../theme/metrics';
import { Input, type InputProps } from './Input';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props extends Omit<InputProps, 'style' | 'onFocus' | 'onBlur'> {
  readonly label: string;
  readonly error?: string | null;
}

export function Field({ label, error, ...props }: Props): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text aria-hidden size="small" tone="dim">
        {label}
      </Text>
      <Input
        aria-label={label}
        // A refused entry stays in the field, ready to be corrected.
        blurOnSubmit={false}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.box(isFocused)}
        {...props}
      />
      {error ? (
        <View style={styles.error}>
          <Text aria-hidden size="small">
            !
          </Text>
          <Text role="alert" size="small" style={styles.reason}>
            {error}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { rowGap: SPACE.tight, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.small },
  box: (isFocused: boolean) => ({
    paddingHorizontal: SPACE.medium,
    borderWidth: 1,
    borderColor: isFocused ? theme.ink : theme.dim,
    outlineWidth: isFocused ? 1 : 0,
    outlineColor: theme.ink,
  }),
  error: { flexDirection: 'row', columnGap: SPACE.small },
  reason: { flexShrink: 1 },
}));
