import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.reset());

test("an app's shortcut is found below the app", async ({ phone, prompt }) => {
  await prompt.type('maps');
  await expect(prompt.suggestion(0)).toHaveText('Maps');
  await expect(prompt.suggestion(1)).toHaveText('Maps Home');
  await prompt.run('maps home');
  expect((await phone.inspect.calls())['apps.launchShortcut']).toBe(1);
});

test('a web app is added after a yes, pinned, and removed', async ({ phone, prompt }) => {
  await phone.apps.requestShortcut('com.android.chrome', { shortcutId: 'a', label: 'Timetable' });
  await expect(prompt.output).toContainText('add Timetable from Chrome?');
  await prompt.run('yes', 'pin timetable');
  await expect(prompt.pin(0)).toHaveText('Timetable');
  await prompt.run('uninstall timetable');
  await expect(prompt.pin(0)).toBeHidden();
});

test('Latin letters find labels in other scripts', async ({ prompt }) => {
  for (const [typed, label] of Object.entries({ foto: 'Фото', weixin: '微信', wx: '微信' })) {
    await prompt.type(typed);
    await expect(prompt.suggestion(0)).toHaveText(label);
  }
});
