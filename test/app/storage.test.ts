import initSqlJs from 'sql.js';
import { pinsOf } from '../../src/runtime/apps/pins';
import { needsOnboarding } from '../../src/runtime/onboarding';
import { settingOf } from '../../src/runtime/settings';
import { start } from '../support/start';

const pins = (user) => pinsOf(user.launcher).map((entry) => entry.title);

async function openCopy(user) {
  return new (await initSqlJs()).Database(user.phone.inspect.databaseBytes());
}

async function restartAfter(user, sql: string) {
  const copy = await openCopy(user);
  user.phone.faults.replaceDatabase(copy.run(sql).export());
  await user.phone.home();
}

test('a change that cannot be saved is reported and undone, whichever write fails', async () => {
  const user = await start({ expectFaults: true });
  await user.run('pin maps');
  for (const write of [1, 2]) {
    user.phone.faults.failWrite(write);
    expect(await user.run('pin gmail, clock')).toEqual(['not saved: storage is full or failing']);
    expect(pins(user)).toEqual(['Maps']);
  }
  await user.run('theme amber');
  await user.phone.reboot();
  expect([pins(user), settingOf(user.launcher, 'scheme')]).toEqual([['Maps'], 'amber']);
});

test('a session started on a full disk is saved once there is room', async () => {
  const user = await start({ expectFaults: true });
  await user.phone.set({ diskFull: true });
  await user.run('insta 10m');
  await user.phone.set({ diskFull: false });
  await user.run('pin maps');
  await user.phone.kill();
  expect(await user.run('status')).toContain('Instagram 10m left');
});

test('a bad row costs that row only, and is kept', async () => {
  const user = await start();
  await user.runAll('pin maps, gmail', 'theme light', 'theme amber');
  await restartAfter(
    user,
    `UPDATE records SET json = '{"order' WHERE collection = 'pins' AND id LIKE '%maps%';
     UPDATE records SET json = '"purple"' WHERE id = 'scheme'`,
  );
  expect(user.output()).toEqual(['2 damaged records set aside']);
  expect([
    pins(user),
    settingOf(user.launcher, 'theme'),
    settingOf(user.launcher, 'scheme'),
  ]).toEqual([['Gmail'], 'light', 'green']);

  await user.runAll('theme mono', 'pin maps');
  await user.phone.reboot();
  expect([user.output(), pins(user), settingOf(user.launcher, 'scheme')]).toEqual([
    [],
    ['Gmail', 'Maps'],
    'mono',
  ]);
  const [kept] = (await openCopy(user)).exec('SELECT json FROM damaged_records ORDER BY json');
  expect(kept.values.flat()).toEqual(['"purple"', '{"order']);
});

test.each([
  [
    'your data is from a newer version of this app',
    (user) => restartAfter(user, 'PRAGMA user_version = 99'),
  ],
  [
    'your data could not be read',
    async (user) => {
      user.phone.faults.replaceDatabase(user.phone.inspect.databaseBytes().fill(7, 0, 64));
      await user.phone.home();
    },
  ],
])('when %s, apps still open and the file is left untouched', async (problem, damage) => {
  const user = await start({ granted: ['usage', 'listener', 'post'] });
  await user.run('pin maps');
  await damage(user);
  const before = user.phone.inspect.databaseBytes();

  expect([user.output(), needsOnboarding(user.launcher)]).toEqual([[problem], false]);
  expect(await user.run('pin gmail')).toEqual([`not saved: ${problem}`]);
  await user.run('gmail');
  expect(user.front()).toBe('com.google.android.gm');
  await user.phone.advance(2 * 3_600_000);
  expect(Buffer.compare(user.phone.inspect.databaseBytes(), before)).toBe(0);
});
