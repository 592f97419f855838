import { expect, test } from '../support/fixtures';

test('acceptance check 3: a pause counts down, opens nothing before zero, and can be cancelled', async ({
  page,
  phone,
  prompt,
}) => {
  const pause = page.getByTestId('pause');
  const openAnyway = pause.getByRole('button', { name: 'Open anyway' });
  const cancel = pause.getByRole('button', { name: 'Cancel' });
  await phone.reset({});
  await prompt.run('pause instagram 5', 'instagram');
  await expect(pause.getByRole('timer')).toHaveText(/^[45]$/);
  await expect(openAnyway).toBeDisabled();
  await expect(cancel).toBeFocused();
  await expect(pause).toContainText('Instagram');

  await cancel.click();
  await expect(prompt.input).toBeFocused();
  expect((await phone.state()).front).toBe('launcher');

  await prompt.run('instagram');
  await expect(openAnyway).toBeEnabled({ timeout: 10_000 });
  expect(await pause.getByRole('timer').textContent()).toBe('0');
  expect((await phone.state()).front).toBe('launcher');
  await openAnyway.click();
  expect((await phone.state()).front).toBe('com.instagram.android');
});
