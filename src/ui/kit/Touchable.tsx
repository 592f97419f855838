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

const DRAG_DP = 32;

interface Props extends Omit<PressableProps, 'style'> {
  /** Inverse video: give the text inside the `ground` tone. */
  readonly inverse?: boolean;
  readonly autoFocus?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** Whatever can be tapped: thumb-sized, with a pressed state and a ring for keyboard focus. */
export function Touchable({
  inverse = false,
  autoFocus,
  style,
  onPress,
  ...props
}: Props): ReactNode {
  const view = useRef<View>(null);
  const pointerDownY = useRef<number | null>(null);
  const wasDragged = useRef(false);
  const [hasRing, setHasRing] = useState(false);

  useEffect(() => {
    if (autoFocus) view.current?.focus();
  }, [autoFocus]);

  return (
    <Pressable
      ref={view}
      role="button"
      // On Android, phones included, this is how a view asks for focus: `focus()` serves only inputs.
      hasTVPreferredFocus={autoFocus}
      onPointerDown={({ nativeEvent }) => {
        pointerDownY.current = nativeEvent.pageY;
      }}
      onPointerUp={({ nativeEvent: { pageY } }) => {
        wasDragged.current = Math.abs(pageY - (pointerDownY.current ?? pageY)) > DRAG_DP;
      }}
      // Android cancels a press that turns into a swipe, but a browser still reports it.
      onPress={(event) => {
        if (!wasDragged.current) onPress?.(event);
        wasDragged.current = false;
      }}
      // A pointer gives focus too, but only a keyboard needs to see where it is.
      onFocus={() => setHasRing(pointerDownY.current === null)}
      onBlur={() => {
        pointerDownY.current = null;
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
