import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/domain/time/units';
import { at, EMPTY, event, read, visit } from './support/usageLog';

const TODAY = '2027-01-07';
const NINE = at(`${TODAY}T09:00`);
const minute = (count) => NINE + count * MINUTE_MS;
const used = (minutes, opens) => ({ foregroundMs: minutes * MINUTE_MS, opens });
const today = (log) => read(EMPTY, log, at(`${TODAY}T12:00`)).days[TODAY];

describe('a day of use', () => {
  test('heavy use yesterday is no part of this morning', () => {
    const log = [
      ...visit('a', at('2027-01-06T12:00'), 9 * HOUR_MS),
      ...visit('a', at(`${TODAY}T07:30`), 7 * MINUTE_MS),
    ];
    expect(read(EMPTY, log, at(`${TODAY}T08:05`)).days[TODAY].packages).toEqual({ a: used(7, 1) });
  });

  test('screen-off ends a span, though the pause comes later', () => {
    const log = [
      event('resumed', NINE, 'a'),
      event('screenOff', minute(20)),
      event('paused', minute(50), 'a'),
    ];
    expect(today(log).packages).toEqual({ a: used(20, 1) });
  });

  test('a pause with no resume counts nothing', () => {
    const log = [...visit('a', at('2027-01-06T22:00'), HOUR_MS), event('paused', NINE, 'a')];
    expect(today(log).totalMs).toBe(0);
    expect(today(log).packages).toEqual({});
  });

  test.each([
    ['another class', 'Feed', 'Story'],
    ['the same class', 'Feed', 'Feed'],
    ['no class', null, null],
  ])('a second screen of %s may resume just before the first pauses', (_, first, second) => {
    const log = [
      event('resumed', NINE, 'a', first),
      event('resumed', minute(4), 'a', second),
      event('paused', minute(4) + 30, 'a', first),
      event('stopped', minute(4) + 600, 'a', first),
      event('paused', minute(10), 'a', second),
    ];
    expect(today(log).packages).toEqual({ a: used(10, 1) });
  });

  test('short visits add up', () => {
    const log = Array.from({ length: 10 }, (_, n) => visit('a', minute(n), 3 * SECOND_MS)).flat();
    expect(today(log).packages).toEqual({ a: used(0.5, 10) });
  });

  test('today reads zero after a local midnight spent on the launcher', () => {
    const zone = 'Asia/Kolkata';
    const log = visit('a', at('2027-01-06T23:00', zone), 50 * MINUTE_MS);
    const { days } = read(EMPTY, log, at(`${TODAY}T00:01`, zone), { zone });
    expect([days['2027-01-06'].totalMs, days[TODAY].totalMs]).toEqual([50 * MINUTE_MS, 0]);
  });

  test('a span over midnight is split, and its open stays where it began', () => {
    const { days } = read(EMPTY, visit('a', at('2027-01-06T23:50'), 25 * MINUTE_MS), NINE);
    expect([days['2027-01-06'].packages.a, days[TODAY].packages.a]).toEqual([
      used(10, 1),
      used(15, 0),
    ]);
  });

  test('an app opened from a notification on the lock screen counts', () => {
    const log = [
      event('screenOn', NINE),
      event('resumed', NINE, 'a'),
      event('paused', minute(6), 'a'),
    ];
    expect(today(log).packages).toEqual({ a: used(6, 1) });
  });

  test('two apps side by side each count, and count once in the total', () => {
    const day = today([
      event('resumed', NINE, 'a'),
      event('resumed', minute(5), 'b'),
      event('paused', minute(15), 'a'),
      event('paused', minute(20), 'b'),
    ]);
    expect(day.packages).toEqual({ a: used(15, 1), b: used(15, 1) });
    expect(day.totalMs).toBe(20 * MINUTE_MS);
  });

  test.each([
    ['a system screen', event('resumed', minute(5)), event('paused', minute(7))],
    ['the lock screen', event('screenOff', minute(5)), event('screenOn', minute(7))],
  ])('coming back from %s is not an open, and the time there is not counted', (_, away, back) => {
    const log = [
      event('resumed', NINE, 'a'),
      event('paused', minute(5), 'a'),
      away,
      back,
      event('resumed', minute(7), 'a'),
      event('paused', minute(10), 'a'),
    ];
    expect(today(log).packages).toEqual({ a: used(8, 1) });
  });

  test.each([
    ['its stop', event('stopped', minute(5), 'a')],
    ['the home screen', event('resumed', minute(5), 'home')],
    ['a shutdown', event('shutdown', minute(5))],
  ])('with the pause missing, %s ends the span', (_, ending) => {
    expect(today([event('resumed', NINE, 'a'), ending]).packages).toEqual({ a: used(5, 1) });
  });

  test('the hours after a flat battery are not use', () => {
    const log = [event('resumed', NINE, 'a'), event('startup', minute(170))];
    expect(today(log).packages).toEqual({ a: used(0, 1) });
  });

  test('the span still open counts up to now', () => {
    expect(today([event('resumed', minute(168), 'a')]).packages).toEqual({ a: used(12, 1) });
  });
});

