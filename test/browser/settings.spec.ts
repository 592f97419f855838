import { expect, test } from './support/fixtures';

const tap = (launcher, name) => launcher.getByRole('button', { name }).click();

async function enter(launcher, label, text) {
  const field = launcher.getByRole('textbox', { name: label });
  await field.fill(text);
  await field.press('Enter');
}

test.beforeEach(async ({ phone, prompt }) => {
  await phone.reset({});
  await prompt.run('settings');
});

test('pins are added, reordered and removed', async ({ phone, launcher }) => {
  await tap(launcher, 'pinned apps');
  for (const app of ['reddit', 'maps home', 'spot']) {
    await tap(launcher, 'pin an app');
    await enter(launcher, 'find an app', app);
  }
  await expect(launcher.getByRole('button', { name: 'move Reddit up' })).toBeDisabled();
  await tap(launcher, 'move Spotify up');
  await tap(launcher, 'remove Reddit');
  await phone.back();
  await expect(launcher.getByRole('button', { name: 'pinned apps' })).toContainText('2 of 8');
  await phone.back();
  await expect(launcher.getByTestId(/^pin-/)).toHaveText(['Spotify', 'Maps Home']);
});

test('a refused alias keeps its text, and a removed one can be restored', async ({
  phone,
  prompt,
  launcher,
}) => {
  await tap(launcher, 'aliases');
  await tap(launcher, 'add an alias');
  await enter(launcher, 'find an app', 'insta');
  await enter(launcher, 'alias', 'help');
  await expect(launcher.getByRole('alert')).toHaveText('help is a command');
  await phone.back();
  await expect(launcher.getByRole('button', { name: 'discard' })).toBeVisible();
  await expect(launcher.getByRole('textbox')).toHaveValue('help');

  await enter(launcher, 'alias', ' ZZ ');
  await tap(launcher, 'remove zz');
  await expect(launcher.getByText('no aliases')).toBeVisible();
  await tap(launcher, 'undo');
  await phone.home();
  await prompt.type('zz');
  await expect(prompt.suggestion(0)).toHaveText('Instagram');
});

test('a hidden app is no longer suggested', async ({ phone, prompt, launcher }) => {
  await tap(launcher, 'hidden apps');
  await launcher.getByRole('textbox').fill('qqq');
  await expect(launcher.getByText('no such app')).toBeVisible();
  await launcher.getByRole('textbox').fill('tikt');
  await launcher.getByRole('checkbox', { name: 'TikTok' }).check();
  await phone.back();
  await tap(launcher, 'hidden apps, 1');
  await expect(launcher.getByRole('checkbox').first()).toContainText('TikTok');
  await phone.home();
  await prompt.type('tikt');
  await expect(prompt.suggestion(0)).toHaveText('search: tikt');
});

test('a pause takes 3 to 30 seconds', async ({ phone, prompt, launcher }) => {
  await tap(launcher, 'launch pauses');
  await tap(launcher, 'pause an app');
  await enter(launcher, 'find an app', 'reddit');
  await enter(launcher, 'seconds', '31');
  await expect(launcher.getByRole('alert')).toHaveText('3 to 30 seconds');
  await enter(launcher, 'seconds', '30');
  await tap(launcher, 'Reddit, 30 seconds');
  await enter(launcher, 'seconds', '12');
  await phone.home();
  await prompt.type('reddit');
  await expect(prompt.suggestion(0)).toContainText('12s pause');
});

test('a group made in Settings works in commands', async ({ phone, prompt, launcher }) => {
  await tap(launcher, 'groups');
  await tap(launcher, 'add a group');
  await enter(launcher, 'name', 'Social');
  await enter(launcher, 'find an app', 'reddit');
  await enter(launcher, 'find an app', 'tiktok');
  await tap(launcher, 'done');
  await expect(launcher.getByRole('button', { name: 'social, Reddit, TikTok' })).toBeVisible();
  await phone.home();
  await prompt.run('pause social 9');
  await prompt.type('tiktok');
  await expect(prompt.suggestion(0)).toContainText('9s pause');
});

