import fc from 'fast-check';
import {
  countNumberWords,
  isBarePhoneNumber,
  numberUri,
} from '../../src/domain/addresses/phoneNumber';
import { checkTemplate, SEARCH_ENGINES, searchUrl } from '../../src/domain/addresses/searchEngines';
import { readWebAddress } from '../../src/domain/addresses/webAddress';

describe('phone numbers', () => {
  test.each([
    ['0800-555-0142', 'tel:08005550142'],
    ['555‑0142', 'tel:5550142'],
    ['(202) 555-0142', 'tel:2025550142'],
    ['202.555.0142', 'tel:2025550142'],
    ['\u202a+1 (202) 555-0142\u202c', 'tel:+12025550142'],
    ['+44 (0)20 7946 0958', 'tel:+442079460958'],
    ['(+44) 20 7946 0958', 'tel:+442079460958'],
    ['030 / 2312 - 5000', 'tel:03023125000'],
    ['01.99.00.12.34', 'tel:0199001234'],
    ['٠٨٠٠٥٥٥٠١٤٢', 'tel:08005550142'],
    ['tel:5550142.', 'tel:5550142'],
    ['202-555-0142 ext. 7', 'tel:2025550142%2C7'],
    ['*#06#', 'tel:*%2306%23'],
  ])('%s is dialled as %s', (line, uri) => {
    expect(isBarePhoneNumber(line)).toBe(true);
    expect(numberUri('tel', line)).toBe(uri);
  });

  test.each([
    '1-1',
    '2048',
    '1500-250',
    '1500 - 2500',
    '1234567/89',
    '1234*5678',
    '(5000-1234)',
    '-1234567',
    '3.1415926',
    '0.1234567',
    '120.50-30.25',
    '1.000.000',
    '1,000,000',
    '1234567,50',
    '2027-01-07',
    '07.01.2027',
    '01/07/2027',
    '1'.repeat(18),
  ])('%s alone is no phone number', (line) => {
    expect(isBarePhoneNumber(line)).toBe(false);
  });

  test.each([
    ['555-0142 hi', 1],
    ['555-0142 10 minutes late', 1],
    ['555-0142 10', 1],
    ['07700 900123 10 minutes late', 2],
    ['+44 20 7946 0958 20 past', 4],
    ['+33 1 99 00 12 34 salut', 6],
    ['030 2312 500 12', 4],
    ['555 0142 5 more', 2],
    ['555 0142, 15 more', 2],
    ['80801 STOP', 1],
    ['ann 555', 0],
  ])('in "%s" the number takes %d words', (line, count) => {
    expect(countNumberWords(line.split(' '))).toBe(count);
  });
});

describe('web addresses', () => {
  test.each([
    ['example.net', 'https://example.net'],
    [' Example.NET. ', 'https://example.net'],
    ['\u200bexample.co.uk/A?b=C#D', 'https://example.co.uk/A?b=C#D'],
    ['HTTP://example.net:8080', 'http://example.net:8080'],
    ['www.example.museum', 'https://www.example.museum'],
    ['пример.рф', 'https://пример.рф'],
    ['192.0.2.1', 'http://192.0.2.1'],
    ['http://printer', 'http://printer'],
  ])('%s opens %s', (line, url) => {
    expect(readWebAddress(line)).toBe(url);
  });

  test.each([
    'example',
    'example.',
    '.net',
    'a..net',
    'node.js',
    'mr.robot',
    '3.14',
    '1.2.3.999',
    'ann@example.net',
    'example.net down',
    'https://',
    'javascript:alert(1)',
    'intent://example.net',
    'file:///notes.de',
    'https://example.net@example.org',
  ])('%s is no address', (line) => {
    expect(readWebAddress(line)).toBeNull();
  });
});

describe('search templates', () => {
  test.each(SEARCH_ENGINES)('$name passes the check', ({ template }) => {
    expect(checkTemplate(template)).toEqual({ ok: true, value: template });
  });

  test('case is kept, but for the scheme', () => {
    const { value } = checkTemplate(' Https://Example.net/Find?Q=%s\n');
    expect(searchUrl(value, 'Ab c')).toBe('https://Example.net/Find?Q=Ab%20c');
  });

  test.each([
    ['example.net/?q=%s', 'must start with https:// or http://'],
    ['javascript:%s', 'must start with https:// or http://'],
    ['https://example.net/', 'needs %s where the search text goes'],
    ['https://example.net/? q=%s', 'cannot hold spaces'],
    ['https://%s', 'needs a site name before %s'],
    ['https:///?q=%s', 'needs a site name before %s'],
  ])('%s: %s', (template, reason) => {
    expect(checkTemplate(template)).toEqual({ ok: false, reason });
  });

  test('any text arrives as the one parameter, half an emoji as a replacement mark', () => {
    const unit = fc.constantFrom(
      '$&',
      '$1',
      '%s',
      '&a=',
      '#',
      '+',
      ' ',
      '%',
      'é',
      '\ud83d',
      '\ude00',
    );
    fc.assert(
      fc.property(fc.string({ unit }), (text) => {
        const { searchParams } = new URL(searchUrl('https://example.net/?q=%s', text));
        expect([...searchParams]).toEqual([['q', text.toWellFormed()]]);
      }),
      { seed: 1 },
    );
  });
});
