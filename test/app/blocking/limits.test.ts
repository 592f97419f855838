import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { limitNote } from '../../../src/runtime/restrictions/limitNote';
import {
  INSTAGRAM,
  MAPS,
  noteOn,
  opens,
  REDDIT,
  sitOutCountdown,
  startPro,
  status,
  TIKTOK,
} from './support';

const left = (user) => limitNote(user.launcher, `0:${INSTAGRAM}`);

async function spend(user, packageName, minutes) {
  await user.phone.open(packageName);
  await user.phone.advance(minutes * MINUTE_MS);
}

async function startSpent(...lines) {
  const user = await startPro();
  await user.runAll(...lines);
  await spend(user, INSTAGRAM, 30);
  expect(user.front()).toBe('launcher');
  return user;
}

test('time runs out mid-use, by one alarm, counting earlier use from outside', async () => {
  const user = await startPro();
  await spend(user, INSTAGRAM, 12);
  expect(await user.run('limit insta 30m')).toEqual(['Instagram: 30m a day']);
  expect(left(user)).toBe('18m left today');

  await user.phone.open(INSTAGRAM);
  const { wakes } = user.phone.inspect.state();
  await user.phone.advance(18 * MINUTE_MS - 1);
  expect(user.phone.inspect.state()).toMatchObject({ front: INSTAGRAM, wakes });
  await user.phone.advance(1);
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
  expect([left(user), noteOn(user, 'insta'), status(user)]).toEqual([
    'nothing left today',
    'blocked, 14h 30m left',
    ['limit reached (Instagram)'],
  ]);
});

test('time stands still with the screen off, and runs on through a kill', async () => {
  const user = await startPro();
  await user.run('limit insta 30m');
  await spend(user, INSTAGRAM, 29);
  await user.phone.screenOff();
  const { wakes } = user.phone.inspect.state();
  await user.phone.advance(3 * HOUR_MS);
  expect(user.phone.inspect.state().wakes - wakes).toBeLessThanOrEqual(4);
  await user.phone.unlock();
  await user.phone.kill();
  await user.phone.advance(MINUTE_MS - 1);
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.advance(1);
  expect(user.front()).toBe('launcher');
});

test('use across midnight starts a new budget', async () => {
  const user = await startPro({ now: '2027-03-01T23:50', zone: 'America/St_Johns' });
  await user.run('limit insta 30m');
  await spend(user, INSTAGRAM, 39);
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.advance(MINUTE_MS);
  expect(user.front()).toBe('launcher');
});

test.each([
  ['a kill', (phone) => phone.kill()],
  ['a reboot', (phone) => phone.reboot({ offMs: HOUR_MS, clean: false })],
  ['a clock moved forward', (phone) => phone.setClock('2027-03-02T09:30')],
  [
    'a zone in which it is tomorrow',
    async (phone) => {
      await phone.advance(HOUR_MS);
      await phone.setZone('Pacific/Kiritimati');
    },
  ],
])('a spent limit holds through %s until the real midnight', async (_, event) => {
  const user = await startSpent('limit insta 30m');
  const midnightMs = user.phone.inspect.trueMs() + 14.5 * HOUR_MS;
  await event(user.phone);
  await user.phone.advance(midnightMs - user.phone.inspect.trueMs() - 1);
  expect(await opens(user, INSTAGRAM)).toBe(false);
  await user.phone.advance(1);
  expect([await opens(user, INSTAGRAM), left(user)]).toEqual([true, '30m left today']);
});

test('the last allowed open runs on, through the lock screen and a kill', async () => {
  const user = await startPro();
  await user.runAll('limit insta 2 opens', 'insta');
  expect(left(user)).toBe('1 open left today');
  await user.run('insta');
  await user.phone.advance(HOUR_MS);
  await user.phone.screenOff();
  await user.phone.kill();
  await user.phone.advance(HOUR_MS);
  await user.phone.unlock();
  await user.phone.apps.navigate('com.instagram.android.Story');
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.open(MAPS);
  expect(await opens(user, INSTAGRAM)).toBe(false);
});

test('without accessibility, a spent limit still stops the next launch', async () => {
  const user = await startPro({ granted: ['usage'] });
  await user.runAll('limit insta 1 open', 'limit tiktok 5m', 'insta');
  await spend(user, TIKTOK, 6);
  await user.phone.home();
  expect(status(user)).toEqual(
    expect.arrayContaining(['limit reached (Instagram)', 'limit reached (TikTok)']),
  );
  await user.run('insta');
  expect(user.front()).toBe('launcher');
});

