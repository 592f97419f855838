import fc from 'fast-check';
import { splitAtName, splitAtNumber } from '../../src/domain/contacts/addressedText';
import { findPeople, recipientsOf, toPhoneBook } from '../../src/domain/contacts/phoneBook';

const contact = (name, ...numbers) => ({
  id: name,
  name,
  numbers: numbers.map((number) => ({ label: null, number })),
});
const book = toPhoneBook(
  [
    'Anna Okafor',
    'Anna Berg',
    'Ann',
    'Ann Lee',
    'Abel Anders',
    'José',
    'Łukasz',
    'Sean O’Brien',
    'Mum ❤️',
    'Gran & Grandad',
    '🦊',
    'Иван',
    'Ito, Ken',
    '🌻 Flo',
    '张伟',
    '',
  ].map((name) => contact(name, '555-0142')),
);
const names = (people) => people.map(({ name }) => name);

test.each([
  ['an', ['Ann', 'Ann Lee', 'Anna Berg', 'Anna Okafor', 'Abel Anders']],
  ['ann', ['Ann', 'Ann Lee']],
  ['anna b', ['Anna Berg']],
  ['Berg, Anna.', ['Anna Berg']],
  ['a an', ['Abel Anders']],
  ['JOSE', ['José']],
  ['luk', ['Łukasz']],
  ['obrien', ['Sean O’Brien']],
  ["o'brien", ['Sean O’Brien']],
  ['mum', ['Mum ❤️']],
  ['🦊', ['🦊']],
  ['ив', ['Иван']],
  ['张', ['张伟']],
  ['nna', []],
  ['jsoe', []],
  ['aberg', []],
  ['anna anna', []],
  ['', []],
])('%j finds %j', (text, expected) => {
  expect(names(findPeople(book, text))).toEqual(expected);
});

test('a number saved several times over is listed once, and different ones all stay', () => {
  const copies = toPhoneBook([
    contact('Ann', '07700 900123', '+44 7700 900123', ' '),
    contact('Ann', '07700-900123', '07700 900124', '900123'),
  ]);
  const numbers = recipientsOf(findPeople(copies, 'ann')).map(({ number }) => number);
  expect(numbers).toEqual(['07700 900123', '07700 900124', '900123']);
});

test.each([
  ['jo  Hi  There :) ', ['José'], 'Hi  There :)'],
  ['jo :)', ['José'], ':)'],
  ['anna berg', ['Anna Berg'], ''],
  ['anna berg at 8:30, ok?', ['Anna Berg'], 'at 8:30, ok?'],
  ['anna be there soon', ['Anna Berg', 'Anna Okafor'], 'be there soon'],
  ['anna ok', ['Anna Berg', 'Anna Okafor'], 'ok'],
  ['Anna, Berg is ill', ['Anna Berg', 'Anna Okafor'], 'Berg is ill'],
  ['jose ❤️ you', ['José'], '❤️ you'],
  ['Mum ❤️ home soon', ['Mum ❤️'], 'home soon'],
  ['gran & grandad hello', ['Gran & Grandad'], 'hello'],
  ['Ito, Ken: hello', ['Ito, Ken'], 'hello'],
  ['🌻 Flo hello', ['🌻 Flo'], 'hello'],
  ['nobody hello', [], 'hello'],
])('%j is for %j and says %j', (text, expected, message) => {
  const split = splitAtName(book, text);
  expect([names(split.people), split.message]).toEqual([expected, message]);
});

test('a number and its message come apart', () => {
  expect(splitAtNumber('+44 7700 900123, 10 Minutes')).toEqual({
    address: '+44 7700 900123',
    message: '10 Minutes',
  });
  expect(splitAtNumber('ann 555-0142')).toBeNull();
});

test('after a comma, any message arrives whole', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (message) => {
      expect(splitAtName(book, `anna, ${message}`).message).toBe(message.trim());
      expect(splitAtNumber(`555 0142, ${message}`).message).toBe(message.trim());
    }),
    { seed: 1, numRuns: 500 },
  );
});
