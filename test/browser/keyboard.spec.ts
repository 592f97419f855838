import { expect, test } from './support/fixtures';

test('the keyboard alone gets through onboarding, Settings and a pause', async ({
  page,
  phone,
  prompt,
  launcher,
}) => {
  async function tabToAndPress(name: string | RegExp) {
    const control = launcher.getByRole('button', { name });
    await expect(control).toBeEnabled();
    await expect(async () => {
      await page.keyboard.press('Tab');
      expect(await control.evaluate((node) => node === document.activeElement)).toBe(true);
    }).toPass({ intervals: [0], timeout: 15_000 });
    await page.keyboard.press('Enter');
    await phone.settle();
  }
  async function enter(line: string) {
    await expect(prompt.input).toBeFocused();
    await page.keyboard.type(`${line}\n`);
  }

  test.slow();
  for (const name of ['set as home', 'next', 'not now']) await tabToAndPress(name);
  await enter('settings');
  await tabToAndPress(/^your data/);
  await expect(launcher.getByRole('heading', { name: 'your data' })).toBeVisible();
  await tabToAndPress(/^back$/);
  await tabToAndPress(/^back$/);
  await enter('pause reddit 3');
  await enter('reddit');
  await tabToAndPress('Open anyway');
  expect((await phone.state()).front).toBe('com.reddit.frontpage');
});
