import { plainPhrase } from '../plainText';
import { ok, type Result, refuse } from '../result';
import type { Formats } from '../time/formats';
import { readNumber } from './readNumber';

export type Operator = '+' | '-' | '*' | '/' | '^';
type Sign = Operator | '%' | '(' | ')';
export interface NumberToken {
  readonly digits: string;
}
export type Token = Sign | NumberToken;

const SPELLINGS: readonly (readonly [Sign, RegExp])[] = [
  ['^', /^(?:\^|\*\*|to the power of)/],
  ['+', /^(?:\+|plus)/],
  ['-', /^(?:-|minus)/],
  ['*', /^(?:[*×✕·⋅∙∗]|x(?![a-z])|times|multiplied by)/],
  ['%', /^%/],
  ['/', /^(?:[/÷∕⁄]|divided by|over)/],
  ['(', /^[([]/],
  [')', /^[)\]]/],
];
const NUMBER = /^((?:[\d.,]|[ '](?=\d{3}(?!\d)))+)(e[+-]?\d{1,3}(?!\d))?/;
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

function asPower(superscript: string): string {
  return `^${superscript.replace(/./g, (sign) => (sign === '⁻' ? '-' : String(SUPERSCRIPTS.indexOf(sign))))}`;
}

function tidy(sum: string): string {
  return plainPhrase(sum)
    .replace(/^= ?| ?(?:=|equals)$/g, '')
    .replace(/[’\u066c]/g, "'")
    .replace(/٪|per ?cent/g, '%')
    .replace(/% ?of\b/g, '%*')
    .replace(/ ?squared/g, '²')
    .replace(/⁻?[⁰¹²³⁴-⁹]+/g, asPower);
}

export function tokensOf(sum: string, formats: Formats): Result<readonly Token[]> {
  // As closing punctuation it would be dropped, and 5! is not 5.
  if (sum.includes('!')) return refuse('not a sum: !');
  const tokens: Token[] = [];
  let rest = tidy(sum);
  while (rest) {
    const [sign, spelling] = SPELLINGS.find(([, pattern]) => pattern.test(rest)) ?? [null, NUMBER];
    const [written, mantissa = '', exponent = ''] = spelling.exec(rest) ?? [];
    if (!written) return refuse(`not a sum: ${rest.split(/[\d ()]/, 1).join()}`);
    const digits = readNumber(mantissa, formats);
    const previous = tokens.at(-1);
    if (sign) tokens.push(sign);
    else if (typeof previous === 'object' || previous === '%')
      return refuse(`sign missing before ${written}`);
    else if (digits) tokens.push({ digits: digits + exponent });
    else return refuse(`not a number: ${written}`);
    rest = rest.slice(written.length).trimStart();
  }
  return ok(tokens);
}
