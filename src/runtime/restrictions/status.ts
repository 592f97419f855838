import { maxBy } from 'es-toolkit/array/maxBy';
import { RESTRICTION_KINDS, type RestrictionKind } from '../../domain/restrictions/rules';
import { formatWait } from '../../domain/restrictions/wording';
import type { Now } from '../../domain/time/now';
import { titlesOf } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { proLine } from '../entitlement/pro';
import { isWorking, permissionLine, permissionState } from '../permissions';
import type { Line, Status } from '../prompt/output';
import { inForceOf } from './inForce';
import { areRulesAwake, limitsOf, schedulesOf, visible } from './rules';

export function restrictionStatus(launcher: Launcher): Status {
  const now = launcher.now();
  const running = RESTRICTION_KINDS.flatMap((kind) => runningLines(launcher, kind, now));
  // A service that is granted but dead is reported whether or not anything runs.
  const isPartial = running.length > 0 && permissionState(launcher, 'accessibility') === 'denied';
  return {
    running,
    problems: [...(isPartial ? coverageLines(launcher) : []), ...ruleProblems(launcher)],
  };
}

/** "block 2h left", with the apps as the hint. */
export function runningLines(
  launcher: Launcher,
  kind: RestrictionKind,
  now: Now = launcher.now(),
): Line[] {
  const textFor = (endsAtSteadyMs: number): string =>
    `${kind} ${formatWait(kind, endsAtSteadyMs - now.steadyMs)} left`;
  const running = inForceOf(launcher, now).running.filter((each) => each.kind === kind);
  if (kind === 'focus') {
    const longest = maxBy(running, ({ endsAtSteadyMs }) => endsAtSteadyMs);
    return longest ? [{ text: textFor(longest.endsAtSteadyMs) }] : [];
  }
  return visible(launcher, running).map(({ apps, endsAtSteadyMs }) => ({
    // "limit 3h left" would read as time still allowed.
    text: kind === 'limit' ? 'limit reached' : textFor(endsAtSteadyMs),
    hint: titlesOf(launcher, apps),
  }));
}

/** What to add when a restriction starts: without the service it covers only the launcher. */
export function coverageLines(launcher: Launcher): Line[] {
  return isWorking(launcher, 'accessibility') ? [] : [permissionLine(launcher, 'accessibility')];
}

export function ruleProblems(launcher: Launcher): Line[] {
  const hasLimits = visible(launcher, limitsOf(launcher)).length > 0;
  if (areRulesAwake(launcher)) {
    return hasLimits && !isWorking(launcher, 'usage') ? [permissionLine(launcher, 'usage')] : [];
  }
  const hasSchedules = visible(launcher, schedulesOf(launcher)).length > 0;
  const asleep = [hasSchedules && 'schedules', hasLimits && 'limits'].filter(Boolean).join(' and ');
  return asleep ? [{ ...proLine(launcher), text: `${asleep} are asleep` }] : [];
}
