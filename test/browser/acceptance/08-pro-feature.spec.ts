import { expect, test } from '../support/fixtures';

test('acceptance 8: on the free tier, focus prints "Pro feature"', async ({ phone, prompt }) => {
  await phone.reset();
  await prompt.run('focus 25');
  await expect(prompt.output).toContainText('Pro feature');

  await prompt.run('insta');
  expect((await phone.state()).front).toBe('com.instagram.android');
});
