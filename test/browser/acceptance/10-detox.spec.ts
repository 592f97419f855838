import { DAY_MS } from '../../../src/domain/time/units';
import { expect, test } from '../support/fixtures';

test('acceptance 10: a detox cannot be cancelled, and shows the days left', async ({
  page,
  phone,
  prompt,
}) => {
  const block = page.getByTestId('block');
  await phone.reset({ now: '2027-03-01T09:00', pro: true, granted: ['accessibility'] });
  await prompt.run('detox add insta', 'detox 30d', 'yes', 'detox off', 'unblock insta', 'insta');
  await expect(block).toContainText('detox, 30 days left');
  await expect(block.getByRole('button')).toHaveText(['Home']);

  await phone.reboot({ offMs: 10 * DAY_MS });
  await phone.open('com.instagram.android');
  await expect(block).toContainText('20 days left');
});
