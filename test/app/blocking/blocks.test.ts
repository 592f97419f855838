import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { openAfterPause } from '../../../src/runtime/apps/launch';
import { start } from '../../support/start';
import {
  INSTAGRAM,
  noteOn,
  OUTLOOK,
  opens,
  sitOutCountdown,
  startPro,
  status,
  TIKTOK,
} from './support';

test('a block closes the app for just as long as it says', async () => {
  const user = await startPro();
  expect(await user.run('block insta 2h')).toEqual(['Instagram blocked until 11:00']);
  expect(noteOn(user, 'insta')).toBe('blocked, 2h left');
  expect(status(user)).toEqual(['block 2h left (Instagram)']);

  await user.phone.advance(2 * HOUR_MS - 1);
  await user.run('insta');
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
  await user.phone.advance(1);
  expect([user.overlay(), status(user)]).toEqual([null, []]);
  await user.run('insta');
  expect(user.front()).toBe(INSTAGRAM);
  expect(user.launcher.store.tables.restrictions.ids()).toEqual([]);
});

test.each([
  'focus 25',
  'focus 999',
  'block insta 2h',
  'block nothing',
  'detox 30d',
  'schedule insta 22-7',
  'limit insta 30m',
  'limit insta 5 opens',
])('"%s" needs Pro', async (line) => {
  expect(await (await start()).run(line)).toEqual(['Pro feature']);
});

test('ending and listing are free', async () => {
  const user = await start();
  expect(await user.run('focus off')).toEqual(['no focus running']);
  expect(await user.run('unblock insta')).toEqual(['Instagram not blocked']);
  expect(await user.run('schedule')).toEqual(['no schedules']);
  expect(await user.run('schedule remove 1')).toEqual(['no schedule: 1']);
  expect(await user.run('limit insta off')).toEqual(['no limit on Instagram']);
  expect(await user.run('detox add insta')).toEqual(['detox apps: Instagram']);
});

test.each([
  ['focus 241', 'max 4h'],
  ['focus 0', 'min 1m'],
  ['block insta 8d', 'max 7d'],
  ['block insta', 'usage: block <apps> <duration>'],
  ['block xyz 2h', 'no app: xyz'],
  ['block insta, phone 2h', 'Phone is never blocked: it makes calls'],
  ['detox 91d', 'max 90d'],
  ['detox 5h', 'min 1d'],
  ['detox add clock', 'Clock is never blocked: it rings alarms'],
  ['schedule insta 9:00-9:00', 'start and end must differ'],
  ['schedule settings 9-17', 'Settings is never blocked: it controls the phone'],
  ['limit insta 0 opens', 'min 1 open'],
  ['limit slack 30m', 'no limit on Slack [w]: Android gives no screen time for it'],
])('"%s" is refused, and starts nothing', async (line, reply) => {
  const user = await startPro();
  expect(await user.run(line)).toEqual([reply]);
  const { restrictions, schedules, limits } = user.launcher.store.tables;
  expect([restrictions, schedules, limits].flatMap((table) => table.ids())).toEqual([]);
});

test('a shorter block does not shorten a longer one', async () => {
  const user = await startPro();
  await user.run('block insta 2h');
  expect(await user.run('block insta, tiktok 1m')).toEqual([
    'Instagram blocked until 11:00',
    'TikTok blocked until 09:01',
  ]);
  await user.run('block insta, tiktok 1d');
  expect(status(user)).toEqual(['block 1d left (Instagram, TikTok)']);
});

test('unblocking takes ten seconds, and frees only the apps named', async () => {
  const user = await startPro();
  await user.runAll('block insta, tiktok 2h', 'unblock insta');
  await sitOutCountdown(user);
  expect(user.output().at(-1)).toBe('Instagram unblocked');
  expect([await opens(user, INSTAGRAM), await opens(user, TIKTOK)]).toEqual([true, false]);
});

test('a countdown that is left, or only waited out, ends nothing', async () => {
  const user = await startPro();
  await user.runAll('block insta 2h', 'unblock insta');
  await user.waitSeconds(30);
  await user.phone.home();
  expect(await opens(user, INSTAGRAM)).toBe(false);
});

