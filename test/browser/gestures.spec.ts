import { expect, test } from './support/fixtures';
import { swipe } from './support/touch';

test.beforeEach(({ phone }) => phone.reset({ granted: ['accessibility'] }));

test('a swipe down opens the shade', async ({ page }) => {
  await swipe(page.getByTestId('empty-area'), 120);
  await expect(page.getByTestId('shade')).toBeVisible();
});

test('a swipe up asks for an app, and then opens it through its pause', async ({
  page,
  prompt,
  launcher,
}) => {
  await prompt.run('pause camera 5', 'pin maps', 'clear');
  await swipe(page.getByTestId('empty-area'), -100);
  await launcher.getByRole('button', { name: 'no swipe-up app' }).click();
  await launcher.getByRole('button', { name: 'Camera' }).click();

  await swipe(prompt.pin(0), -120);
  await expect(page.getByTestId('pause')).toContainText('Camera');
});

test('the space beside the pins is empty space', async ({ page, phone, prompt }) => {
  await prompt.run('pin maps');
  await page.getByRole('button', { name: 'Put the keyboard away' }).click();
  // Above the keyboard a pin is as wide as its column.
  await expect.poll(async () => (await prompt.pin(0).boundingBox())?.width).toBeLessThan(280);
  const pin = await prompt.pin(0).boundingBox();
  await page.mouse.dblclick(pin.x + 280, pin.y + pin.height / 2);
  await expect.poll(async () => (await phone.state()).front).toBeNull();
});

test('dragging the output is no swipe, and one tap is no double-tap', async ({
  page,
  phone,
  prompt,
}) => {
  await prompt.run('help pause');
  await swipe(prompt.output.getByText(/^pause:/), 100);
  await swipe(prompt.output.getByText(/^pause:/), -100);
  await page.getByTestId('empty-area').click();
  expect((await phone.state()).front).toBe('launcher');
  await expect(page.getByTestId('shade')).toBeHidden();
  await expect(prompt.output).not.toContainText('no swipe-up app');
});
