import type { ProfileKind } from '../../../src/domain/apps/facts';
import {
  type InstalledApp,
  labelled,
  relabel,
  type ShortcutSpec,
  toShortcut,
} from '../android/packages';
import type { ProfileQuirks } from '../android/profiles';
import type { Engine } from '../engine';

/** What apps and profiles do by themselves. A package name means its copies in every profile. */
export class AppControls {
  private requestCount = 0;

  constructor(private readonly engine: Pick<Engine, 'act'>) {}

  /** The app changes its icon, which gives its activities new class names. */
  swapActivity(packageName: string): Promise<void> {
    return this.change(packageName, (app) => {
      app.activities = app.activities.map((icon) => ({
        ...icon,
        className: icon.className.replace(/\d*$/, (count) => String(Number(count) + 1)),
      }));
    });
  }

  addIcon(packageName: string, label: string): Promise<void> {
    return this.change(packageName, (app) => {
      const className = `${packageName}.Icon${app.activities.length + 1}Activity`;
      app.activities = [...app.activities, { packageName, className, ...labelled({ label }) }];
    });
  }

  /** An unavailable app is still installed, but is not listed and does not start. */
  setAvailable(packageName: string, available: boolean): Promise<void> {
    return this.change(packageName, (app) => {
      app.available = available;
    });
  }

  /** A new version, perhaps with a new label or other published shortcuts. */
  update(
    packageName: string,
    { label, shortcuts }: { label?: string; shortcuts?: readonly ShortcutSpec[] } = {},
  ): Promise<void> {
    return this.change(packageName, (app) => {
      if (label !== undefined) relabel(app, { label });
      if (!shortcuts) return;
      const published = shortcuts.map((spec) => toShortcut(packageName, spec, false));
      app.shortcuts = [...published, ...app.shortcuts.filter(({ added }) => added)];
    });
  }

  /** The user picks "add to home screen" in the app. Only the home app is asked. */
  requestShortcut(
    packageName: string,
    shortcut: ShortcutSpec,
    profile?: ProfileKind,
  ): Promise<void> {
    return this.engine.act((android) => {
      const app = android.packages.find(android.packages.resolve(packageName, profile));
      if (!app) throw new Error(`${packageName} is not installed`);
      if (!android.permissions.isGranted('home')) return;
      const requestId = `request-${++this.requestCount}`;
      android.shortcutRequests.set(requestId, () => {
        const others = app.shortcuts.filter(({ shortcutId }) => shortcutId !== shortcut.shortcutId);
        app.shortcuts = [...others, toShortcut(packageName, shortcut, true)];
        android.signals.emit({ kind: 'packages' });
      });
      android.signals.emit({
        kind: 'shortcutRequest',
        requestId,
        profileId: app.profileId,
        packageName,
        label: shortcut.label,
      });
      android.screen.startLauncher(requestId);
    });
  }

  /** The app in front moves on to another of its screens. */
  navigate(className: string): Promise<void> {
    return this.engine.act(({ screen, state }) => screen.start(state.screen.top, className));
  }

  setProfileQuirks(kind: ProfileKind, quirks: Partial<ProfileQuirks>): Promise<void> {
    return this.engine.act(({ profiles, signals }) => {
      Object.assign(profiles.ofKind(kind), quirks);
      signals.emit({ kind: 'profiles' });
    });
  }

  /** Installing into that kind of profile again makes a new one, with a new id. */
  removeProfile(kind: Exclude<ProfileKind, 'personal'>): Promise<void> {
    return this.engine.act(({ profiles }) => profiles.remove(kind));
  }

  private change(packageName: string, edit: (app: InstalledApp) => void): Promise<void> {
    return this.engine.act(({ packages, signals }) => {
      const copies = packages.copies(packageName);
      if (copies.length === 0) throw new Error(`${packageName} is not installed`);
      copies.forEach(edit);
      signals.emit({ kind: 'packages' });
    });
  }
}
