import { MINUTE_MS } from '../../src/domain/time/units';
import { digestTimes } from '../../src/runtime/digest/times';
import { spend } from '../support/screenTime';
import { start } from '../support/start';
import { INSTAGRAM, opens, sitOutCountdown, startPro, status } from './blocking/support';
import { chat, held, startHolding } from './digest/support';

const NOT_SAVED = 'not saved: storage is full or failing';

const reminders = ({ phone }) => phone.inspect.notices().map(({ title }) => title);

describe('a failed save is undone whole', () => {
  test('in a value that holds a list', async () => {
    const user = await startPro({ expectFaults: true });
    await user.run('digest add 18:00');
    await user.phone.set({ diskFull: true });
    expect(await user.run('digest add 13:00')).toEqual([NOT_SAVED]);
    expect(digestTimes(user.launcher)).toEqual([{ minuteOfDay: 18 * 60, enabled: true }]);
  });

  test('in a row that holds a list', async () => {
    const user = await startPro({ expectFaults: true });
    await user.run('block instagram 2h');
    await user.phone.set({ diskFull: true });
    await user.run('unblock instagram');
    await sitOutCountdown(user);
    expect(user.output().at(-1)).toBe(NOT_SAVED);
    expect(await opens(user, INSTAGRAM)).toBe(false);
  });

  test('in a reset', async () => {
    const user = await startPro({ expectFaults: true });
    await user.runAll('block instagram 2h', 'reset');
    user.phone.faults.failWrite(2);
    expect(await user.run('reset')).toEqual([NOT_SAVED]);
    expect(status(user)).toEqual(['block 2h left (Instagram)']);
  });
});

test('a session that reached the disk reminds on time, wherever the launcher is killed', async () => {
  const user = await start({ granted: ['post', 'alarms'], expectFaults: true });
  const { phone } = user;
  const before = phone.inspect.snapshot();
  for (let call = 1, wasKilled = true; wasKilled; call += 1) {
    await phone.restore(before);
    phone.faults.killAtCall(call);
    await user.run('instagram 5m');
    wasKilled = phone.faults.clear();
    const isStored = Buffer.from(phone.inspect.databaseBytes()).includes('"running"');
    await phone.advance(5 * MINUTE_MS);
    expect(reminders(user)).toEqual(isStored ? ['5m up'] : []);
  }
  expect(reminders(user)).toEqual(['5m up']);
});

test('a session or an extension that cannot be saved says so, and still reminds', async () => {
  const user = await start({ granted: ['post', 'alarms'], expectFaults: true });
  await user.phone.set({ diskFull: true });
  expect(await user.run('instagram 5m')).toEqual(['Instagram for 5m', NOT_SAVED]);
  await user.phone.advance(5 * MINUTE_MS);
  await user.phone.shade.tapNotice('5m up', '+5m');
  expect(user.output().slice(-2)).toEqual(['Instagram extended by 5m', NOT_SAVED]);
});

test('a service that comes back covers no call for a blocked app that was in front before', async () => {
  const user = await startPro();
  const { phone } = user;
  await user.run('block instagram 5h');
  await phone.system.disconnect('accessibility');
  await phone.open(INSTAGRAM);
  await phone.advance(70 * MINUTE_MS);
  await phone.shade.ringCall('Ann');
  await phone.system.connect('accessibility');
  expect(user.front()).toBe('com.google.android.dialer');
});

test('past 500, what a kill left in the shade goes before what came later', async () => {
  const user = await startHolding();
  user.phone.faults.killAtCall(1);
  await user.phone.notify(chat('older'));
  await user.phone.shade.notifyAll(Array.from({ length: 500 }, () => chat('newer')));
  expect(held(user)).toEqual(Array(500).fill(['newer']));
});

test('a reminder still comes after exact alarms are taken away, which ends the process', async () => {
  const user = await start({ granted: ['post', 'alarms'] });
  await user.run('instagram 3m');
  await user.phone.revoke('alarms');
  await user.phone.advance(8 * MINUTE_MS);
  expect(reminders(user)).toEqual(['3m up']);
});

test('Home behind the lock screen does not hide a blocked app that is opened next', async () => {
  const user = await startPro();
  const { phone } = user;
  await user.run('block instagram 5h');
  await phone.system.disconnect('accessibility');
  await phone.reboot({ locked: true });
  await phone.open(INSTAGRAM);
  await phone.unlock();
  await phone.system.connect('accessibility');
  expect(user.front()).toBe('launcher');
});

test('an import does not count again the visit that ended just before its export', async () => {
  const user = await start({ granted: ['usage'] });
  const { phone } = user;
  await spend(user, INSTAGRAM, 20);
  await user.run('export');
  await phone.set({ fileToPick: phone.inspect.savedFiles()[0] });
  await user.runAll('import', 'yes');
  expect(await user.run('stats instagram')).toContain('today 20 min, 1 open');
  await phone.advance(MINUTE_MS);
  expect(await user.run('stats instagram')).toContain('today 20 min, 1 open');
});

test('on a full disk, use after the clock is moved goes to the new date', async () => {
  const user = await start({ granted: ['usage'], expectFaults: true });
  const { phone } = user;
  await phone.advance(70 * MINUTE_MS);
  await phone.set({ diskFull: true });
  await phone.setClock('2027-02-27T09:00');
  await spend(user, INSTAGRAM, 20);
  expect(await user.run('stats instagram')).toContain('today 20 min, 1 open');
});

test('after a restart, the usage log does not overrule the window of a work app', async () => {
  const user = await startPro({ conditions: { refusesBackgroundStarts: true } });
  await user.run('block slack 1h');
  await user.phone.open(INSTAGRAM);
  await user.phone.kill();
  expect(await opens(user, 'com.Slack')).toBe(false);
});
