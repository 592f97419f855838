import type { Launcher, Outlook, Pass } from '../core/context';

export function reconcileRestrictions(_launcher: Launcher, _pass: Pass): Outlook {
  return {};
}
