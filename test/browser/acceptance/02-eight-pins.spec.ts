import { expect, test } from '../support/fixtures';
import { EIGHT_APPS } from '../support/pins';

test('acceptance check 2: a ninth pin is refused, and the eight survive a reload', async ({
  page,
  phone,
  prompt,
}) => {
  await phone.reset({});
  await prompt.run(...EIGHT_APPS.map((app) => `pin ${app}`), 'pin reddit');
  await expect(prompt.output.getByText('max 8 pins')).toBeInViewport();
  await expect(page.getByTestId(/^pin-/)).toHaveText(EIGHT_APPS);

  await page.reload();
  await expect(page.getByTestId(/^pin-/)).toHaveText(EIGHT_APPS);
});
