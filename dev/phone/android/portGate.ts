import type { Ports } from '../../../src/ports/ports';
import type { Android } from './android';
import { appsPort } from './appsPort';
import type { Process } from './process';
import { screenPort } from './screenPort';

const never = (): Promise<never> => new Promise(() => {});

/** Every call from the launcher passes here, to be counted, failed or cut off by a kill. */
export class PortGate {
  /** Counts down with each call; the one that reaches zero kills the process and does nothing. */
  callsUntilKill = Infinity;
  /** Calls that throw, by name, such as "shade.dismiss". */
  failing: ReadonlySet<string> = new Set();
  readonly counts = new Map<string, number>();

  constructor(private readonly android: Android) {}

  portsFor(process: Process): Ports {
    const { android } = this;
    const guard = <Port extends object>(name: string, port: Port): Port =>
      this.guard(process, name, port);
    return {
      apps: guard('apps', appsPort(android)),
      billing: guard('billing', android.store.port(process)),
      clock: guard('clock', android.clock.port(process)),
      device: guard('device', android.device.port()),
      files: guard('files', android.device.filesPort()),
      notices: guard('notices', android.notices.port()),
      permissions: guard('permissions', android.permissions.port()),
      screen: guard('screen', screenPort(android, process)),
      shade: guard('shade', android.shade.port(process)),
      signals: guard('signals', android.signals.port(process)),
      usage: guard('usage', android.usage.port()),
      openDatabase: () => {
        this.admit(process, 'openDatabase');
        return guard(
          'database',
          android.disk.port(() => this.admit(process, 'database.commit')),
        );
      },
    };
  }

  private admit(process: Process, call: string): void {
    if (process.alive && --this.callsUntilKill === 0) this.android.kill();
    if (!process.alive) throw new Error(`${call}: the process was killed`);
    this.counts.set(call, (this.counts.get(call) ?? 0) + 1);
    this.android.host.touch();
    if (this.failing.has(call)) throw new Error(`${call}: the system did not answer`);
  }

  private guard<Port extends object>(process: Process, name: string, port: Port): Port {
    const methods = Object.entries(port).map(([method, run]) => {
      const call = `${name}.${method}`;
      const guarded = (...args: unknown[]): unknown => {
        this.admit(process, call);
        const result: unknown = run(...args);
        // A dead process hears no answers.
        return result instanceof Promise
          ? result.finally(() => (process.alive ? undefined : never()))
          : result;
      };
      return [method, guarded];
    });
    return Object.fromEntries(methods);
  }
}
