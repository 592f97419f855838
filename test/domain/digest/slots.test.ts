import { DateTime, IANAZone } from 'luxon';
import { checkSlot } from '../../../src/domain/digest/slots';

const zone = IANAZone.create('Europe/Berlin');
const nowAt = (iso) => ({ wallMs: DateTime.fromISO(`2027-${iso}`, { zone }).toMillis(), zone });

/** Checks a digest time at each reading of the clock, and returns those at which it was due. */
function dueAt(minuteOfDay, readings) {
  let passedDates = [];
  return readings.filter((iso) => {
    const check = checkSlot(minuteOfDay, passedDates, nowAt(iso));
    passedDates = check.passedDates;
    return check.isDue;
  });
}

test.each([
  ['once, from its minute', ['01-07T17:59', '01-07T18:00', '01-07T18:01'], ['01-07T18:00']],
  ['not for a slot before it was added', ['01-07T19:00', '01-08T17:00'], []],
  ['once for three missed days', ['01-07T12:00', '01-10T12:00', '01-10T12:01'], ['01-10T12:00']],
  [
    'not again when the clock goes back',
    ['01-07T17:00', '01-07T18:00', '01-07T17:30', '01-07T18:01', '01-08T18:00'],
    ['01-07T18:00', '01-08T18:00'],
  ],
  [
    'on each real day after the clock went forward and back',
    ['01-07T12:00', '01-08T19:00', '01-07T12:01', '01-07T18:00', '01-08T18:00'],
    ['01-08T19:00', '01-07T18:00', '01-08T18:00'],
  ],
])('18:00 is due %s', (_, readings, due) => {
  expect(dueAt(18 * 60, readings)).toEqual(due);
});

test('a repeated or skipped time counts once', () => {
  const autumn = ['10-31T01:00', '10-31T02:30+02:00', '10-31T02:10+01:00', '10-31T02:30+01:00'];
  expect(dueAt(150, autumn)).toEqual(['10-31T02:30+02:00']);
  expect(dueAt(150, ['03-28T01:00', '03-28T03:30', '03-28T04:30'])).toEqual(['03-28T03:30']);
});

test('the next slot is the next time that the clock shows it', () => {
  const nextAfter = (iso) => checkSlot(540, [], nowAt(iso)).nextAtMs;
  expect(nextAfter('03-27T08:59')).toBe(nowAt('03-27T09:00').wallMs);
  expect(nextAfter('03-27T09:00')).toBe(nowAt('03-28T09:00').wallMs);
});
