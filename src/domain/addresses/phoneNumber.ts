import { plainText } from '../plainText';
import { encodeText } from './encodeText';

const MIN_LOCAL_DIGITS = 7;
const NATIONAL_DIGITS = 10;
/** The longest international number, behind a 00. */
const MAX_DIGITS = 17;

const EXTENSION = /,? ?(?:x|ext\.?|extension) ?(\d+)$/i;
const WRITTEN_NUMBER = /^\(?\+?[\d*#()./ -]+(?:[,;]+[\d*#]+)*$/;
const SERVICE_CODE = /^[*#]{1,3}\d[\d*#+]*[#*]$/;
const TRUNK_OR_COUNTRY = /^\(?(?:\+ ?\(?[1-9]|0 ?\(?\d)/;
const DOTTED = /^(?:\+\d{1,3}[ .]|1\.)?\d{2,5}(?:\.\d{2,7}){2,}$/;
const DATE = /^(?:(?:19|20)\d\d-[01]\d-[0-3]\d|\d\d[./-]\d\d[./-](?:19|20)\d\d)$/;
/** Division, a spaced or leading minus, a difference in brackets, 1500-250 or a decimal comma. */
const ARITHMETIC = /\/| - |^-|\([^)]*-|^\d+[-,]\d{1,3}$/;

function tidy(text: string): string {
  return plainText(text)
    .replace(/^tel: ?|\.$/gi, '')
    .replace(EXTENSION, ',$1');
}

/** Without an extension. */
function digitCount(number: string): number {
  return number.replace(/[,;].*|\D/g, '').length;
}

/** Whether text that is meant to be dialled is a number rather than a name. */
export function isPhoneNumber(text: string): boolean {
  const number = tidy(text);
  return WRITTEN_NUMBER.test(number) && digitCount(number) > 1;
}

/** Whether a line with no command is a phone number, rather than a sum, a price or a year. */
export function isBarePhoneNumber(line: string): boolean {
  if (!isPhoneNumber(line)) return false;
  const number = tidy(line);
  if (/[*#]/.test(number)) return SERVICE_CODE.test(number);
  const digits = digitCount(number);
  if (digits < MIN_LOCAL_DIGITS || digits > MAX_DIGITS || DATE.test(number)) return false;
  if (number.includes('.')) return DOTTED.test(number);
  return TRUNK_OR_COUNTRY.test(number) || !ARITHMETIC.test(number);
}

/**
 * How many leading words spell a phone number. Where a message follows, its own figures must stay
 * out ("… 10 minutes late"), so the number ends once it is long enough, or at a comma or colon.
 */
export function countNumberWords(words: readonly string[]): number {
  const groups = words.map(plainText);
  const hasMessage = !isPhoneNumber(groups.join(' '));
  const fullDigits = NATIONAL_DIGITS + (groups[0]?.includes('+') ? 1 : 0);
  let count = 0;
  let digits = 0;
  for (const [index, group] of groups.entries()) {
    const figures = group.replace(/[,:]$/, '');
    if (!WRITTEN_NUMBER.test(figures) || (index > 0 && figures.includes('+'))) break;
    const added = digitCount(figures);
    digits += added;
    // No number is written with a lone last digit.
    if (added > 1) count = index + 1;
    const isWhole = added >= MIN_LOCAL_DIGITS || (hasMessage && digits >= fullDigits);
    if (isWhole || figures !== group) break;
  }
  return count;
}

/** The keys to press. The (0) of +44 (0)20 is dialled only without the country code. */
export function dialledKeys(number: string): string {
  return tidy(number)
    .replace(/^((?:\+|00)\d{1,3}) ?\(0\)/, '$1')
    .replace(/[()./ -]/g, '');
}

function addsCountryCode(longer: string, shorter: string): boolean {
  const national = shorter.replace(/^0{1,2}/, '');
  return longer.endsWith(national) && /^\+\d{0,3}$/.test(longer.slice(0, -national.length));
}

/** Messaging apps save a contact's number a second time, with its country code. */
export function isSameNumber(one: string, other: string): boolean {
  const [a, b] = [dialledKeys(one), dialledKeys(other)];
  return a === b || addsCountryCode(a, b) || addsCountryCode(b, a);
}

export function numberUri(scheme: 'tel' | 'smsto', number: string): string {
  return `${scheme}:${encodeText(dialledKeys(number)).replace(/^%2B/, '+')}`;
}
