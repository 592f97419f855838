import type { AppsPort } from './apps';
import type { BillingPort } from './billing';
import type { ClockPort } from './clock';
import type { Database } from './database';
import type { DevicePort } from './device';
import type { FilesPort } from './files';
import type { NoticesPort } from './notices';
import type { PermissionsPort } from './permissions';
import type { ScreenPort } from './screen';
import type { ShadePort } from './shade';
import type { SignalsPort } from './signals';
import type { UsagePort } from './usage';

/** All that the launcher needs from a phone. Any call may throw or reject. */
export interface Ports {
  readonly apps: AppsPort;
  readonly billing: BillingPort;
  readonly clock: ClockPort;
  readonly device: DevicePort;
  readonly files: FilesPort;
  readonly notices: NoticesPort;
  readonly permissions: PermissionsPort;
  readonly screen: ScreenPort;
  readonly shade: ShadePort;
  readonly signals: SignalsPort;
  readonly usage: UsagePort;
  /** Called once: closing either of two handles to one database closes both. */
  openDatabase(): Database;
}
