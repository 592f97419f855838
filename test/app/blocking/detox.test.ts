import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import { confirmCountdown } from '../../../src/runtime/screen/overlay';
import { takeScreenRequests } from '../../../src/runtime/screen/requests';
import { INSTAGRAM, noteOn, OUTLOOK, opens, startPro, TIKTOK } from './support';

test('a detox names its apps and its end, and waits for yes', async () => {
  const user = await startPro();
  await user.run('detox add insta, tiktok');
  expect(await user.run('detox 30d')).toEqual([
    'close Instagram, TikTok until wed 31 mar 09:00?',
    'a detox cannot be ended early',
    'yes',
    'no',
  ]);
  await user.run('no');
  expect(await opens(user, TIKTOK)).toBe(true);
  await user.run('detox 30d');
  expect(await user.tap('yes')).toEqual(['detox 30 days left']);
  expect(noteOn(user, 'insta')).toBe('blocked, 30 days left');
  expect(await user.run('detox off')).toEqual(['a detox cannot be ended early']);
  expect(await user.run('unblock insta')).toEqual(['Instagram blocked until wed 31 mar 09:00']);
  expect(user.overlay()).toBeNull();
});

test('with no apps chosen, a detox offers the picker', async () => {
  const user = await startPro();
  await user.run('detox 7d');
  await user.tap('no detox apps chosen');
  expect(takeScreenRequests(user.launcher)).toContainEqual({ kind: 'show', screen: 'DetoxApps' });
});

/** Types each line, and goes through with any countdown that it brings. */
const typing =
  (...lines) =>
  async (user) => {
    for (const line of lines) {
      await user.run(line);
      await user.waitSeconds(10);
      await user.act(confirmCountdown);
    }
  };

test.each([
  ['asking', typing('detox off', 'unblock insta', 'focus off', 'stop', 'limit insta off')],
  ['editing its list', typing('detox remove insta')],
  ['editing a group', typing('group feeds tiktok', 'ungroup feeds')],
  ['a shorter detox', typing('detox 1d', 'yes')],
  ['blocking and unblocking', typing('block insta 1h', 'unblock insta')],
  ['adding and removing a schedule', typing('schedule insta 8-10', 'schedule remove 1')],
  ['allowing or hiding the app', typing('allow insta', 'hide insta')],
  ['moving the clock forward', ({ phone }) => phone.setClock('2028-01-01T00:00')],
  ['moving the clock back', ({ phone }) => phone.setClock('2026-01-01T00:00')],
  ['changing the zone', ({ phone }) => phone.setZone('Pacific/Kiritimati')],
  ['killing the launcher', ({ phone }) => phone.kill()],
  ['a flat battery', ({ phone }) => phone.reboot({ offMs: HOUR_MS, clean: false })],
  [
    'a boot with the clock in the past',
    ({ phone }) => phone.reboot({ offMs: 0, clock: '2020-01-01T00:00' }),
  ],
  [
    'moving the clock and then rebooting',
    async ({ phone }) => {
      await phone.setClock('2028-01-01T00:00');
      await phone.reboot({ clean: false });
    },
  ],
  [
    'reinstalling the app',
    async ({ phone }) => {
      await phone.uninstall(INSTAGRAM);
      await phone.install({ packageName: INSTAGRAM, label: 'Instagram' });
    },
  ],
  [
    'a lapsed payment',
    async (user) => {
      await user.phone.store.lapse();
      await user.phone.advance(DAY_MS + HOUR_MS);
      expect(await user.run('focus 25')).toEqual(['Pro feature']);
    },
  ],
])('a detox keeps its length despite %s', async (_, attempt) => {
  const user = await startPro();
  await user.runAll('group feeds insta', 'detox add feeds', 'detox 3d', 'yes');
  const endMs = user.phone.inspect.trueMs() + 3 * DAY_MS;
  await attempt(user);
  expect(await opens(user, INSTAGRAM)).toBe(false);
  await user.phone.advance(endMs - user.phone.inspect.trueMs() - 1);
  expect(await opens(user, INSTAGRAM)).toBe(false);
  await user.phone.advance(1);
  expect(await opens(user, INSTAGRAM)).toBe(true);
});

test('a detox closes a copy installed later, and spares one that was there', async () => {
  const user = await startPro();
  await user.runAll('detox add outlook', 'detox 2d', 'yes');
  await user.phone.install({ packageName: OUTLOOK, label: 'Outlook', profile: 'private' });
  expect(noteOn(user, 'outlook [p]')).toBe('blocked, 2 days left');
  await user.runAll('detox 3d', 'yes');
  await user.phone.reboot();
  expect(noteOn(user, 'outlook [p]')).toBe('blocked, 3 days left');
  await user.run('outlook [w]');
  expect(user.front()).toBe(OUTLOOK);
});
