import { complete, submit } from '../../src/commands/line/submit';
import { suggest } from '../../src/commands/line/suggest';
import { createLauncher } from '../../src/runtime/launcher';
import { earlierLines, outputLines } from '../../src/runtime/prompt/output';
import { setSearchTemplate } from '../../src/runtime/web';
import { start } from '../support/start';

const app = (label: string, packageName = `app.${label.replace(/\W/g, '').toLowerCase()}`) => ({
  label,
  packageName,
});
const uris = (user) => user.phone.inspect.intents().map((intent) => intent.uri);

describe('the top row', () => {
  test.each([
    ['cal', 'Calendar'],
    ['calc', 'Calculator'],
    ['pin', 'Pinterest'],
    ['pin cale', 'pin Calendar'],
    ['  PIN   Cale ', 'pin Calendar'],
    ['pin xyz', 'no app: xyz'],
    ['pin clndr', 'no app: clndr'],
    ['unpin', 'usage: unpin <app>'],
    ['pause instagram', 'usage: pause <apps> <seconds>'],
    ['pause instagram 31', 'a pause is 3 to 30 seconds'],
    ['pause insta, tik 5 seconds', 'pause Instagram, TikTok 5s'],
    ['hel', 'help'],
    ['Help.', 'help'],
    ['unal', 'unalias …'],
    ['insta 1h 30m', 'Instagram for 1h 30m'],
    ['youtube music 10 Minutes.', 'YouTube Music for 10m'],
    ['isnta 10m', 'Instagram for 10m'],
    ['insta 10', 'Instagram 10m …'],
    ['settings 10m', 'Settings for 10m'],
    ['work', 'usage: work on|off'],
    ['insta 300m', 'max 4h'],
    ['insta 0m', 'min 1m'],
    ['outlook [w]', 'Outlook [w]'],
    ['maps home', 'Maps Home'],
    ['maps', 'Maps'],
    ['foto', 'Фото'],
    ['weixin', '微信'],
    ['wx', '微信'],
    ['weather', 'search: weather'],
    ['?cal', 'search: cal'],
    ['boil eggs 10 min', 'search: boil eggs 10 min'],
    ['x'.repeat(2001), 'too long'],
  ])('%#: says what Enter will do', async (line, top) => {
    const user = await start();
    expect(user.rows(line)[0]).toBe(top);
  });

  test("`settings` is ours, with Android's second", async () => {
    const user = await start();
    expect(user.rows('settings').slice(0, 2)).toEqual(['settings', 'Settings']);
  });

  test("text that runs past a command's name and begins a label is the app", async () => {
    const user = await start({ apps: [app('Search Party'), app('Pin It Up'), app('Italki')] });
    expect(user.rows('search par')[0]).toBe('Search Party');
    expect(user.rows('search party 10m')[0]).toBe('Search Party for 10m');
    expect(user.rows('search parks')[0]).toBe('search parks');
    expect(user.rows('pin ita')[0]).toBe('pin Italki');
  });

  test('a command with its argument is not read as one word of a label', async () => {
    const user = await start();
    expect(user.rows('pin te')[0]).not.toBe('Pinterest');
  });

  test('an exact alias beats a label that begins the same way', async () => {
    const user = await start();
    await user.run('alias cal whatsapp');
    expect(user.rows('cal').slice(0, 2)).toEqual(['WhatsApp', 'Calendar']);
  });

  test('ties go to the app opened more in the last 7 days', async () => {
    const user = await start();
    await user.run('camera');
    expect(user.rows('ca')[0]).toBe('Camera');
    await user.runAll('calculator', 'calculator');
    expect(user.rows('ca')[0]).toBe('Calculator');
    await user.phone.advance(7 * 24 * 3_600_000);
    expect(user.rows('cal')[0]).toBe('Calendar');
  });
});

test('there are six rows at most, and the search row is always the last', async () => {
  const user = await start();
  for (const line of ['c', 'pin c', 'mdr', 'theme ']) {
    expect(user.rows(line).length).toBeLessThanOrEqual(6);
    expect(user.rows(line).at(-1)).toBe(`search: ${line.trim()}`);
  }
});

test('two packages with one label get different rows, each opening its own', async () => {
  const user = await start({
    apps: [app('Camera', 'com.sony.camera'), app('Camera', 'net.open.camera')],
  });
  expect(user.rows('camera').slice(0, 2).sort()).toEqual(['Camera (open)', 'Camera (sony)']);
  await user.tapRow('camera', 'Camera (open)');
  expect(user.front()).toBe('net.open.camera');
  await user.run('camera (sony)');
  expect(user.front()).toBe('com.sony.camera');
});

