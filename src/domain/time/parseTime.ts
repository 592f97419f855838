import { minBy } from 'es-toolkit/array/minBy';
import { plainPhrase } from '../plainText';
import { parseNumberWords } from './parseNumberWords';

const DAY_MINUTES = 24 * 60;
const NOON = 12 * 60;
const TIME =
  /^(\d{1,2})(?:[:.,h ]?([0-5]\d))? ?(?:h|hrs?|o['’]?clock)? ?(?:([ap])\.?(?: ?m\.?)?)?$/;

export interface TimeRange {
  readonly startMinute: number;
  readonly endMinute: number;
}

function inFigures(text: string): string {
  return parseNumberWords(plainPhrase(text))
    .replace(/\b(12 )?(noon|midday)\b/g, '12pm')
    .replace(/\b(12 )?midnight\b/g, '12am')
    .replace(/ in the morning/g, 'am')
    .replace(/ in the (afternoon|evening)/g, 'pm');
}

/** The minutes of the day that a time may mean, the 24-hour reading first. */
function readingsOf(phrase: string): readonly number[] {
  const [, hourText, minuteText = '0', meridiem] = TIME.exec(phrase) ?? [];
  if (!hourText) return [];
  const hour = Number(hourText);
  const minuteOfDay = hour * 60 + Number(minuteText);
  const fitsDial = hour >= 1 && hour <= 12;
  if (minuteOfDay > DAY_MINUTES) return [];
  if (meridiem) {
    const meant = (minuteOfDay % NOON) + (meridiem === 'p' ? NOON : 0);
    return fitsDial || meant === minuteOfDay ? [meant] : [];
  }
  return fitsDial && !hourText.startsWith('0')
    ? [minuteOfDay, (minuteOfDay + NOON) % DAY_MINUTES]
    : [minuteOfDay % DAY_MINUTES];
}

/** The minute of the day. Without am or pm, a time is on the 24-hour clock. */
export function parseTime(text: string): number | null {
  return readingsOf(inFigures(text).replace(/^(at|for) /, ''))[0] ?? null;
}

/**
 * Where only one end says am or pm, the other is read to give the shorter window, as people mean
 * "6-9pm" and "9-5pm". Equal ends parse, so that the caller can refuse them by name.
 */
export function parseTimeRange(text: string): TimeRange | null {
  const ends = inFigures(text)
    .replace(/^(from|between) /, '')
    .split(/ ?[-~〜→]+ ?| (?:to|till?|until|through|and) /);
  const [starts, finishes, ...extra] = ends.map(readingsOf);
  if (!starts || !finishes || extra.length > 0) return null;
  const ranges = starts.flatMap((startMinute) =>
    finishes.map((endMinute) => ({ startMinute, endMinute })),
  );
  const usesDial = ends.some((end) => /[ap]/.test(end));
  return (usesDial ? minBy(ranges, lengthInMinutes) : ranges[0]) ?? null;
}

function lengthInMinutes({ startMinute, endMinute }: TimeRange): number {
  return (endMinute - startMinute + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
}
