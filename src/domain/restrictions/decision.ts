import { minBy } from 'es-toolkit/array/minBy';
import { type AppKey, refOf } from '../apps/keys';
import { type Now, toSteadyMs, toWallMs } from '../time/now';
import { DAY_MS } from '../time/units';
import {
  RESTRICTION_KINDS,
  type Restriction,
  type RestrictionKind,
  type Rules,
  type Schedule,
} from './rules';
import { REPEAT_DAYS, windowsFrom } from './windows';

/** What is being opened. Android names no profile for a window, and then every copy counts. */
export interface Target {
  readonly packageName: string;
  readonly profileId: number | null;
}

/** What the rules mean from one instant to the next boundary, indexed so that a look-up is cheap. */
export interface InForce {
  readonly since: Now;
  /** When anything next starts or ends. Null if nothing will. */
  readonly boundarySteadyMs: number | null;
  readonly running: readonly Restriction[];
  readonly focuses: readonly Restriction[];
  readonly byPackage: ReadonlyMap<string, readonly Restriction[]>;
  readonly schedules: readonly Schedule[];
}

export interface Verdict {
  readonly reason: RestrictionKind;
  /** Past every overlapping and adjoining rule. Null when schedules leave no gap. */
  readonly opensAtSteadyMs: number | null;
}

export function inForceAt({ restrictions, schedules }: Rules, now: Now): InForce {
  const running = restrictions.filter(({ endsAtSteadyMs }) => endsAtSteadyMs > now.steadyMs);
  const starts: number[] = [];
  const windowOf = windowsFrom(now.wallMs, now.zone);
  for (const schedule of schedules) {
    const window = windowOf(schedule);
    if (!window) continue;
    if (window.startWallMs > now.wallMs) {
      starts.push(toSteadyMs(window.startWallMs, now));
    } else {
      const endsAtSteadyMs = toSteadyMs(window.endWallMs, now);
      running.push({ kind: 'schedule', apps: schedule.apps, endsAtSteadyMs, ruleId: schedule.id });
    }
  }
  const boundaries = [...starts, ...running.map(({ endsAtSteadyMs }) => endsAtSteadyMs)];
  return {
    since: now,
    boundarySteadyMs: boundaries.length > 0 ? Math.min(...boundaries) : null,
    running,
    focuses: running.filter(({ kind }) => kind === 'focus'),
    byPackage: indexByPackage(running.filter(({ kind }) => kind !== 'focus')),
    schedules,
  };
}

/** The strictest of all that keeps the target closed. */
export function strictestOn(inForce: InForce, target: Target): Restriction | undefined {
  return minBy(restrictionsOn(inForce, target), ({ kind }) => RESTRICTION_KINDS.indexOf(kind));
}

function restrictionsOn(inForce: InForce, target: Target): Restriction[] {
  const anyCopy = { packageName: target.packageName, profileId: null };
  const named = inForce.byPackage.get(target.packageName) ?? [];
  return [
    ...named.filter(
      ({ apps, sparedCopies }) =>
        names(apps, target) || (sparedCopies && !names(sparedCopies, target)),
    ),
    ...inForce.focuses.filter(({ apps }) => !names(apps, anyCopy)),
  ];
}

/** Why the target is closed and when it really opens again. Null if it is open. */
export function decide(inForce: InForce, target: Target): Verdict | null {
  const strictest = strictestOn(inForce, target);
  if (!strictest) return null;
  const lastEndSteadyMs = lastEndOf(restrictionsOn(inForce, target));
  const schedules = inForce.schedules.filter(({ apps }) => names(apps, target));
  return {
    reason: strictest.kind,
    opensAtSteadyMs: firstGap(schedules, lastEndSteadyMs, inForce.since),
  };
}

export function lastEndOf(restrictions: readonly Restriction[]): number {
  return Math.max(...restrictions.map(({ endsAtSteadyMs }) => endsAtSteadyMs));
}

export function isCopyOf(app: AppKey, target: Target): boolean {
  const { packageName, profileId } = refOf(app);
  return packageName === target.packageName && profileId === (target.profileId ?? profileId);
}

export function names(apps: readonly AppKey[], target: Target): boolean {
  return apps.some((app) => isCopyOf(app, target));
}

function firstGap(schedules: readonly Schedule[], fromSteadyMs: number, now: Now): number | null {
  if (schedules.length === 0) return fromSteadyMs;
  const fromWallMs = toWallMs(fromSteadyMs, now);
  let wallMs = fromWallMs;
  while (wallMs - fromWallMs < REPEAT_DAYS * DAY_MS) {
    const ends = schedules
      .map(windowsFrom(wallMs, now.zone))
      .flatMap((window) => (window && window.startWallMs <= wallMs ? [window.endWallMs] : []));
    if (ends.length === 0) return toSteadyMs(wallMs, now);
    wallMs = Math.max(...ends);
  }
  return null;
}

function indexByPackage(restrictions: readonly Restriction[]): Map<string, Restriction[]> {
  const index = new Map<string, Restriction[]>();
  for (const restriction of restrictions) {
    for (const packageName of new Set(restriction.apps.map((app) => refOf(app).packageName))) {
      index.set(packageName, [...(index.get(packageName) ?? []), restriction]);
    }
  }
  return index;
}
