import type { Contact } from '../domain/contacts/facts';

export interface Intent {
  /** Android's action string, such as "android.intent.action.VIEW". */
  readonly action: string;
  /** Already encoded. */
  readonly uri?: string;
  /** Numbers are sent as Ints. */
  readonly extras?: Readonly<Record<string, string | number | boolean>>;
}

export interface Battery {
  readonly percent: number;
  readonly charging: boolean;
}

export type Speech =
  | { readonly kind: 'heard'; readonly text: string }
  | { readonly kind: 'cancelled' }
  | { readonly kind: 'noSpeechApp' };

export interface DevicePort {
  /** Starts an activity and waits for nothing. False when no app handles the intent. */
  send(intent: Intent): boolean;
  /** Null when the phone does not report one. */
  battery(): Promise<Battery | null>;
  /** The real state, whoever switched it. Null without a flash. */
  isTorchOn(): boolean | null;
  /** False when the camera is in use. */
  setTorch(on: boolean): boolean;
  /** Rejects without the contacts permission. */
  contacts(): Promise<readonly Contact[]>;
  isEmergencyNumber(number: string): boolean;
  isOnline(): boolean;
  listen(): Promise<Speech>;
  copy(text: string): Promise<void>;
}
