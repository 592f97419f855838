import { range } from 'es-toolkit/math/range';
import { plainPhrase } from '../plainText';

/** Day 0 is Sunday. */
export const DAY_NAMES = 'sunday monday tuesday wednesday thursday friday saturday'.split(' ');

const WEEK = range(7);

export const DAY_GROUPS: ReadonlyMap<string, readonly number[]> = new Map([
  ['daily', WEEK],
  ['weekdays', [1, 2, 3, 4, 5]],
  ['weekends', [0, 6]],
]);

/** Two letters tell any day from the others. -1 for no day. */
function dayOf(word: string): number {
  const singular = word.replace(/s$/, '');
  return singular.length < 2 ? -1 : DAY_NAMES.findIndex((name) => name.startsWith(singular));
}

function daysOf(item: string): readonly number[] {
  const group = DAY_GROUPS.get(item) ?? DAY_GROUPS.get(`${item}s`);
  if (group) return group;
  const [first = -1, last = first, ...extra] = item.split('-').map(dayOf);
  if (first < 0 || last < 0 || extra.length > 0) return [];
  return range(((last - first + 7) % 7) + 1).map((step) => (first + step) % 7);
}

/** Sorted, Sunday being 0. A range may wrap, as "fri-mon" does. */
export function parseDays(text: string): readonly number[] | null {
  const items = plainPhrase(text)
    .replace(/\./g, '')
    .replace(/\b(every ?day|all week)\b/, 'daily')
    .replace(/\bweek[ -](day|end)/g, 'week$1')
    .replace(/^(on|every) /, '')
    .replace(/ ?- ?| (to|till?|until|through|thru) /g, '-')
    .split(/(?:[ ,;/&+]|\band\b)+/)
    .map(daysOf);
  if (items.some((days) => days.length === 0)) return null;
  return WEEK.filter((day) => items.some((days) => days.includes(day)));
}
