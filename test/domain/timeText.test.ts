import fc from 'fast-check';
import { IANAZone } from 'luxon';
import {
  formatClock,
  formatDate,
  formatDays,
  formatDuration,
  formatTime,
  formatTimeLeft,
  formatWhen,
} from '../../src/domain/time/format';
import { parseDays } from '../../src/domain/time/parseDays';
import { parseDuration } from '../../src/domain/time/parseDuration';
import { parseTime, parseTimeRange } from '../../src/domain/time/parseTime';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';

const H24 = { uses24HourClock: true, decimalSeparator: '.' } as const;
const H12 = { uses24HourClock: false, decimalSeparator: '.' } as const;
const spellings = (table) =>
  table.flatMap(([value, ...texts]) => texts.map((text) => [text, value]));

describe('durations', () => {
  test.each(
    spellings([
      [
        10,
        '10m',
        '10 min',
        '10 Minutes.',
        '10\u00a0min.',
        '١٠m',
        '１０ｍ',
        '१० mins',
        'ten minutes',
        'for 10 minutes',
        '10-minute',
        '\u200e10m ',
      ],
      [
        90,
        '1h30',
        '1h 30m',
        '1h30m',
        '1.5h',
        '1,5h',
        '1½h',
        '1 1/2 hours',
        '1 hour and 30 minutes',
        '1 hr., 30 min.',
        'an hour and a half',
        'one and a half hours',
        '١٫٥h',
      ],
      [30, 'half an hour', '.5h', '½ hour', '0.500h'],
      [15, 'a quarter of an hour'],
      [25, 'Twenty-five minutes'],
      [1.5, '90s', '1m30', '90 seconds'],
      [1000, '1,000 minutes', '1.000m'],
      [2880, '2d', '2 days'],
      [10080, '1w', 'a week'],
      [0, '0m'],
    ]),
  )('%s is %d minutes', (text, minutes) => {
    expect(parseDuration(text)).toBe(minutes * MINUTE_MS);
  });

  test.each([
    '',
    '10',
    'm',
    'am',
    '-5m',
    '10 miles',
    '10ms',
    '30m 1h',
    '1h 1h',
    '1h and',
    '1:30',
    '1e3m',
    '5s 3',
    '1.2.3h',
    '1 2m',
  ])('%j is no duration', (text) => {
    expect(parseDuration(text)).toBeNull();
  });

  test('a bare number takes the unit given, and a written unit beats it', () => {
    expect(parseDuration('25.', MINUTE_MS)).toBe(25 * MINUTE_MS);
    expect(parseDuration('2h', MINUTE_MS)).toBe(2 * HOUR_MS);
    expect(parseDuration('', MINUTE_MS)).toBeNull();
  });

  test('a huge value stays a number that a limit can refuse', () => {
    expect(parseDuration(`${'9'.repeat(1900)}h`)).toBe(Number.MAX_SAFE_INTEGER);
  });

  test.each([
    [0, '0s', '0m'],
    [45_000, '45s', '1m'],
    [10 * MINUTE_MS + 1, '10m', '11m'],
    [90 * MINUTE_MS, '1h 30m', '1h 30m'],
    [2 * HOUR_MS - 1000, '1h 59m', '2h'],
    [DAY_MS - 1000, '23h 59m', '1d'],
    [30 * DAY_MS - 1000, '29d 23h', '30d'],
  ])('%d ms is %s spent and %s left', (ms, spent, left) => {
    expect([formatDuration(ms), formatTimeLeft(ms)]).toEqual([spent, left]);
  });
});

