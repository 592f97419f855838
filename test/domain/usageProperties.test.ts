import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';
import { at, EMPTY, event, read, visit } from './support/usageLog';

const RUNS = { seed: 20270107, numRuns: 60 };

/** Days on which the clocks change, with their length. Santiago and Havana change at midnight. */
const ODD_DAYS = [
  ['Europe/Berlin', '2027-03-28', 23],
  ['Europe/Berlin', '2027-10-31', 25],
  ['America/Santiago', '2026-09-06', 23],
  ['America/Santiago', '2026-04-04', 25],
  ['America/Havana', '2026-11-01', 25],
  ['Australia/Lord_Howe', '2027-04-04', 24.5],
  ['Asia/Kathmandu', '2027-01-07', 24],
];

const lengthMs = fc.oneof(
  fc.integer({ min: 1, max: 8000 }),
  fc.integer({ min: 1, max: 3 * HOUR_MS }),
);

const life = fc
  .tuple(
    fc.constantFrom(...ODD_DAYS),
    fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), lengthMs, lengthMs), {
      minLength: 1,
      maxLength: 36,
      size: 'max',
    }),
  )
  .map(([[zone, date], steps]) => {
    let endMs = at(`${date}T12:00`, zone) - 15 * HOUR_MS;
    const visits = steps.map(([packageName, durationMs, restMs]) => {
      const startMs = endMs;
      endMs += durationMs + restMs;
      return { packageName, startMs, durationMs };
    });
    const log = visits.flatMap(({ packageName, startMs, durationMs }) => [
      event('screenOn', startMs),
      ...visit(packageName, startMs, durationMs),
      event('screenOff', startMs + durationMs),
    ]);
    return { zone, visits, log, endMs };
  });

const faults = fc.array(fc.tuple(fc.constantFrom('drop', 'repeat', 'swap', 'startup'), fc.nat()), {
  maxLength: 60,
  size: 'max',
});

function damage(log, chosen) {
  const events = [...log];
  for (const [fault, place] of chosen) {
    if (events.length < 2) break;
    const index = place % (events.length - 1);
    const [first, second] = events.slice(index);
    const replacement = {
      drop: [second],
      repeat: [first, first, second],
      swap: [second, first],
      startup: [first, event('startup', second.wallMs), second],
    }[fault];
    events.splice(index, 2, ...replacement);
  }
  return events;
}

/** Moments near events, where a cut is most likely to go wrong. */
const cuts = fc.array(fc.tuple(fc.nat(), fc.oneof(fc.constantFrom(0, 5000), lengthMs)));

const cutTimes = ({ log, endMs }, chosen) =>
  chosen
    .map(([place, afterMs]) => Math.min(endMs, log[place % log.length].wallMs + afterMs))
    .sort((first, second) => first - second);

const overall = (days, figure) => sumBy(Object.values(days), figure);
const opensOf = (day) => sumBy(Object.values(day.packages), (usage) => usage.opens);

function boundsOf(date, zone) {
  const next = DateTime.fromISO(date).plus({ days: 1 }).toISODate();
  // The first quarter hour that bears each date, found without the date arithmetic under test.
  return [date, next].map((wanted) => {
    let ms = at(`${wanted}T12:00`, zone) - 14 * HOUR_MS;
    while (DateTime.fromMillis(ms, { zone }).toISODate() !== wanted) ms += HOUR_MS / 4;
    return ms;
  });
}

test.each(ODD_DAYS)('in %s, all of %s in one app is %d hours', (zone, date, hours) => {
  const noon = at(`${date}T12:00`, zone);
  const { days } = read(EMPTY, [event('resumed', noon - DAY_MS, 'a')], noon + DAY_MS, { zone });
  expect(days[date].totalMs).toBe(hours * HOUR_MS);
});

test('each day holds exactly the visits that fall in it', () => {
  const property = fc.property(life, ({ zone, visits, log, endMs }) => {
    const { days } = read(EMPTY, log, endMs, { zone });
    expect(overall(days, (day) => day.totalMs)).toBe(sumBy(visits, (one) => one.durationMs));
    for (const [date, day] of Object.entries(days)) {
      const [from, to] = boundsOf(date, zone);
      const expected = {};
      for (const { packageName, startMs, durationMs } of visits) {
        const insideMs = Math.min(to, startMs + durationMs) - Math.max(from, startMs);
        if (insideMs <= 0) continue;
        expected[packageName] ??= { foregroundMs: 0, opens: 0 };
        expected[packageName].foregroundMs += insideMs;
        expected[packageName].opens += Number(startMs >= from);
      }
      expect(day.packages).toEqual(expected);
    }
  });
  fc.assert(property, RUNS);
});

test('with events dropped, repeated or swapped, no day exceeds its elapsed time', () => {
  const property = fc.property(life, faults, ({ zone, log, endMs }, chosen) => {
    const { days } = read(EMPTY, damage(log, chosen), endMs, { zone });
    for (const [date, day] of Object.entries(days)) {
      const [from, to] = boundsOf(date, zone);
      expect(day.totalMs).toBeLessThanOrEqual(Math.min(to, endMs) - from);
      for (const usage of Object.values(day.packages)) {
        expect(usage.foregroundMs).toBeLessThanOrEqual(day.totalMs);
      }
    }
  });
  fc.assert(property, RUNS);
});

test('reading in pieces equals reading at once, in a damaged log too', () => {
  const property = fc.property(life, faults, cuts, (lived, chosenFaults, chosenCuts) => {
    const { zone, endMs } = lived;
    const log = damage(lived.log, chosenFaults);
    let ledger = EMPTY;
    for (const wallMs of cutTimes(lived, chosenCuts)) {
      ({ ledger } = read(ledger, log, wallMs, { zone }));
    }
    const inPieces = read(ledger, log, endMs, { zone });
    const atOnce = read(EMPTY, log, endMs, { zone });
    expect([inPieces.days, inPieces.ledger]).toEqual([atOnce.days, atOnce.ledger]);
  });
  fc.assert(property, RUNS);
});

test('changes of zone and clock between reads neither lose nor double any use', () => {
  const setting = fc.record({
    zone: fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'Asia/Kolkata', 'UTC'),
    movedMs: fc.integer({ min: -50, max: 50 }).map((hours) => hours * HOUR_MS),
  });
  const property = fc.property(
    life,
    cuts,
    fc.infiniteStream(setting),
    (lived, chosen, settings) => {
      let reading = { ledger: EMPTY };
      for (const wallMs of [...cutTimes(lived, chosen), lived.endMs]) {
        reading = read(reading.ledger, lived.log, wallMs, settings.next().value);
      }
      const { visits, endMs } = lived;
      expect(overall(reading.days, (day) => day.totalMs)).toBe(
        sumBy(visits, (one) => one.durationMs),
      );
      expect(overall(reading.days, (day) => day.elapsedMs)).toBe(endMs - visits[0].startMs);
      expect(overall(reading.days, opensOf)).toBe(visits.length);
    },
  );
  fc.assert(property, RUNS);
});
