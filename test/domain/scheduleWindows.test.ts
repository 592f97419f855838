import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { decide, inForceAt } from '../../src/domain/restrictions/decision';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/units';
import { PhoneZone } from '../../src/domain/time/zone';

const DAY_MINUTES = 1440;
const TARGET = { packageName: 'feed', profileId: 0 };

/** Each instant is a change of clocks, except in the zones that have none. */
const CHANGES = [
  ['Europe/Berlin', '2027-03-28T01:00Z'],
  ['Europe/Berlin', '2027-10-31T01:00Z'],
  ['America/New_York', '2027-03-14T07:00Z'],
  ['America/New_York', '2027-11-07T06:00Z'],
  ['America/St_Johns', '2027-03-14T05:30Z'],
  ['America/St_Johns', '2027-11-07T04:30Z'],
  ['Australia/Lord_Howe', '2027-04-03T15:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['America/Havana', '2027-03-14T05:00Z'],
  ['America/Havana', '2027-11-07T05:00Z'],
  ['America/Santiago', '2027-04-04T03:00Z'],
  ['Asia/Kolkata', '2027-01-01T00:00Z'],
  ['Asia/Kathmandu', '2028-02-29T00:00Z'],
];

/**
 * Walks the clock a minute at a time, with no date arithmetic. Each entry is the latest local
 * minute shown so far, so that a repeated time counts once.
 */
function clockFaces(zone, fromMs, count) {
  let latest = -Infinity;
  return Array.from({ length: count }, (_, step) => {
    const wallMs = fromMs + step * MINUTE_MS;
    latest = Math.max(latest, wallMs / MINUTE_MS + zone.offset(wallMs));
    return latest;
  });
}

function covers({ days, startMinute, endMinute }, face) {
  const minute = face % DAY_MINUTES;
  // 1 January 1970 was a Thursday.
  const weekday = (Math.floor(face / DAY_MINUTES) + 4) % 7;
  const startedToday = days.includes(weekday) && minute >= startMinute;
  if (startMinute < endMinute) return startedToday && minute < endMinute;
  return startedToday || (days.includes((weekday + 6) % 7) && minute < endMinute);
}

const minuteOfDay = fc.oneof(
  fc.nat(DAY_MINUTES - 1),
  fc.constantFrom(0, 30, 60, 90, 105, 120, 135, 150, 180, 195, 1380, 1410),
);
const schedules = fc.array(
  fc
    .record({
      days: fc.oneof(
        fc.constant([0, 1, 2, 3, 4, 5, 6]),
        fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
      ),
      startMinute: minuteOfDay,
      endMinute: minuteOfDay,
    })
    .filter(({ startMinute, endMinute }) => startMinute !== endMinute)
    .map((hours) => ({ ...hours, id: 'any', apps: ['0:feed'], detachedStartWallMs: null })),
  { minLength: 1, maxLength: 4 },
);
const minutesFromChange = fc.oneof(
  fc.integer({ min: -150, max: 150 }),
  fc.integer({ min: -8 * DAY_MINUTES, max: 3 * DAY_MINUTES }),
);

test.each(CHANGES)('schedules agree with a walk of the clock in %s around %s', (name, iso) => {
  const changeMs = Date.parse(iso);
  const [before, after] = [changeMs - 1000, changeMs].map((ms) => IANAZone.create(name).offset(ms));
  expect(before === after).toBe(name.startsWith('Asia'));
  const zone = new PhoneZone(name, (wallMs) => (wallMs < changeMs ? before : after));
  const fromMs = changeMs - 9 * DAY_MS;
  const faces = clockFaces(zone, fromMs, 30 * DAY_MINUTES);

  const property = fc.property(schedules, minutesFromChange, fc.nat(59_999), (all, minutes, ms) => {
    const step = 9 * DAY_MINUTES + minutes;
    const steadyMs = step * MINUTE_MS + ms;
    const firstWhen = (holds) => {
      const found = faces.findIndex((face, index) => index > step && holds(face));
      return found < 0 ? null : found * MINUTE_MS;
    };
    const isOpen = (face) => !all.some((hours) => covers(hours, face));

    const now = { wallMs: fromMs + steadyMs, steadyMs, zone };
    const inForce = inForceAt({ restrictions: [], schedules: all }, now);

    expect(decide(inForce, TARGET)).toEqual(
      isOpen(faces[step]) ? null : { reason: 'schedule', opensAtSteadyMs: firstWhen(isOpen) },
    );
    const changesAt = firstWhen((face) =>
      all.some((hours) => covers(hours, face) !== covers(hours, faces[step])),
    );
    // Where the clocks skip a schedule's only gap, two windows meet and that is a boundary too.
    expect([changesAt, changeMs - fromMs]).toContain(inForce.boundarySteadyMs);
    expect(inForce.boundarySteadyMs).toBeLessThanOrEqual(changesAt);
    expect(inForce.boundarySteadyMs).toBeGreaterThan(steadyMs);
  });
  fc.assert(property, { seed: 5, numRuns: 150 });
});