describe('web search', () => {
  test('passes the text on as typed, and as text', async () => {
    const user = await start();
    await user.run('Größe  $& 100% a/b?c=#d');
    expect(new URL(uris(user)[0]).searchParams.get('q')).toBe('Größe  $& 100% a/b?c=#d');
  });

  test("keeps a template's capital letters, and refuses one that is not a web address", async () => {
    const user = await start();
    expect(setSearchTemplate(user.launcher, 'javascript:alert(%s)').ok).toBe(false);
    expect(setSearchTemplate(user.launcher, 'https://example.net/Find?Q=%s').ok).toBe(true);
    await user.run('?x');
    expect(uris(user)).toEqual(['https://example.net/Find?Q=x']);
  });

  test('never gets a malformed command', async () => {
    const user = await start();
    expect(await user.run('theme purple')).toEqual([
      'usage: theme dark|light|system',
      'usage: theme green|mono|amber',
    ]);
    expect(uris(user)).toEqual([]);
  });

  test("never gets an app's name typed before the apps are listed", async () => {
    const user = await start();
    submit(createLauncher(user.launcher.ports), 'instagram');
    await user.phone.settle();
    expect([user.front(), uris(user)]).toEqual(['com.instagram.android', []]);
  });
});

describe('an argument that fits several apps', () => {
  test('is settled by a number, one after another', async () => {
    const user = await start();
    expect(await user.run('pin cal, mess')).toEqual(['1. Calendar', '2. Calculator']);
    expect(await user.run('2')).toEqual(['1. Messages', '2. Messenger']);
    expect(await user.tap('2. Messenger')).toEqual(['pinned Calculator, Messenger']);
  });

  test('stops waiting once another line is entered', async () => {
    const user = await start();
    await user.runAll('hide cal', 'status');
    expect(user.rows('1')[0]).toBe('1Password');
    expect(await user.tap('1. Calendar')).toEqual(['that question has passed']);
  });
});

test('arguments complete as they are typed', async () => {
  const user = await start();
  await user.run('pin maps, reddit');
  expect(user.rows('unpin ').slice(1, 3)).toEqual(['unpin Maps', 'unpin Reddit']);
  expect(user.rows('unpin m')[0]).toBe('unpin Maps');
  expect(user.rows('pause insta ')).toEqual(
    expect.arrayContaining(['pause Instagram 5s', 'pause Instagram off']),
  );
  expect(complete(user.launcher, 'pause reddit, insta')).toBe('pause reddit, Instagram ');
  expect(complete(user.launcher, 'theme am')).toBe('theme amber ');
  expect(submit(user.launcher, 'unal')).toBe('unalias ');
  expect(await user.tapRow('pin ca', 'pin Camera')).toEqual(['pinned Camera']);
});

test('a row names the pause that Enter would lead to', async () => {
  const user = await start();
  await user.run('pause insta 5');
  expect(suggest(user.launcher, 'insta')[0]).toMatchObject({ text: 'Instagram', note: '5s pause' });
});

test('the output keeps 50 lines, a list counting as one, and `clear` leaves recall alone', async () => {
  const user = await start();
  expect(user.output()).toEqual([]);
  for (let count = 0; count < 30; count += 1) await user.run(`pin nothing${count}`);
  expect(outputLines(user.launcher)).toHaveLength(50);
  expect(await user.run('apps')).toEqual(expect.arrayContaining(['60 apps', '1Password', '微信']));
  await user.tap('Spotify');
  expect(user.front()).toBe('com.spotify.music');
  await user.run('clear');
  expect(user.output()).toEqual([]);
  expect(earlierLines(user.launcher).slice(-2)).toEqual(['apps', 'clear']);
});

test('a command that hits a fault admits it, and the prompt carries on', async () => {
  const user = await start({ expectFaults: true });
  user.phone.faults.failCalls(['apps.showInfo']);
  expect(await user.run('info maps')).toEqual(['something went wrong']);
  expect(await user.run('status')).toContain('fault in a command');
});

test('a number that is not on the list keeps the question open', async () => {
  const user = await start();
  await user.run('pin cal');
  expect(await user.run('3')).toEqual(['choose 1 to 2']);
  expect(user.rows('2')[0]).toBe('pin Calculator');
  expect(await user.run('٢')).toEqual(['pinned Calculator']);
});

test.each([
  ['digest remove 25', 'usage: digest remove <time>'],
  ['detox add', 'usage: detox add <apps>'],
  ['schedule remove', 'usage: schedule remove <n>'],
])('"%s" gets the usage of the free form that it began', async (line, usage) => {
  const user = await start();
  expect(await user.run(line)).toEqual([usage]);
});

test.each(['？cal', '؟cal'])('%s forces a search', async (line) => {
  expect((await start()).rows(line)).toEqual(['search: cal']);
});

test.each(['yes', 'no'])('"%s" cancels a reset, and opens no app', async (word) => {
  const user = await start();
  await user.run('reset');
  expect(await user.run(word)).toEqual(['cancelled']);
});

test('a shortcut named in place of an app says whose it is', async () => {
  const user = await start();
  expect(await user.run('pause maps home 5')).toEqual(['Maps Home is part of Maps']);
});

test("the number in an app's name is not offered as minutes", async () => {
  const user = await start({ apps: [app('Office 365')] });
  expect(user.rows('office 36')).toEqual(['Office 365', 'search: office 36']);
});
