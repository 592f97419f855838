import type { AppKey } from '../../domain/apps/keys';
import type { Launcher } from '../core/context';

/** What is left of the app's daily limit, such as "12m left today". Null without a limit. */
export function limitNote(_launcher: Launcher, _app: AppKey): string | null {
  return null;
}
