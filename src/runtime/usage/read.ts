import { SECOND_MS } from '../../domain/time/units';
import type { Launcher } from '../core/context';
import { contain, recordFault } from '../core/faults';
import { memory } from '../core/memory';
import { isWorking } from '../permissions';
import { arrivalCount } from '../screen/front';
import { foldNewEvents, recoverFront } from './log';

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

/**
 * Folds what is new in the usage log, and notes the app that it shows in front. Never rejects:
 * false means that there is no access, or that Android did not answer.
 */
export function readUsage(launcher: Launcher): Promise<boolean> {
  const state = reader(launcher);
  state.pending += 1;
  state.lastRead = state.lastRead
    .then(() => readAndStamp(launcher))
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
export function requestUsageRead(launcher: Launcher): void {
  const read = readUsage(launcher);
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
  // A read that ended without a stamp would be asked for again and again.
  const isUnlocked = contain(launcher, 'screen time', () => launcher.ports.screen.isUnlocked());
  return `${arrivalCount(launcher)} ${isUnlocked}`;
}

async function readAndStamp(launcher: Launcher): Promise<boolean> {
  const state = reader(launcher);
  let scene = sceneOf(launcher);
  try {
    const wasRead = isWorking(launcher, 'usage') && (await foldNewEvents(launcher));
    if (wasRead && scene === sceneOf(launcher)) {
      recoverFront(launcher);
      scene = sceneOf(launcher);
    }
    return wasRead;
  } finally {
    state.scene = scene;
    state.endedAtSteadyMs = launcher.now().steadyMs;
  }
}
