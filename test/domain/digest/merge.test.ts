import fc from 'fast-check';
import { lineUnder } from '../../../src/domain/digest/content';
import { merge } from '../../../src/domain/digest/merge';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import { posted } from './posted';

/** The items that the versions of one notification leave, oldest first. */
function itemsAfter(versions) {
  const items = [];
  versions.forEach((fields, index) => {
    const { kind, item } = merge(posted({ postedAtMs: index, ...fields }), items.at(-1) ?? null);
    if (kind !== 'new') items.pop();
    items.push(item);
  });
  return items;
}

const linesAfter = (versions) =>
  itemsAfter(versions).flatMap(({ lines }) => lines.map((line) => lineUnder('Ann', line)));
const texts = (...all) => all.map((text) => ({ text }));
const said = (text, sentAtMs, sender = 'Ann') => ({ sender, text, sentAtMs });

test.each([
  ['an update keeps the earlier line', texts('a', 'b'), ['a', 'b']],
  ['a repeat adds nothing', texts('a', 'a'), ['a']],
  ['words said again after others are new', texts('ok', 'when?', 'ok'), ['ok', 'when?', 'ok']],
  ['the same words from another are new', [{}, { title: 'Bob' }], ['lunch?', 'Bob: lunch?']],
  ['a title alone is a line', [{ title: 'Rain', text: null }, {}], ['Rain', 'lunch?']],
  ['a text that grows downward', texts('a', 'a\nb', 'b\nc\nd'), ['a', 'b', 'c\nd']],
  ['a text that grows upward', texts('a', 'b\na'), ['a', 'b']],
  ['texts with a row in common stay whole', texts('a\noff', 'b\noff'), ['a\noff', 'b\noff']],
  ['a cut of the big text is left out', [{ text: 'Dear A…', bigText: 'Dear Al' }], ['Dear Al']],
  ['a subject is kept with its body', [{ text: 'Trip', bigText: 'At 9' }], ['Trip', 'At 9']],
  ['a daily reminder is new each day', [{}, { postedAtMs: DAY_MS }], ['lunch?', 'lunch?']],
  ['a repeat hours later is not', [{}, { postedAtMs: 12 * HOUR_MS }], ['lunch?']],
  [
    'a list under a title that counts',
    [
      { text: null, textLines: ['a', 'b'] },
      { title: '3 new', text: 'c', textLines: ['c', 'a', 'b'] },
    ],
    ['a', 'b', '3 new: c'],
  ],
  [
    'a conversation tells equal messages apart',
    [
      { messages: [said('ok', 1)] },
      { messages: [said('ok', 1), said('ok', 1), said('ok', 2, 'Bob')] },
    ],
    ['ok', 'ok', 'Bob: ok'],
  ],
  [
    'a message without text is a line',
    [{ text: 'Photo', messages: [said(null, 1)] }, { messages: [said(null, 1), said('nice?', 2)] }],
    ['(attachment)', 'nice?'],
  ],
  [
    'versions that come again after a sweep add nothing',
    [
      { text: 'b', postedAtMs: 2 },
      { text: 'a', postedAtMs: 1 },
      { text: 'b', postedAtMs: 2 },
    ],
    ['b', 'a'],
  ],
])('%s', (_, versions, lines) => {
  expect(linesAfter(versions)).toEqual(lines);
});

test('a conversation seen through any window keeps each message once, in bounded items', () => {
  const update = fc.record({
    texts: fc.array(fc.constantFrom('ok', 'no', 'x'.repeat(700)), { maxLength: 4 }),
    repeated: fc.nat(8),
  });
  fc.assert(
    fc.property(fc.array(update, { maxLength: 60, size: 'max' }), (updates) => {
      const all = [said('hi', 0)];
      let start = 0;
      const versions = [{ messages: [...all] }];
      for (const { texts: added, repeated } of updates) {
        start = Math.max(start, all.length - 1 - repeated);
        for (const text of added) all.push(said(text, all.length));
        versions.push({ messages: all.slice(start) });
      }
      expect(linesAfter(versions)).toEqual(all.map(({ text }) => text));
      for (const { lines } of itemsAfter(versions)) expect(lines.length).toBeLessThanOrEqual(50);
    }),
    { seed: 4, numRuns: 60 },
  );
});
