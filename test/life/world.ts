import type { SqlJsStatic } from 'sql.js';
import { attempt } from '../../src/commands/line/attempt';
import { submit } from '../../src/commands/line/submit';
import type { AppRef } from '../../src/domain/apps/facts';
import type { NoticeChannel } from '../../src/ports/notices';
import type { PermissionName } from '../../src/ports/permissions';
import type { Launcher } from '../../src/runtime/core/context';
import { outputLines } from '../../src/runtime/prompt/output';
import { User } from '../support/user';
import { APPS, copiesOf, isPrivate, TITLES } from './apps';
import { Disk } from './disk';
import { Blocking } from './model/blocking';
import { Calendar } from './model/calendar';
import { Digest, marksIn } from './model/digest';
import { History } from './model/history';
import { Sessions } from './model/sessions';
import { Time } from './model/time';

/** One phone, its user, and what that user has been told. */
export class World {
  readonly user: User;
  readonly phone: User['phone'];
  readonly disk: Disk;
  readonly time: Time;
  readonly calendar = new Calendar(this);
  readonly history = new History(this);
  readonly blocking: Blocking;
  readonly sessions: Sessions;
  readonly digest: Digest;
  /** The last export, and the choices that it was made from. */
  backup: { text: string; choices: Blocking['choices']; digestMinutes: number[] } | null = null;

  constructor(sql: SqlJsStatic) {
    this.user = new User(sql);
    this.phone = this.user.phone;
    this.disk = new Disk(this.phone.inspect);
    this.time = new Time(this.phone.inspect);
    this.blocking = new Blocking(this.time);
    this.sessions = new Sessions(this.time);
    this.digest = new Digest(this.time);
  }

  get android() {
    return this.phone.inspect.raw();
  }

  has(permission: PermissionName) {
    return this.android.permissions.granted[permission] === true;
  }

  canPost(channel: NoticeChannel) {
    return this.has('post') && !this.android.conditions.channelsOff.includes(channel);
  }

  isPrivateLocked() {
    return this.android.profiles.all.some(({ kind, quiet }) => kind === 'private' && quiet);
  }

  keyOf(app: string) {
    return `${this.phone.inspect.profileId(APPS[app].profile)}:${APPS[app].packageName}`;
  }

  titleOf({ profileId, packageName }: AppRef) {
    return copiesOf(packageName).find((app) => this.keyOf(app) === `${profileId}:${packageName}`);
  }

  /** The app whose key is one of the words. */
  appNamedIn(words: string) {
    return TITLES.find((app) => words.split(' ').includes(this.keyOf(app)));
  }

  isInstalled(app: string) {
    return this.android.apps.has(this.keyOf(app).replace(':', '/'));
  }

  /** Only the home app is shown private space. */
  isListed(app: string | undefined) {
    if (!app) return false;
    const isHidden = isPrivate(app) && (this.isPrivateLocked() || !this.has('home'));
    return this.isInstalled(app) && !isHidden;
  }

  canRun(app: string) {
    const profile = this.android.profiles.all.find(({ kind }) => kind === APPS[app].profile);
    return this.isInstalled(app) && !profile.quiet;
  }

  /** Those of paused and locked profiles included. */
  shade() {
    return [...this.android.shade.entries.values()].map(({ notification }) => notification);
  }

  summary() {
    return this.phone.inspect.notices().findLast(({ channel }) => channel === 'digest');
  }

  marksInShade(matches = (_notification) => true) {
    return marksIn(JSON.stringify(this.shade().filter(matches)));
  }

  isRinging(packageName: string) {
    return this.shade().some(
      (each) => each.packageName === packageName && each.category === 'call',
    );
  }

  /** Does what a screen does for a tap. A dead launcher has no screen. */
  async tap(action: (launcher: Launcher) => unknown) {
    if (!this.phone.app) return;
    await this.user.act((launcher) => attempt(launcher, () => void action(launcher)));
  }

  /** The replies that the action brings. Null if the launcher died, so that the user read none. */
  async repliesTo(action: () => Promise<unknown>) {
    const launcher = this.phone.app;
    const before = new Set(launcher ? outputLines(launcher) : []);
    await action();
    if (!launcher || this.phone.app !== launcher) return null;
    const added = outputLines(launcher).filter((line) => !before.has(line) && !line.isEcho);
    return added.map(({ text }) => text);
  }

  /** Types a line. Asked which Outlook it means, the user takes the personal one. */
  async type(line: string): Promise<string[] | null> {
    const replies = await this.repliesTo(() => this.tap((launcher) => submit(launcher, line)));
    const choice = replies?.find((reply) => /^\d\. Outlook$/.test(reply));
    return choice ? this.type(choice[0]) : replies;
  }
}

/** What the user can tell from the replies. */
export function outcomeOf(replies: string[] | null, confirmation: RegExp) {
  if (replies === null) return 'unknown';
  return replies.some((reply) => confirmation.test(reply)) ? 'done' : 'refused';
}
