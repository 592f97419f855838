import { type ReactNode, useEffect, useRef, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { TOUCH_DP } from '../theme/metrics';

interface Props extends Omit<PressableProps, 'style'> {
  /** Inverse video: give the text inside the `ground` tone. */
  readonly inverse?: boolean;
  readonly autoFocus?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: thumb-sized, with a pressed state and a ring for keyboard focus. */
export function Touchable({ inverse = false, autoFocus, style, ...props }: Props): ReactNode {
  const view = useRef<View>(null);
  // A pointer gives focus too, but only a keyboard needs to see where it is.
  const isPointedAt = useRef(false);
  const [hasRing, setHasRing] = useState(false);

  useEffect(() => {
    if (autoFocus) view.current?.focus();
  }, [autoFocus]);

  return (
    <Pressable
      ref={view}
      role="button"
      onPointerDown={() => {
        isPointedAt.current = true;
      }}
      onFocus={() => setHasRing(!isPointedAt.current)}
      onBlur={() => {
        isPointedAt.current = false;
        setHasRing(false);
      }}
      style={({ pressed }) => [styles.touchable(inverse, pressed, hasRing), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  touchable: (inverse: boolean, pressed: boolean, hasRing: boolean) => ({
    minHeight: TOUCH_DP,
    minWidth: TOUCH_DP,
    justifyContent: 'center',
    backgroundColor: inverse ? theme[pressed ? 'dim' : 'ink'] : theme[pressed ? 'wash' : 'ground'],
    outlineStyle: 'solid',
    outlineWidth: hasRing ? 2 : 0,
    outlineOffset: inverse ? -4 : -2,
    outlineColor: inverse ? theme.ground : theme.ink,
  }),
}));
