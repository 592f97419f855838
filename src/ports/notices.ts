export type NoticeChannel = 'sessions' | 'digest' | 'weekly';

export interface NoticeButton {
  readonly label: string;
  /** Comes back, unread by Kotlin, in a `noticeAction` signal. */
  readonly payload: string;
  readonly opensLauncher: boolean;
}

/** A notification of the launcher's own. */
export interface Notice {
  /** Posting an id that is still in the shade updates it without a second alert. */
  readonly id: string;
  readonly channel: NoticeChannel;
  readonly title: string;
  /** May hold several lines. */
  readonly text: string;
  /** All that the lock screen shows, where the user has Android hide sensitive content. */
  readonly lockScreenTitle: string;
  /** A tap removes the notice, opens the launcher and sends this as a `noticeAction` signal. */
  readonly tapPayload: string;
  readonly buttons: readonly NoticeButton[];
}

export interface NoticesPort {
  /** False without the permission, or with the channel switched off: a post would vanish. */
  canPost(channel: NoticeChannel): boolean;
  post(notice: Notice): void;
  cancel(id: string): void;
  cancelAll(): void;
}
