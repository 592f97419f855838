import { SECOND_MS } from '../time/units';
import type { UsageEvent } from './facts';

/** Only apps have screen time. A system screen, such as the share sheet, is not even a change. */
export type PackageKind = 'app' | 'home' | 'system';
export type KindOf = (packageName: string) => PackageKind;

/** An activity. Android does not tell two instances of one class apart. */
interface Screen {
  readonly packageName: string;
  readonly className: string | null;
}

/** What the log has said so far about who is in front. */
export interface Foreground {
  /** Resumed screens of apps, latest last. Split screen keeps two. */
  readonly open: readonly Screen[];
  /** Paused screens whose stop is still to come, often after the same class has resumed again. */
  readonly awaitingStop: readonly Screen[];
  /** The last app or home screen to resume. It outlasts screen-off, so unlocking is not an open. */
  readonly lastPackage: string | null;
  /** The last event resumed a class that was already open. */
  readonly resumedTwice: boolean;
}

export const NOTHING_IN_FRONT: Foreground = {
  open: [],
  awaitingStop: [],
  lastPackage: null,
  resumedTwice: false,
};

/** Stands for a front that the log does not name: a system screen, or an app of another profile. */
const UNNAMED_PACKAGE = 'android';
/** A pause this soon after a second resume belongs to the instance that is being left. */
const HANDOVER_MS = 2 * SECOND_MS;
/** Stops go missing, so the wait for them is bounded. */
const MAX_AWAITING_STOP = 8;

/** With the screen off, whatever an unlock will bring back. Null when the log has not said. */
export function packageInFront(
  { open, lastPackage }: Foreground,
  kindOf: KindOf,
  isUnlocked: boolean,
): string | null {
  const latest = open.at(-1);
  if (latest) return latest.packageName;
  const wasLeft = isUnlocked && lastPackage !== null && kindOf(lastPackage) === 'app';
  return wasLeft ? UNNAMED_PACKAGE : lastPackage;
}

export function afterEvent(
  before: Foreground,
  event: UsageEvent,
  kind: PackageKind,
  sinceLastEventMs: number,
): Foreground {
  const state = before.resumedTwice ? { ...before, resumedTwice: false } : before;
  const screen = { packageName: event.packageName, className: event.className };
  switch (event.type) {
    case 'resumed':
      return kind === 'system' ? state : resume(state, screen, kind);
    case 'paused':
      if (kind !== 'app' && !state.open.some(isSame(screen))) return state;
      return pause(state, screen, before.resumedTwice && sinceLastEventMs <= HANDOVER_MS);
    case 'stopped':
      return stop(state, screen);
    case 'screenOn':
      return state;
    case 'screenOff':
      return { ...state, open: [] };
    case 'shutdown':
    case 'startup':
      return NOTHING_IN_FRONT;
  }
}

function resume(state: Foreground, screen: Screen, kind: 'app' | 'home'): Foreground {
  const lastPackage = screen.packageName;
  // The home screen covers every app, which bounds the harm of a pause that went missing.
  if (kind === 'home') return { ...state, open: [], lastPackage };
  const others = without(state.open, screen);
  return { ...state, open: [...others, screen], lastPackage, resumedTwice: others !== state.open };
}

function pause(state: Foreground, screen: Screen, justResumedTwice: boolean): Foreground {
  const handsOver = justResumedTwice && state.open.slice(-1).some(isSame(screen));
  return {
    ...state,
    open: handsOver ? state.open : without(state.open, screen),
    awaitingStop: [...state.awaitingStop, screen].slice(-MAX_AWAITING_STOP),
  };
}

function stop(state: Foreground, screen: Screen): Foreground {
  const awaitingStop = without(state.awaitingStop, screen);
  return awaitingStop === state.awaitingStop
    ? { ...state, open: without(state.open, screen) }
    : { ...state, awaitingStop };
}

/** Drops the first match, and returns the same array if there is none. */
function without(screens: readonly Screen[], screen: Screen): readonly Screen[] {
  const found = screens.findIndex(isSame(screen));
  return found < 0 ? screens : screens.filter((_, index) => index !== found);
}

function isSame({ packageName, className }: Screen): (other: Screen) => boolean {
  return (other) => other.packageName === packageName && other.className === className;
}
