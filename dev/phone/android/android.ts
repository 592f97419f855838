import type { SqlJsStatic } from 'sql.js';
import type { FilesPort } from '../../../src/ports/files';
import { Alarm } from './alarm';
import { Clock } from './clock';
import type { Conditions } from './conditions';
import { Device } from './device';
import { Disk } from './disk';
import { Notices } from './notices';
import { Packages } from './packages';
import { Permissions } from './permissions';
import { PlayStore } from './playStore';
import { PortGate } from './portGate';
import { Process } from './process';
import { Profiles } from './profiles';
import { Screen } from './screen';
import { Shade } from './shade';
import { Signals } from './signals';
import type { AndroidState } from './state';
import { Usage } from './usage';

/** What the model needs from the computer that it runs on. */
export interface Host {
  readonly sql: SqlJsStatic;
  readonly files: FilesPort | undefined;
  delay(durationMs: number): Promise<void>;
  requestWake(): void;
  /** Something may have changed. */
  touch(): void;
}

/** The parts of the system, which reach each other through this. */
export class Android {
  process: Process | null = null;
  /** What accepting each open "add to home screen" request does. They die with the process. */
  readonly shortcutRequests = new Map<string, () => void>();
  readonly alarm = new Alarm(this);
  readonly gate = new PortGate(this);
  readonly signals = new Signals(this);
  readonly clock: Clock;
  readonly conditions: Conditions;
  readonly device: Device;
  readonly disk: Disk;
  readonly notices: Notices;
  readonly packages: Packages;
  readonly permissions: Permissions;
  readonly profiles: Profiles;
  readonly screen: Screen;
  readonly shade: Shade;
  readonly store: PlayStore;
  readonly usage: Usage;

  constructor(
    readonly host: Host,
    readonly state: AndroidState,
  ) {
    this.clock = new Clock(this, state.clock);
    this.conditions = state.conditions;
    this.device = new Device(this, state.device);
    this.disk = new Disk(host.sql, state.conditions);
    this.notices = new Notices(this, state.notices);
    this.packages = new Packages(this, state.apps);
    this.permissions = new Permissions(this, state.permissions);
    this.profiles = new Profiles(this, state.profiles);
    this.screen = new Screen(this, state.screen);
    this.shade = new Shade(this, state.shade);
    this.store = new PlayStore(this, state.store);
    this.usage = new Usage(this, state.usage);
  }

  /** A new process hears that its services are bound and, if it is on screen, that it resumed. */
  spawn(): Process {
    const { permissions, screen, signals } = this;
    const waiting = signals
      .take()
      .filter((signal) => signal.kind !== 'service' || !permissions.isConnected(signal.service));
    this.process = new Process();
    permissions.bindServices();
    for (const signal of waiting) signals.emit(signal);
    if (screen.showsLauncher() && !waiting.some(({ kind }) => kind === 'launcherResumed')) {
      signals.emit({ kind: 'launcherResumed' });
    }
    signals.claimWake();
    return this.process;
  }

  kill(): void {
    if (this.process) this.process.alive = false;
    this.process = null;
    this.signals.lose();
    this.shortcutRequests.clear();
    this.disk.rollBack();
    this.host.touch();
  }
}
