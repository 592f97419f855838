import type { ProfileKind } from '../../../src/domain/apps/facts';
import type { PostedNotification } from '../../../src/domain/digest/facts';
import type { Intent } from '../../../src/ports/device';
import type { Notice } from '../../../src/ports/notices';
import type { Signal } from '../../../src/ports/signals';
import type { SavedFile } from '../android/device';
import type { StoreState } from '../android/playStore';
import type { Task } from '../android/screen';
import type { AndroidState } from '../android/state';
import { LAUNCHER_PACKAGE } from '../android/system';
import type { FrontSpan } from '../android/usage';
import type { Engine } from '../engine';

export interface PhoneState {
  /** A package, "launcher", or null with the screen off. */
  readonly front: string | null;
  /** Other apps' notifications, then the launcher's own. */
  readonly shade: readonly Pick<PostedNotification, 'packageName' | 'title' | 'text'>[];
  readonly intents: readonly Pick<Intent, 'action' | 'uri'>[];
  readonly wakes: number;
}

export interface Snapshot {
  readonly android: AndroidState;
  readonly database: Uint8Array;
}

interface AlarmInfo {
  readonly wallMs: number;
  readonly inMs: number;
  readonly exact: boolean;
  /** How late it will ring, as things stand. */
  readonly lateMs: number;
}

/** Reads the phone at once, and changes nothing. */
export class Inspector {
  constructor(private readonly engine: Pick<Engine, 'android' | 'timeJumps'>) {}

  state(): PhoneState {
    const own = this.notices().map((notice) => ({ ...notice, packageName: LAUNCHER_PACKAGE }));
    return {
      front: this.front(),
      shade: [...this.notifications(), ...own].map(({ packageName, title, text }) => ({
        packageName,
        title,
        text,
      })),
      intents: this.raw().device.intents.map(({ action, uri }) => ({ action, uri })),
      wakes: this.raw().wakes,
    };
  }

  /** The model's live data, for what nothing else here answers. */
  raw(): Readonly<AndroidState> {
    return this.engine.android.state;
  }

  isAdvancing(): boolean {
    return this.engine.timeJumps > 0;
  }

  front(): string | null {
    return this.engine.android.screen.front();
  }

  /** The profile and class of the activity on top, even with the screen off. */
  task(): Task {
    return this.raw().screen.top;
  }

  /** Who was truly in front when, in every profile, the launcher included. Never expires. */
  frontRecord(): readonly Readonly<FrontSpan>[] {
    return this.raw().usage.truth;
  }

  wallMs(): number {
    return this.engine.android.clock.wallMs();
  }

  /** What the clock would show had nobody moved it. */
  trueMs(): number {
    return this.engine.android.clock.trueMs();
  }

  alarm(): AlarmInfo | null {
    const alarm = this.engine.android.alarm.next();
    if (!alarm) return null;
    const inMs = alarm.atTrueMs - this.trueMs();
    const lateMs = this.engine.android.alarm.ringsAtMs() - alarm.atTrueMs;
    return { wallMs: alarm.atTrueMs + this.raw().clock.errorMs, inMs, exact: alarm.exact, lateMs };
  }

  profileId(kind: ProfileKind): number | null {
    return this.raw().profiles.all.find((profile) => profile.kind === kind)?.id ?? null;
  }

  label(packageName: string): string | null {
    return this.engine.android.packages.copies(packageName)[0]?.activities[0]?.label ?? null;
  }

  notifications(): PostedNotification[] {
    return this.engine.android.shade.visible().map(({ notification }) => notification);
  }

  notices(): Notice[] {
    return [...this.raw().notices.shown.values()];
  }

  /** How often each of the launcher's notices has sounded, by id. */
  alerts(): Record<string, number> {
    return Object.fromEntries(this.raw().notices.alerts);
  }

  /** With their extras. */
  intents(): Intent[] {
    return [...this.raw().device.intents];
  }

  savedFiles(): SavedFile[] {
    return [...this.raw().device.savedFiles];
  }

  clipboard(): string | null {
    return this.raw().device.clipboard;
  }

  store(): Readonly<StoreState> {
    return this.raw().store;
  }

  queuedSignals(): Signal[] {
    return [...this.engine.android.signals.queued()];
  }

  /** Port calls since the reset, by name, such as "usage.events" or "database.commit". */
  calls(): Record<string, number> {
    return Object.fromEntries(this.engine.android.gate.counts);
  }

  /** The total of the calls whose names start with the prefix. */
  callCount(prefix: string = ''): number {
    const counts = [...this.engine.android.gate.counts];
    return counts.reduce((sum, [call, count]) => sum + (call.startsWith(prefix) ? count : 0), 0);
  }

  /** Queries the launcher's database, whether or not the launcher is running. */
  rows<Row>(sql: string): Row[] {
    return this.engine.android.disk.rows(sql, []);
  }

  databaseBytes(): Uint8Array {
    return this.engine.android.disk.bytes();
  }

  snapshot(): Snapshot {
    return { android: structuredClone(this.engine.android.state), database: this.databaseBytes() };
  }
}
