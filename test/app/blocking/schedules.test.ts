import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import {
  INSTAGRAM,
  noteOn,
  opens,
  REDDIT,
  sitOutCountdown,
  startPro,
  status,
  TIKTOK,
} from './support';

test.each([
  ['schedule insta 22-7', 'Instagram blocked 22:00-07:00 daily'],
  ['Schedule insta, tiktok 9 - 5pm mon-fri', 'Instagram, TikTok blocked 09:00-17:00 weekdays'],
  ['schedule youtube music 6:30 PM to 7 AM sat, sun', 'YouTube Music blocked 18:30-07:00 weekends'],
  ['schedule insta weekdays 9-17', 'Instagram blocked 09:00-17:00 weekdays'],
  ['schedule 1password 18.00–24.00 wed', '1Password blocked 18:00-00:00 wed'],
])('reads "%s"', async (line, reply) => {
  expect(await (await startPro()).run(line)).toEqual([reply]);
});

test('a window closes an app in use on the minute, and opens it on the minute', async () => {
  const user = await startPro({ now: '2027-03-01T21:50', zone: 'Asia/Kolkata' });
  await user.runAll('schedule insta 22:00-07:00 mon', 'insta');
  await user.phone.advance(10 * MINUTE_MS - 1);
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.advance(1);
  expect([user.front(), status(user)]).toEqual(['launcher', ['schedule 9h left (Instagram)']]);
  await user.phone.advance(9 * HOUR_MS);
  expect(await opens(user, INSTAGRAM)).toBe(true);
  await user.phone.advance(DAY_MS);
  expect(user.front()).toBe(INSTAGRAM);
});

test('schedules follow the clock and the zone', async () => {
  const user = await startPro();
  await user.runAll('schedule insta 17-19', 'insta');
  await user.phone.setZone('Asia/Tokyo');
  expect(user.front()).toBe('launcher');
  await user.phone.setClock('2027-03-01T16:00');
  expect(await opens(user, INSTAGRAM)).toBe(true);
});

test('the wait that is shown runs through adjoining rules', async () => {
  const user = await startPro();
  await user.runAll('block insta 2h', 'schedule insta 10-18');
  expect(noteOn(user, 'insta')).toBe('blocked, 9h left');
  await user.run('schedule insta 18-10');
  expect(noteOn(user, 'insta')).toBe('blocked, at all hours');
});

test('removing a schedule is instant, except during its window', async () => {
  const user = await startPro();
  await user.runAll('schedule tiktok 22-7', 'schedule insta 8-10', 'schedule insta 8-10');
  expect(await user.run('schedule remove 1')).toEqual(['removed the schedule for TikTok']);
  expect(await user.run('schedule')).toEqual(['1. Instagram 08:00-10:00 daily, running']);
  await user.run('schedule remove 1');
  await sitOutCountdown(user);
  expect(await user.run('schedule')).toEqual(['no schedules']);
  expect(await opens(user, INSTAGRAM)).toBe(true);
});

test('unblock ends one window for one app', async () => {
  const user = await startPro();
  await user.runAll('schedule insta, tiktok 8-10', 'unblock insta');
  await sitOutCountdown(user);
  await user.phone.kill();
  expect([await opens(user, INSTAGRAM), await opens(user, TIKTOK)]).toEqual([true, false]);
  await user.phone.advance(DAY_MS);
  expect(await opens(user, INSTAGRAM)).toBe(false);
});

test('an app that joins a group is closed at once, and one that leaves waits for the window', async () => {
  const user = await startPro();
  await user.runAll('group social insta, tiktok', 'schedule social 8-10');
  await user.run('group social tiktok, reddit');
  expect([await opens(user, INSTAGRAM), await opens(user, REDDIT)]).toEqual([false, false]);
  await user.phone.advance(DAY_MS);
  expect([await opens(user, INSTAGRAM), await opens(user, REDDIT)]).toEqual([true, false]);
});

test('a schedule outlives its group', async () => {
  const user = await startPro();
  await user.runAll('group social insta, tiktok', 'schedule social 8-10', 'ungroup social');
  await user.run('group social reddit');
  expect(await user.run('schedule')).toEqual(['1. Instagram, TikTok 08:00-10:00 daily, running']);
  expect([await opens(user, INSTAGRAM), await opens(user, REDDIT)]).toEqual([false, true]);
});

test('when Pro lapses, what is running finishes, and rules sleep until it is back', async () => {
  const user = await startPro();
  await user.runAll('schedule insta 8-12', 'block tiktok 2d', 'limit reddit 1m');
  await user.phone.store.lapse();
  await user.phone.reboot();
  expect(await user.run('focus 25')).toEqual(['Pro feature']);
  expect(await opens(user, INSTAGRAM)).toBe(false);

  await user.phone.advance(DAY_MS);
  expect([await opens(user, INSTAGRAM), await opens(user, TIKTOK)]).toEqual([true, false]);
  await user.phone.open(REDDIT);
  await user.phone.advance(5 * MINUTE_MS);
  expect(user.front()).toBe(REDDIT);
  expect(status(user)).toContain('schedules and limits are asleep (see Pro)');

  await user.phone.store.setPurchase('purchased', { acknowledged: true });
  await user.phone.reboot();
  expect([await opens(user, INSTAGRAM), await opens(user, REDDIT)]).toEqual([false, false]);
});
