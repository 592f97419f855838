import { range } from 'es-toolkit/math';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { openAfterPause } from '../../src/runtime/apps/launch';
import { dismissOverlay } from '../../src/runtime/screen/overlay';
import { extendSession } from '../../src/runtime/sessions/answers';
import { start } from '../support/start';

const INSTAGRAM = 'com.instagram.android';
const GMAIL = 'com.google.android.gm';
const GRANTED = ['post', 'alarms', 'accessibility'];

const reminders = (user) => user.phone.inspect.notices().map((notice) => notice.title);
const alerts = (user) => Object.values(user.phone.inspect.alerts());

async function inSession(options = {}) {
  const user = await start({ granted: GRANTED, ...options });
  await user.run('insta 10m');
  return user;
}

describe('the launch pause', () => {
  async function pausing(line = 'insta') {
    const user = await start({ granted: GRANTED });
    await user.runAll('pause insta 5', line);
    return user;
  }

  test('cannot be opened early, and zero opens nothing by itself', async () => {
    const user = await pausing();
    await user.waitSeconds(4);
    await user.act(openAfterPause);
    expect(user.overlay()).toMatchObject({ secondsLeft: 1 });
    await user.waitSeconds(3);
    expect(user.front()).toBe('launcher');
    await user.act(openAfterPause);
    expect([user.front(), user.overlay()]).toEqual([INSTAGRAM, null]);
  });

  test.each([
    ['Cancel', (user) => user.act(dismissOverlay)],
    ['Home', (user) => user.phone.home()],
    ['going to another app', (user) => user.phone.open(GMAIL)],
  ])('%s starts nothing', async (_, leave) => {
    const user = await pausing('insta 10m');
    await leave(user);
    await user.waitSeconds(5);
    await user.act(openAfterPause);
    await user.phone.advance(HOUR_MS);
    expect([user.front() === INSTAGRAM, user.overlay(), reminders(user)]).toEqual([
      false,
      null,
      [],
    ]);
  });

  test('starts the timer when the app opens, not when it was typed', async () => {
    const user = await pausing('insta 10m');
    await user.waitSeconds(5);
    await user.phone.advance(3 * MINUTE_MS);
    await user.act(openAfterPause);
    expect(user.phone.inspect.alarm().inMs).toBe(10 * MINUTE_MS);
  });
});

describe('a timed session ends on time, and alerts once', () => {
  test.each([
    ['undisturbed', async () => {}],
    ['after a kill', (phone) => phone.kill()],
    ['after a reboot', (phone) => phone.reboot({ offMs: 0 })],
    ['after a flat battery', (phone) => phone.reboot({ offMs: 0, clean: false })],
    ['with the clock moved forward', (phone) => phone.setClock('2027-03-05T12:00')],
    ['with the clock moved back', (phone) => phone.setClock('2026-03-01T09:00')],
    ['in another zone', (phone) => phone.setZone('Asia/Kolkata')],
    ['with exact alarms taken away', (phone) => phone.revoke('alarms')],
    [
      'after the keyboard and the shade',
      (phone) =>
        phone.system
          .raiseWindow('keyboard')
          .then(() => phone.system.raiseWindow('shade'))
          .then(() => phone.open(INSTAGRAM)),
    ],
  ])('%s', async (_, disturb) => {
    const user = await inSession();
    await user.phone.advance(4 * MINUTE_MS);
    await disturb(user.phone);
    await user.phone.advance(6 * MINUTE_MS - 1);
    expect(reminders(user)).toEqual([]);
    await user.phone.advance(1);
    expect([reminders(user), user.front(), user.overlay().kind]).toEqual([
      ['10m up'],
      'launcher',
      'sessionEnd',
    ]);
    await user.phone.advance(3 * HOUR_MS);
    expect([alerts(user), reminders(user), user.overlay()]).toEqual([[1], [], null]);
  });

  test('whichever port call the process dies at', async () => {
    for (const call of range(1, 200)) {
      const user = await inSession();
      await user.phone.advance(10 * MINUTE_MS - 1);
      user.phone.faults.killAtCall(call);
      await user.phone.advance(1);
      const wasKilled = user.phone.faults.clear();
      await user.phone.advance(20 * MINUTE_MS);
      expect([call, reminders(user), alerts(user)]).toEqual([call, ['10m up'], [1]]);
      if (!wasKilled) return;
    }
    throw new Error('The reminder takes more port calls than this test covers');
  });

  test('with a full disk', async () => {
    const user = await inSession({ expectFaults: true });
    await user.phone.set({ diskFull: true });
    await user.phone.advance(10 * MINUTE_MS);
    await user.phone.shade.remove(user.phone.inspect.notices()[0].id);
    await user.phone.open(GMAIL);
    expect(alerts(user)).toEqual([1]);
  });
});

