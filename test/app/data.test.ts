import { range } from 'es-toolkit/math';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { pinsOf } from '../../src/runtime/apps/pins';
import { clearHeld, undoClear } from '../../src/runtime/digest/answers';
import { heldItems } from '../../src/runtime/digest/items';
import { readExport } from '../../src/store/exportFile';
import { start } from '../support/start';

const INSTAGRAM = 'com.instagram.android';
const FULL = { pro: true, granted: ['usage', 'listener', 'accessibility', 'post', 'alarms'] };

const pins = (user) => pinsOf(user.launcher).map((entry) => entry.title);

async function settledIn(options = {}) {
  const user = await start({ ...FULL, ...options });
  await user.runAll(
    'pin insta, slack, tinder',
    'alias ig instagram',
    'pause reddit 7',
    'hide ebay',
    'allow whatsapp',
    'group social insta, slack',
    'schedule social 22-7 weekdays',
    'schedule tiktok, teams 20-21',
    'limit youtube 30m',
    'detox add insta',
    'digest add 18:00',
    'theme amber',
    'gmail',
  );
  await user.phone.advance(12 * MINUTE_MS);
  await user.phone.home();
  return user;
}

async function exported(user) {
  await user.run('export');
  return user.phone.inspect.savedFiles().at(-1).text;
}

async function importing(user, text: string, sizeBytes?: number) {
  await user.phone.set({ fileToPick: { text, sizeBytes } });
  const replies = await user.run('import');
  return replies.includes('yes') ? user.run('yes') : replies;
}

const choicesIn = (text: string) => ({ ...JSON.parse(text), screenTime: undefined });

async function isBlocked(user, line: string) {
  await user.phone.home();
  await user.run(line);
  return user.overlay()?.kind === 'block';
}