test('an added shortcut is listed, and can be removed', async ({ phone, prompt, launcher }) => {
  await phone.apps.requestShortcut('com.android.chrome', { shortcutId: 'tides', label: 'Tides' });
  await tap(launcher, 'yes');
  await prompt.type('tides');
  await expect(prompt.suggestion(0)).toHaveText('Tides');
  await prompt.run('settings');
  await tap(launcher, 'added shortcuts');
  await expect(launcher.getByText('from Chrome', { exact: true })).toBeVisible();
  await tap(launcher, 'remove Tides');
  await expect(launcher.getByText('no added shortcuts')).toBeVisible();
});

test('a custom search engine needs a place for the text', async ({ phone, prompt, launcher }) => {
  await tap(launcher, 'search engine');
  await launcher.getByRole('radio', { name: 'custom' }).click();
  await enter(launcher, 'address', 'https://example.org/find');
  await expect(launcher.getByRole('alert')).toContainText('needs %s');
  await enter(launcher, 'address', 'https://example.org/find?q=%s');
  await expect(launcher.getByRole('radio', { name: 'custom' })).toBeChecked();
  await phone.home();
  await prompt.run('?a&b');
  expect((await phone.state()).intents).toMatchObject([
    { uri: 'https://example.org/find?q=a%26b' },
  ]);
});

test('the theme changes at once, and can follow the system', async ({ page, launcher }) => {
  const title = launcher.getByRole('heading', { name: 'theme' });
  await tap(launcher, 'theme');
  await launcher.getByRole('radio', { name: 'amber' }).check();
  await expect(title).toHaveCSS('color', 'rgb(255, 176, 0)');
  await launcher.getByRole('radio', { name: 'follow system' }).check();
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(title).toHaveCSS('color', 'rgb(110, 66, 0)');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(title).toHaveCSS('color', 'rgb(255, 176, 0)');
});

test('the keyboard comes up on arrival until it is told not to', async ({
  page,
  phone,
  prompt,
  launcher,
}) => {
  const leaveAndReturn = () => phone.open('com.instagram.android').then(() => phone.home());
  await leaveAndReturn();
  await expect(page.getByTestId('keyboard')).toBeVisible();
  await prompt.run('settings');
  await launcher.getByRole('switch', { name: 'keyboard on arrival' }).uncheck();
  await leaveAndReturn();
  await expect(prompt.input).toBeVisible();
  await expect(page.getByTestId('keyboard')).toBeHidden();
});

test('accessibility is granted only after consent, and can be switched off', async ({
  launcher,
}) => {
  await tap(launcher, 'permissions');
  await tap(launcher, 'usage access, off');
  await expect(launcher.getByRole('button', { name: 'usage access, on' })).toBeVisible();
  await tap(launcher, 'accessibility, off');
  await expect(launcher.getByTestId('disclosure')).toContainText('which app comes to the front');
  await tap(launcher, 'decline');
  await tap(launcher, 'accessibility, off');
  await tap(launcher, 'accept');
  await expect(launcher.getByRole('button', { name: 'accessibility, on' })).toBeVisible();
  await tap(launcher, 'switch the service off');
  await expect(launcher.getByRole('button', { name: 'accessibility, off' })).toBeVisible();
});

test("Android's own pages open for another launcher and for restricted settings", async ({
  phone,
  prompt,
  launcher,
}) => {
  await tap(launcher, 'use another launcher');
  await phone.home();
  await prompt.run('settings');
  for (const name of ['permissions', 'restricted settings', 'open app info'])
    await tap(launcher, name);
  expect((await phone.state()).intents).toMatchObject([
    { action: 'android.settings.HOME_SETTINGS' },
    {
      action: 'android.settings.APPLICATION_DETAILS_SETTINGS',
      uri: expect.stringMatching(/^package:\w/),
    },
  ]);
});

test('a change that cannot be saved is reported and undone', async ({ phone, launcher }) => {
  const keyboard = launcher.getByRole('switch', { name: 'keyboard on arrival' });
  await phone.set({ diskFull: true });
  await keyboard.click();
  await expect(launcher.getByRole('alert')).toContainText('save');
  await expect(keyboard).toBeChecked();
});
