import { expect, test } from '../support/fixtures';

test('acceptance check 12: a double-tap locks the screen, once accessibility is granted', async ({
  page,
  phone,
  prompt,
}) => {
  await phone.reset({});
  await page.getByTestId('empty-area').dblclick();
  await expect(prompt.output).toContainText('permission needed');
  expect((await phone.state()).front).toBe('launcher');

  await phone.grant('accessibility');
  await page.getByTestId('empty-area').dblclick();
  await expect.poll(async () => (await phone.state()).front).toBeNull();
});
