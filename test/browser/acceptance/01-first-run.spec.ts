import { expect, test } from '../support/fixtures';

test('acceptance check 1: a fresh install has no pins or output, and "cal" suggests Calendar', async ({
  phone,
  prompt,
  launcher,
}) => {
  await phone.grant('home');
  await launcher.getByRole('button', { name: /^skip/ }).first().click();
  await expect(prompt.input).toBeFocused();
  await expect(prompt.input).toHaveAttribute('placeholder', /help/);
  await expect(prompt.pin(0)).toHaveCount(0);
  await expect(prompt.output).toHaveText('');

  await prompt.input.pressSequentially('cal');
  await expect(prompt.suggestion(0)).toHaveText('Calendar');
  await prompt.input.press('Enter');
  expect((await phone.state()).front).toBe('com.google.android.calendar');
});
