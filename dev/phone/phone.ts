import { IANAZone } from 'luxon';
import type { ProfileKind } from '../../src/domain/apps/facts';
import type { PermissionName } from '../../src/ports/permissions';
import type { Conditions } from './android/conditions';
import { powerCycle, type RebootOptions, shutDown } from './android/lifecycle';
import type { AppSpec } from './android/packages';
import type { NotificationSpec } from './android/shade';
import { LAUNCHER_PACKAGE } from './android/system';
import { AppControls } from './controls/apps';
import { FaultControls } from './controls/faults';
import { Inspector, type PhoneState, type Snapshot } from './controls/inspector';
import { ShadeControls } from './controls/shade';
import { StoreControls } from './controls/store';
import { SystemControls } from './controls/system';
import { Engine, type PhoneOptions } from './engine';
import { sampleUsage } from './sample/usage';
import { blankState, type ResetOptions, setUp } from './setup';

/**
 * A model of Android for the browser and the tests. Begin with `reset`, `firstRun` or `restore`.
 * Each control resolves once the launcher has dealt with what it caused.
 */
export class SimulatedPhone<App> {
  readonly apps: AppControls;
  readonly faults: FaultControls;
  readonly inspect: Inspector;
  readonly shade: ShadeControls;
  readonly store: StoreControls;
  readonly system: SystemControls;
  private readonly engine: Engine<App>;

  constructor(private readonly options: PhoneOptions<App>) {
    this.engine = new Engine(options, blankState({}));
    this.apps = new AppControls(this.engine);
    this.faults = new FaultControls(this.engine);
    this.inspect = new Inspector(this.engine);
    this.shade = new ShadeControls(this.engine);
    this.store = new StoreControls(this.engine);
    this.system = new SystemControls(this.engine);
  }

  /** The running instance. Null from a kill until the next signal. */
  get app(): App | null {
    return this.engine.app;
  }

  /** A fresh install that holds the home role, on a phone without usage history. */
  async reset(options: ResetOptions = {}): Promise<void> {
    const android = this.engine.replace(blankState(options));
    setUp(android, { ...options, granted: ['home', ...(options.granted ?? [])] });
    await this.engine.quieten();
    if (this.app !== null) await this.options.afterReset?.(this.app);
    await this.settle();
  }

  /** A fresh install, opened by its icon, on a phone that has been used for ten days. */
  async firstRun(options: ResetOptions = {}): Promise<void> {
    const android = this.engine.replace(blankState(options));
    android.state.usage.events.push(
      ...sampleUsage(android.clock.wallMs(), android.state.clock.zone),
    );
    setUp(android, options);
    await this.settle();
  }

  /** Goes on from `inspect.snapshot()`, in a new process. */
  async restore({ android: state, database }: Snapshot): Promise<void> {
    const android = this.engine.replace(structuredClone(state));
    android.disk.replace(database);
    android.signals.emit({
      kind: android.screen.showsLauncher() ? 'launcherResumed' : 'launcherPaused',
    });
    await this.settle();
  }

  /** Rejects if the launcher threw while starting or in a wake. */
  settle(): Promise<void> {
    return this.engine.act(() => {});
  }

  async state(): Promise<PhoneState> {
    await this.settle();
    return this.inspect.state();
  }

  set(changes: Partial<Conditions>): Promise<void> {
    return this.engine.act(({ conditions, notices, permissions, screen, signals }) => {
      Object.assign(conditions, changes);
      if (changes.advancedProtection) permissions.set('accessibility', false);
      if ('uses24HourClock' in changes) signals.emit({ kind: 'clock' });
      if ('decimalSeparator' in changes) signals.emit({ kind: 'locale' });
      if ('channelsOff' in changes || 'advancedProtection' in changes) screen.coverBriefly();
      notices.dropUnpostable();
    });
  }

  install(app: AppSpec): Promise<void> {
    return this.engine.act(({ packages, signals }) => {
      packages.add(app);
      signals.emit({ kind: 'packages' });
    });
  }

  /** From every profile, unless one is named. */
  uninstall(packageName: string, profile?: ProfileKind): Promise<void> {
    return this.engine.act(({ packages, profiles, signals }) => {
      const id = profile && profiles.ofKind(profile).id;
      packages.remove(
        (app) => app.packageName === packageName && app.profileId === (id ?? app.profileId),
      );
      signals.emit({ kind: 'packages' });
    });
  }

  setProfile(kind: Exclude<ProfileKind, 'personal'>, to: 'open' | 'locked'): Promise<void> {
    return this.engine.act(({ profiles }) => profiles.setQuiet(kind, to === 'locked'));
  }

  grant(name: PermissionName): Promise<void> {
    return this.changeInSettings(name, true);
  }

  revoke(name: PermissionName): Promise<void> {
    return this.changeInSettings(name, false);
  }

  /** Time passes, and alarms ring in order. */
  advance(durationMs: number): Promise<void> {
    return this.engine.act(() => this.engine.passTime(durationMs));
  }

  setClock(iso: string): Promise<void> {
    return this.engine.act(({ clock, signals, state }) => {
      state.usage.shiftMs += clock.set(iso);
      signals.emit({ kind: 'clock' });
    });
  }

  setZone(name: string): Promise<void> {
    return this.engine.act(({ signals, state }) => {
      if (!IANAZone.create(name).isValid) throw new Error(`No time zone is called "${name}"`);
      state.clock.zone = name;
      signals.emit({ kind: 'clock' });
    });
  }

  /** A launch from outside the launcher. "launcher" taps the launcher's own icon. */
  open(packageName: string, profile?: ProfileKind): Promise<void> {
    return this.engine.act(({ packages, permissions, screen }) => {
      if (packageName !== 'launcher' && packageName !== LAUNCHER_PACKAGE)
        screen.start(packages.resolve(packageName, profile));
      else if (permissions.isGranted('home')) screen.home();
      else screen.startLauncher();
    });
  }

  home(): Promise<void> {
    return this.engine.act(({ screen }) => screen.home());
  }

  back(): Promise<void> {
    return this.engine.act(({ screen }) => screen.back());
  }

  screenOff(): Promise<void> {
    return this.engine.act(({ screen }) => screen.turnOff());
  }

  unlock(): Promise<void> {
    return this.engine.act(({ screen }) => screen.unlock());
  }

  /** Resolves to Android's key for the notification. */
  notify(notification: NotificationSpec): Promise<string> {
    return this.engine.act(({ shade }) => shade.post(notification));
  }

  kill(): Promise<void> {
    return this.engine.act((android) => android.kill());
  }

  async reboot(options: RebootOptions = {}): Promise<void> {
    if (options.clean ?? true) await this.engine.act(shutDown);
    await this.engine.act((android) => powerCycle(android, options));
  }

  /** Android announces few grants: the launcher finds out when the user comes back to it. */
  private changeInSettings(name: PermissionName, granted: boolean): Promise<void> {
    return this.engine.act(({ permissions, screen }) => {
      permissions.set(name, granted);
      screen.coverBriefly();
    });
  }
}
