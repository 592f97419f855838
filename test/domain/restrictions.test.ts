import { IANAZone } from 'luxon';
import { decide, inForceAt } from '../../src/domain/restrictions/decision';
import {
  allowsMore,
  closeUntilMidnight,
  isSpent,
  remainderOf,
} from '../../src/domain/restrictions/limits';
import { parseBudget } from '../../src/domain/restrictions/parseBudget';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';

const zone = IANAZone.create('Europe/Berlin');
const at = (iso) => ({ wallMs: Date.parse(iso), steadyMs: 0, zone });
const MONDAY_NOON = at('2027-01-04T12:00+01:00');
const FEED = { packageName: 'feed', profileId: 0 };

const lasting = (kind, hours, apps = ['0:feed']) => ({
  kind,
  apps,
  endsAtSteadyMs: hours * HOUR_MS,
  ruleId: null,
});
const between = (startHour, endHour, days = [0, 1, 2, 3, 4, 5, 6], apps = ['0:feed']) => ({
  id: `${startHour}`,
  apps,
  detachedStartWallMs: null,
  days,
  startMinute: startHour * 60,
  endMinute: endHour * 60,
});
const verdict = (restrictions, schedules = [], target = FEED, now = MONDAY_NOON) =>
  decide(inForceAt({ restrictions, schedules }, now), target);
const closed = (reason, hours) => ({ reason, opensAtSteadyMs: hours * HOUR_MS });

describe('the decision', () => {
  test('a deadline is exclusive', () => {
    expect(verdict([lasting('block', 2)])).toEqual(closed('block', 2));
    expect(verdict([lasting('block', 0)])).toBeNull();
  });

  test('gives the strictest reason with the latest end', () => {
    const all = [lasting('focus', 1, []), lasting('block', 50), lasting('detox', 24)];
    expect(verdict(all)).toEqual(closed('detox', 50));
  });

  test('follows a block into the schedules that take over from it', () => {
    const schedules = [between(13, 17), between(17, 22), between(21, 7), between(8, 9)];
    expect(verdict([lasting('block', 2)], schedules)).toEqual(closed('block', 19));
  });

  test('ignores the schedules of other apps', () => {
    const other = between(13, 17, [1], ['0:mail']);
    expect(verdict([lasting('block', 2)], [other])).toEqual(closed('block', 2));
  });

  test('follows a 90-day detox into a schedule on summer time', () => {
    expect(verdict([lasting('detox', 2160)], [between(12.5, 14)])).toEqual(closed('detox', 2161));
  });

  test('knows when schedules never open', () => {
    const schedules = [between(9, 21), between(21, 9)];
    expect(verdict([], schedules)).toEqual({ reason: 'schedule', opensAtSteadyMs: null });
  });

  test('an overnight window belongs to the day on which it starts', () => {
    const mondayNight = at('2027-01-04T03:00+01:00');
    expect(verdict([], [between(22, 7, [0])], FEED, mondayNight)).toEqual(closed('schedule', 4));
    expect(verdict([], [between(22, 7, [1])], FEED, mondayNight)).toBeNull();
  });

  test('a window could be any copy of a package, and a launch is one copy', () => {
    const blocks = [lasting('block', 2)];
    expect(verdict(blocks, [], { ...FEED, profileId: null })).toEqual(closed('block', 2));
    expect(verdict(blocks, [], { ...FEED, profileId: 10 })).toBeNull();
  });

  test('a focus closes all but the packages of which it spares a copy', () => {
    const focus = [lasting('focus', 1, ['10:feed'])];
    expect(verdict(focus)).toBeNull();
    expect(verdict(focus, [], { packageName: 'new', profileId: 0 })).toEqual(closed('focus', 1));
  });

  test('the next boundary is the nearest start or end', () => {
    const boundary = (restrictions, schedules) =>
      inForceAt({ restrictions, schedules }, MONDAY_NOON).boundarySteadyMs;
    expect(boundary([lasting('block', -1)], [])).toBeNull();
    expect(boundary([lasting('block', 2)], [between(15, 16)])).toBe(2 * HOUR_MS);
    expect(boundary([lasting('block', 2)], [between(13, 16)])).toBe(HOUR_MS);
  });
});

describe('a daily limit', () => {
  const use = (minutes, opens) => ({ foregroundMs: minutes * MINUTE_MS, opens });
  const budget = { timeMs: 30 * MINUTE_MS, opens: 5 };

  test.each([
    ['30m', { timeMs: 30 * MINUTE_MS }],
    ['To half an hour a day.', { timeMs: 30 * MINUTE_MS }],
    ['1 open', { opens: 1 }],
    ['five times per day', { opens: 5 }],
    ['30m and 5 opens', budget],
    ['5x, 30 min', budget],
    ['1h 30 opens', { timeMs: HOUR_MS, opens: 30 }],
  ])('is read from "%s"', (text, value) => {
    expect(parseBudget(text)).toStrictEqual({ ok: true, value });
  });

  test.each(['', '30', 'opens', '1.5 opens', '-5 opens', '5 opens 6 opens', 'insta 5 opens'])(
    'is not read from "%s"',
    (text) => {
      expect(parseBudget(text)).toBeNull();
    },
  );

  test('runs out of time mid-use', () => {
    expect(isSpent(budget, use(29.99, 1), true)).toBe(false);
    expect(isSpent(budget, use(30, 1), true)).toBe(true);
  });

  test('lets the last open finish, and allows no other', () => {
    expect(isSpent(budget, use(1, 4), false)).toBe(false);
    expect(isSpent(budget, use(1, 5), true)).toBe(false);
    expect(isSpent(budget, use(1, 5), false)).toBe(true);
    expect(isSpent(budget, use(1, 6), true)).toBe(true);
  });

  test('never has less than nothing left', () => {
    expect(remainderOf(budget, use(45, 2))).toEqual({ timeMs: 0, opens: 3 });
    expect(remainderOf({ timeMs: null, opens: 1 }, use(9, 2))).toEqual({ timeMs: null, opens: 0 });
  });

  test.each([
    ['2027-01-04T12:00+01:00', 12],
    ['2027-03-28T00:00+01:00', 23],
    ['2027-10-31T00:00+02:00', 25],
  ])('spent at %s, it lifts after %d hours', (iso, hours) => {
    const limit = { id: '1', apps: ['0:feed'], ...budget };
    expect(closeUntilMidnight(limit, at(iso)).endsAtSteadyMs).toBe(hours * HOUR_MS);
  });

  test('is loosened by raising or dropping either measure', () => {
    expect(allowsMore({ timeMs: MINUTE_MS, opens: 5 }, budget)).toBe(false);
    expect(allowsMore({ timeMs: MINUTE_MS, opens: 6 }, budget)).toBe(true);
    expect(allowsMore({ timeMs: null, opens: 1 }, budget)).toBe(true);
  });
});
