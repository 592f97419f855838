import { checkDuration } from '../../domain/sessions/lengths';
import { formatExactDuration, formatTime } from '../../domain/time/format';
import { parseDuration } from '../../domain/time/parseDuration';
import { parseTime } from '../../domain/time/parseTime';
import { MINUTE_MS } from '../../domain/time/units';
import { MISMATCH, type Param, refused, startingWith, value } from './param';

interface DurationOptions {
  readonly usage?: string;
  readonly minMs?: number;
  readonly maxMs: number;
  /** What a number without a unit counts. Without it, a unit is required. */
  readonly bareUnitMs?: number;
  /** Offered as completions. */
  readonly usual?: readonly string[];
}

/** Reads milliseconds. */
export function duration(options: DurationOptions): Param<number> {
  const { usage = '<duration>', minMs = MINUTE_MS, maxMs, bareUnitMs, usual = [] } = options;
  return {
    usage,
    // "for one hour and twenty five minutes"
    maxWords: 7,
    read(_, text) {
      const durationMs = parseDuration(text, bareUnitMs);
      if (durationMs === null) return MISMATCH;
      const checked = checkDuration(durationMs, minMs, maxMs);
      return checked.ok
        ? value(durationMs, formatExactDuration(durationMs))
        : refused(checked.reason);
    },
    complete: (_, text) => startingWith(text, usual),
  };
}

/** Reads a minute of the day. */
export const timeOfDay: Param<number> = {
  usage: '<time>',
  // "at 7 30 in the morning"
  maxWords: 6,
  read({ ports }, text) {
    const minute = parseTime(text);
    return minute === null ? MISMATCH : value(minute, formatTime(minute, ports.clock.formats()));
  },
};