describe('reading on', () => {
  const log = visit('a', NINE, 12 * MINUTE_MS);

  test('reads only what is new, and reading twice changes nothing', () => {
    const first = read(EMPTY, log, minute(30));
    const again = read(first.ledger, log, minute(30));
    expect(again).toEqual({ ...first, events: [] });
  });

  test('finds an event that reached the log just after the last read', () => {
    const early = read(EMPTY, log.slice(0, 2), minute(12) + 40);
    expect(read(early.ledger, log, minute(60)).days[TODAY].packages).toEqual({ a: used(12, 1) });
  });

  test('keeps five weeks', () => {
    let { ledger } = read(EMPTY, log, minute(30));
    for (let day = 1; day <= 50; day++) ({ ledger } = read(ledger, log, NINE + day * DAY_MS));
    const dates = Object.keys(ledger.days).sort();
    expect([dates.length, dates[0], dates[34]]).toEqual([35, '2027-01-23', '2027-02-26']);
  });
});

describe('a partly expired log', () => {
  test('leaves stored days alone, and does not stretch an open span over the gap', () => {
    const before = [...visit('a', NINE, HOUR_MS), event('resumed', minute(70), 'a')];
    const stored = read(EMPTY, before, minute(80)).ledger;
    const { days } = read(stored, visit('b', NINE + 6 * DAY_MS, HOUR_MS), NINE + 7 * DAY_MS);
    expect(Object.keys(days)).toEqual([TODAY, '2027-01-13', '2027-01-14']);
    expect(days[TODAY]).toEqual(stored.days[TODAY]);
    expect(days['2027-01-13'].packages).toEqual({ b: used(60, 1) });
  });

  test('neither replaces nor doubles a day when the cursor is lost', () => {
    const evening = visit('a', minute(600), 10 * MINUTE_MS);
    const stored = read(EMPTY, [...visit('a', NINE, HOUR_MS), ...evening], NINE + DAY_MS).ledger;
    const { days } = read({ ...stored, cursor: null }, evening, NINE + 2 * DAY_MS);
    expect(days[TODAY].packages).toEqual({ a: used(70, 2) });
  });
});

describe('a moved clock', () => {
  const log = [
    event('screenOn', NINE - DAY_MS),
    ...visit('a', NINE, 12 * MINUTE_MS),
    ...visit('a', minute(40), 5 * MINUTE_MS),
  ];
  const stored = read(EMPTY, log, minute(30)).ledger;

  test.each([3, -3])('by %d hours loses nothing and doubles nothing', (hours) => {
    const { days } = read(stored, log, minute(60), { movedMs: hours * HOUR_MS });
    expect(days[TODAY].packages).toEqual({ a: used(17, 2) });
  });

  test.each([1, 365])(
    '%d days ahead and back again leaves the days as if it had not moved',
    (n) => {
      const ahead = read(stored, log, minute(50), { movedMs: n * DAY_MS }).ledger;
      expect(read(ahead, log, minute(60)).days).toEqual(read(stored, log, minute(60)).days);
    },
  );

  test('a year back and right again costs no history', () => {
    const behind = read(stored, log, minute(35), { movedMs: -365 * DAY_MS }).ledger;
    expect(read(behind, log, minute(60)).days[TODAY].packages).toEqual({ a: used(17, 2) });
  });
});
