import { pinsOf } from '../../src/runtime/apps/pins';
import { earlierLines } from '../../src/runtime/prompt/output';
import { start } from '../support/start';

const pins = (user) => pinsOf(user.launcher).map((entry) => entry.title);

const WAYS_TO_LOCK = [
  ['by Android', (user) => user.phone.setProfile('private', 'locked')],
  ['by command', (user) => user.run('private lock')],
  [
    'in an unreadable state',
    (user) => user.phone.apps.setProfileQuirks('private', { lockUnreadable: true }),
  ],
  ['with the home role lost', (user) => user.phone.revoke('home')],
] as const;

test.each(WAYS_TO_LOCK)('locked %s, a private app appears nowhere', async (_, lock) => {
  const user = await start({ granted: ['post'] });
  await user.runAll(
    'pin maps',
    'pin tind',
    'alias dates tinder',
    'group fun tinder',
    'pause tinder',
    'tind 9h',
    'pause tind 2',
    'pin tinde, nosuch',
  );
  await user.runAll('dates 10m', 'apps', 'status', 'private', 'hide ti');
  await lock(user);

  const shown = [...user.output(), ...earlierLines(user.launcher), ...pins(user)];
  for (const line of ['apps', 'alias', 'group', 'status', 'stop'])
    shown.push(...(await user.run(line)));
  for (const line of ['ti', 'pin t', 'unpin ', 'unalias ', 'pause f', '1', '2'])
    shown.push(...user.rows(line));
  await user.phone.advance(10 * 60_000);
  shown.push(JSON.stringify([user.phone.inspect.state().shade, user.overlay()]));

  expect(shown.filter((text) => /tind|dates|fun|\[p\]/i.test(text))).toEqual([]);
  expect(shown).toContain('pinned Maps');
  expect(await user.run('info tinder')).toEqual(['no app: tinder']);
  expect(await user.run('unalias dates')).toEqual(['no alias: dates']);
});

test('`private` unlocks and lists, and everything is back', async () => {
  const user = await start();
  await user.runAll('pin tinder', 'alias dates tinder', 'private lock');
  expect(await user.run('private')).toEqual([
    '4 private apps',
    'Daylio [p]',
    'Revolut [p]',
    'Signal [p]',
    'Tinder [p]',
  ]);
  expect([...pins(user), user.rows('dates')[0]]).toEqual(['Tinder [p]', 'Tinder [p]']);
});

test('a private space that its owner hides is not admitted to while locked', async () => {
  const user = await start();
  await user.phone.apps.setProfileQuirks('private', { entryHidden: true });
  await user.phone.setProfile('private', 'locked');
  expect(await user.run('private')).toEqual(['no private space']);
});

test('only visible pins count, and a private pin that no longer fits waits', async () => {
  const user = await start();
  await user.runAll('pin tinder, maps, gmail, clock, drive, uber, reddit, strava', 'private lock');
  expect(await user.run('pin kindle')).toEqual(['pinned Kindle']);
  await user.run('private');
  expect(pins(user)).toEqual([
    'Maps',
    'Gmail',
    'Clock',
    'Drive',
    'Uber',
    'Reddit',
    'Strava',
    'Kindle',
  ]);
  await user.run('unpin uber');
  expect(pins(user)[0]).toBe('Tinder [p]');
});

test('editing a group while locked keeps its private members', async () => {
  const user = await start();
  await user.runAll('group chat signal, whatsapp', 'private lock');
  expect(await user.run('group chat telegram')).toEqual(['chat: Telegram']);
  await user.run('private');
  expect(await user.run('group')).toEqual(['chat: Telegram, Signal [p]']);
});

test("locking ends a private app's pause", async () => {
  const user = await start();
  await user.runAll('pause tinder 3', 'tinder');
  await user.phone.setProfile('private', 'locked');
  expect(user.overlay()).toBeNull();
});

test("reusing a locked group's name does not bring its schedule to light", async () => {
  const user = await start({ pro: true });
  await user.runAll('group fun tinder', 'schedule fun 8-10', 'private lock', 'group fun maps');
  expect(await user.run('schedule')).toEqual(['no schedules']);
  await user.run('private');
  expect(await user.run('schedule')).toEqual(['1. Tinder [p] 08:00-10:00 daily, running']);
});
