import fc from 'fast-check';
import { calculate, isSum } from '../../src/domain/calc/calculate';

const ENGLISH = { uses24HourClock: false, decimalSeparator: '.' } as const;
const GERMAN = { uses24HourClock: true, decimalSeparator: ',' } as const;

function answer(sum, formats = ENGLISH) {
  const result = calculate(sum, formats);
  return result.ok ? result.value : result.reason;
}

test.each([
  ['2*.2', '0.4'],
  ['2-2/2', '1'],
  ['1-1', '0'],
  ['-0', '0'],
  ['0*-1', '0'],
  ['8/4/2', '1'],
  ['8-4-2', '2'],
  ['-2^2', '-4'],
  ['(-2)^2', '4'],
  ['2^3^2', '512'],
  ['2^-1*4', '2'],
  ['2--2', '4'],
  ['+2*+3', '6'],
  ['0^0', '1'],
  ['2(3+4)', '14'],
  ['(1+1)(2+1)', '6'],
  ['2*(3+(4', '14'],
  ['5.+1', '6'],
  ['0.1+0.2', '0.3'],
  ['1.1*1.1', '1.21'],
  ['1/3', '0.333333333333'],
  ['2/3', '0.666666666667'],
  ['1/3*3', '1'],
  ['1/3*3-1', '0'],
  ['(2^.5)^2-2', '0'],
  ['27^(1/3)', '3'],
  ['123456789*987654321', '121932631112635269'],
  ['10^15/3', '333333333333333.33'],
  ['2^100', '1267650600228229401496703205376'],
  ['2^1000', '1.07150860719e+301'],
  ['1/10^7', '0.0000001'],
  ['20% of 80', '16'],
  ['80+15%', '92'],
  ['50+30-25 percent', '60'],
  ['80*15%+1', '13'],
  ['50%+1', '1.5'],
  ['1.5e3+1', '1501'],
])('%s is %s', (sum, result) => {
  expect(answer(sum)).toBe(result);
});

test.each([
  '3x4',
  '3 X 4',
  '3×4',
  '24÷2',
  '14−2',
  '14 – 2',
  '٣×٤',
  '（１＋２）＊４',
  '3\u00a0*\u202f4',
  '3*4=',
  '=3*4',
  '3*4 = ?',
  '2²*3',
  '3*2**2',
  '24*2⁻¹',
  '3 times 4.',
  '24 divided by 2',
  '3 squared plus 3',
])('%s is another way to write twelve', (sum) => {
  expect(answer(sum)).toBe('12');
});

test.each([
  ['0.1+0.2', '0.3', '0,3'],
  ['0,1+0,2', '0.3', '0,3'],
  ['1,000+1', '1001', '2'],
  ['1.000+1', '2', '1001'],
  ['0,125*8', '1', '1'],
  ['1234.567*1', '1234.567', '1234,567'],
  ['1,234.5*2', '2469', '2469'],
  ['1.234,5*2', '2469', '2469'],
  ['1.000.000/2', '500000', '500000'],
  ['1,00,000/2', '50000', '50000'],
  ['1\u202f000,5*2', '2001', '2001'],
  ['1’000+1', '1001', '1001'],
])('%s is %s in English and %s in German', (sum, english, german) => {
  expect([answer(sum, ENGLISH), answer(sum, GERMAN)]).toEqual([english, german]);
});

test.each([
  ['1/0', 'error'],
  ['0/0', 'error'],
  ['1/(1/0)', 'error'],
  ['(1/0)^0', 'error'],
  ['0^-1', 'error'],
  ['1/(1/3*3-1)', 'error'],
  ['(-4)^.5', 'error'],
  ['9^9^9^9', 'error: out of range'],
  ['.1^9^99', 'error: out of range'],
  ['1e999*10', 'error: out of range'],
  ['', 'unfinished sum'],
  ['2*', 'unfinished sum'],
  ['2*.', 'unfinished sum'],
  ['2*/3', 'number missing before /'],
  ['()', 'number missing before )'],
  ['2+3)', '( missing'],
  ['2 3', 'sign missing before 3'],
  ['1.2.3+1', 'not a number: 1.2.3'],
  ['5!', 'not a sum: !'],
  ['10%3', 'sign missing before 3'],
  ['20% off 80', 'not a sum: off'],
  ['2+two', 'not a sum: two'],
])('%j is refused with "%s"', (sum, reason) => {
  expect(calculate(sum, ENGLISH)).toEqual({ ok: false, reason });
});

test('the deepest and longest sums that fit on a line are answered', () => {
  expect(answer(`${'('.repeat(900)}1+1${')'.repeat(900)}`)).toBe('2');
  expect(answer(`${'-'.repeat(1999)}1`)).toBe('-1');
  expect(answer(`1${'+1'.repeat(999)}`)).toBe('1000');
  expect(answer(`2${'^.5'.repeat(600)}`)).toBe('max 20 powers');
});

test('a line is a sum from its first sign on', () => {
  const lines = [
    '2',
    '2*',
    '2*.',
    '2*.2',
    '(2)',
    '2048',
    '-5',
    'x',
    '1password',
    '7-zip',
    '1.1.1.1',
  ];
  expect(lines.filter((line) => isSum(line, ENGLISH))).toEqual(['2*', '2*.', '2*.2', '(2)']);
});

test('sums of whole numbers agree with exact integer arithmetic', () => {
  const BINDING = { '+': 1, '-': 1, '*': 2 };
  const bracketed = (sum, binding) => (sum.binding < binding ? `(${sum.text})` : sum.text);
  const { sum } = fc.letrec((tie) => ({
    sum: fc.oneof(
      { maxDepth: 3 },
      fc.bigInt(-999n, 999n).map((value) => ({ text: String(value), value, binding: 3 })),
      fc.tuple(tie('sum'), fc.constantFrom('+', '-', '*'), tie('sum')).map(([a, sign, b]) => ({
        text: bracketed(a, BINDING[sign]) + sign + bracketed(b, BINDING[sign] + 1),
        value: { '+': a.value + b.value, '-': a.value - b.value, '*': a.value * b.value }[sign],
        binding: BINDING[sign],
      })),
    ),
  }));
  fc.assert(
    fc.property(sum, ({ text, value }) => answer(text) === String(value)),
    { seed: 1, numRuns: 1000 },
  );
});

test('any run of keys gets a refusal, or a result that reads back as itself', () => {
  const key = fc.constantFrom(...'0123456789012345678999..,+-*/^^()e ²%'.split(''));
  fc.assert(
    fc.property(
      fc.string({ unit: key, maxLength: 16 }),
      fc.constantFrom(ENGLISH, GERMAN),
      (sum, formats) => {
        const result = calculate(sum, formats);
        if (result.ok) expect(answer(result.value, formats)).toBe(result.value);
        else expect(result.reason).toMatch(/\S$/);
      },
    ),
    { seed: 1, numRuns: 3000 },
  );
});
