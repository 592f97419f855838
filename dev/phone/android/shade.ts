import type { AppRef, ProfileKind } from '../../../src/domain/apps/facts';
import type { PostedNotification } from '../../../src/domain/digest/facts';
import type { ShadePort } from '../../../src/ports/shade';
import type { Android } from './android';
import type { Process } from './process';

export interface NotificationSpec extends Partial<PostedNotification> {
  readonly packageName: string;
  /** The sender's own id: posting it again is an update. Android's key is made from it. */
  readonly key?: string;
  readonly profile?: ProfileKind;
  readonly ongoing?: boolean;
  /** Android took it for a one-time code, and hides its text from listeners. */
  readonly redacted?: boolean;
}

interface Entry {
  readonly sender: AppRef;
  readonly sendersKey: string;
  readonly redacted: boolean;
  readonly notification: PostedNotification;
}

export interface ShadeState {
  readonly entries: Map<string, Entry>;
  nextId: number;
}

/** Other apps' notifications. */
export class Shade {
  constructor(
    private readonly android: Android,
    private readonly state: ShadeState,
  ) {}

  /** Returns Android's key. */
  post(spec: NotificationSpec): string {
    const sender = this.android.packages.resolve(spec.packageName, spec.profile);
    const sendersKey = spec.key ?? `#${this.state.nextId++}`;
    const key = `${sender.profileId}|${sender.packageName}|${sendersKey}`;
    const isOngoing = spec.isOngoing ?? spec.ongoing ?? false;
    // Even on a stopped clock, an update is newer than what it replaces.
    const replacedAtMs = this.state.entries.get(key)?.notification.postedAtMs ?? -Infinity;
    const notification: PostedNotification = {
      key,
      packageName: sender.packageName,
      profileId: spec.profileId === undefined ? sender.profileId : spec.profileId,
      postedAtMs: spec.postedAtMs ?? Math.max(this.android.clock.wallMs(), replacedAtMs + 1),
      title: spec.title ?? null,
      text: spec.text ?? null,
      bigText: spec.bigText ?? null,
      textLines: spec.textLines ?? [],
      messages: spec.messages ?? [],
      category: spec.category ?? null,
      groupKey: spec.groupKey
        ? `${sender.profileId}|${sender.packageName}|g:${spec.groupKey}`
        : null,
      isGroupSummary: spec.isGroupSummary ?? false,
      isOngoing,
      isClearable: spec.isClearable ?? !isOngoing,
      isForegroundService: spec.isForegroundService ?? false,
      hasMediaSession: spec.hasMediaSession ?? false,
      hasFullScreenIntent: spec.hasFullScreenIntent ?? false,
    };
    const entry = { sender, sendersKey, redacted: spec.redacted ?? false, notification };
    this.state.entries.set(key, entry);
    if (this.isListening() && this.isVisible(entry)) {
      this.android.signals.emit({ kind: 'notificationPosted', notification: this.reported(entry) });
    }
    return key;
  }

  /** What the user sees, codes included. */
  visible(): Entry[] {
    return [...this.state.entries.values()].filter((entry) => this.isVisible(entry));
  }

  /** By Android's key or the sender's. */
  find(key: string): Entry | undefined {
    return this.state.entries.get(key) ?? this.visible().find((entry) => entry.sendersKey === key);
  }

  remove({ key, groupKey, isGroupSummary }: PostedNotification): void {
    if (!this.state.entries.delete(key)) return;
    if (this.isListening()) this.android.signals.emit({ kind: 'notificationRemoved', key });
    if (!isGroupSummary || groupKey === null) return;
    for (const { notification } of this.state.entries.values()) {
      if (notification.groupKey === groupKey) this.remove(notification);
    }
  }

  removeFrom(matches: (sender: AppRef) => boolean): void {
    for (const { sender, notification } of this.state.entries.values()) {
      if (matches(sender)) this.remove(notification);
    }
  }

  port({ tapActions }: Process): ShadePort {
    const { android } = this;
    return {
      list: () => (this.isListening() ? this.visible().map((entry) => this.reported(entry)) : null),
      dismiss: (key, postedAtMs) => {
        const entry = this.state.entries.get(key);
        if (!this.isListening() || entry?.notification.postedAtMs !== postedAtMs) return false;
        tapActions.set(key, entry.sender);
        // Android ignores the request for an unclearable item, and does not say so.
        if (entry.notification.isClearable) this.remove(entry.notification);
        return true;
      },
      runTapAction: (key) => {
        const sender = tapActions.get(key);
        if (!sender || android.profiles.withId(sender.profileId)?.quiet !== false) return false;
        this.openFor(sender);
        return true;
      },
      forgetTapActions: (keys) => {
        for (const key of keys) tapActions.delete(key);
      },
      redactionText: () => android.conditions.redactionText,
    };
  }

  openFor(sender: AppRef): void {
    this.android.screen.start(sender, `${sender.packageName}.NotificationActivity`);
  }

  cancelTapActions(matches: (sender: AppRef) => boolean): void {
    const actions = this.android.process?.tapActions;
    for (const [key, sender] of actions ?? []) if (matches(sender)) actions?.delete(key);
  }

  private isListening(): boolean {
    return this.android.permissions.isConnected('listener');
  }

  private isVisible({ sender }: Entry): boolean {
    return !this.android.profiles.withId(sender.profileId)?.quiet;
  }

  private reported({ notification, redacted }: Entry): PostedNotification {
    const text = this.android.conditions.redactionText;
    if (!redacted || text === null) return notification;
    return { ...notification, text, bigText: null, textLines: [], messages: [] };
  }
}
