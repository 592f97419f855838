import fc from 'fast-check';
import { choose, complete } from '../../src/commands/line/submit';
import { suggest } from '../../src/commands/line/suggest';
import { COMMANDS } from '../../src/commands/registry';
import { faultsOf } from '../../src/runtime/core/faults';
import { start } from '../support/start';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 25);
const EVERYTHING = {
  pro: true,
  granted: ['usage', 'listener', 'accessibility', 'post', 'alarms', 'contacts', 'call'],
};
const EXAMPLES = COMMANDS.flatMap((command) => command.examples);
const NAMES = COMMANDS.map((command) => command.name);
const AWKWARD = [
  ...'0 -1 1 2 yes no off 0m 0.5s 1e9 99999999999999999999d 24:00 9-9 22-7 9^9^9^9 1/0 *#06# ( [ \\ , : . ? % %s $& \' " [w] [p]'.split(
    ' ',
  ),
  ...'__proto__ constructor toString a s İ ß ١٠m 微信 👨‍👩‍👧 \ud83d \u0000 \u0301 \u200b \u202e \u00a0 \n'.split(
    ' ',
  ),
];

const word = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...EXAMPLES.flatMap((example) => example.split(' '))) },
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary', maxLength: 4 }) },
);
const words = fc
  .tuple(fc.array(word, { maxLength: 3 }), fc.constantFrom(' ', ' ', ', ', ''))
  .map(([parts, separator]) => parts.join(separator));
const alteredExample = fc
  .tuple(fc.constantFrom(...EXAMPLES), fc.integer({ min: 1, max: 3 }), word)
  .map(([example, at, other]) =>
    example
      .split(' ')
      .map((own, index) => (index === at ? other : own))
      .join(' '),
  );
const anyLine = fc.oneof(
  words,
  alteredExample,
  alteredExample,
  fc.tuple(fc.constantFrom(...NAMES), words).map((parts) => parts.join(' ')),
  fc.constantFrom('1', 'yes'),
);

/** Faults are contained, so one shows only in the record, or as a value that leaked into the text. */
function expectSound(user, line, rows) {
  expect([line, faultsOf(user.launcher)]).toEqual([line, []]);
  expect(rows.length).toBeLessThanOrEqual(6);
  expect(new Set(rows).size).toBe(rows.length);
  expect(
    [...rows, ...user.output()].filter((text) =>
      /undefined|NaN|Infinity|\[object|native code/.test(text),
    ),
  ).toEqual([]);
}

test.each([
  ['nothing', {}],
  ['everything', EVERYTHING],
])(
  'with %s granted, any lines can be typed, completed, entered and tapped',
  async (_, options) => {
    const steps = fc.array(fc.tuple(anyLine, fc.nat(8)), { maxLength: 40, size: 'max' });
    await fc.assert(
      fc.asyncProperty(steps, async (lines) => {
        const user = await start({ ...options, expectFaults: true });
        for (const [line, tappedRow] of lines) {
          await user.phone.unlock();
          await user.phone.home();
          const rows = suggest(user.launcher, line);
          user.rows(complete(user.launcher, line));
          if (rows[tappedRow])
            await user.act((launcher) => choose(launcher, line, rows[tappedRow]));
          else await user.run(line);
          expectSound(
            user,
            line,
            rows.map((row) => row.text),
          );
        }
      }),
      { seed: SEED, numRuns: RUNS },
    );
  },
  300_000,
);

test.each(NAMES)(
  '%s survives the longest lines, and Enter sends none to the search engine',
  async (name) => {
    const user = await start(EVERYTHING);
    for (const filler of [
      'a',
      '1',
      '(',
      ' ',
      'a ',
      '1 ',
      'a, ',
      '1-',
      '.',
      '1,00',
      'mon ',
      '9^',
      '١',
    ]) {
      const line = `${`${name} a`.padEnd(1997, filler)} 1h`;
      await user.run(line);
      expectSound(user, line, user.rows(line));
    }
    const hasSearched = user.phone.inspect.intents().some(({ uri }) => uri?.startsWith('http'));
    expect(hasSearched).toBe(name === 'search');
  },
  60_000,
);
