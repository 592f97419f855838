import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** The keyboard's height above the navigation bar. An edge-to-edge window does not shrink for it. */
export function useKeyboardDp(): number {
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
  return keyboardDp;
}
