import { MINUTE_MS } from '../../../src/domain/time/units';
import { setAllowed } from '../../../src/runtime/digest/allowed';
import {
  INSTAGRAM,
  MAPS,
  OUTLOOK,
  opens,
  REDDIT,
  sitOutCountdown,
  startPro,
  status,
} from './support';

async function startFocused() {
  const user = await startPro();
  await user.act((launcher) => setAllowed(launcher, [`0:${REDDIT}`], true));
  expect(await user.run('focus 25')).toEqual(['focus until 09:25']);
  return user;
}

test.each([
  ['an allowed app', REDDIT],
  ['an essential', MAPS],
  ['a package whose work copy is allowed', OUTLOOK],
  ['the dialler', 'com.google.android.dialer'],
  ['the clock', 'com.google.android.deskclock'],
  ["Android's Settings", 'com.android.settings'],
])('a focus spares %s', async (_, packageName) => {
  expect(await opens(await startFocused(), packageName)).toBe(true);
});

test.each(['lockScreen', 'keyboard', 'alarm', 'shade', 'volume', 'shareSheet', 'permissionDialog'])(
  'a focus lets the %s raise its window',
  async (kind) => {
    const user = await startFocused();
    await user.phone.open(MAPS);
    await user.phone.system.raiseWindow(kind);
    expect(user.front()).not.toBe('launcher');
    expect(user.overlay()).toBeNull();
  },
);

test('a focus closes the Play Store, but not its purchase sheet', async () => {
  const user = await startFocused();
  await user.phone.open(MAPS);
  const className = 'com.google.android.finsky.billing.acquire.SheetUiBuilderHostActivity';
  await user.phone.system.emit([{ kind: 'window', packageName: 'com.android.vending', className }]);
  expect(user.overlay()).toBeNull();
  expect(await opens(user, 'com.android.vending')).toBe(false);
});

test('allowing an app, installing one or starting a shorter focus loosens nothing', async () => {
  const user = await startFocused();
  await user.act((launcher) => setAllowed(launcher, [`0:${INSTAGRAM}`], true));
  await user.phone.install({ packageName: 'com.example.game', label: 'Game' });
  expect(await user.run('focus 1')).toEqual(['focus until 09:25']);
  await user.phone.advance(24 * MINUTE_MS);
  expect([await opens(user, INSTAGRAM), await opens(user, 'com.example.game')]).toEqual([
    false,
    false,
  ]);
});

test('a focus ends on time though the process dies', async () => {
  const user = await startFocused();
  await user.phone.advance(15 * MINUTE_MS);
  await user.phone.kill();
  await user.phone.advance(10 * MINUTE_MS - 1);
  expect([await opens(user, INSTAGRAM), status(user)]).toEqual([false, ['focus 1m left']]);
  await user.phone.advance(1);
  expect(await opens(user, INSTAGRAM)).toBe(true);
});

test('ending a focus takes ten seconds', async () => {
  const user = await startFocused();
  await user.run('focus off');
  await sitOutCountdown(user);
  expect(user.output().at(-1)).toBe('focus ended');
  expect(await opens(user, INSTAGRAM)).toBe(true);
});

test('without accessibility, a search or an address does not open a blocked browser', async () => {
  const user = await startPro({ granted: [] });
  await user.run('focus 25');
  for (const line of ['weather', 'example.net']) {
    await user.run(line);
    expect(user.overlay()).toMatchObject({ kind: 'block', app: '0:com.android.chrome' });
    await user.phone.home();
  }
  expect(user.phone.inspect.intents()).toEqual([]);
});
