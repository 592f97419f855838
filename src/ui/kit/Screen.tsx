import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

/** Paints the ground edge to edge, and keeps its content clear of the system bars. */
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
    paddingBottom: rt.insets.bottom,
    _web: { scrollbarColor: `${theme.rule} ${theme.ground}` },
  },
}));
