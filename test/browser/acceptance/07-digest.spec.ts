import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { expect, test } from '../support/fixtures';

test('acceptance 7: a notification is held, and one summary lists it at 18:00', async ({
  page,
  phone,
  prompt,
}) => {
  await phone.reset({ now: '2027-03-01T17:00', granted: ['listener', 'post', 'alarms'] });
  await prompt.run('digest add 18:00');
  await phone.notify({
    packageName: 'com.instagram.android',
    title: 'Ann',
    text: 'liked your photo',
  });
  await phone.advance(HOUR_MS - MINUTE_MS);
  expect((await phone.state()).shade).toEqual([]);

  await phone.advance(MINUTE_MS);
  expect((await phone.state()).shade).toMatchObject([
    { title: '1 notification held', text: 'Instagram · Ann: liked your photo' },
  ]);

  await phone.shade.tapNotice('digest');
  await expect(page.getByTestId('digest')).toContainText('liked your photo');
});
