import { allApps } from '../../src/runtime/apps/catalog';
import { movePin, pinsOf } from '../../src/runtime/apps/pins';
import { setSwipeUpEntry, swipeUp } from '../../src/runtime/apps/swipeUp';
import { start } from '../support/start';

const INSTAGRAM = 'com.instagram.android';
const pins = (user) => pinsOf(user.launcher).map((entry) => entry.title);

describe('pins', () => {
  test('the ninth is refused, and so is a list that would not fit', async () => {
    const user = await start();
    await user.run('pin maps, gmail, clock, drive, uber, reddit, strava');
    expect(await user.run('pin kindle, ebay')).toEqual(['max 8 pins']);
    expect(await user.run('pin kindle')).toEqual(['pinned Kindle']);
    expect(await user.run('pin ebay')).toEqual(['max 8 pins']);
    expect(await user.run('pin maps')).toEqual(['already pinned']);
  });

  test('keep their order through a move and a reboot', async () => {
    const user = await start();
    await user.run('pin maps, gmail, clock');
    await user.act((launcher) => movePin(launcher, pinsOf(launcher)[2], -1));
    await user.act((launcher) => movePin(launcher, pinsOf(launcher)[0], -1));
    await user.phone.reboot({ clean: false });
    expect(pins(user)).toEqual(['Maps', 'Clock', 'Gmail']);
  });

  test('stay removed after the last one goes', async () => {
    const user = await start();
    await user.runAll('pin maps', 'unpin maps');
    await user.phone.reboot();
    expect(pins(user)).toEqual([]);
  });
});

describe('names', () => {
  test.each([
    ['alias pin maps', 'pin is a command'],
    ['alias P-IN maps', 'p-in is a command'],
    ['alias ig maps', 'ig is already Instagram'],
    ['alias social maps', 'social is a group'],
    ['group ig maps', 'ig is already Instagram'],
    ['alias ?x maps', 'a name is one word of up to 24 letters or digits'],
    ['unalias nope', 'no alias: nope'],
  ])('%s is refused', async (line, reply) => {
    const user = await start();
    await user.runAll('alias ig instagram', 'group social tiktok');
    expect(await user.run(line)).toEqual([reply]);
  });

  test('a group goes wherever apps go, whatever it is called', async () => {
    const user = await start();
    expect(await user.run('group constructor insta, tiktok')).toEqual([
      'constructor: Instagram, TikTok',
    ]);
    await user.phone.reboot();
    expect(await user.run('pause constructor, reddit 10')).toEqual([
      '10s pause before constructor, Reddit',
    ]);
    await user.run('tiktok');
    expect(user.overlay()).toMatchObject({ kind: 'pause', secondsLeft: 10 });
  });
});

test('a hidden app is not suggested, but opens by its full name', async () => {
  const user = await start();
  await user.run('hide insta');
  expect(user.rows('insta')).not.toContain('Instagram');
  expect(await user.run('apps')).not.toContain('Instagram');
  expect(await user.run('apps hidden')).toEqual(['1 hidden app', 'Instagram']);
  await user.run('instagram');
  expect(user.front()).toBe(INSTAGRAM);
  expect(user.rows('pin in')).not.toContain('pin Instagram');
  expect(await user.run('pause insta 5')).toEqual(['5s pause before Instagram']);
  expect(await user.run('unhide ins')).toEqual(['unhid Instagram']);
});

