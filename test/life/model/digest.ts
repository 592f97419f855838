import { HOUR_MS } from '../../../src/domain/time/units';
import type { History } from './history';
import type { Time } from './time';

/** A digest time this far ahead was reached by a wrong clock, and counts again when it comes. */
const WRONG_CLOCK_MS = 12 * HOUR_MS;
const DAYS_REMEMBERED = 3;

interface Line {
  /** A code, a call or anything from private space. */
  readonly mustPass: boolean;
  /** Where it was at the last look, since when, and in which item. */
  place?: 'held' | 'left in the shade';
  sinceMoment?: number;
  heldId?: number;
  /** Something other than the launcher has just had the chance to remove it. */
  mayGo?: boolean;
  /** A summary has covered it, or the user has seen it in the digest. */
  isKnown?: boolean;
  quotedAtMoment?: number;
}

interface Slot {
  /** The days on which a running launcher has seen this time come round. */
  seen: { day: number; moment?: number }[];
  furthestDay: number;
}

/** Every message line has a mark, such as "<7>", which no other text contains. */
export const marksIn = (text: string): string[] => text.match(/<\d+>/g) ?? [];

/** The lines that the user has yet to deal with, and the times at which summaries are promised. */
export class Digest {
  readonly lines = new Map<string, Line>();
  readonly slots = new Map<number, Slot>();
  /** The latest messages of each conversation. */
  readonly chats = new Map();
  mayAlert = false;
  mustAlert = false;
  /** Items that went past the limit, and that no summary has owned up to. */
  untoldDrops = 0;
  private lineCount = 0;

  constructor(private readonly time: Time) {}

  newLine(mustPass: boolean) {
    const mark = `<${++this.lineCount}>`;
    this.lines.set(mark, { mustPass });
    return mark;
  }

  note(marks: Iterable<string>, facts: Partial<Line>) {
    for (const mark of marks) Object.assign(this.lines.get(mark) ?? {}, facts);
  }

  setTimes(minutes: number[]) {
    // Turning off the last time delivers what is held.
    if (minutes.length === 0 && this.slots.size > 0) this.mayAlert = this.mustAlert = true;
    for (const minute of this.slots.keys())
      if (!minutes.includes(minute)) this.slots.delete(minute);
    for (const minute of minutes.filter((each) => !this.slots.has(each))) {
      const day = this.time.lastDayAt(minute);
      this.slots.set(minute, { seen: [{ day }], furthestDay: day });
    }
  }

  followClock(history: History) {
    for (const [minute, slot] of this.slots) {
      const day = this.time.lastDayAt(minute);
      slot.seen = slot.seen.filter(
        (seen) =>
          !history.mayHaveForgotten(seen.moment) &&
          this.time.untilMs(seen.day, minute) <= WRONG_CLOCK_MS,
      );
      if (slot.seen.some((seen) => seen.day === day)) continue;
      this.mayAlert = true;
      if (!history.hasFinishedAPass()) continue;
      this.mustAlert ||= day > slot.furthestDay;
      slot.seen = [...slot.seen, { day, moment: history.moment }].slice(-DAYS_REMEMBERED);
      slot.furthestDay = Math.max(day, slot.furthestDay);
    }
  }
}
