/** Acts return false when Android refuses or the accessibility service is not connected. */
export interface ScreenPort {
  /** The screen is on and past the lock screen. */
  isUnlocked(): boolean;
  /** Asks for the launcher's activity. Success is a `home` signal with the token; refusal is silent. */
  comeForward(token: string): void;
  /** The accessibility service presses Home. */
  pressHome(): boolean;
  lock(): boolean;
  /** Works without accessibility on most phones. */
  openShade(): boolean;
  /** The launcher's window gains focus, before which Android shows no keyboard. Returns the stop. */
  onWindowFocus(listener: () => void): () => void;
  /** Back, pressed on the launcher. The listener returns true to consume it. Returns the stop. */
  onBack(listener: () => boolean): () => void;
}
