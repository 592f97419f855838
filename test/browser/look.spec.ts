import { MINUTE_MS } from '../../src/domain/time/units';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { PIN_EIGHT } from './support/pins';

const WHOLE = { ratio: 0.99 };

test.beforeEach(({ phone }) =>
  phone.reset({ now: '2027-03-01T09:00', granted: ['post', 'alarms', 'usage'] }),
);

test('with the keyboard up, eight pins, a reply and empty space all fit', async ({
  page,
  prompt,
}) => {
  await prompt.run(PIN_EIGHT, 'torch on');
  await expect(page.getByTestId('keyboard')).toBeVisible();
  for (let place = 0; place < 8; place += 1) {
    await expect(prompt.pin(place)).toBeInViewport(WHOLE);
    expect((await prompt.pin(place).boundingBox()).height).toBeGreaterThanOrEqual(48);
  }
  await expect(prompt.output.getByText('torch on', { exact: true })).toBeInViewport(WHOLE);
  await page.getByTestId('empty-area').dblclick();
  await expect(prompt.output).toContainText('permission needed');
});

test('at 320 dp and 200% text, the prompt and the top suggestion stay visible', async ({
  page,
  phone,
  prompt,
  launcher,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await prompt.run(PIN_EIGHT, 'pause amazon 3', 'help', 'settings');
  await launcher.getByRole('button', { name: 'text size' }).click();
  await launcher.getByRole('radio', { name: 'largest' }).check();
  await phone.home();
  await prompt.type('ama');
  await expect(prompt.input).toHaveCSS('font-size', '32px');
  await expect(prompt.input).toBeInViewport(WHOLE);
  await expect(prompt.suggestion(0)).toContainText('Amazon Shopping');
  await expect(prompt.suggestion(0)).toBeInViewport(WHOLE);
  await prompt.input.press('Enter');
  await expect(launcher.getByRole('button', { name: 'Cancel' })).toBeInViewport(WHOLE);
});

for (const mode of ['dark', 'light']) {
  test(`axe finds nothing on the prompt or the overlays, in ${mode}`, async ({
    page,
    phone,
    prompt,
    launcher,
  }) => {
    test.slow();
    await prompt.run(`theme ${mode}`, PIN_EIGHT, 'lock', 'help');
    await expectAccessible(page);
    await prompt.type('s');
    await expectAccessible(page);
    await prompt.run('pause reddit 3', 'reddit');
    await expectAccessible(page);
    await launcher.getByRole('button', { name: 'open for 5m' }).click();
    await phone.advance(5 * MINUTE_MS);
    await expect(page.getByTestId('session-end')).toBeVisible();
    await expectAccessible(page);
  });
}

test('axe finds nothing on any page of Settings', async ({ page, phone, prompt, launcher }) => {
  test.slow();
  await prompt.run(PIN_EIGHT, 'alias ig instagram', 'group fun reddit', 'pause fun 5', 'settings');
  await expectAccessible(page);
  const rows = launcher.getByRole('button').filter({ hasNotText: /^<$|another launcher/ });
  expect(await rows.count()).toBeGreaterThan(15);
  for (const row of await rows.all()) {
    await row.press('Enter');
    await expect(launcher.getByRole('heading').first()).not.toHaveText('settings');
    await expectAccessible(page);
    await phone.back();
  }
});

test('a crashed screen leaves a prompt that opens apps', async ({ page, phone, prompt }) => {
  // React reports the crash that this test causes.
  await page.evaluate(() => {
    console.error = () => {};
  });
  await phone.faults.failCalls(['clock.formats']);
  await prompt.run('pin maps');
  await expect(page.getByTestId('fallback')).toContainText('Calendar');
  await expectAccessible(page);
  await prompt.run('insta');
  expect((await phone.state()).front).toBe('com.instagram.android');
});
