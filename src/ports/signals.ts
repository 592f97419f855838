import type { PostedNotification } from '../domain/digest/facts';
import type { ServiceName } from './permissions';

/** Something that happened on the phone. */
export type Signal =
  /** Keyboards, the shade and dialogs raise windows too. Android does not name the profile. */
  | { readonly kind: 'window'; readonly packageName: string; readonly className: string | null }
  | { readonly kind: 'notificationPosted'; readonly notification: PostedNotification }
  | { readonly kind: 'notificationRemoved'; readonly key: string }
  /** The user tapped one of the launcher's notices, or a button on it. */
  | { readonly kind: 'noticeAction'; readonly payload: string }
  | { readonly kind: 'service'; readonly service: ServiceName; readonly connected: boolean }
  /** The activity got a Home intent: the user's, or ours with the token given to `comeForward`. */
  | { readonly kind: 'home'; readonly token: string | null }
  /** An app asks to add a shortcut to the home screen. The launcher is brought forward with it. */
  | {
      readonly kind: 'shortcutRequest';
      readonly requestId: string;
      readonly profileId: number;
      readonly packageName: string;
      readonly label: string;
    }
  | { readonly kind: 'alarm' }
  /** Also sent after an update or a force-stop, so it does not prove a reboot. */
  | { readonly kind: 'boot' }
  | { readonly kind: 'shutdown' }
  /** The clock, the zone or the 12 or 24 hour format changed. */
  | { readonly kind: 'clock' }
  | { readonly kind: 'locale' }
  /** Apps or their shortcuts were added, changed, removed or became unavailable. */
  | { readonly kind: 'packages' }
  | { readonly kind: 'profiles' }
  | { readonly kind: 'alarmPermission' }
  | { readonly kind: 'unlock' }
  | { readonly kind: 'screenOff' }
  | { readonly kind: 'launcherResumed' }
  | { readonly kind: 'launcherPaused' };

export type SignalKind = Signal['kind'];

export interface SignalsPort {
  /** Empties the queue, oldest first. A kill loses whatever is queued. */
  take(): readonly Signal[];
  /** The phone stays awake until the handler's promise settles, for eight seconds at most. */
  onWake(handler: () => Promise<void>): void;
  /**
   * Signals of these kinds are not worth a wake: they wait in the queue, the newest 200 of each
   * kind, for the next one. A new process wakes for every kind.
   */
  mute(kinds: readonly SignalKind[]): void;
}
