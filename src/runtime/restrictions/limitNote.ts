import type { AppKey } from '../../domain/apps/keys';
import type { DailyLimit } from '../../domain/restrictions/limits';
import { formatBudget } from '../../domain/restrictions/wording';
import type { Launcher } from '../core/context';
import { isRunning } from './inForce';
import { areRulesAwake, limitsOf } from './rules';
import { leftToday } from './spending';

/** What is left of the app's daily limit, such as "12m left today". Null without a limit. */
export function limitNote(launcher: Launcher, app: AppKey): string | null {
  const limits = limitsOf(launcher).filter(({ apps }) => apps.includes(app));
  return leftNote(launcher, limits);
}

/** Null while the limits sleep, or their use is unknown. */
export function leftNote(launcher: Launcher, limits: readonly DailyLimit[]): string | null {
  if (limits.some(({ id }) => isRunning(launcher, 'limit', id))) return 'nothing left today';
  const left = areRulesAwake(launcher) && formatBudget(leftToday(launcher, limits));
  return left ? `${left} left today` : null;
}
