import { MINUTE_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';

const CHAT = 'com.whatsapp';
const chat = (text, fields = {}) => ({ packageName: CHAT, title: 'Ann', text, ...fields });
const button = (launcher, name) => launcher.getByRole('button', { name });
const shadeOf = async (phone) => (await phone.state()).shade.map(({ text }) => text);

test.beforeEach(async ({ phone }) => {
  await phone.reset({ now: '2027-03-01T09:00', granted: ['listener', 'post'], pro: true });
});

test.describe('the digest', () => {
  test.beforeEach(async ({ phone, prompt }) => {
    await prompt.run('digest add 18');
    await phone.notify({ packageName: 'com.instagram.android', text: 'Bob liked your photo' });
    await phone.notify(chat('lunch?', { key: 'ann' }));
    await phone.advance(5 * MINUTE_MS);
    await phone.notify(chat('at one', { key: 'ann' }));
  });

  test('groups by app with times, and a tap opens the app', async ({ phone, prompt, launcher }) => {
    await prompt.run('digest');
    await expect(launcher.getByRole('heading')).toHaveText(['digest', 'WhatsApp', 'Instagram']);
    await button(launcher, 'Ann, 09:05, lunch? at one').click();
    expect((await phone.state()).front).toBe(CHAT);
    await phone.back();
    await expect(launcher.getByRole('heading')).toHaveText(['digest', 'Instagram']);
  });

  test('a tap on a blocked app meets the block, and the item stays', async ({
    phone,
    prompt,
    launcher,
  }) => {
    await prompt.run('block whatsapp 2h', 'digest');
    await button(launcher, 'Ann').click();
    await expect(launcher.getByTestId('block')).toBeVisible();
    await phone.home();
    await prompt.run('digest');
    await expect(button(launcher, 'Ann')).toBeVisible();
  });

  test('"Clear all" can be undone', async ({ prompt, launcher }) => {
    await prompt.run('digest');
    await button(launcher, 'Clear all').click();
    await expect(launcher.getByTestId('digest')).toContainText('next digest: 18:00');
    await button(launcher, 'undo').click();
    await expect(launcher.getByRole('heading')).toHaveText(['digest', 'WhatsApp', 'Instagram']);
  });

  test('with 500 items it draws only those in sight, and scrolls', async ({
    page,
    phone,
    prompt,
    launcher,
  }) => {
    await phone.shade.notifyAll(Array.from({ length: 500 }, (_, n) => chat(`line ${n}.`)));
    await prompt.run('digest');
    await expect(launcher.getByTestId('digest')).toContainText('2 went unseen');
    await button(launcher, 'line 499.').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 5000);
      await expect(launcher.getByText('line 0.')).toBeInViewport({ timeout: 50 });
    }).toPass({ intervals: [20] });
    await expect.poll(() => button(launcher, 'Ann').count()).toBeLessThan(100);
  });
});

test('settings choose the times, the allowed apps and the words', async ({
  phone,
  prompt,
  launcher,
}) => {
  const enter = async (label, text) => {
    await launcher.getByRole('textbox', { name: label }).fill(text);
    await launcher.getByRole('textbox', { name: label }).press('Enter');
  };
  await prompt.run('settings');
  await button(launcher, 'notification digest').click();
  await button(launcher, 'add a time').click();
  await enter('time', '25:00');
  await expect(launcher.getByRole('alert')).toHaveText('not a time of day');
  await enter('time', '6:30 pm');
  await button(launcher, 'add words').click();
  await enter('words', 'school, gym');
  await button(launcher, 'remove gym').click();
  await button(launcher, 'allowed apps').click();
  await enter('find an app', 'telegram');
  await phone.back();

  await phone.shade.notifyAll([
    chat('gym?'),
    chat('school is closed'),
    chat('hi', { packageName: 'org.telegram.messenger' }),
  ]);
  expect(await shadeOf(phone)).toEqual(['school is closed', 'hi']);

  await launcher.getByRole('checkbox', { name: '18:30' }).click();
  expect(await shadeOf(phone)).toContain('WhatsApp · Ann: gym?');
});

test("settings warn of sounds, and lead to an app's notification settings", async ({
  phone,
  prompt,
  launcher,
}) => {
  await prompt.run('digest add 18');
  await button(launcher, 'held apps can still make a sound').click();
  await button(launcher, 'can still make its sound first').click();
  await launcher.getByRole('textbox', { name: 'find an app' }).fill('whats');
  await button(launcher, 'WhatsApp').click();
  expect((await phone.state()).intents.at(-1).action).toBe(
    'android.settings.APP_NOTIFICATION_SETTINGS',
  );
});
