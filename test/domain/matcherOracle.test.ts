import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { compact, fold, tidy } from '../../src/domain/matching/fold';
import { createMatcher } from '../../src/domain/matching/matcher';
import { neighboursOf } from '../../src/domain/matching/slips';

const TIERS = ['alias', 'whole', 'prefix', 'word', 'loose'];

const spellings = ({ label, latinLabel }) => (latinLabel === null ? [label] : [label, latinLabel]);
const aliases = ({ alias }) => (alias === null ? [] : [alias]);

function laterWords(spelling) {
  const words = fold(spelling).split(' ');
  return words.slice(1).map((_, skipped) => words.slice(skipped + 1).join(''));
}

/** Every text that one slip could have turned into this one. */
function corrections(text) {
  if (text.length < 4) return [];
  return text
    .split('')
    .flatMap((letter, at) => [
      text.slice(0, at) + text.charAt(at + 1) + letter + text.slice(at + 2),
      ...neighboursOf(letter)
        .split('')
        .map((key) => text.slice(0, at) + key + text.slice(at + 1)),
    ])
    .filter((corrected) => corrected !== text);
}

/** The ranking rules, applied to each item in turn with no index. */
function slowRank(items, query) {
  const text = compact(query);
  const typed = tidy(query);
  if (text === '') return [];
  const slips = (key) => corrections(text).some((corrected) => key.startsWith(corrected));
  const slipsAtStart = (item) => [...spellings(item), ...aliases(item)].map(compact).some(slips);
  const anySlipsAtStart = items.some((item) => !item.hidden && slipsAtStart(item));
  const holdsText = (name) =>
    name.split('').reduce((rest, letter) => (rest[0] === letter ? rest.slice(1) : rest), text) ===
    '';

  const ways = items.flatMap((item) => {
    const names = spellings(item).map(compact);
    const words = spellings(item).flatMap(laterWords);
    const label = tidy(item.label);
    const alias = item.alias ?? '';
    return [
      ['alias', compact(alias) === text, tidy(alias) === typed],
      ['whole', names.includes(text), label === typed],
      ['prefix', names.some((name) => name.startsWith(text)), label.startsWith(typed)],
      ['word', words.some((word) => word.startsWith(text)), label.includes(typed)],
      ['word', compact(alias).startsWith(text), tidy(alias).includes(typed)],
      ['loose', names.some(holdsText) || slipsAtStart(item), true],
      ['loose', !anySlipsAtStart && words.some(slips), true],
    ]
      .filter(([tier, applies]) => applies && (!item.hidden || TIERS.indexOf(tier) < 2))
      .map(([tier, , asTyped]) => ({ item, tier, asTyped }));
  });

  return sortBy(ways, [
    ({ tier }) => tier !== 'alias',
    ({ tier }) => tier === 'loose',
    ({ item, tier }) => item.isShortcut && tier !== 'alias',
    ({ tier }) => TIERS.indexOf(tier),
    ({ asTyped }) => !asTyped,
    ({ item }) => item.isShortcut,
    ({ item }) => -item.opens,
    ({ item }) => tidy(item.label).length,
    ({ item }) => compact(item.label),
  ])
    .filter((way, at, all) => all.findIndex(({ item }) => item === way.item) === at)
    .map(({ item, tier }) => ({ item, tier }));
}

// Few letters, several of them neighbours, so that ties and slips are common.
const letters = fc.constantFrom('a', 'a', 's', 's', 'd', 'e', 'S', 'é', 'ß', 'ф', 'б', ' ', '-');
const text = (maxLength) => fc.string({ unit: letters, minLength: 1, maxLength });
const seldom = (arbitrary, otherwise) =>
  fc.oneof({ arbitrary, weight: 1 }, { arbitrary: fc.constant(otherwise), weight: 4 });
const item = fc.record({
  label: text(10),
  latinLabel: seldom(text(8), null),
  alias: seldom(text(5), null),
  opens: fc.nat(2),
  isShortcut: seldom(fc.constant(true), false),
  hidden: seldom(fc.constant(true), false),
});

test('the matcher ranks exactly as the rules do', () => {
  const items = fc.array(item, { maxLength: 100, size: 'max' });
  const queries = fc.array(text(5), { minLength: 8, maxLength: 8 });
  fc.assert(
    fc.property(items, queries, (phone, typed) => {
      const matcher = createMatcher(phone, createMatcher(phone.slice(0, 20)));
      for (const query of typed) {
        const expected = slowRank(phone, query);
        for (const limit of [1, 6, Infinity]) {
          expect(matcher.rank(query, limit)).toEqual(expected.slice(0, limit));
        }
      }
    }),
    { seed: 1, numRuns: 120 },
  );
});
