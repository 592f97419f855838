import { MINUTE_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';

const INSTAGRAM = 'com.instagram.android';

test.beforeEach(async ({ phone, prompt }) => {
  await phone.reset({ now: '2027-03-01T09:00', granted: ['usage', 'post', 'alarms'] });
  await prompt.run('pause instagram 3');
});

test("a pause shows today's use, and can end in a timed session", async ({
  page,
  phone,
  prompt,
}) => {
  const pause = page.getByTestId('pause');
  await phone.open(INSTAGRAM);
  await phone.advance(12 * MINUTE_MS);
  await phone.home();
  await prompt.run('instagram');
  await expect(pause.getByRole('button', { disabled: true })).toHaveText([
    'Open anyway',
    '5m',
    '10m',
    '20m',
  ]);
  await expect(pause).toContainText('today: 12 min, 1 open');

  await pause.getByRole('button', { name: '20m' }).click();
  expect((await phone.state()).front).toBe(INSTAGRAM);
  await phone.advance(20 * MINUTE_MS);
  await expect(page.getByTestId('session-end')).toContainText('20m up');
});

test('a typed length is kept through the pause', async ({ page, phone, prompt }) => {
  const pause = page.getByTestId('pause');
  await prompt.run('instagram 7m');
  await expect(pause).toContainText('for 7m');
  await expect(pause.getByRole('button')).toHaveText(['Open anyway', 'Cancel']);
  await pause.getByRole('button', { name: 'Open anyway' }).click();
  await phone.home();
  await expect(page.getByTestId('status')).toHaveText('Instagram 7m left');
});

test('Back, Home and a second Enter all cancel', async ({ page, phone, prompt }) => {
  for (const backOut of [
    () => phone.back(),
    () => phone.home(),
    () => page.keyboard.press('Enter'),
  ]) {
    await prompt.run('instagram');
    await expect(page.getByTestId('pause')).toBeVisible();
    await backOut();
    await expect(prompt.input).toBeFocused();
    expect((await phone.state()).front).toBe('launcher');
  }
});
