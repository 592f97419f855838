import type { AppKey } from '../../domain/apps/keys';
import type { Launcher } from '../core/context';

export function isBlocked(_launcher: Launcher, _app: AppKey): boolean {
  return false;
}

/** For a suggestion row, such as "blocked, 2h left". Null when the app would open. */
export function blockNote(_launcher: Launcher, _app: AppKey): string | null {
  return null;
}
