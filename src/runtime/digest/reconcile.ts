import type { Launcher, Outlook, Pass } from '../core/context';

export function reconcileDigest(_launcher: Launcher, _pass: Pass): Outlook {
  return {};
}
