import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';

const NOW = '2027-03-01T09:00';

test('the page opens as a first run, and says that the phone is simulated', async ({
  panel,
  prompt,
}) => {
  await expect(panel).toContainText('This phone is simulated');
  await expect(panel.getByRole('switch', { name: 'Home role' })).not.toBeChecked();
  await expect(prompt.input).toBeHidden();
});

test.describe('after a reset', () => {
  test.beforeEach(({ phone }) => phone.reset({ now: NOW }));

  test('a reload straight after a change keeps both launcher and phone', async ({
    page,
    panel,
    phone,
    prompt,
  }) => {
    await phone.install({ packageName: 'org.example.chess', label: 'Chess' });
    await phone.set({ airplaneMode: true });
    await prompt.type('pin chess');
    await prompt.input.press('Enter');
    await page.reload();
    await expect(prompt.pin(0)).toHaveText('Chess');
    await expect(panel.getByRole('switch', { name: 'Airplane mode' })).toBeChecked();
    await expect(panel).toContainText('Mon 1 Mar 09:00');
  });

  test('a control resolves only once its effect is on the page', async ({ page }) => {
    const seen = await page.evaluate(async () => {
      const hasPrompt = () => document.querySelector('[data-testid=prompt]') !== null;
      await window.phone.kill();
      const afterKill = hasPrompt();
      await window.phone.home();
      return { afterKill, afterHome: hasPrompt() };
    });
    expect(seen).toEqual({ afterKill: false, afterHome: true });
  });

  test('the launcher stays mounted behind another app', async ({ page, panel, prompt }) => {
    await panel.getByRole('button', { name: 'Apps' }).click();
    await panel.getByLabel('App', { exact: true }).selectOption('Reddit');
    await panel.getByRole('button', { name: 'Open from outside' }).click();
    await expect(page.getByTestId('other-app')).toContainText('Reddit');
    await expect(prompt.input).toBeAttached();
    await expect(prompt.input).toBeHidden();
    await page.getByRole('button', { name: 'System Home' }).click();
    await expect(prompt.input).toBeFocused();
  });

  test('the panel grants a permission and passes time, and the shade works a notice', async ({
    page,
    panel,
    prompt,
  }) => {
    await panel.getByRole('switch', { name: 'Post notifications' }).click();
    await prompt.run('instagram 10m');
    await panel.getByRole('button', { name: '10 minutes' }).click();
    await expect(panel).toContainText('Mon 1 Mar 09:10');
    await page.getByTestId('status-bar').click();
    const shade = page.getByTestId('shade');
    await expect(shade).toContainText('10m up');
    await shade.getByRole('button', { name: '+5m', exact: true }).click();
    await expect(page.getByTestId('status-bar')).toContainText('0 in the shade');
  });

  test('reinstalling erases the launcher and keeps the phone', async ({ panel, phone, prompt }) => {
    await phone.notify({ packageName: 'com.whatsapp', title: 'Mum', text: 'hello' });
    await panel.getByRole('button', { name: 'Reinstall the launcher' }).click();
    await expect(prompt.input).toBeHidden();
    await expect(panel.getByRole('switch', { name: 'Home role' })).not.toBeChecked();
    expect((await phone.state()).shade).toHaveLength(1);
  });

  test('the keyboard covers 300 dp, can be put away, and types', async ({
    page,
    phone,
    prompt,
    launcher,
  }) => {
    const keyboard = page.getByTestId('keyboard');
    await expect(keyboard).toBeVisible();
    const frame = await page.getByTestId('phone').boundingBox();
    const app = await launcher.boundingBox();
    expect(frame).toMatchObject({ width: 360, height: 780 });
    expect(frame.y + frame.height - (app.y + app.height)).toBe(300);

    await page.getByRole('button', { name: 'Put the keyboard away' }).click();
    await expect(keyboard).toBeHidden();
    await prompt.input.hover();
    await page.mouse.down();
    await phone.settle();
    await expect(keyboard).toBeHidden();
    await page.mouse.up();

    for (const key of ['r', 'e', 'd', 'x', 'del', 'enter'])
      await keyboard.locator(`[data-key=${key}]`).click();
    expect((await phone.state()).front).toBe('com.reddit.frontpage');
  });

  test('the frame shrinks to a low window and fills a narrow one', async ({ page, panel }) => {
    const frame = page.getByTestId('phone');
    await page.setViewportSize({ width: 1200, height: 600 });
    await expect(frame).toBeInViewport({ ratio: 0.99 });
    await page.setViewportSize({ width: 320, height: 640 });
    expect(await frame.boundingBox()).toEqual({ x: 0, y: 0, width: 320, height: 640 });
    expect(await panel.boundingBox()).toMatchObject({ y: 640, width: 320 });
  });

  for (const colorScheme of ['light', 'dark'] as const) {
    test(`axe finds nothing in the ${colorScheme} panel`, async ({ page, panel }) => {
      await page.emulateMedia({ colorScheme });
      for (const tab of await panel.getByRole('navigation').getByRole('button').all()) {
        await tab.click();
        const { violations } = await new AxeBuilder({ page }).include('.panel').analyze();
        expect(violations).toEqual([]);
      }
    });
  }
});
