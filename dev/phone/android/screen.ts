import type { AppRef } from '../../../src/domain/apps/facts';
import type { Intent } from '../../../src/ports/device';
import type { Signal } from '../../../src/ports/signals';
import type { Android } from './android';
import { personal } from './packages';
import { LAUNCHER_PACKAGE, SYSTEM_UI_PACKAGE } from './system';

export interface Task extends AppRef {
  readonly className: string;
  /** What the launcher sent to start it. */
  readonly intent?: Intent;
}

export interface ScreenState {
  /** A screen that is off is locked too. */
  on: boolean;
  shadeOpen: boolean;
  top: Task;
  /** Where Back leads, nearest last. */
  beneath: Task[];
}

const LAUNCHER: Task = {
  ...personal(LAUNCHER_PACKAGE),
  className: `${LAUNCHER_PACKAGE}.MainActivity`,
};
const isLauncher = (task: Task): boolean => task.packageName === LAUNCHER_PACKAGE;

export function newScreen(): ScreenState {
  return { on: true, shadeOpen: false, top: LAUNCHER, beneath: [] };
}

export class Screen {
  private hasFocus = false;
  private startedWhileOff = false;

  constructor(
    private readonly android: Android,
    private readonly state: ScreenState,
  ) {}

  /** A package, "launcher", or null with the screen off. */
  front(): string | null {
    if (!this.state.on) return null;
    return isLauncher(this.state.top) ? 'launcher' : this.state.top.packageName;
  }

  showsLauncher(): boolean {
    return this.state.on && isLauncher(this.state.top);
  }

  start({ profileId, packageName }: AppRef, className?: string, intent?: Intent): void {
    const { state } = this;
    const icon = this.android.packages.find({ profileId, packageName })?.activities[0];
    state.beneath = [...state.beneath, state.top].filter(
      (task) => task.packageName !== packageName || task.profileId !== profileId,
    );
    this.switchTo({
      profileId,
      packageName,
      className: className ?? icon?.className ?? `${packageName}.MainActivity`,
      intent,
    });
  }

  /** Every Home intent but the user's own carries a token. */
  startLauncher(token: string | null = null): void {
    this.state.beneath = [];
    this.switchTo(LAUNCHER, { kind: 'home', token });
  }

  home(): void {
    this.state.beneath = [];
    const home = this.homeTask();
    this.switchTo(home, isLauncher(home) ? { kind: 'home', token: null } : undefined);
  }

  back(): void {
    const { state } = this;
    if (!state.on) return;
    if (state.shadeOpen) {
      state.shadeOpen = false;
      return;
    }
    const newestFirst = [...(this.android.process?.backListeners ?? [])].reverse();
    if (this.showsLauncher() && newestFirst.some((listener) => listener())) return;
    this.leaveTop();
  }

  close(matches: (task: Task) => boolean): void {
    this.state.beneath = this.state.beneath.filter((task) => !matches(task));
    if (matches(this.state.top)) this.leaveTop();
  }

  /** A dialog, a picker or a page of Settings covers the launcher and goes again. */
  coverBriefly(): void {
    if (!this.showsLauncher()) return;
    this.hasFocus = false;
    this.android.signals.emit({ kind: 'launcherPaused' });
    this.android.signals.emit({ kind: 'launcherResumed' });
  }

  turnOff(): void {
    if (!this.state.on) return;
    this.pause();
    this.android.usage.log('stopped', this.state.top);
    this.android.usage.log('screenOff');
    this.state.on = false;
    this.state.shadeOpen = false;
    this.android.signals.emit({ kind: 'screenOff' });
  }

  /** The app that was already beneath the lock screen raises no window. */
  unlock(): void {
    if (this.state.on) return;
    this.state.on = true;
    this.android.state.usage.readable = true;
    this.android.usage.log('screenOn');
    this.android.signals.emit({ kind: 'unlock' });
    this.resume();
    const { packageName, className } = this.state.top;
    if (this.startedWhileOff) this.raiseWindow(packageName, className);
    this.startedWhileOff = false;
  }

  openShade(): void {
    this.hasFocus = false;
    this.state.shadeOpen = this.state.on;
    this.raiseWindow(SYSTEM_UI_PACKAGE, 'android.widget.FrameLayout');
  }

  raiseWindow(packageName: string, className: string | null): void {
    if (!this.android.permissions.isConnected('accessibility')) return;
    this.android.signals.emit({ kind: 'window', packageName, className });
  }

  resume(): void {
    this.android.usage.enter(this.state.top);
    if (isLauncher(this.state.top)) this.android.signals.emit({ kind: 'launcherResumed' });
  }

  announceFocus(): void {
    if (this.hasFocus || !this.showsLauncher() || this.state.shadeOpen) return;
    this.hasFocus = true;
    for (const listener of this.android.process?.focusListeners ?? []) listener();
  }

  private homeTask(): Task {
    if (this.android.permissions.isGranted('home')) return LAUNCHER;
    return { ...this.android.packages.doing('homes'), className: 'com.android.launcher3.Launcher' };
  }

  private leaveTop(): void {
    this.switchTo(this.state.beneath.pop() ?? this.homeTask());
  }

  private pause(): void {
    this.hasFocus = false;
    this.android.usage.leave(this.state.top);
    if (isLauncher(this.state.top)) this.android.signals.emit({ kind: 'launcherPaused' });
  }

  /** The intent reaches the launcher between its pause and its resume. */
  private switchTo(next: Task, intent?: Signal): void {
    const { state } = this;
    const previous = state.top;
    if (state.on) this.pause();
    state.top = next;
    this.startedWhileOff = !state.on;
    state.shadeOpen = false;
    if (intent) this.android.signals.emit(intent);
    if (!state.on) return;
    this.resume();
    // The old screen stops only after the new one has resumed.
    const isSame = previous.className === next.className && previous.profileId === next.profileId;
    if (!isSame) this.android.usage.log('stopped', previous);
    this.raiseWindow(next.packageName, next.className);
  }
}
