import { IANAZone } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { chart } from '../../src/domain/usage/chart';
import { daysUpTo } from '../../src/domain/usage/days';
import { formatAgainstPrior, formatUsage } from '../../src/domain/usage/figures';
import { compareWeeks, lastSummaryTime } from '../../src/domain/usage/week';
import { at, BERLIN, EMPTY, read, visit } from './support/usageLog';

const summaryBefore = (iso) => lastSummaryTime(at(iso), IANAZone.create(BERLIN));

test.each([
  [0, 0, '0 min, 0 opens'],
  [30_000, 10, '30 sec, 10 opens'],
  [12.9 * MINUTE_MS, 1, '12 min, 1 open'],
  [HOUR_MS, 2, '1 h, 2 opens'],
  [26 * HOUR_MS + 5 * MINUTE_MS, 3, '26 h 5 min, 3 opens'],
])('%d ms and %d opens read "%s"', (foregroundMs, opens, text) => {
  expect(formatUsage({ foregroundMs, opens })).toBe(text);
});

test('bars are drawn against the longest day, and a day without data is not averaged', () => {
  const days = {
    '2027-01-07': { totalMs: 0 },
    '2027-01-08': { totalMs: 3000 },
    '2027-01-09': { totalMs: 2 * HOUR_MS },
    '2027-01-10': { totalMs: 25 * MINUTE_MS },
  };
  expect(chart(days, daysUpTo(summaryBefore('2027-01-11'), 5), (day) => day.totalMs)).toEqual([
    { text: 'wed              no data', spoken: 'Wednesday, no data' },
    { text: 'thu              0 min', spoken: 'Thursday, 0 min' },
    { text: 'fri ▏            3 sec', spoken: 'Friday, 3 sec' },
    { text: 'sat ████████████ 2 h', spoken: 'Saturday, 2 h' },
    { text: 'sun ██▌          25 min', spoken: 'Sunday, 25 min' },
    { text: 'average 36 min a day' },
  ]);
});

test.each([
  ['2027-01-10T18:59:59.999', '2027-01-03T19:00'],
  ['2027-01-10T19:00', '2027-01-10T19:00'],
  ['2027-01-16T23:59', '2027-01-10T19:00'],
  ['2027-03-28T12:00', '2027-03-21T19:00'],
  ['2027-03-28T19:00', '2027-03-28T19:00'],
  ['2027-11-01T08:00', '2027-10-31T19:00'],
])('at %s the latest summary is that of %s', (iso, expected) => {
  expect(summaryBefore(iso).toMillis()).toBe(at(expected));
});

test('both weeks run from Monday to Sunday 19:00', () => {
  const log = [
    ...visit('a', at('2027-01-03T23:30'), HOUR_MS),
    ...visit('a', at('2027-01-10T18:00'), 3 * HOUR_MS),
    ...visit('a', at('2027-01-13T20:00'), 20 * MINUTE_MS),
    ...visit('a', at('2027-01-17T18:55'), HOUR_MS),
  ];
  let ledger = EMPTY;
  for (let day = 0; day <= 14; day++) {
    ({ ledger } = read(ledger, log, at('2027-01-04T08:00') + day * DAY_MS));
  }
  expect(compareWeeks(ledger.days, summaryBefore('2027-01-18T08:00'))).toEqual({
    week: { totalMs: 25 * MINUTE_MS, daysRecorded: 7 },
    prior: { totalMs: 90 * MINUTE_MS, daysRecorded: 7 },
  });
});

test.each([
  [90, 7, '30 min less than the prior week (1 h 30 min)'],
  [44.9, 7, '16 min more than the prior week (44 min)'],
  [60.5, 7, 'same as the prior week'],
  [20, 3, 'prior week 20 min in 3 days'],
  [0, 0, 'no prior week to compare'],
])('an hour against %d minutes in %d days is "%s"', (minutes, daysRecorded, text) => {
  const week = { totalMs: HOUR_MS, daysRecorded: 7 };
  expect(formatAgainstPrior({ week, prior: { totalMs: minutes * MINUTE_MS, daysRecorded } })).toBe(
    text,
  );
});
