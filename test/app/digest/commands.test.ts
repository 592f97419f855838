import { start } from '../../support/start';
import { CHAT, chat, shade, startHolding } from './support';

test('digest times are added and removed in any spelling', async () => {
  const user = await start({ granted: ['listener', 'post'] });
  expect(await user.run('digest add 6pm')).toEqual([
    'digest at 18:00',
    'held apps can still make a sound',
  ]);
  expect(await user.run('Digest add 9.30')).toEqual(['digest at 09:30, 18:00']);
  expect(await user.run('digest add 18:00')).toEqual(['digest at 09:30, 18:00']);
  expect(await user.run('digest remove 7')).toEqual(['no digest at 07:00']);
  expect(await user.run('digest remove 6:00 PM')).toEqual(['digest at 09:30']);
  expect((await user.run('digest add 25:00')).join()).toContain('digest add <time>');
  expect(await user.run('digest remove 9:30')).toEqual(['digest off']);
});

test('without access the digest says so, and a tap grants it', async () => {
  const user = await start({ granted: ['post'] });
  expect(await user.run('digest')).toEqual(['permission needed']);
  expect(await user.run('digest add 18')).toContain('permission needed');
  await user.tap('permission needed');
  await user.phone.notify(chat('hi'));
  expect(shade(user)).toEqual([]);
});

test('allow and hold override the defaults', async () => {
  const user = await startHolding();
  expect(await user.run('allow whats')).toEqual(['allowed WhatsApp']);
  expect(await user.run('hold slack')).toContain('holding Slack [w]');
  await user.phone.shade.notifyAll([chat('hi'), chat('standup', { packageName: 'com.Slack' })]);
  expect(shade(user)).toEqual(['hi']);
});

test("hold links to the app's notification settings", async () => {
  const user = await startHolding();
  await user.run('hold whatsapp');
  await user.tap('silence WhatsApp');
  expect(user.phone.inspect.intents().at(-1)).toEqual({
    action: 'android.settings.APP_NOTIFICATION_SETTINGS',
    extras: { 'android.provider.extra.APP_PACKAGE': CHAT },
  });
});

test('hold says when it can have no effect', async () => {
  const user = await start({ granted: ['listener', 'post'] });
  expect(await user.run('hold phone')).toEqual([
    'cannot hold Phone: calls, alarms and alerts always pass',
  ]);
  expect(await user.run('hold whatsapp')).toEqual(['holding WhatsApp', 'no digest time yet']);
});

test('words pass from an app that is held', async () => {
  const user = await startHolding();
  expect(await user.run('digest pass school, Zoë')).toEqual(['always pass: school, Zoë']);
  expect(await user.run('digest pass ZOE')).toEqual(['always pass: school, Zoë']);
  expect(await user.run('digest unpass work')).toEqual(['no word: work']);
  expect(await user.run('digest unpass School')).toEqual(['always pass: Zoë']);
  await user.phone.shade.notifyAll([chat("zoe's bus is late"), chat('old school memes')]);
  expect(shade(user)).toEqual(["zoe's bus is late"]);
});
