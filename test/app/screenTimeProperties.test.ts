import { sumBy } from 'es-toolkit/math';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import { HOUR_MS } from '../../src/domain/time/units';
import { latestUsage } from '../../src/runtime/usage/ledger';
import { start } from '../support/start';

const RUNS = { seed: 20270301, numRuns: 25 };
const PACKAGES = ['app.one', 'app.two', 'app.three'];
const apps = PACKAGES.map((packageName) => ({ packageName, label: packageName }));

/** The evenings before a day of 23 hours, of 25, and of 24. */
const beginning = fc.constantFrom(
  { zone: 'Europe/Berlin', now: '2027-03-27T22:00' },
  { zone: 'America/New_York', now: '2027-11-06T22:00' },
  { zone: 'Asia/Kolkata', now: '2027-03-01T22:00' },
);

const ACTS = {
  open: (phone, n) => phone.open(PACKAGES[n]),
  navigate: (phone, n) => phone.inspect.front() !== 'launcher' && phone.apps.navigate(`Screen${n}`),
  home: (phone) => phone.home(),
  back: (phone) => phone.back(),
  screenOff: (phone) => phone.screenOff(),
  unlock: (phone) => phone.unlock(),
  kill: (phone) => phone.kill(),
  reboot: (phone, n) => phone.reboot({ offMs: n * HOUR_MS }),
  flatBattery: (phone, n) => phone.reboot({ offMs: n * HOUR_MS, clean: false }),
  travel: (phone, n) => phone.setZone(['Pacific/Auckland', 'America/Adak', 'Asia/Kathmandu'][n]),
  moveClock: (phone, n) =>
    phone.setClock(new Date(phone.inspect.wallMs() + [-30, 5, 26][n] * HOUR_MS).toISOString()),
};
const ORDINARY = 'open open open navigate home back screenOff unlock unlock kill reboot'.split(' ');

const stepsOf = (acts) =>
  fc.array(
    fc.tuple(
      fc.constantFrom(...acts),
      fc.nat(2),
      fc.oneof(fc.constant(0), fc.nat(8000), fc.nat(4 * HOUR_MS), fc.nat(4 * HOUR_MS)),
    ),
    { maxLength: 50, size: 'max' },
  );

async function live(options, steps, noise = null) {
  const user = await start({ ...options, apps, granted: ['usage'] });
  const { phone } = user;
  phone.faults.setUsageNoise(noise);
  for (const [act, n, waitMs] of steps) {
    await ACTS[act](phone, n);
    await phone.advance(waitMs);
  }
  await phone.unlock();
  await user.run('stats');
  return { phone, days: latestUsage(user.launcher).days };
}

/** The phone's own record. A span is an open if something else was in front before it. */
const spansOn = (phone) =>
  phone.inspect
    .frontRecord()
    .map((span, n, all) => ({ ...span, isOpen: span.packageName !== all[n - 1]?.packageName }))
    .filter(({ packageName }) => PACKAGES.includes(packageName));

function boundsOf(date, zone) {
  const midnight = DateTime.fromISO(date, { zone });
  return [midnight.toMillis(), midnight.plus({ days: 1 }).toMillis()];
}

function truthOf(phone, packageName, from = -Infinity, to = Infinity) {
  const spans = spansOn(phone).filter((span) => span.packageName === packageName);
  return {
    foregroundMs: sumBy(spans, ({ fromMs, toMs }) =>
      Math.max(0, Math.min(to, toMs) - Math.max(from, fromMs)),
    ),
    opens: spans.filter(({ isOpen, fromMs }) => isOpen && fromMs >= from && fromMs < to).length,
  };
}

const countedIn = (days, packageName) => ({
  foregroundMs: sumBy(days, (day) => day.packages[packageName]?.foregroundMs ?? 0),
  opens: sumBy(days, (day) => day.packages[packageName]?.opens ?? 0),
});

test('each day’s minutes and opens equal the phone’s own record', async () => {
  const property = fc.asyncProperty(beginning, stepsOf(ORDINARY), async (options, steps) => {
    const { phone, days } = await live(options, steps);
    for (const name of PACKAGES) {
      expect(countedIn(Object.values(days), name)).toEqual(truthOf(phone, name));
      for (const [date, day] of Object.entries(days)) {
        expect(countedIn([day], name)).toEqual(
          truthOf(phone, name, ...boundsOf(date, options.zone)),
        );
      }
    }
  });
  await fc.assert(property, RUNS);
}, 60_000);

test('across changes of zone and clock, the days add up to the phone’s own record', async () => {
  const steps = stepsOf([...ORDINARY, 'travel', 'moveClock']);
  const property = fc.asyncProperty(beginning, steps, async (options, chosen) => {
    const { phone, days } = await live(options, chosen);
    for (const name of PACKAGES) {
      expect(countedIn(Object.values(days), name)).toEqual(truthOf(phone, name));
    }
  });
  await fc.assert(property, RUNS);
}, 60_000);

test('with a faulty log and flat batteries, no day exceeds its elapsed time', async () => {
  const steps = stepsOf([...ORDINARY, 'flatBattery']);
  const property = fc.asyncProperty(beginning, steps, fc.nat(), async (options, chosen, seed) => {
    const { phone, days } = await live(options, chosen, {
      seed,
      drop: 0.4,
      repeat: 0.3,
      swap: 0.3,
    });
    for (const [date, day] of Object.entries(days)) {
      const [from, to] = boundsOf(date, options.zone);
      expect(day.totalMs).toBeLessThanOrEqual(Math.min(to, phone.inspect.wallMs()) - from);
      for (const usage of Object.values(day.packages)) {
        expect(usage.foregroundMs).toBeLessThanOrEqual(day.totalMs);
      }
    }
  });
  await fc.assert(property, RUNS);
}, 60_000);
