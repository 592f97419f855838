export interface ChatMessage {
  readonly sender: string | null;
  readonly text: string | null;
  readonly sentAtMs: number;
}

/** A notification as Android's listener reports it, with nothing judged yet. */
export interface PostedNotification {
  readonly key: string;
  readonly packageName: string;
  /** Null when Android would not name the profile. */
  readonly profileId: number | null;
  readonly postedAtMs: number;
  readonly title: string | null;
  readonly text: string | null;
  readonly bigText: string | null;
  /** The lines of an inbox-style notification. */
  readonly textLines: readonly string[];
  /** The messages of a conversation, oldest first. Updates repeat the earlier ones. */
  readonly messages: readonly ChatMessage[];
  /** Android's own string, such as "call", "missed_call" or "alarm". Senders often omit it. */
  readonly category: string | null;
  /** Shared by a group's summary and its children. Null outside a group. */
  readonly groupKey: string | null;
  readonly isGroupSummary: boolean;
  readonly isOngoing: boolean;
  readonly isClearable: boolean;
  readonly isForegroundService: boolean;
  readonly hasMediaSession: boolean;
  readonly hasFullScreenIntent: boolean;
}