describe('moving to a new phone', () => {
  test('carries every choice and the screen time, but neither Pro nor held messages', async () => {
    const old = await settledIn();
    await old.phone.notify({ packageName: INSTAGRAM, title: 'Lunch', text: 'see you at the pier' });
    const text = await exported(old);
    expect(text).not.toMatch(/pier|paid|purchase/i);

    const user = await start({ granted: ['usage'], now: '2027-03-02T09:00' });
    expect(await importing(user, text)).toEqual(['imported']);
    await user.phone.reboot();
    const again = await exported(user);
    expect(choicesIn(again)).toEqual(choicesIn(text));
    expect(JSON.parse(again).screenTime['2027-03-01'].totalMs).toBe(12 * MINUTE_MS);
    expect(await user.run('focus 25')).toEqual(['Pro feature']);
  });

  test('choices wait for apps, and whole profiles, that are not there yet', async () => {
    const text = await exported(await settledIn());
    const user = await start({ ...FULL, apps: [{ packageName: 'app.notes', label: 'Notes' }] });
    await importing(user, text);
    await user.phone.reboot();
    await user.phone.install({ packageName: 'com.tinder', label: 'Tinder', profile: 'private' });
    await user.phone.install({ packageName: 'com.Slack', label: 'Slack', profile: 'work' });
    await user.phone.install({ packageName: INSTAGRAM, label: 'Instagram' });

    expect(pins(user).sort()).toEqual(['Instagram', 'Slack [w]', 'Tinder [p]']);
    expect(JSON.parse(await exported(user)).schedules).toHaveLength(2);
    await user.phone.advance(14 * HOUR_MS);
    expect([await isBlocked(user, 'ig'), await isBlocked(user, 'slack')]).toEqual([true, true]);
  });

  test('a locked private space is left out of the file, and left alone by its import', async () => {
    const user = await settledIn();
    await user.run('private lock');
    const text = await exported(user);
    expect(text).not.toMatch(/tinder|private/i);
    await user.runAll('private', 'pin maps');
    await importing(user, text);
    expect(pins(user)).toEqual(['Instagram', 'Slack [w]', 'Tinder [p]']);
  });

  test.each([
    ['a byte-order mark', (text) => `\ufeff${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    [
      'another key order',
      (text) =>
        JSON.stringify(JSON.parse(text), (_, value) =>
          value?.constructor?.name === 'Object'
            ? Object.fromEntries(Object.entries(value).reverse())
            : value,
        ),
    ],
  ])('a file saved again with %s imports the same', async (_, resave) => {
    const text = await exported(await settledIn());
    const user = await start();
    await importing(user, resave(text));
    expect(choicesIn(await exported(user))).toEqual(choicesIn(text));
  });
});

describe('an import changes nothing', () => {
  const edit = (changes) => (text) => JSON.stringify({ ...JSON.parse(text), ...changes });

  test.each([
    ['that file is empty', () => ' \n'],
    [expect.stringMatching(/^that file is not JSON in UTF-8: ./), (text) => text.slice(0, -40)],
    ['that file is not a Text Launcher export', () => '[1, 2]'],
    ['that file is from a newer version: update this app', edit({ version: 2 })],
    ['bad file: version must be 1', edit({ version: undefined })],
    ['bad file: pins is missing', edit({ pins: undefined })],
    ['bad file: profiles lacks work', edit({ profiles: ['personal', 'private'] })],
    ['bad file: settings.scheme cannot be "pink"', (text) => text.replace('amber', 'pink')],
    [
      'bad file: detoxApps has over 10000 items',
      edit({ detoxApps: Array(10_001).fill('personal:a') }),
    ],
  ])('when it says: %s', async (reply, spoil) => {
    const user = await settledIn();
    const text = await exported(user);
    expect(await importing(user, spoil(text))).toEqual([reply]);
    expect(await exported(user)).toBe(text);
  });

  test('when the file is too large', async () => {
    expect(await importing(await start(), '{}', 20_000_001)).toEqual(['that file is over 20 MB']);
  });

  test('until the user says yes', async () => {
    const user = await start();
    await user.phone.set({ fileToPick: { text: await exported(await settledIn()) } });
    expect((await user.run('import')).join(' ')).toMatch(
      /will replace.*personal, work, private apps/,
    );
    await user.runAll('no', 'yes');
    expect(pins(user)).toEqual([]);
  });

  test('when any one of its writes fails', async () => {
    const text = await exported(await settledIn());
    const user = await start({ expectFaults: true });
    await user.run('pin maps');
    const before = await exported(user);
    await user.phone.set({ fileToPick: { text } });
    for (const write of range(1, 100)) {
      await user.run('import');
      user.phone.faults.failWrite(write);
      const replies = await user.run('yes');
      user.phone.faults.clear();
      if (replies[0] === 'imported') return expect(write).toBeGreaterThan(10);
      expect(await exported(user)).toBe(before);
    }
    throw new Error('The import never succeeded');
  });
});

test('reading a mangled file never throws, and whatever it accepts can be imported', async () => {
  const user = await settledIn();
  const tokens = (await exported(user)).split(/("[^"]*"|[\d.]+|true|false|null)/);
  const junk = fc.oneof(
    fc.json({ maxDepth: 1 }),
    fc.constantFrom(...tokens.filter((_, index) => index % 2), '"__proto__"', '1e999'),
  );
  const edits = fc.array(fc.tuple(fc.nat((tokens.length >> 1) - 1), junk), { maxLength: 2 });
  await fc.assert(
    fc.asyncProperty(edits, async (changes) => {
      const mangled = [...tokens];
      for (const [index, token] of changes) mangled[index * 2 + 1] = token;
      const read = readExport(mangled.join(''));
      expect(await importing(user, mangled.join(''))).toEqual([read.ok ? 'imported' : read.reason]);
    }),
    { seed: 6, numRuns: 300 },
  );
  expect(readExport('['.repeat(100_000)).ok).toBe(false);
});

test("an import ends neither a detox, a schedule's window nor a spent limit", async () => {
  const empty = await exported(await start());
  const user = await settledIn();
  await user.runAll('detox 30d', 'yes', 'schedule uber 9-11', 'limit gmail 5m');
  await importing(user, empty);
  for (const app of ['instagram', 'uber', 'gmail'])
    expect([app, await isBlocked(user, app)]).toEqual([app, true]);
  await user.phone.advance(DAY_MS);
  for (const app of ['uber', 'gmail'])
    expect([app, await isBlocked(user, app)]).toEqual([app, false]);
});

describe('reset', () => {
  test('needs the word typed straight after it', async () => {
    const user = await settledIn();
    await user.runAll('reset', 'yes', 'reset', 'status', 'reset');
    expect(pins(user)).toHaveLength(3);
    expect(user.rows('reset')[0]).toBe('erase everything');
  });

  test('leaves nothing readable in the file, and no reminder behind', async () => {
    const user = await settledIn();
    await user.phone.notify({
      packageName: INSTAGRAM,
      title: 'Lunch',
      text: 'see you at the pier',
    });
    await user.runAll('strava 1m', 'uber 30m', 'block tiktok 2h');
    await user.phone.advance(2 * MINUTE_MS);
    await user.run('reset');
    await user.run('reset');
    expect(user.output()).toEqual(['everything erased']);
    expect(user.phone.inspect.notices()).toEqual([]);

    await user.phone.advance(DAY_MS);
    const file = Buffer.from(user.phone.inspect.databaseBytes()).toString('latin1');
    expect(file.match(/pier|com\.\w+|amber|social/g)).toBeNull();
    expect([user.phone.inspect.notices(), pins(user), await isBlocked(user, 'tiktok')]).toEqual([
      [],
      [],
      false,
    ]);
  });

  test('cannot be undone through an earlier "Clear all"', async () => {
    const user = await settledIn();
    await user.phone.notify({ packageName: INSTAGRAM, title: 'Lunch', text: 'at the pier' });
    await user.act((launcher) => clearHeld(launcher, heldItems(launcher)));
    await user.runAll('reset', 'reset');
    await user.act(undoClear);
    expect(heldItems(user.launcher)).toEqual([]);
  });

  test('does not take Pro from someone who has paid and is offline', async () => {
    const user = await settledIn();
    await user.phone.set({ airplaneMode: true });
    await user.runAll('reset', 'reset');
    expect(await user.run('focus 25')).not.toContain('Pro feature');
  });

  test('says beforehand that a detox goes on, and it does, to the same end', async () => {
    const user = await settledIn();
    await user.runAll('detox 2d', 'yes');
    await user.phone.setClock('2027-06-01T09:00');
    expect(await user.run('reset')).toContain('the detox goes on');
    await user.run('reset');
    await user.phone.reboot({ offMs: 2 * DAY_MS - MINUTE_MS });
    expect(await isBlocked(user, 'instagram')).toBe(true);
    await user.phone.advance(MINUTE_MS);
    expect(await isBlocked(user, 'instagram')).toBe(false);
  });
});
