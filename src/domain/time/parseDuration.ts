import { plainPhrase } from '../plainText';
import { parseNumberWords } from './parseNumberWords';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './units';

/** Largest first, the order in which they are written. */
const UNITS = [
  { ms: 7 * DAY_MS, spelling: /^(w|wks?|weeks?)$/ },
  { ms: DAY_MS, spelling: /^(d|days?)$/ },
  { ms: HOUR_MS, spelling: /^(h|hrs?|hours?)$/ },
  { ms: MINUTE_MS, spelling: /^(m|mn|mins?|minutes?)$/ },
  { ms: SECOND_MS, spelling: /^(s|secs?|seconds?)$/ },
] as const;

const BARE_AMOUNT = /^(\d+(\.\d+)?|\.\d+)$/;
const LEADING_PART = /^(\d+(?:\.\d+)?|\.\d+)(?:$|[ -]?([a-z]+)(?:\.?,? (?:and )?)?)/;

/** Rewrites every way of saying an amount as a plain decimal. */
function withDecimalAmounts(text: string): string {
  return parseNumberWords(plainPhrase(text))
    .replace(/^for /, '')
    .replace(/^(a )?(half|1\/2|½)( an?)?[ -]/, '0.5 ')
    .replace(/^(a )?quarter( of an?)?[ -]/, '0.25 ')
    .replace(/^an? (?=[a-z]{3})/, '1 ')
    .replace(/^(\d+) ([a-z]+) and a half$/, '$1.5 $2')
    .replace(/ and a half| 1\/2| ?½/, '.5')
    .replace(/^([1-9]\d{0,2})[.,](\d{3})(?!\d)/, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2');
}

function sumOfPartsMs(phrase: string): number | null {
  let totalMs = 0;
  let previousRank = -1;
  let rest = phrase;
  do {
    const [part, amount, unitName] = LEADING_PART.exec(rest) ?? [];
    if (!part) return null;
    // The 30 of "1h30" is in the next unit down.
    const rank = unitName
      ? UNITS.findIndex(({ spelling }) => spelling.test(unitName))
      : previousRank + 1;
    const unit = UNITS[rank];
    if (!unit || rank <= previousRank) return null;
    totalMs += Number(amount) * unit.ms;
    previousRank = rank;
    rest = rest.slice(part.length);
  } while (rest);
  return totalMs;
}

/**
 * Whole milliseconds. A number with no unit counts only when `bareUnitMs` says what it means.
 * Zero and huge values parse, so that the caller can name its own limit.
 */
export function parseDuration(text: string, bareUnitMs?: number): number | null {
  const phrase = withDecimalAmounts(text);
  const bareMs = bareUnitMs === undefined ? null : Number(phrase) * bareUnitMs;
  const ms = BARE_AMOUNT.test(phrase) ? bareMs : sumOfPartsMs(phrase);
  return ms === null ? null : Math.min(Math.round(ms), Number.MAX_SAFE_INTEGER);
}
