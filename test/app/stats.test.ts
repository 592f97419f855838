import { DAY_MS, HOUR_MS } from '../../src/domain/time/units';
import { outputLines } from '../../src/runtime/prompt/output';
import { dismissOverlay } from '../../src/runtime/screen/overlay';
import { spend } from '../support/screenTime';
import { start } from '../support/start';

const INSTAGRAM = 'com.instagram.android';
const REDDIT = 'com.reddit.frontpage';
const granted = ['usage'];

test.each(['stats', 'stats insta', 'week'])(
  'without access, `%s` offers to get it',
  async (line) => {
    const user = await start();
    await spend(user, INSTAGRAM, 12);
    expect(await user.run(line)).toEqual(['grant usage access']);
    await user.tap('grant usage access');
    expect((await user.run(line)).join()).toContain('12 min');
  },
);

test('stats gives the total and the top five', async () => {
  const labels = ['Atlas', 'Books', 'Chess', 'Diary', 'Encyclopaedia Pro', 'Films'];
  const apps = labels.map((label, index) => ({ label, packageName: `app.n${index}` }));
  const user = await start({ granted, apps });
  for (const [index, minutes] of [0.5, 40, 7, 0.25, 3, 9].entries()) {
    await spend(user, `app.n${index}`, minutes);
  }
  await spend(user, 'app.n1', 25);
  expect(await user.run('stats')).toEqual([
    'today 1 h 24 min',
    'Books       1 h 5 min, 2 opens',
    'Films           9 min, 1 open',
    'Chess           7 min, 1 open',
    'Encyclopaedia Pro  3 min, 1 open',
    'Atlas          30 sec, 1 open',
  ]);
});

test('stats for an app draws seven days and their average', async () => {
  const user = await start({ granted });
  for (const minutes of [200, 60, 30, 15, 0, 5, 18]) {
    if (minutes > 0) await spend(user, INSTAGRAM, minutes);
    await user.phone.advance(DAY_MS);
  }
  await spend(user, INSTAGRAM, 12);
  expect(await user.run('stats insta')).toEqual([
    'Instagram',
    'today 12 min, 1 open',
    'tue ████████████ 1 h',
    'wed ██████       30 min',
    'thu ███          15 min',
    'fri              0 min',
    'sat █            5 min',
    'sun ███▋         18 min',
    'mon ██▍          12 min',
    'average 20 min a day',
  ]);
});

test('today reads zero once local midnight has passed at the prompt', async () => {
  const user = await start({ granted, zone: 'Asia/Kolkata', now: '2027-03-01T23:00' });
  await spend(user, INSTAGRAM, 30);
  await user.phone.advance(HOUR_MS / 2);
  expect(await user.run('stats')).toEqual(['today 0 min']);
});

test('a group counts as one, and names the apps that it has no data for', async () => {
  const user = await start({ granted });
  await user.run('group social insta, reddit, outlook [w]');
  await spend(user, INSTAGRAM, 12);
  await spend(user, REDDIT, 8);
  await spend(user, 'com.whatsapp', 30);
  const replies = await user.run('stats social');
  expect(replies).toContain('today 20 min, 2 opens');
  expect(replies).toContain('no data for Outlook [w]');
});

test('a work app has no data, though its personal copy has some', async () => {
  const user = await start({ granted });
  await spend(user, 'com.microsoft.office.outlook', 5);
  expect(await user.run('stats outlook [w]')).toEqual(['no data']);
});

test('a hidden app is counted, and an uninstalled one stays in the total', async () => {
  const user = await start({ granted });
  await user.run('hide reddit');
  await spend(user, REDDIT, 8);
  await spend(user, INSTAGRAM, 1);
  await user.phone.open(INSTAGRAM);
  await user.phone.advance(HOUR_MS / 2);
  await user.phone.uninstall(INSTAGRAM);
  expect(await user.run('stats')).toEqual([
    'today 39 min',
    expect.stringMatching(/^com.instagram.android +31 min, 2 opens/),
    expect.stringMatching(/^Reddit +8 min/),
  ]);
});

test('back-outs are counted, except those of a locked private space', async () => {
  const apps = [
    { packageName: INSTAGRAM, label: 'Instagram' },
    { packageName: 'app.diary', label: 'Diary', profile: 'private' },
  ];
  const user = await start({ granted, apps });
  await user.runAll('pause insta, diary 5', 'group both insta, diary');
  for (const line of ['insta', 'diary', 'diary']) {
    await user.run(line);
    await user.act(dismissOverlay);
  }
  expect(await user.run('stats')).toContain('backed out of 3 pauses today');
  expect(await user.run('stats diary')).toEqual(['no data', 'backed out of 2 pauses today']);
  expect(await user.run('stats both')).toContain('no data for Diary [p]');

  await user.phone.setProfile('private', 'locked');
  expect(await user.run('stats')).toContain('backed out of 1 pause today');
  expect(await user.run('stats both')).toContain('backed out of 1 pause today');
  expect(JSON.stringify(outputLines(user.launcher))).not.toMatch(/diary/i);
  expect(await user.run('stats diary')).toEqual(['no app: diary']);
});

test('a log that cannot be read is admitted, and costs nothing', async () => {
  const user = await start({ granted, expectFaults: true });
  user.phone.faults.failCalls(['usage.events']);
  await spend(user, INSTAGRAM, 12);
  expect(await user.run('stats')).toEqual(['screen time could not be read']);
  user.phone.faults.clear();
  expect(await user.run('stats')).toContain('today 12 min');
});

test('opens from outside the launcher rank apps, for seven days', async () => {
  const user = await start({ granted });
  await spend(user, 'com.google.android.calculator', 1);
  await user.phone.advance(6 * DAY_MS);
  expect(user.rows('cal')[0]).toBe('Calculator');
  await user.phone.advance(DAY_MS);
  expect(user.rows('cal')[0]).toBe('Calendar');
});

test('stats say what is left of a daily limit, and in a group whose it is', async () => {
  const user = await start({ granted, pro: true });
  await user.runAll('limit insta 30m', 'group social insta, reddit');
  await spend(user, INSTAGRAM, 12);
  expect(await user.run('stats insta')).toContain('18m left today');
  await user.run('stats social');
  expect(outputLines(user.launcher)).toContainEqual(
    expect.objectContaining({ text: '18m left today', hint: 'Instagram' }),
  );
});
