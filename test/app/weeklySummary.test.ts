import { DateTime } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { changeSetting } from '../../src/runtime/settings';
import { spend } from '../support/screenTime';
import { start } from '../support/start';

const INSTAGRAM = 'com.instagram.android';
const granted = ['usage', 'post', 'alarms'];
const ONCE = { 'weekly 2027-03-07': 1 };

const noticesOf = ({ phone }) => phone.inspect.notices().map(({ title, text }) => [title, text]);
const waitUntil = ({ phone }, iso, zone = 'UTC') =>
  phone.advance(DateTime.fromISO(iso, { zone }).toMillis() - phone.inspect.wallMs());

/** Ten to seven on a first Sunday, after 20 minutes of use. */
async function sundayEvening(options = {}) {
  const user = await start({ granted, now: '2027-03-07T18:30', ...options });
  await spend(user, INSTAGRAM, 20);
  return user;
}

test('each Sunday at 19:00 compares the week with the one before, when there is one', async () => {
  // The clocks go forward on the second Sunday.
  const zone = 'America/New_York';
  const user = await start({ granted, zone });
  await spend(user, INSTAGRAM, 90);
  await waitUntil(user, '2027-03-07T19:00', zone);
  expect(noticesOf(user)).toEqual([['your week: 1 h 30 min', 'no prior week to compare']]);

  await user.phone.shade.tapNotice('weekly');
  await spend(user, INSTAGRAM, 120);
  await waitUntil(user, '2027-03-14T18:20', zone);
  await user.phone.open(INSTAGRAM);
  await user.phone.advance(40 * MINUTE_MS - 1);
  expect(noticesOf(user)).toEqual([]);
  await user.phone.advance(1);
  const verdict = '50 min less than the prior week (1 h 30 min)';
  expect(noticesOf(user)).toEqual([['your week: 40 min', verdict]]);

  await user.phone.kill();
  await user.phone.shade.tapNotice('weekly');
  expect(user.output().slice(0, 2)).toEqual(['this week 40 min', verdict]);
  await user.phone.advance(DAY_MS);
  expect((await user.run('week')).slice(-2)).toEqual(['last week 40 min', verdict]);
});

test('it is on time even if the log was read an instant before', async () => {
  const user = await sundayEvening();
  await user.phone.advance(10 * MINUTE_MS - 1);
  await user.run('stats');
  await user.phone.advance(1000);
  expect(user.phone.inspect.alerts()).toEqual(ONCE);
});

test('`week` shows the days so far', async () => {
  const user = await start({ granted });
  await spend(user, INSTAGRAM, 60);
  await user.phone.advance(DAY_MS);
  await spend(user, 'com.whatsapp', 20);
  expect(await user.run('week')).toEqual([
    'this week so far 1 h 20 min',
    'mon ████████████ 1 h',
    'tue ████         20 min',
    'average 40 min a day',
    'no prior week to compare',
  ]);
});

test('it alerts once, wherever the process is killed', async () => {
  for (let call = 1, struck = true; struck; call += 1) {
    const { phone } = await sundayEvening();
    phone.faults.killAtCall(call);
    await phone.advance(10 * MINUTE_MS);
    struck = phone.faults.clear();
    await phone.home();
    await phone.advance(2 * HOUR_MS);
    expect([call, phone.inspect.alerts()]).toEqual([call, ONCE]);
  }
}, 60_000);

test('a clock moved back does not repeat it, and one moved far ahead and back does not stop it', async () => {
  const user = await sundayEvening();
  await user.phone.setClock('2027-06-02T12:00');
  await user.phone.setClock('2027-03-07T18:50');
  await user.phone.advance(HOUR_MS);
  await user.phone.shade.tapNotice('weekly');
  await user.phone.setClock('2027-03-07T18:00');
  await user.phone.advance(3 * HOUR_MS);
  expect(user.phone.inspect.alerts()).toEqual(ONCE);
});

test('a phone that was off overnight gets it at the first unlock', async () => {
  const user = await sundayEvening();
  await user.phone.reboot({ offMs: 12 * HOUR_MS, locked: true });
  await user.phone.advance(10 * MINUTE_MS);
  expect(noticesOf(user)).toEqual([]);
  await user.phone.unlock();
  expect(noticesOf(user)[0][0]).toBe('your week: 20 min in 1 day');
});

test('a phone that was off for days does not get a stale one', async () => {
  const user = await sundayEvening();
  await user.phone.reboot({ offMs: 2 * DAY_MS });
  expect(noticesOf(user)).toEqual([]);
});

test('a launcher installed after 19:00 does not greet its user with one', async () => {
  const user = await start();
  await user.phone.firstRun({ granted, now: '2027-03-07T20:00' });
  await user.phone.advance(2 * HOUR_MS);
  expect(noticesOf(user)).toEqual([]);
});

test('switched off it is silent, and switched on again it waits for next Sunday', async () => {
  const user = await sundayEvening();
  await user.act((launcher) => changeSetting(launcher, 'weeklySummaryEnabled', false));
  await user.phone.advance(2 * HOUR_MS);
  await user.act((launcher) => changeSetting(launcher, 'weeklySummaryEnabled', true));
  await user.phone.advance(7 * DAY_MS);
  expect(user.phone.inspect.alerts()).toEqual({ 'weekly 2027-03-14': 1 });
});