test('unblocking says so when something else keeps the app closed', async () => {
  const user = await startPro();
  await user.runAll('block insta 2h', 'focus 25', 'unblock insta');
  await sitOutCountdown(user);
  expect(user.output().at(-1)).toBe('Instagram blocked until 09:25');
});

test('a blocked app with a pause gets the block screen at once, and no session', async () => {
  const user = await startPro();
  await user.runAll('pause insta 5', 'block insta 2h', 'insta 10m');
  expect(user.overlay().kind).toBe('block');
  expect(status(user)).toEqual(['block 2h left (Instagram)']);
});

test('a restriction that starts during the pause stops the launch', async () => {
  const user = await startPro({ granted: [] });
  await user.runAll('pause insta 5', 'schedule insta 09:01-10:00', 'insta');
  await user.waitSeconds(5);
  await user.phone.advance(MINUTE_MS);
  await user.act(openAfterPause);
  expect([user.front(), user.overlay().kind]).toEqual(['launcher', 'block']);
});

test('a block covers every copy, except a free one just opened from the launcher', async () => {
  const user = await startPro();
  await user.runAll('block Outlook 2h', 'outlook [w]');
  await user.phone.apps.navigate('com.microsoft.office.outlook.Compose');
  expect(user.front()).toBe(OUTLOOK);
  await user.phone.home();
  await user.phone.open(OUTLOOK, 'work');
  expect(user.front()).toBe('launcher');
});

test('without accessibility, only launches from the launcher are blocked, and it says so', async () => {
  const user = await startPro({ granted: ['usage'] });
  expect(await user.run('block insta 2h')).toContain('permission needed');
  await user.run('insta');
  expect(user.front()).toBe('launcher');
  expect(await opens(user, INSTAGRAM)).toBe(true);
  await user.phone.grant('accessibility');
  expect(user.front()).toBe('launcher');
});

test('an uninstalled app leaves its rules, and a rule left empty goes', async () => {
  const user = await startPro();
  await user.runAll('group feeds insta', 'schedule feeds 22-7', 'schedule insta, tiktok 12-13');
  await user.runAll('block insta 2h', 'limit insta 30m', 'detox add insta');
  await user.phone.uninstall(INSTAGRAM);
  expect(status(user)).toEqual([]);
  expect(await user.run('schedule')).toEqual(['1. TikTok 12:00-13:00 daily']);
  expect(await user.run('limit')).toEqual(['no limits']);
  expect(await user.run('detox 1d')).toEqual(['no detox apps chosen']);
});

test('a locked private space shows in no reply, and keeps its rules', async () => {
  const user = await startPro();
  await user.runAll('block tinder 2h', 'schedule tinder 8-10', 'schedule tinder, insta 22-7');
  await user.run('detox add tinder');
  await user.phone.setProfile('private', 'locked');
  expect(status(user)).toEqual([]);
  expect(await user.run('unblock tinder')).toEqual(['no app: tinder']);
  expect(await user.run('detox add insta')).toEqual(['detox apps: Instagram']);
  expect(await user.run('schedule')).toEqual(['1. Instagram 22:00-07:00 daily']);
  await user.run('schedule remove 1');

  await user.phone.setProfile('private', 'open');
  expect(await user.run('detox remove insta')).toEqual(['detox apps: Tinder [p]']);
  expect(await user.run('schedule')).toEqual([
    '1. Tinder [p] 08:00-10:00 daily, running',
    '2. Tinder [p] 22:00-07:00 daily',
  ]);
});

test('a running block wakes the launcher no more than an idle phone does', async () => {
  const wakesInADay = async (...lines) => {
    const user = await startPro();
    await user.runAll(...lines);
    const before = user.phone.inspect.state().wakes;
    await user.phone.advance(DAY_MS);
    return user.phone.inspect.state().wakes - before;
  };
  expect(await wakesInADay('block insta 7d', 'limit tiktok 5m')).toBe(await wakesInADay());
});
