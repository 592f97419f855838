import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { isInFront } from '../../src/runtime/screen/front';
import { eraseUsage, importUsage, savedLedger } from '../../src/runtime/usage/ledger';
import { ensureFreshUsage } from '../../src/runtime/usage/read';
import { usageToday } from '../../src/runtime/usage/today';
import { spend } from '../support/screenTime';
import { start } from '../support/start';

const INSTAGRAM = 'com.instagram.android';
const granted = ['usage', 'post', 'alarms'];

const todayLine = async (user) => (await user.run('stats insta'))[1];
const soFar = ({ launcher, phone }) =>
  usageToday(launcher, [`${phone.inspect.profileId('personal')}:${INSTAGRAM}`]);

test.each([
  ['a kill', (phone) => phone.kill()],
  ['a reboot', (phone) => phone.reboot({ offMs: 2 * HOUR_MS })],
  ['a force-stop', (phone) => phone.system.forceStop()],
  ['a clock moved forward', (phone) => phone.setClock('2027-03-01T20:00')],
  ['a clock moved back', (phone) => phone.setClock('2027-03-01T02:00')],
  ['a change of zone', (phone) => phone.setZone('Asia/Tokyo')],
])('%s in mid-use neither loses nor doubles a minute', async (_, disturb) => {
  const user = await start({ granted });
  await spend(user, INSTAGRAM, 5);
  await user.phone.open(INSTAGRAM);
  await user.phone.advance(7 * MINUTE_MS);
  await disturb(user.phone);
  await user.phone.home();
  await user.phone.advance(2 * HOUR_MS);
  expect(await todayLine(user)).toBe('today 12 min, 2 opens');
});

test('use under a clock set a day ahead comes back with it, and the next day starts at zero', async () => {
  const user = await start({ granted });
  await spend(user, INSTAGRAM, 5);
  await user.phone.setClock('2027-03-02T09:05');
  await spend(user, INSTAGRAM, 70);
  await user.phone.advance(2 * HOUR_MS);
  await user.phone.setClock('2027-03-01T12:15');
  expect(await todayLine(user)).toBe('today 1 h 15 min, 2 opens');
  await user.phone.advance(DAY_MS);
  expect(await todayLine(user)).toBe('today 0 min, 0 opens');
});

test('use while access was withdrawn is counted once it is back', async () => {
  const user = await start({ granted });
  await spend(user, INSTAGRAM, 5);
  await user.phone.revoke('usage');
  await spend(user, INSTAGRAM, 7);
  await user.phone.advance(2 * HOUR_MS);
  expect(soFar(user)).toBeNull();
  await user.phone.grant('usage');
  expect(await todayLine(user)).toBe('today 12 min, 2 opens');
});

test('on a full disk the figures are right, and are not counted again afterwards', async () => {
  const user = await start({ granted, expectFaults: true });
  await user.phone.set({ diskFull: true });
  await spend(user, INSTAGRAM, 12);
  await user.phone.advance(MINUTE_MS);
  expect(await todayLine(user)).toBe('today 12 min, 1 open');
  await user.phone.set({ diskFull: false });
  await user.phone.advance(HOUR_MS);
  await user.phone.kill();
  expect(await todayLine(user)).toBe('today 12 min, 1 open');
});

test('the hourly read saves days that the log has since dropped', async () => {
  const user = await start({ granted });
  await user.phone.open(INSTAGRAM);
  await user.phone.advance(12 * MINUTE_MS);
  await user.phone.screenOff();
  await user.phone.advance(12 * DAY_MS);
  expect(user.launcher.store.tables.usageDays.get('2027-03-01').totalMs).toBe(12 * MINUTE_MS);
});

test('erased screen time stays erased, and imported days are not added to the log’s', async () => {
  const user = await start({ granted });
  const change = (action) => user.act(({ store }) => store.commit(() => action(user.launcher)));
  await spend(user, INSTAGRAM, 12);
  await user.phone.advance(HOUR_MS);
  const { days } = savedLedger(user.launcher);
  await change(eraseUsage);
  expect(await todayLine(user)).toBe('today 0 min, 0 opens');
  await change((launcher) => importUsage(launcher, days));
  expect(await todayLine(user)).toBe('today 12 min, 1 open');
});

test('an app opened in the instant of an erasure is counted', async () => {
  const user = await start({ granted });
  await user.act((launcher) => launcher.store.commit(() => eraseUsage(launcher)));
  await spend(user, INSTAGRAM, 12);
  expect(await todayLine(user)).toBe('today 12 min, 1 open');
});

describe('use so far today', () => {
  async function inInstagram(permissions) {
    const user = await start({ granted: permissions });
    await user.phone.open(INSTAGRAM);
    await user.act(ensureFreshUsage);
    await user.phone.advance(12 * MINUTE_MS);
    return user;
  }

  test('runs on with the app in front, without another read', async () => {
    const user = await inInstagram([...granted, 'accessibility']);
    expect(soFar(user)).toEqual({ foregroundMs: 12 * MINUTE_MS, opens: 1 });
  });

  test.each([
    ['the screen goes off', [...granted, 'accessibility'], (phone) => phone.screenOff()],
    ['another app opens unseen', granted, (phone) => phone.open('com.whatsapp')],
  ])('never runs on after %s', async (_, permissions, leave) => {
    const user = await inInstagram(permissions);
    await leave(user.phone);
    await user.phone.advance(20 * MINUTE_MS);
    expect(soFar(user).foregroundMs).toBeLessThanOrEqual(12 * MINUTE_MS);
    expect(await user.act(ensureFreshUsage)).toBe(false);
    expect(await user.act(ensureFreshUsage)).toBe(true);
    expect(soFar(user).foregroundMs).toBe(12 * MINUTE_MS);
  });
});

describe('the app in front', () => {
  test('is recovered after a restart inside it', async () => {
    const user = await start({ granted: [...granted, 'accessibility'] });
    await user.phone.open(INSTAGRAM);
    await user.phone.screenOff();
    await user.phone.kill();
    await user.phone.advance(HOUR_MS);
    expect(isInFront(user.launcher, INSTAGRAM)).toBe(true);
  });

  test('is recovered when the service comes back', async () => {
    const user = await start({ granted: [...granted, 'accessibility'] });
    await user.run('whatsapp');
    await user.phone.system.disconnect('accessibility');
    await user.phone.open(INSTAGRAM);
    await user.phone.system.connect('accessibility');
    expect(isInFront(user.launcher, INSTAGRAM)).toBe(true);
  });

  test.each([
    ['com.whatsapp', 'personal'],
    ['com.microsoft.office.outlook', 'work'],
  ])('is not covered by another app’s session end: %s, %s', async (packageName, profile) => {
    const user = await start({ granted });
    await user.run('insta 10m');
    await user.phone.open(packageName, profile);
    await user.phone.advance(10 * MINUTE_MS);
    expect(user.front()).toBe(packageName);
  });
});

test.each([0, 30])(
  'use that ended %i minutes before the date was moved keeps its day',
  async (minutes) => {
    const user = await start({ granted });
    await spend(user, INSTAGRAM, 120);
    await user.phone.advance(minutes * MINUTE_MS);
    await user.phone.setClock('2027-03-02T07:58');
    await spend(user, INSTAGRAM, 7);
    expect(await todayLine(user)).toBe('today 7 min, 1 open');
    expect(user.output()).toContainEqual(expect.stringMatching(/^mon .* 2 h$/));
  },
);
