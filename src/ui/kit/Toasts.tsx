import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import type { Result } from '../../domain/result';
import { SPACE, TOUCH_DP } from '../theme/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToastAction {
  readonly label: string;
  readonly run: () => void;
}

const READING_MS = 3_500;
const DECIDING_MS = 10_000;

export function showToast(message: string, action?: ToastAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'line',
    text1: message,
    props: { action },
    visibilityTime: action ? DECIDING_MS : READING_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}

/** Shows the reason of a refusal. Returns whether all went well. */
export function toastIfRefused(result: Result<unknown>): boolean {
  if (!result.ok) showToast(result.reason);
  return result.ok;
}

function renderLine(toast: ToastConfigParams<{ readonly action?: ToastAction }>): ReactNode {
  // The library only slides a toast away, which would leave it within reach of TalkBack and Tab.
  if (!toast.isVisible) return null;
  const { action } = toast.props;
  return (
    <View style={styles.toast}>
      <Text role="alert" tone="ground" style={styles.message}>
        {toast.text1}
      </Text>
      {action ? (
        <Touchable
          inverse
          onPress={() => {
            toast.hide();
            action.run();
          }}
          style={styles.action}
        >
          <Text tone="ground" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const CONFIG = { line: renderLine };

/** Toasts hang under the header: clear of the way back, the keyboard and the main button. */
export function Toasts(): ReactNode {
  const { top } = useUnistyles().rt.insets;
  return <Toast type="line" config={CONFIG} topOffset={top + TOUCH_DP + SPACE.small} />;
}

const styles = StyleSheet.create((theme) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: theme.ink,
  },
  message: { flex: 1, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.medium },
  action: { alignSelf: 'stretch', paddingHorizontal: SPACE.gutter },
  actionLabel: { textDecorationLine: 'underline' },
}));
