import type { Launcher, Outlook, Pass } from '../core/context';

export function reconcileEntitlement(_launcher: Launcher, _pass: Pass): Outlook {
  return {};
}