describe('the overlay', () => {
  test.each([[GRANTED], [['post', 'alarms', 'usage']]])(
    'never covers another app, granted %j',
    async (granted) => {
      const user = await inSession({ granted });
      await user.phone.advance(MINUTE_MS);
      await user.phone.open(GMAIL);
      await user.phone.advance(9 * MINUTE_MS);
      expect([reminders(user), user.front()]).toEqual([['10m up'], GMAIL]);
      await user.phone.home();
      expect(user.overlay()).toMatchObject({ kind: 'sessionEnd' });
      await user.phone.home();
      expect([user.overlay(), reminders(user)]).toEqual([null, []]);
    },
  );

  test('never covers a call', async () => {
    const user = await inSession({ granted: [...GRANTED, 'listener'] });
    await user.phone.notify({
      packageName: INSTAGRAM,
      title: 'Call',
      text: '',
      category: 'call',
      ongoing: true,
    });
    await user.phone.advance(10 * MINUTE_MS);
    expect([reminders(user), user.front()]).toEqual([['10m up'], INSTAGRAM]);
  });

  test('waits for the unlock, and for each return to the app', async () => {
    const user = await inSession();
    await user.phone.screenOff();
    await user.phone.advance(20 * MINUTE_MS);
    await user.phone.unlock();
    expect(user.front()).toBe('launcher');
    await user.phone.open(INSTAGRAM);
    expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'sessionEnd']);
  });

  test('takes the last app launched to be in front when nothing says otherwise', async () => {
    const user = await inSession({ granted: ['post', 'alarms'] });
    await user.phone.kill();
    await user.phone.advance(10 * MINUTE_MS);
    expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'sessionEnd']);
  });
});

describe('"+5m"', () => {
  test('counts from the tap, returns to the app without a pause, and shows as extended', async () => {
    const user = await inSession();
    await user.runAll('pause insta 5');
    await user.phone.advance(12 * MINUTE_MS);
    const { app } = user.overlay();
    await user.act((launcher) => [extendSession(launcher, app), extendSession(launcher, app)]);
    expect([user.front(), user.overlay(), reminders(user)]).toEqual([INSTAGRAM, null, []]);
    expect(user.output().at(-1)).toBe('Instagram extended by 5m');
    expect(await user.run('status')).toContain('Instagram 5m left, extended');
    await user.phone.advance(5 * MINUTE_MS);
    expect(reminders(user)).toEqual(['15m up']);
  });

  test('on the notification is never lost in a kill: it holds, or is still there to tap', async () => {
    for (const call of range(1, 40)) {
      const user = await inSession();
      await user.phone.advance(10 * MINUTE_MS);
      user.phone.faults.killAtCall(call);
      await user.phone.shade.tapNotice('sessions', '+5m');
      user.phone.faults.clear();
      await user.phone.open(GMAIL);
      if (reminders(user).length > 0) await user.phone.shade.tapNotice('sessions', '+5m');
      await user.phone.advance(5 * MINUTE_MS);
      expect([call, reminders(user)]).toEqual([call, ['15m up']]);
    }
  });
});

test('"Close" on the notification goes home and ends the session', async () => {
  const user = await inSession({ conditions: { refusesBackgroundStarts: true } });
  await user.phone.advance(10 * MINUTE_MS);
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.shade.tapNotice('sessions', 'Close');
  expect([user.front(), user.overlay(), reminders(user)]).toEqual(['launcher', null, []]);
});

test.each([
  ['stopped', 'stop', []],
  ['replaced', 'insta 20m', ['20m up']],
])('a %s session never reminds', async (_, line, expected) => {
  const user = await inSession();
  await user.run(line);
  await user.phone.advance(30 * MINUTE_MS);
  expect([reminders(user), alerts(user).length]).toEqual([expected, expected.length]);
});

test('a reminder that went stale while the phone was off is dropped', async () => {
  const user = await inSession();
  await user.phone.reboot({ offMs: 2 * HOUR_MS });
  expect([reminders(user), user.overlay()]).toEqual([[], null]);
});

test('a wrong clock after a boot never adds to the time left', async () => {
  const user = await inSession();
  await user.phone.advance(4 * MINUTE_MS);
  await user.phone.reboot({ offMs: 0, clock: '2001-01-01T00:00' });
  expect(await user.run('status')).toContain('Instagram 6m left');
});

test('a session that could not remind says so as it starts', async () => {
  const user = await start();
  expect(await user.run('insta 10m')).toEqual(['Instagram for 10m', 'permission needed']);
  expect(user.front()).toBe(INSTAGRAM);
});

test('a reminder that was left unanswered for another app is still there at Home', async () => {
  const user = await inSession();
  await user.phone.advance(10 * MINUTE_MS);
  await user.phone.open(GMAIL);
  await user.phone.home();
  expect(user.overlay()).toMatchObject({ kind: 'sessionEnd' });
  await user.phone.home();
  expect(user.overlay()).toBeNull();
});

test('a reminder that is up does not chase the user into an unknown app', async () => {
  const user = await inSession({ granted: ['post', 'alarms'] });
  await user.phone.advance(11 * MINUTE_MS);
  await user.phone.open(GMAIL);
  await user.phone.screenOff();
  await user.phone.unlock();
  expect(user.front()).toBe(GMAIL);
  await user.phone.home();
  expect(user.overlay()).toMatchObject({ kind: 'sessionEnd' });
});
