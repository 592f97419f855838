import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { changeChoices } from '../../../src/runtime/apps/choices';
import { openHeld } from '../../../src/runtime/digest/answers';
import { heldItems } from '../../../src/runtime/digest/items';
import { INSTAGRAM, MAPS, opens, startPro, status } from './support';

const windowOf = (packageName) => ({ kind: 'window', packageName, className: null });

async function startBlocked(options) {
  const user = await startPro(options);
  await user.run('block insta 2h');
  return user;
}

test('going straight back to a blocked app is blocked every time', async () => {
  const user = await startBlocked();
  for (const waitMs of [0, 0, 200, 200, 1000]) {
    await user.phone.advance(waitMs);
    await user.phone.open(INSTAGRAM);
    expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
  }
});

test('of 500 queued windows and then an allowed app, only the last counts', async () => {
  const user = await startBlocked();
  await user.phone.system.holdSignals();
  await user.phone.system.emit(Array(500).fill(windowOf(INSTAGRAM)));
  await user.phone.open(MAPS);
  await user.phone.system.releaseSignals();
  expect([user.front(), user.overlay()]).toEqual([MAPS, null]);
});

test('a keyboard raised over a blocked app does not hide it', async () => {
  const user = await startBlocked();
  await user.phone.system.holdSignals();
  await user.phone.open(INSTAGRAM);
  await user.phone.system.raiseWindow('keyboard');
  await user.phone.system.releaseSignals();
  expect(user.front()).toBe('launcher');
});

test('in a session, the keyboard and the shade bring no new pause, open or deadline', async () => {
  const user = await startPro();
  await user.runAll('limit insta 1 open', 'insta 10m');
  await user.act((launcher) => changeChoices(launcher, [`0:${INSTAGRAM}`], { pauseSeconds: 5 }));
  await user.phone.advance(4 * MINUTE_MS);
  await user.phone.system.raiseWindow('keyboard');
  await user.phone.system.raiseWindow('shade');
  await user.phone.system.emit([windowOf(INSTAGRAM)]);
  expect([user.front(), user.overlay(), status(user)]).toEqual([
    INSTAGRAM,
    null,
    ['Instagram 6m left'],
  ]);
});

test('a blocked app that opens after a reboot, before the launcher has shown, is blocked', async () => {
  const user = await startBlocked();
  await user.phone.reboot({ offMs: MINUTE_MS, locked: true });
  await user.phone.open(INSTAGRAM);
  await user.phone.unlock();
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
});

test('a window wakes a dead launcher, which blocks though it cannot list apps or read usage', async () => {
  const user = await startBlocked({ expectFaults: true });
  await user.phone.open(MAPS);
  await user.phone.kill();
  user.phone.faults.failCalls(['usage.events', 'apps.list']);
  expect(await opens(user, INSTAGRAM)).toBe(false);
});

test('a restart inside a restricted app finds it in the usage log', async () => {
  const user = await startPro();
  await user.runAll('schedule insta 09:30-10:00', 'insta');
  await user.phone.advance(MINUTE_MS);
  await user.phone.kill();
  await user.phone.advance(29 * MINUTE_MS);
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
});

test('a schedule that starts behind the lock screen lands on unlock', async () => {
  const user = await startPro();
  await user.runAll('schedule insta 09:30-12:00', 'insta');
  await user.phone.screenOff();
  await user.phone.advance(HOUR_MS);
  await user.phone.unlock();
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
});

test('when Android refuses the start, Home is pressed and the block screen stays', async () => {
  const user = await startBlocked({ conditions: { refusesBackgroundStarts: true } });
  await user.phone.open(INSTAGRAM);
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
});

test('a block screen that never showed does not turn up later', async () => {
  const user = await startBlocked({ conditions: { refusesBackgroundStarts: true } });
  await user.phone.revoke('home');
  expect(await opens(user, INSTAGRAM)).toBe(false);
  await user.phone.advance(HOUR_MS);
  await user.phone.open('launcher');
  expect(user.overlay()).toBeNull();
});

test('the block screen goes once an allowed app is in front', async () => {
  const user = await startBlocked();
  await user.phone.open(INSTAGRAM);
  await user.phone.open(MAPS);
  expect(user.overlay()).toBeNull();
});

test('a blocked app stays for as long as its call does', async () => {
  const user = await startBlocked();
  const call = { packageName: INSTAGRAM, title: 'Ann', text: '', category: 'call', ongoing: true };
  const key = await user.phone.notify(call);
  expect(await opens(user, INSTAGRAM)).toBe(true);
  await user.run('insta');
  expect(user.front()).toBe(INSTAGRAM);
  await user.phone.shade.remove(key);
  expect(user.front()).toBe('launcher');
});

test('a renamed activity is still blocked', async () => {
  const user = await startBlocked();
  await user.phone.apps.swapActivity(INSTAGRAM, 'com.instagram.android.Festive');
  await user.run('insta');
  expect(user.overlay().kind).toBe('block');
});

test('the prompt says when the service is on but dead', async () => {
  const user = await startBlocked();
  await user.phone.system.disconnect('accessibility');
  expect(status(user)).toContain('accessibility is not connected (turn it off and on)');
});

test('with a full disk, blocking goes on and a change is refused', async () => {
  const user = await startBlocked({ expectFaults: true });
  await user.run('limit maps 5m');
  await user.phone.set({ diskFull: true });
  expect(await user.run('block reddit 1h')).toEqual(['not saved: storage is full or failing']);
  expect(await opens(user, INSTAGRAM)).toBe(false);
  await user.phone.open(MAPS);
  await user.phone.advance(5 * MINUTE_MS);
  expect(user.front()).toBe('launcher');
  await user.phone.advance(2 * HOUR_MS);
  expect([await opens(user, INSTAGRAM), await opens(user, MAPS)]).toEqual([true, false]);
});

test("a blocked app's shortcut is blocked too", async () => {
  const user = await startPro({ granted: [] });
  await user.runAll('block maps 1h', 'maps home');
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
});

test('wherever the process dies while blocking, the app does not stay', async () => {
  const user = await startBlocked({ apps: [{ packageName: INSTAGRAM, label: 'Instagram' }] });
  // The request to come forward is among the first few dozen port calls.
  for (let call = 1; call <= 40; call += 1) {
    user.phone.faults.killAtCall(call);
    await user.phone.open(INSTAGRAM);
    expect(user.phone.faults.clear()).toBe(true);
    await user.phone.system.raiseWindow('keyboard');
    expect([call, user.front()]).toEqual([call, 'launcher']);
  }
});

test("a blocked app's held notification does not open it, and is kept", async () => {
  const user = await startBlocked({ granted: ['listener', 'post'] });
  await user.run('digest add 18:00');
  await user.phone.notify({ packageName: INSTAGRAM, title: 'Ann', text: 'liked your photo' });
  await user.act((launcher) => openHeld(launcher, heldItems(launcher)[0]));
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
  expect(heldItems(user.launcher)).toHaveLength(1);
});
