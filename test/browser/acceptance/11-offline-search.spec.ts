import { expect, test } from '../support/fixtures';

test('acceptance check 11: in airplane mode, "weather" goes to the chosen engine', async ({
  phone,
  prompt,
  launcher,
}) => {
  await phone.reset({});
  await phone.set({ airplaneMode: true });
  await prompt.run('settings');
  await launcher.getByRole('button', { name: 'search engine' }).click();
  await launcher.getByRole('radio', { name: 'Ecosia' }).click();
  await phone.home();

  await prompt.type('weather');
  await expect(prompt.suggestion(0)).toHaveText('search: weather');
  await prompt.input.press('Enter');
  expect((await phone.state()).intents).toEqual([
    { action: 'android.intent.action.VIEW', uri: 'https://www.ecosia.org/search?q=weather' },
  ]);

  await phone.home();
  await prompt.run('cal');
  expect((await phone.state()).front).toBe('com.google.android.calendar');
});
