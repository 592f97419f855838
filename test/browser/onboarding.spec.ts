import { expect, test } from './support/fixtures';

test('granting everything ends on a prompt where nothing is missing', async ({
  phone,
  prompt,
  launcher,
}) => {
  const button = (name: string | RegExp) => launcher.getByRole('button', { name });
  await button('set as home').click();
  for (const name of [
    'usage access',
    'notifications',
    'exact alarms',
    'notification access',
    'contacts',
    'phone calls',
  ]) {
    await button(`${name}, off`).click();
    await expect(button(`${name}, on`)).toBeVisible();
  }
  await button('accessibility, off').click();
  expect((await phone.inspect.raw()).permissions.granted.accessibility).toBeFalsy();
  await launcher
    .getByTestId('disclosure')
    .getByRole('button', { name: /accept/i })
    .click();
  await button('next').click();
  await button('turn on').click();

  await prompt.run('status');
  await expect(prompt.output).toContainText('nothing running');
  await expect(prompt.output).not.toContainText(': off');
  await phone.notify({ packageName: 'com.instagram.android', title: 'New reel', text: 'Watch it' });
  expect((await phone.state()).shade).toEqual([]);
});

test('skipping each step grants nothing, and ends on the prompt', async ({
  phone,
  prompt,
  launcher,
}) => {
  await launcher.getByRole('button', { name: 'not now' }).click();
  await launcher.getByRole('button', { name: 'a switch is greyed out?' }).click();
  await phone.back();
  await launcher.getByRole('button', { name: 'next' }).click();
  await expect(launcher.getByRole('button', { name: 'turn on' })).toBeDisabled();
  await launcher.getByRole('button', { name: 'not now' }).click();

  await prompt.run('stats');
  await expect(prompt.output).toContainText('grant usage access');
});

test('one tap skips it all, for good', async ({ phone, prompt, launcher }) => {
  await launcher.getByRole('button', { name: 'skip' }).click();
  await phone.kill();
  await phone.open('launcher');
  await expect(prompt.input).toBeVisible();
});
