import { IANAZone } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { formatAgainstPrior, formatUsage, textBar } from '../../src/domain/usage/figures';
import { compareWeeks, lastSummaryTime } from '../../src/domain/usage/week';
import { at, BERLIN, EMPTY, read, visit } from './support/usageLog';

const summaryBefore = (iso) =>
  lastSummaryTime({ wallMs: at(iso), steadyMs: 0, zone: IANAZone.create(BERLIN) });

test.each([
  [0, 0, '0 min, 0 opens'],
  [30_000, 10, '30 sec, 10 opens'],
  [12.9 * MINUTE_MS, 1, '12 min, 1 open'],
  [HOUR_MS, 2, '1 h, 2 opens'],
  [26 * HOUR_MS + 5 * MINUTE_MS, 3, '26 h 5 min, 3 opens'],
])('%d ms and %d opens read "%s"', (foregroundMs, opens, text) => {
  expect(formatUsage({ foregroundMs, opens })).toBe(text);
});

test.each([
  [0, 0, '          '],
  [1, 9000, '▏         '],
  [25, 100, '██▌       '],
  [100, 100, '██████████'],
])('%d of %d is drawn as "%s"', (ms, fullMs, bar) => {
  expect(textBar(ms, fullMs)).toBe(bar);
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
  [20, 3, 'prior week: 20 min (3 of 7 days recorded)'],
  [0, 0, 'no prior week to compare'],
])('an hour against %d minutes in %d days is "%s"', (minutes, daysRecorded, text) => {
  const week = { totalMs: HOUR_MS, daysRecorded: 7 };
  expect(formatAgainstPrior({ week, prior: { totalMs: minutes * MINUTE_MS, daysRecorded } })).toBe(
    text,
  );
});
