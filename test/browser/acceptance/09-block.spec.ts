import { MINUTE_MS } from '../../../src/domain/time/units';
import { expect, test } from '../support/fixtures';

test('acceptance 9: a blocked app shows the time left, and opens after two hours', async ({
  page,
  phone,
  prompt,
}) => {
  const block = page.getByTestId('block');
  await phone.reset({ now: '2027-03-01T09:00', pro: true, granted: ['accessibility'] });
  await prompt.run('block insta 2h');
  await prompt.type('insta');
  await expect(prompt.suggestion()).toContainText('blocked, 2h left');

  await prompt.run('insta');
  await expect(block).toContainText('block, 2h left');
  await block.getByRole('button', { name: 'Home' }).click();
  await expect(block).toBeHidden();

  await phone.advance(30 * MINUTE_MS);
  await phone.open('com.instagram.android');
  await expect(block).toContainText('1h 30m left');

  await phone.advance(90 * MINUTE_MS);
  await expect(block).toBeHidden();
  await prompt.run('insta');
  expect((await phone.state()).front).toBe('com.instagram.android');
});
