import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Paints the ground edge to edge, and keeps its content clear of the system bars and keyboard. */
export function Screen(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View style={styles.screen} {...props} />;
}

const styles = StyleSheet.create((theme, rt) => ({
  screen: {
    flex: 1,
    backgroundColor: theme.ground,
    paddingTop: rt.insets.top,
    paddingLeft: rt.insets.left,
    paddingRight: rt.insets.right,
    // Unistyles measures the keyboard from the top of the navigation bar.
    paddingBottom: rt.insets.bottom + rt.insets.ime,
  },
}));
