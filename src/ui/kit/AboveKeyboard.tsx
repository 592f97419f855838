import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';

/**
 * An edge-to-edge window does not shrink for the keyboard, so this does. The height is counted from
 * the top of the navigation bar, which each screen already keeps clear of.
 */
export function AboveKeyboard({ children }: { readonly children: ReactNode }): ReactNode {
  const [keyboardDp, setKeyboardDp] = useState(0);

  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
      setKeyboardDp(Math.max(0, endCoordinates.height)),
    );
    const hidden = Keyboard.addListener('keyboardDidHide', () => setKeyboardDp(0));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);

  return <View style={{ flex: 1, paddingBottom: keyboardDp }}>{children}</View>;
}
