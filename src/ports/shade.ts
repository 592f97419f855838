import type { PostedNotification } from '../domain/digest/facts';

/** Other apps' notifications, through the notification listener. */
export interface ShadePort {
  /** All that is in the shade. Null while the listener is not connected. */
  list(): readonly PostedNotification[] | null;
  /**
   * Keeps the tap action under the key, then dismisses; a summary takes its children along.
   * False, and nothing happens, if the notification is gone or was posted again since.
   */
  dismiss(key: string, postedAtMs: number): boolean;
  /** False when the action is gone: it dies with the process, and its sender may cancel it. */
  runTapAction(key: string): boolean;
  forgetTapActions(keys: readonly string[]): void;
  /** What this phone shows listeners in place of a one-time code. Null if it has no such text. */
  redactionText(): string | null;
}