test('a limit needs usage access, and says when it has lost it', async () => {
  const user = await startPro();
  await user.run('limit insta 30m');
  await user.phone.revoke('usage');
  expect(status(user)).toEqual(['grant usage access']);
  expect(await user.run('limit tiktok 30m')).toEqual(['grant usage access']);
  expect(await opens(user, INSTAGRAM)).toBe(true);
});

test('time and opens stand together, and changing an unspent limit is instant', async () => {
  const user = await startPro();
  await user.run('limit insta 30m');
  expect(await user.run('limit insta five opens')).toEqual(['Instagram: 30m and 5 opens a day']);
  expect(await user.run('limit insta 1h')).toEqual(['Instagram: 1h and 5 opens a day']);
  expect(await user.run('limit insta off')).toEqual(['no limit on Instagram']);
});

test.each(['limit insta 45m', 'limit insta off'])(
  'once spent, "%s" takes the countdown',
  async (line) => {
    const user = await startSpent('limit insta 30m');
    await user.run('limit insta 20m');
    expect(await user.run('unblock insta')).toEqual(['Instagram blocked until midnight']);
    expect(await opens(user, INSTAGRAM)).toBe(false);
    await user.run(line);
    await sitOutCountdown(user);
    expect(await opens(user, INSTAGRAM)).toBe(true);
  },
);

test('a group shares one budget', async () => {
  const user = await startPro();
  await user.runAll('group social insta, tiktok', 'limit social 30m');
  await spend(user, TIKTOK, 20);
  expect(await user.run('limit insta off')).toEqual([
    'no limit on Instagram, except through:',
    'social: 30m a day',
  ]);
  expect(left(user)).toBe('10m left today');
  await spend(user, INSTAGRAM, 10);
  expect([user.front(), await opens(user, TIKTOK)]).toEqual(['launcher', false]);
});

test('editing or removing a group frees nothing from its spent limit', async () => {
  const user = await startSpent('group social insta, tiktok', 'limit social 30m');
  await user.run('group social reddit');
  expect([await opens(user, INSTAGRAM), await opens(user, REDDIT)]).toEqual([false, false]);
  await user.run('ungroup social');
  expect([await opens(user, INSTAGRAM), await opens(user, REDDIT)]).toEqual([false, false]);
  expect(await user.run('limit')).toEqual(['Reddit: 30m a day']);
});

test('a new limit does not inherit what a deleted one had spent', async () => {
  const user = await startSpent('group social insta', 'limit social 30m');
  await user.run('group social tiktok');
  await user.phone.uninstall(TIKTOK);
  await user.run('limit reddit 5m');
  await spend(user, REDDIT, 5);
  expect([user.front(), await opens(user, INSTAGRAM)]).toEqual(['launcher', false]);
});

test('an app that has left a spent limit is freed by "limit off", and one still in it is not', async () => {
  const user = await startPro();
  await user.runAll('group social insta, tiktok', 'limit social 1 open', 'insta');
  await user.runAll('group social tiktok', 'limit tiktok off');
  expect(user.overlay()).toBeNull();
  await user.run('limit insta off');
  await sitOutCountdown(user);
  expect([await opens(user, INSTAGRAM), await opens(user, TIKTOK)]).toEqual([true, false]);
});

// Going back a day meets the first 20 minutes again tomorrow, under their own date.
test.each([
  ['2027-03-02T09:20', 30],
  ['2027-02-28T09:20', 10],
])('setting the clock to %s does not refill a limit', async (time, minutesTomorrow) => {
  const user = await startPro();
  await user.runAll('limit insta 30m', 'insta');
  await user.phone.advance(20 * MINUTE_MS);
  await user.phone.home();
  await user.phone.setClock(time);
  await user.phone.reboot();
  await user.phone.open(INSTAGRAM);
  await user.phone.advance(10 * MINUTE_MS - 1);
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.advance(1);
  expect(user.front()).toBe('launcher');
  await user.phone.advance(15 * HOUR_MS);
  await user.phone.open(INSTAGRAM);
  await user.phone.advance(minutesTomorrow * MINUTE_MS - 1);
  expect(user.front()).toBe(INSTAGRAM);
});
