import { readFormats } from '../../src/android/formats';
import { onMinute } from '../../src/android/minuteTick';

describe('the minute tick', () => {
  beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-07T10:00:45Z') }));
  afterEach(() => jest.useRealTimers());

  function follow() {
    const ticks = [];
    const listeners = new Set();
    const appState = {
      addEventListener(_, listener) {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      },
    };
    const clock = { read: () => ({ wallMs: Date.now() }) };
    const stop = onMinute(appState, clock, () =>
      ticks.push(new Date().toISOString().slice(11, 19)),
    );
    const become = (state) => listeners.forEach((listener) => listener(state));
    return { ticks, stop, become };
  }

  test('comes as each minute begins', () => {
    const { ticks } = follow();
    jest.advanceTimersByTime(90_000);
    expect(ticks).toEqual(['10:01:00', '10:02:00']);
  });

  test('rests off screen, and comes at once on return', () => {
    const { ticks, become } = follow();
    become('background');
    jest.advanceTimersByTime(600_000);
    become('active');
    jest.advanceTimersByTime(15_000);
    expect(ticks).toEqual(['10:10:45', '10:11:00']);
  });

  test('stops', () => {
    const { ticks, stop, become } = follow();
    stop();
    become('active');
    jest.advanceTimersByTime(600_000);
    expect(ticks).toEqual([]);
  });
});

test.each([
  [false, '.', { uses24HourClock: false, decimalSeparator: '.' }],
  [true, ',', { uses24HourClock: true, decimalSeparator: ',' }],
  [null, '٫', { uses24HourClock: true, decimalSeparator: '.' }],
])(
  'a 24 hour clock of %s and the separator %s give %j',
  (uses24hourClock, decimalSeparator, expected) => {
    const localization = {
      getCalendars: () => [{ uses24hourClock }],
      getLocales: () => [{ decimalSeparator }],
    };
    expect(readFormats(localization)).toEqual(expected);
  },
);
