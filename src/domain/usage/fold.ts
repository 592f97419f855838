import { uniq } from 'es-toolkit/array/uniq';
import { type Now, toSteadyMs } from '../time/now';
import type { UsageDays } from './days';
import type { UsageEvent } from './facts';
import { afterEvent, type Foreground, type KindOf } from './foreground';
import { Tally } from './tally';

/** Where folding stopped. Events up to and including this instant are counted. */
export interface Cursor {
  readonly wallMs: number;
  /** The same instant in steady time, which finds it again after the clock is moved. */
  readonly steadyMs: number;
  readonly foreground: Foreground;
}

export interface Folded {
  readonly cursor: Cursor;
  readonly days: UsageDays;
}

/** Counts the events, which are in order and follow the cursor, and stops at the last one. */
export function foldEvents(
  { cursor, days }: Folded,
  events: readonly UsageEvent[],
  kindOf: KindOf,
  now: Now,
): Folded {
  const tally = new Tally(days, cursor.wallMs, now.zone);
  let { foreground } = cursor;
  for (const event of events) {
    const sinceLastEventMs = event.wallMs - tally.wallMs;
    // The phone was dark before these two, since some moment that the log does not hold.
    const wasDark = event.type === 'startup' || event.type === 'screenOn';
    tally.advanceTo(event.wallMs, wasDark ? [] : packagesIn(foreground));

    const kind = kindOf(event.packageName);
    const changesFront = event.type === 'resumed' && event.packageName !== foreground.lastPackage;
    if (changesFront && kind === 'app') tally.countOpen(event.packageName);
    foreground = afterEvent(foreground, event, kind, sinceLastEventMs);
  }
  return resultOf(tally, foreground, now);
}

/** Lets time pass with no event: whatever is in front stays there. */
export function foldTime({ cursor, days }: Folded, toWallMs: number, now: Now): Folded {
  const tally = new Tally(days, cursor.wallMs, now.zone);
  tally.advanceTo(toWallMs, packagesIn(cursor.foreground));
  return resultOf(tally, cursor.foreground, now);
}

function packagesIn({ open }: Foreground): string[] {
  const packageNames = open.map((screen) => screen.packageName);
  return packageNames.length > 1 ? uniq(packageNames) : packageNames;
}

function resultOf({ days, wallMs }: Tally, foreground: Foreground, now: Now): Folded {
  return { days, cursor: { wallMs, steadyMs: toSteadyMs(wallMs, now), foreground } };
}
