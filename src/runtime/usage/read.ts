import { SECOND_MS } from '../../domain/time/units';
import { packageInFront } from '../../domain/usage/foreground';
import { placeInLog } from '../../domain/usage/movedClock';
import { readLog, unreadRange } from '../../domain/usage/reading';
import { rolesOf } from '../apps/roles';
import type { Launcher } from '../core/context';
import { recordFault } from '../core/faults';
import { memory } from '../core/memory';
import { isWorking } from '../permissions';
import { arrivalCount, frontOf, noteAppInFront } from '../screen/front';
import { keepReading, latestUsage, savedLedger } from './ledger';
import { packageKinds } from './packages';

export const FRESH_MS = SECOND_MS;

interface Reader {
  /** Reads take turns, since each goes on from the cursor of the one before. */
  lastRead: Promise<boolean>;
  pending: number;
  /** What was on screen as the last read began, and when that read ended, well or not. */
  scene: string | null;
  endedAtSteadyMs: number;
}

const reader = memory(
  (): Reader => ({
    lastRead: Promise.resolve(false),
    pending: 0,
    scene: null,
    endedAtSteadyMs: -Infinity,
  }),
);

interface ReadOptions {
  /** Window signals were missed, so the log knows best what is in front. */
  readonly doubtsFront?: boolean;
}

/**
 * Folds what is new in the usage log, and notes the app that it shows in front. Never rejects:
 * false means that there is no access, or that Android did not answer.
 */
export function readUsage(launcher: Launcher, options: ReadOptions = {}): Promise<boolean> {
  const state = reader(launcher);
  state.pending += 1;
  state.lastRead = state.lastRead
    .then(() => readAndStamp(launcher, options))
    .catch((error: unknown) => {
      recordFault(launcher, 'reading screen time', error);
      return false;
    })
    .finally(() => {
      state.pending -= 1;
    });
  return state.lastRead;
}

/** For a step: the read starts once this pass is over, and another pass follows it. */
export function requestUsageRead(launcher: Launcher, options?: ReadOptions): void {
  const read = readUsage(launcher, options);
  launcher.spawn('reading screen time', async () => {
    await read;
  });
}

/**
 * For a step that must not act on old figures. True if they are as new as can be had. If not, it
 * sees to a read, and the step can ask again in the pass that follows.
 */
export function ensureFreshUsage(launcher: Launcher): boolean {
  if (isUsageFresh(launcher)) return true;
  if (!isReadingUsage(launcher)) requestUsageRead(launcher);
  return false;
}

/** Whether the app that the last read found in front is known to be there still. */
export function isSpanStillOpen(launcher: Launcher): boolean {
  return isWorking(launcher, 'accessibility') ? isSameScene(launcher) : isUsageFresh(launcher);
}

export function isReadingUsage(launcher: Launcher): boolean {
  return reader(launcher).pending > 0;
}

export function lastReadSteadyMs(launcher: Launcher): number {
  return reader(launcher).endedAtSteadyMs;
}

function isUsageFresh(launcher: Launcher): boolean {
  return launcher.now().steadyMs - lastReadSteadyMs(launcher) < FRESH_MS && isSameScene(launcher);
}

function isSameScene(launcher: Launcher): boolean {
  return reader(launcher).scene === sceneOf(launcher);
}

function sceneOf(launcher: Launcher): string {
  return `${arrivalCount(launcher)} ${launcher.ports.screen.isUnlocked()}`;
}

async function readAndStamp(launcher: Launcher, options: ReadOptions): Promise<boolean> {
  const state = reader(launcher);
  let scene: string | null = null;
  try {
    scene = sceneOf(launcher);
    return isWorking(launcher, 'usage') && (await readOnce(launcher, scene, options));
  } finally {
    state.scene = scene;
    state.endedAtSteadyMs = launcher.now().steadyMs;
  }
}

async function readOnce(launcher: Launcher, scene: string, options: ReadOptions): Promise<boolean> {
  const ledger = savedLedger(launcher);
  const now = launcher.now();
  const events = await launcher.ports.usage.events(...unreadRange(ledger.cursor, now));
  // Without access the log looks empty, and the cursor would pass over real use.
  if (!events || !isWorking(launcher, 'usage')) return false;
  const wasClockMoved = placeInLog(now, launcher.now()) !== now.wallMs;
  if (wasClockMoved || savedLedger(launcher) !== ledger) return readOnce(launcher, scene, options);

  const kindOf = packageKinds(launcher, (latestUsage(launcher) ?? ledger).days);
  const reading = readLog(ledger, events, kindOf, now);
  keepReading(launcher, reading);

  if (scene === sceneOf(launcher) && knowsBetter(launcher, options)) {
    const { foreground } = reading.current.cursor;
    const front = packageInFront(foreground, kindOf, launcher.ports.screen.isUnlocked());
    if (front !== null && front !== rolesOf(launcher).self) noteAppInFront(launcher, front);
  }
  return true;
}

function knowsBetter(launcher: Launcher, { doubtsFront = false }: ReadOptions): boolean {
  const { kind } = frontOf(launcher);
  if (kind !== 'app') return kind === 'unknown';
  return doubtsFront || !isWorking(launcher, 'accessibility');
}
