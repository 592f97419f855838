import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { start } from '../../support/start';
import { checks, openPaywall, proState, takeToast } from './support';

const GRACE_MS = 7 * DAY_MS;
const INSTAGRAM = 'com.instagram.android';

async function startOffline(offline = 'rejects') {
  const user = await start({ pro: true, store: { offline } });
  await user.phone.set({ airplaneMode: true });
  return user;
}

test('the launcher starts and opens apps while the store hangs', async () => {
  const user = await start({ pro: true, store: { connection: 'hanging' } });
  await user.run('instagram');
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.store.set({ connection: 'reachable' });
  expect(proState(user)).toBe('active');

  await user.phone.store.set({ connection: 'hanging' });
  await user.phone.reboot();
  expect((await user.run('focus 25'))[0]).toMatch(/^focus until/);
});

test('the store is asked daily for Pro, and only at start without it', async () => {
  const [paying, free] = [await start({ pro: true }), await start()];
  for (const user of [paying, free]) await user.phone.advance(10 * DAY_MS);
  expect([checks(paying), checks(free)]).toEqual([11, 1]);
  expect(proState(paying)).toBe('active');
  expect(paying.phone.inspect.state().wakes).toBe(free.phone.inspect.state().wakes);
});

describe('the grace', () => {
  test.each(['rejects', 'cache', 'empty'])(
    'lasts exactly seven days offline, where a query gives: %s',
    async (offline) => {
      const user = await startOffline(offline);
      await user.phone.advance(GRACE_MS - 1);
      expect([proState(user), takeToast(user)]).toEqual(['active', null]);
      await openPaywall(user);
      expect([proState(user), takeToast(user)]).toEqual(['active', 'store unreachable']);
      await user.phone.advance(1);
      expect(await user.run('focus 25')).toEqual(['Pro feature']);
    },
  );

  test('counts from the last answer while the store is unreachable', async () => {
    const user = await start({ pro: true });
    await user.phone.advance(2 * DAY_MS);
    await user.phone.store.set({ connection: 'unreachable' });
    await user.phone.kill();
    await user.phone.advance(GRACE_MS - 1);
    expect(proState(user)).toBe('active');
    await user.phone.advance(1);
    expect(proState(user)).toBe('unconfirmed');
  });

  test.each(['2020-01-01T00:00', '2035-01-01T00:00'])(
    'is neither stretched nor cut by a clock set to %s and a reboot',
    async (time) => {
      const user = await startOffline();
      await user.phone.advance(3 * DAY_MS);
      await user.phone.setClock(time);
      await user.phone.reboot({ offMs: DAY_MS });
      await user.phone.advance(3 * DAY_MS - 5 * MINUTE_MS);
      expect(proState(user)).toBe('active');
      await user.phone.advance(5 * MINUTE_MS);
      expect(proState(user)).toBe('unconfirmed');
    },
  );

  test.each([
    ['within the hour', (phone) => phone.advance(HOUR_MS)],
    ['on returning to the launcher', (phone) => phone.open(INSTAGRAM).then(() => phone.home())],
  ])('once spent, is renewed %s when the phone is online again', async (_, wait) => {
    const user = await startOffline();
    await user.phone.reboot({ offMs: 8 * DAY_MS });
    expect(proState(user)).toBe('unconfirmed');
    await user.phone.set({ airplaneMode: false });
    await wait(user.phone);
    expect(proState(user)).toBe('active');
  });
});

test('a suspended subscription unlocks nothing until it is resumed', async () => {
  const user = await start({ pro: true });
  await user.phone.store.setPurchase('suspended');
  await user.phone.advance(DAY_MS);
  expect(await user.run('focus 25')).toEqual(['Pro feature']);
  await user.phone.store.setPurchase('purchased');
  await user.phone.advance(DAY_MS);
  expect(proState(user)).toBe('active');
});

test('after a lapse a block finishes, and a schedule sleeps until Pro is back', async () => {
  const user = await start({ pro: true, granted: ['accessibility', 'alarms'] });
  const isBlocked = async (app) => {
    await user.phone.home();
    await user.run(app);
    return user.overlay()?.kind === 'block';
  };
  await user.runAll('block instagram 2d', 'schedule whatsapp 12-14');
  await user.phone.store.lapse();

  await user.phone.advance(DAY_MS + 4 * HOUR_MS);
  expect(proState(user)).toBe('none');
  expect([await isBlocked('instagram'), await isBlocked('whatsapp')]).toEqual([true, false]);

  await user.phone.advance(DAY_MS);
  await user.phone.store.setPurchase('purchased');
  await openPaywall(user);
  expect([await isBlocked('instagram'), await isBlocked('whatsapp')]).toEqual([false, true]);
});
