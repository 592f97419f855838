import { memoize } from 'es-toolkit/function/memoize';
import { type AppKey, refOf } from '../../domain/apps/keys';
import { decide, type Verdict } from '../../domain/restrictions/decision';
import { nextMidnightWallMs } from '../../domain/restrictions/limits';
import { formatWait } from '../../domain/restrictions/wording';
import { formatWhen } from '../../domain/time/format';
import { toWallMs } from '../../domain/time/now';
import { SECOND_MS } from '../../domain/time/units';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';
import { inForceOf } from './inForce';
import { isNeverBlocked, ringingNow } from './vital';

// Suggestions ask on every keystroke, and following a chain of schedules takes date arithmetic.
const verdicts = derived(
  (launcher) => [inForceOf(launcher)],
  ([inForce]) => memoize((app: AppKey) => decide(inForce, refOf(app))),
);

/** Null when the app would open. */
export function verdictOn(
  launcher: Launcher,
  app: AppKey,
  isRinging = ringingNow(launcher),
): Verdict | null {
  const verdict = verdicts(launcher)(app);
  if (!verdict) return null;
  const { packageName } = refOf(app);
  return isNeverBlocked(launcher, packageName) || isRinging(packageName) ? null : verdict;
}

export function isBlocked(launcher: Launcher, app: AppKey): boolean {
  return verdictOn(launcher, app) !== null;
}

/** For the rows of one list, such as "blocked, 2h left". Null when the app would open. */
export function blockNotes(launcher: Launcher): (app: AppKey) => string | null {
  const isRinging = ringingNow(launcher);
  return (app) => {
    const verdict = verdictOn(launcher, app, isRinging);
    return verdict && `blocked, ${waitOf(launcher, verdict)}`;
  };
}

export function waitOf(launcher: Launcher, { reason, opensAtSteadyMs }: Verdict): string {
  if (opensAtSteadyMs === null) return 'at all hours';
  return `${formatWait(reason, opensAtSteadyMs - launcher.now().steadyMs)} left`;
}

/** A deadline as the clock will show it: "18:00", "midnight" or "tomorrow 07:00". */
export function whenOf(launcher: Launcher, steadyMs: number): string {
  const now = launcher.now();
  // The two clocks are read a moment apart, which must not turn 07:00 into 06:59.
  const wallMs = Math.round(toWallMs(steadyMs, now) / SECOND_MS) * SECOND_MS;
  if (wallMs === nextMidnightWallMs(now)) return 'midnight';
  return formatWhen(wallMs, now, launcher.ports.clock.formats());
}
