import type { AppRef } from '../../../src/domain/apps/facts';
import { DAY_MS } from '../../../src/domain/time/units';
import type { UsageEvent, UsageEventType } from '../../../src/domain/usage/facts';
import type { UsagePort } from '../../../src/ports/usage';
import { draw } from '../random';
import type { Android } from './android';
import { PERSONAL_PROFILE_ID } from './profiles';
import type { Task } from './screen';

const RETENTION_MS = 10 * DAY_MS;

/** The chance, from 0 to 1, of each mishap for every event logged from now on. */
export interface UsageNoise {
  seed: number;
  /** Only events that close an app go missing. */
  readonly drop?: number;
  readonly repeat?: number;
  /** Only neighbours logged in the same millisecond swap places. */
  readonly swap?: number;
}

/** A stretch for which an app was truly in front, in true time. */
export interface FrontSpan extends AppRef {
  readonly fromMs: number;
  /** Null while it lasts. */
  toMs: number | null;
}

export interface UsageState {
  /** In order of time, and stored without `shiftMs`, so that moving the clock costs nothing. */
  readonly events: UsageEvent[];
  shiftMs: number;
  /** False from a boot until the first unlock. */
  readable: boolean;
  noise: UsageNoise | null;
  readonly truth: FrontSpan[];
}

export function newUsage(): UsageState {
  return { events: [], shiftMs: 0, readable: true, noise: null, truth: [] };
}

export class Usage {
  constructor(
    private readonly android: Android,
    private readonly state: UsageState,
  ) {}

  enter(task: Task): void {
    const { profileId, packageName } = task;
    this.state.truth.push({
      profileId,
      packageName,
      fromMs: this.android.clock.trueMs(),
      toMs: null,
    });
    this.log('resumed', task);
  }

  leave(task: Task): void {
    this.endTrueSpan();
    this.log('paused', task);
  }

  endTrueSpan(): void {
    const span = this.state.truth.at(-1);
    if (span) span.toMs ??= this.android.clock.trueMs();
  }

  log(type: UsageEventType, task?: Task): void {
    if (task && task.profileId !== PERSONAL_PROFILE_ID) return;
    if ((type === 'paused' || type === 'stopped') && this.happens('drop')) return;
    const { events, shiftMs } = this.state;
    const wallMs = this.android.clock.wallMs() - shiftMs;
    const event = {
      type,
      wallMs,
      packageName: task?.packageName ?? 'android',
      className: task?.className ?? null,
    };
    const end = this.firstFrom(wallMs + 1);
    const swaps = events[end - 1]?.wallMs === wallMs && this.happens('swap');
    events.splice(swaps ? end - 1 : end, 0, ...(this.happens('repeat') ? [event, event] : [event]));
    // Expired events go a day's worth at a time; queries never show them.
    if ((events[0]?.wallMs ?? wallMs) < wallMs - RETENTION_MS - DAY_MS) {
      events.splice(0, this.firstFrom(wallMs - RETENTION_MS));
    }
  }

  port(): UsagePort {
    return {
      events: async (fromWallMs, toWallMs) => {
        const { events, readable, shiftMs } = this.state;
        if (!readable) return null;
        if (!this.android.permissions.isGranted('usage')) return [];
        const fromMs = Math.max(fromWallMs, this.android.clock.wallMs() - RETENTION_MS);
        return events
          .slice(this.firstFrom(fromMs - shiftMs), this.firstFrom(toWallMs - shiftMs))
          .map((event) => (shiftMs === 0 ? event : { ...event, wallMs: event.wallMs + shiftMs }));
      },
    };
  }

  private happens(mishap: 'drop' | 'repeat' | 'swap'): boolean {
    const { noise } = this.state;
    return noise !== null && draw(noise) < (noise[mishap] ?? 0);
  }

  private firstFrom(storedMs: number): number {
    const { events } = this.state;
    let low = 0;
    let high = events.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((events[middle]?.wallMs ?? storedMs) < storedMs) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
