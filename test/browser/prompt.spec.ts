import { MINUTE_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';
import { PIN_EIGHT } from './support/pins';
import { longPress } from './support/touch';

test.beforeEach(({ phone }) => phone.reset({ now: '2027-03-01T09:00', granted: ['post'] }));

test('the clock, date and battery follow the phone', async ({ phone, launcher }) => {
  await expect(launcher).toContainText(/09:00\s*mon 1 mar/);
  await phone.set({ battery: { percent: 17, charging: false } });
  await phone.advance(MINUTE_MS);
  await expect(launcher).toContainText(/09:01\s*mon 1 mar · 17%/);
});

test('suggestions take the place of the pins, the best one nearest the prompt', async ({
  page,
  phone,
  prompt,
}) => {
  await prompt.run('pin maps');
  await prompt.type('c');
  await expect(prompt.pin(0)).toBeHidden();
  await expect(page.getByTestId(/^suggestion-/)).toHaveCount(6);
  await expect(prompt.suggestion(5)).toHaveText('search: c');
  const topOf = async (place) => (await prompt.suggestion(place).boundingBox()).y;
  expect(await topOf(0)).toBeGreaterThan(await topOf(1));

  await prompt.type('slac');
  await prompt.suggestion(0).getByRole('button', { name: 'Slack work' }).click();
  expect((await phone.state()).front).toMatch(/slack/i);
  await phone.home();
  await prompt.pin(0).click();
  expect((await phone.state()).front).toMatch(/maps/);
});

test('Tab completes the line, and then moves on', async ({ page, prompt }) => {
  await prompt.type('pin insta');
  await page.keyboard.press('Tab');
  await expect(prompt.input).toHaveValue('pin Instagram ');
  await expect(prompt.input).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(prompt.input).not.toBeFocused();
});

test('earlier lines come back by arrow key or by tap, and the draft is kept', async ({
  page,
  prompt,
}) => {
  await prompt.run('pin maps', 'bat');
  await prompt.type('half typed');
  for (const [key, line] of [
    ['ArrowUp', 'bat'],
    ['ArrowUp', 'pin maps'],
    ['ArrowUp', 'pin maps'],
    ['ArrowDown', 'bat'],
    ['ArrowDown', 'half typed'],
  ]) {
    await page.keyboard.press(key);
    await expect(prompt.input).toHaveValue(line);
  }
  await prompt.output.getByText('> pin maps').click();
  await page.keyboard.type('!');
  await expect(prompt.input).toHaveValue('pin maps!');
});

test('Home and Back clear the line, and Back never leaves', async ({ phone, prompt }) => {
  for (const press of [() => phone.home(), () => phone.back()]) {
    await prompt.type('insta');
    await press();
    await expect(prompt.input).toHaveValue('');
  }
  await phone.back();
  expect((await phone.state()).front).toBe('launcher');
});

test('a long press offers what can be done to an app, and does not open it', async ({
  page,
  phone,
  prompt,
}) => {
  const offer = (name) => page.getByTestId('app-menu').getByRole('button', { name, exact: true });
  await prompt.type('redd');
  await longPress(prompt.suggestion(0));
  await offer('pin').click();
  await expect(prompt.pin(0)).toHaveText('Reddit');

  await longPress(prompt.pin(0));
  await offer('unpin').click();
  await expect(prompt.pin(0)).toHaveCount(0);

  await prompt.run('apps');
  await longPress(prompt.output.getByRole('button', { name: 'Kindle' }));
  await offer('hide').click();
  await prompt.type('kindl');
  await expect(prompt.suggestion(0)).toHaveText('search: kindl');
  expect((await phone.state()).front).toBe('launcher');
});

test('the output follows the latest reply, also once old lines are dropped', async ({ prompt }) => {
  await prompt.run(...Array.from({ length: 30 }, (_, index) => `calc ${index}+100`));
  await expect(prompt.output.getByText('129')).toBeInViewport({ ratio: 1 });
  await expect(prompt.output).not.toContainText('calc 4+100');
});

test('a long reply shows from its start, and folds the pins until Home', async ({
  phone,
  prompt,
}) => {
  await prompt.run(PIN_EIGHT, 'apps');
  await expect(prompt.output.getByText(/^\d+ apps$/)).toBeInViewport();
  await expect(prompt.output.getByRole('button', { name: 'Calculator' })).toBeInViewport();
  await expect(prompt.pin(0)).toBeInViewport();
  await expect(prompt.pin(7)).not.toBeInViewport();
  await phone.home();
  await expect(prompt.pin(7)).toBeInViewport({ ratio: 1 });
});

test('the status line shows only while something runs', async ({ page, phone, prompt }) => {
  const status = page.getByTestId('status');
  await prompt.run('reddit 10m');
  await phone.home();
  await phone.advance(3 * MINUTE_MS);
  await expect(status).toHaveText('Reddit 7m left');
  await status.click();
  await expect(prompt.output).toContainText('Reddit 7m left');
  await prompt.run('stop');
  await expect(status).toHaveCount(0);
});

test('voice fills the prompt and submits nothing', async ({ phone, prompt, launcher }) => {
  await phone.set({ speech: { kind: 'heard', text: 'Calendar' } });
  await launcher.getByRole('button', { name: 'voice input' }).click();
  await expect(prompt.input).toHaveValue('Calendar');
  expect((await phone.state()).front).toBe('launcher');
  await launcher.getByRole('button', { name: 'clear the line' }).click();
  await expect(prompt.input).toHaveValue('');
});

test('locking private space takes its apps off the screen', async ({ phone, prompt, launcher }) => {
  await prompt.run('pin tinder');
  await longPress(prompt.pin(0));
  await expect(launcher.getByTestId('app-menu')).toContainText('Tinder');
  await phone.setProfile('private', 'locked');
  expect(await launcher.innerHTML()).not.toMatch(/tinder/i);
});

test('the cursor blinks, unless motion is reduced', async ({ page }) => {
  const cursor = page.getByTestId('cursor');
  const goesDark = (timeout) =>
    page.waitForFunction(() => !document.querySelector('[data-testid="cursor"]'), null, {
      timeout,
    });
  await goesDark(5000);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(cursor).toBeVisible();
  await expect(goesDark(1500)).rejects.toThrow('Timeout');
});
