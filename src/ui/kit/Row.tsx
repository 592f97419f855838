import type { ReactNode } from 'react';
import { type PressableProps, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { SPACE, TOUCH_DP } from '../theme/metrics';
import { useTextScale } from '../theme/textScale';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowProps
  extends Pick<PressableProps, 'role' | 'aria-checked' | 'disabled' | 'testID'> {
  readonly label: string;
  /** A dim line beneath the label. */
  readonly detail?: string;
  /** Dim, at the right; it drops beneath the label when both do not fit. */
  readonly value?: string;
  /** Stands before the label, and is not spoken. */
  readonly mark?: string;
  /** What TalkBack says, when that differs from the text. */
  readonly spoken?: string;
  /** Buttons at the end of the row, each a control of its own. */
  readonly children?: ReactNode;
  readonly onPress?: () => void;
  readonly onLongPress?: () => void;
}

export function Row({
  label,
  detail,
  value,
  mark,
  spoken,
  children,
  ...props
}: RowProps): ReactNode {
  const scale = useTextScale();
  const tone = props.disabled ? 'dim' : 'ink';
  const content = (
    <>
      {mark ? (
        <Text tone={props['aria-checked'] ? 'ink' : 'dim'} style={styles.mark}>
          {mark}
        </Text>
      ) : null}
      <View style={styles.words}>
        <View style={styles.firstLine}>
          <Text tone={tone} style={styles.shrinks}>
            {label}
          </Text>
          {value ? (
            <Text tone={props['aria-checked'] ? 'ink' : 'dim'} style={styles.shrinks}>
              {value}
            </Text>
          ) : null}
        </View>
        {detail ? (
          <Text size="small" tone="dim">
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
  const style = [styles.main, children ? styles.besideButtons(scale) : null];
  const main = props.onPress ? (
    <Touchable
      aria-label={spoken ?? [label, value, detail].filter(Boolean).join(', ')}
      style={style}
      {...props}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spoken} testID={props.testID} style={style}>
      {content}
    </View>
  );

  if (!children) return main;
  return (
    <View style={styles.withButtons}>
      {main}
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: {
    minHeight: TOUCH_DP,
    flexDirection: 'row',
    columnGap: SPACE.medium,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.medium,
  },
  mark: { flexShrink: 0 },
  words: { flex: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.gutter,
  },
  shrinks: { maxWidth: '100%' },
  withButtons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // With large text the buttons drop beneath, in every row alike.
  besideButtons: (scale: number) => ({
    flexGrow: 1,
    flexBasis: 160 * scale,
    flexShrink: 1,
    paddingRight: 0,
  }),
  buttons: { flexDirection: 'row', marginLeft: 'auto', paddingRight: SPACE.small },
});
