import { type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { type Overlay, overlayOf } from '../../runtime/screen/overlay';
import { BlockOverlay } from '../restrictions/BlockOverlay';
import { useLauncher } from '../useLauncher';
import { CountdownOverlay } from './CountdownOverlay';
import { PauseOverlay } from './PauseOverlay';
import { SessionEndOverlay } from './SessionEndOverlay';

/** Draws the launcher's overlay over its screens, which keep their place and their text beneath. */
export function Overlays({ children }: { readonly children: ReactNode }): ReactNode {
  const overlay = overlayOf(useLauncher());
  const isCovered = overlay !== null;

  useLayoutEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <View style={styles.stage}>
      <View aria-hidden={isCovered} collapsable={false} style={styles.screens(isCovered)}>
        {children}
      </View>
      {overlay ? <View style={styles.cover}>{render(overlay)}</View> : null}
    </View>
  );
}

function render(overlay: Overlay): ReactNode {
  switch (overlay.kind) {
    case 'pause':
      return <PauseOverlay pause={overlay} />;
    case 'countdown':
      return <CountdownOverlay countdown={overlay} />;
    case 'sessionEnd':
      return <SessionEndOverlay app={overlay.app} durationMs={overlay.durationMs} />;
    case 'block':
      return <BlockOverlay app={overlay.app} />;
  }
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  screens: (isCovered: boolean) => ({
    flex: 1,
    // In a browser, this is what keeps Tab inside the overlay.
    _web: { visibility: isCovered ? 'hidden' : 'inherit' },
  }),
  cover: { position: 'absolute', inset: 0 },
});
