import type { Launcher, Outlook, Pass } from '../core/context';

export function reconcileUsage(_launcher: Launcher, _pass: Pass): Outlook {
  return {};
}
