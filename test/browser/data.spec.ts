import { expect, test } from './support/fixtures';

test('export, reset and import bring everything back', async ({
  page,
  phone,
  prompt,
  launcher,
}) => {
  await phone.reset();
  await prompt.run('pin calendar', 'alias ig instagram', 'settings');
  await launcher.getByRole('button', { name: 'your data' }).click();
  const downloading = page.waitForEvent('download');
  await launcher.getByRole('button', { name: /^export/ }).click();
  const file = await (await downloading).path();
  await expect(prompt.output).toContainText('saved text-launcher-');

  await prompt.run('reset');
  await expect(prompt.pin(0)).toBeVisible();
  await prompt.run('reset');
  await expect(prompt.pin(0)).toBeHidden();

  const choosing = page.waitForEvent('filechooser');
  await prompt.run('import');
  await (await choosing).setFiles(file);
  await expect(prompt.output).toContainText('this file will replace');
  await prompt.output.getByRole('button', { name: 'yes' }).click();
  await expect(prompt.pin(0)).toHaveText('Calendar');
  await prompt.run('ig');
  expect((await phone.state()).front).toBe('com.instagram.android');
});
