import { MINUTE_MS } from '../../../src/domain/time/units';
import { expect, test } from '../support/fixtures';

test('acceptance 6: after 12 minutes in an app, its stats show 12 min and today’s opens', async ({
  phone,
  prompt,
}) => {
  await phone.reset({ now: '2027-03-01T09:00' });
  await prompt.run('alias insta instagram', 'stats insta');
  await prompt.output.getByRole('button', { name: 'grant usage access' }).click();

  await prompt.run('insta');
  await phone.advance(5 * MINUTE_MS);
  await phone.home();
  await phone.open('com.instagram.android');
  await phone.kill();
  await phone.advance(7 * MINUTE_MS);
  await phone.home();

  await prompt.run('stats insta');
  await expect(prompt.output.getByText('today 12 min, 2 opens')).toBeInViewport();
  await expect(prompt.output.getByLabel('Monday, 12 min')).toContainText('█');
});