describe('identity', () => {
  async function withRecords(options = {}) {
    const user = await start(options);
    await user.runAll('pin insta, slack', 'alias ig instagram', 'alias s slack', 'pause insta 3');
    return user;
  }

  async function expectRecordsIntact(user) {
    await user.phone.home();
    expect(pins(user)).toEqual(['Instagram', 'Slack [w]']);
    expect(user.rows('s')[0]).toBe('Slack [w]');
    await user.run('ig');
    expect(user.overlay()).toMatchObject({ kind: 'pause', entry: { packageName: INSTAGRAM } });
  }

  test('an app that swaps its activity keeps its records, and opens', async () => {
    const user = await withRecords();
    await user.phone.apps.swapActivity(INSTAGRAM);
    await expectRecordsIntact(user);
    await user.phone.home();
    await user.runAll('pause ig off', 'unpin ig', 'ig');
    expect([user.front(), pins(user)]).toEqual([INSTAGRAM, ['Slack [w]']]);
  });

  test('an app that is absent at boot has lost nothing when it appears', async () => {
    const user = await withRecords();
    await user.phone.apps.setAvailable(INSTAGRAM, false);
    await user.phone.reboot();
    expect(pins(user)).toEqual(['Slack [w]']);
    await user.phone.advance(60_000);
    await user.phone.apps.setAvailable(INSTAGRAM, true);
    await expectRecordsIntact(user);
  });

  test.each([
    ['the work profile is paused', (phone, on) => phone.setProfile('work', on ? 'locked' : 'open')],
    [
      'listing it throws',
      (phone, on) => phone.apps.setProfileQuirks('work', { listingThrows: on }),
    ],
    ['the home role is lost', (phone, on) => (on ? phone.revoke('home') : phone.grant('home'))],
  ])('while %s, records stay and personal apps work', async (_, turn) => {
    const user = await withRecords({ expectFaults: true });
    await turn(user.phone, true);
    await user.phone.kill();
    await user.phone.open('launcher');
    await user.run('gmail');
    expect(user.front()).toBe('com.google.android.gm');
    await turn(user.phone, false);
    await expectRecordsIntact(user);
  });

  test('after a change of language, new labels match and records stay', async () => {
    const user = await start();
    await user.runAll('pin calendar', 'alias c calendar');
    await user.phone.system.setLocale('de-DE', { 'com.google.android.calendar': 'Kalender' });
    expect([user.rows('kal')[0], user.rows('c')[0], ...pins(user)]).toEqual(
      Array(3).fill('Kalender'),
    );
  });

  test('hiding one copy of a package leaves the other alone', async () => {
    const user = await start();
    await user.run('hide outlook [w]');
    expect(user.rows('outl')).toEqual(['Outlook', 'search: outl']);
  });

  test("a second icon is pinned apart from the app's first", async () => {
    const user = await start();
    await user.phone.apps.addIcon(INSTAGRAM, 'Direct');
    await user.runAll('pin direct', 'direct');
    expect(pins(user)).toEqual(['Direct']);
    expect(user.phone.inspect.task().className).toMatch(/Icon2/);
  });

  test.each(['alive', 'dead'])(
    'an uninstall while the launcher is %s clears every record',
    async (state) => {
      const user = await withRecords();
      await user.run('group social insta');
      const entry = allApps(user.launcher).find(({ packageName }) => packageName === INSTAGRAM);
      await user.act((launcher) => setSwipeUpEntry(launcher, entry));
      if (state === 'dead') await user.phone.system.holdSignals();
      await user.phone.uninstall(INSTAGRAM);
      await user.phone.kill();
      await user.phone.system.releaseSignals();
      await user.phone.home();
      await user.phone.install({ packageName: INSTAGRAM, label: 'Instagram' });

      expect(pins(user)).toEqual(['Slack [w]']);
      expect(await user.run('alias')).toEqual(['aliases', 's: Slack [w]']);
      expect(await user.run('group')).toEqual(['no groups']);
      await user.act(swipeUp);
      expect(user.output().at(-1)).toBe('no swipe-up app');
      await user.run('instagram');
      expect(user.front()).toBe(INSTAGRAM);
    },
  );
});

test('a paused work app says so, and the reply turns work apps on', async () => {
  const user = await start();
  expect(await user.run('work off')).toEqual(['work apps off']);
  expect(await user.run('slack')).toEqual(['work apps are paused']);
  await user.tap('work apps are paused');
  await user.run('slack');
  expect(user.front()).toBe('com.Slack');
});

test('a cloned app has a row of its own', async () => {
  const user = await start();
  await user.phone.install({ packageName: 'com.whatsapp', label: 'WhatsApp', profile: 'clone' });
  await user.tapRow('whats', 'WhatsApp [c]');
  expect(user.phone.inspect.task().profileId).toBe(user.phone.inspect.profileId('clone'));
});

describe('shortcuts', () => {
  const TIMETABLE = { shortcutId: 'timetable', label: 'Timetable' };

  test("obey their app's pause", async () => {
    const user = await start();
    await user.runAll('pause maps 5', 'maps home');
    expect(user.overlay()).toMatchObject({ kind: 'pause', entry: { title: 'Maps Home' } });
  });

  test('are added only after a yes', async () => {
    const user = await start();
    await user.phone.apps.requestShortcut('com.android.chrome', TIMETABLE);
    expect(user.output()).toEqual(['add Timetable from Chrome?', 'yes', 'no']);
    await user.run('no');
    expect(user.rows('timetab')).toEqual(['search: timetab']);
  });

  test('once added can be pinned, aliased, opened and removed, leaving their app', async () => {
    const user = await start();
    await user.phone.apps.requestShortcut('com.android.chrome', TIMETABLE);
    expect(await user.tap('yes')).toEqual(['added Timetable']);
    await user.runAll('pin timetable', 'alias tt timetable', 'tt');
    expect([user.front(), pins(user)]).toEqual(['com.android.chrome', ['Timetable']]);
    expect(await user.run('uninstall tt')).toEqual(['removed Timetable']);
    expect([user.rows('timetab'), user.rows('chrome')[0], pins(user)]).toEqual([
      ['search: timetab'],
      'Chrome',
      [],
    ]);
  });
});
