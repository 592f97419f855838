import { uniq } from 'es-toolkit/array/uniq';
import type { Budget } from '../../domain/restrictions/limits';
import { parseBudget } from '../../domain/restrictions/parseBudget';
import { checkRange } from '../../domain/restrictions/rules';
import { formatBudget, formatRange } from '../../domain/restrictions/wording';
import { formatDays } from '../../domain/time/format';
import { DAY_GROUPS, parseDays } from '../../domain/time/parseDays';
import { parseTimeRange, type TimeRange } from '../../domain/time/parseTime';
import type { Subject } from '../../store/schema/restrictions';
import { MISMATCH, type Param, refused, startingWith, value } from '../params/param';
import { appsOf, type Target } from '../params/targets';

export const timeRange: Param<TimeRange> = {
  usage: '<time>-<time>',
  // "from 10 30 pm to 6 30 am"
  maxWords: 8,
  read({ ports }, text) {
    const range = parseTimeRange(text);
    if (!range) return MISMATCH;
    const checked = checkRange(range);
    return checked.ok
      ? value(range, formatRange(range, ports.clock.formats()))
      : refused(checked.reason);
  },
  complete: (_, text) => startingWith(text, ['22:00-07:00', '09:00-17:00']),
};

export const weekdays: Param<readonly number[]> = {
  usage: '<days>',
  maxWords: 9,
  read(_, text) {
    const days = parseDays(text);
    return days ? value(days, formatDays(days)) : MISMATCH;
  },
  complete: (_, text) => startingWith(text, [...DAY_GROUPS.keys()]),
};

export const dailyBudget: Param<Partial<Budget>> = {
  usage: '<duration>|<n> opens',
  // "1 hour 30 minutes and 5 opens a day"
  maxWords: 9,
  read(_, text) {
    const budget = parseBudget(text);
    if (!budget) return MISMATCH;
    return budget.ok ? value(budget.value, formatBudget(budget.value)) : refused(budget.reason);
  },
  complete: (_, text) =>
    startingWith(text, ['30m', '1h', `${Number.parseInt(text, 10) || 5} opens`]),
};

export function subjectOf(chosen: readonly Target[]): Subject {
  return {
    apps: appsOf(chosen.filter(({ group }) => group === null)),
    groups: uniq(chosen.flatMap(({ group }) => group ?? [])),
  };
}