describe('times', () => {
  test.each(
    spellings([
      [
        '18:00',
        '18',
        '18:00',
        '18.00',
        '1800',
        '18h',
        '6pm',
        '6 P.M.',
        '6\u202fPM',
        '6p',
        'at six pm',
        '18:00 pm',
        '١٨:٠٠',
        '１８：００',
        '6 o’clock in the evening',
      ],
      ['18:30', '6:30 PM', '18h30', '630pm', 'six thirty p.m.', '18:30.'],
      ['06:05', '6:05', '605', '06:05 am'],
      ['00:00', '0', '24', '24:00', '12am', 'Midnight'],
      ['12:00', '12', '12pm', 'noon', '12 noon'],
      ['00:30', '12:30 a.m.'],
    ]),
  )('%s is %s', (text, time) => {
    expect(parseTime(text)).toBe(Number(time.slice(0, 2)) * 60 + Number(time.slice(3)));
  });

  test.each(['', '25', '24:01', '18:60', '6:5', '6.5', '13am', '0pm', 'pm', '-1', '6 amps'])(
    '%j is no time',
    (text) => {
      expect(parseTime(text)).toBeNull();
    },
  );

  test.each(
    spellings([
      [
        [22, 7],
        '22-7',
        '22:00–07:00',
        '22.00 — 7.00',
        '10pm-7am',
        'from 10 p.m. to 7 a.m.',
        '10-7am',
        '10pm until 7',
      ],
      [[9, 17], '9-17', '9-5pm', '9am-5', 'between nine and 5 pm'],
      [[18, 21], '6-9pm'],
      [[6, 21], '06:00-9pm'],
      [[22, 0], '22-24', '10 to midnight'],
      [[9, 5], '9-5'],
      [[9, 9], '9-9'],
      [[9, 21], '9-9pm'],
    ]),
  )('%s spans %j', (text, [start, end]) => {
    expect(parseTimeRange(text)).toEqual({ startMinute: start * 60, endMinute: end * 60 });
  });

  test.each(['', '9', '9-', '9-17-18', '9-25', 'mon-fri'])('%j is no range', (text) => {
    expect(parseTimeRange(text)).toBeNull();
  });

  test('every time shown reads back, on either clock', () => {
    const minutes = [...Array(1440).keys()];
    for (const formats of [H12, H24]) {
      expect(minutes.map((minute) => parseTime(formatTime(minute, formats)))).toEqual(minutes);
    }
  });

  test('instants are shown by the local day, also on the eve of a short one', () => {
    const zone = IANAZone.create('Europe/Berlin');
    const wallMs = Date.UTC(2027, 2, 27, 22, 30);
    const now = { wallMs, steadyMs: 0, zone };
    expect(formatDate(wallMs, zone)).toBe('sat 27 mar');
    expect(formatClock(wallMs, zone, H12)).toBe('11:30 PM');
    expect(formatWhen(wallMs + MINUTE_MS, now, H24)).toBe('23:31');
    expect(formatWhen(wallMs + HOUR_MS, now, H24)).toBe('tomorrow 00:30');
    expect(formatWhen(wallMs + DAY_MS, now, H24)).toBe('mon 29 mar 00:30');
  });
});

describe('days', () => {
  test.each(
    spellings([
      [[0, 1, 2, 3, 4, 5, 6], 'daily', 'Every day.', 'mon-sun', 'weekdays, weekends'],
      [
        [1, 2, 3, 4, 5],
        'weekdays',
        'on week days',
        'every weekday',
        'mon-fri',
        'Mon. – Fri.',
        'Monday through Friday',
        'mo-fr',
      ],
      [
        [0, 6],
        'weekends',
        'weekend',
        'sat,sun',
        'Sat, Sun',
        'sat sun',
        'Saturdays and Sundays',
        'sat/sun',
      ],
      [[0, 1, 5, 6], 'fri-mon'],
      [[2, 3, 4], 'tues, weds, and thurs', 'tue-wed,wed-thu'],
    ]),
  )('%s is %j', (text, days) => {
    expect(parseDays(text)).toEqual(days);
  });

  test.each(['', ',', 's', 'month', 'mon-', 'mon-wed-fri', 'mon,xyz', 'constructor'])(
    '%j is no days',
    (text) => {
      expect(parseDays(text)).toBeNull();
    },
  );

  test('any days shown read back', () => {
    fc.assert(
      fc.property(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }), (days) => {
        expect(parseDays(formatDays(days))).toEqual(days);
      }),
      { seed: 1 },
    );
  });
});
