import AxeBuilder from '@axe-core/playwright';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';

const INSTAGRAM = 'com.instagram.android';

test.beforeEach(({ phone }) =>
  phone.reset({
    now: '2027-03-01T09:00',
    pro: true,
    granted: ['accessibility', 'usage', 'alarms'],
  }),
);

const tap = (launcher, name) => launcher.getByRole('button', { name }).click();

async function pick(launcher, app) {
  await launcher.getByLabel('find an app').fill(app);
  await launcher.getByRole('checkbox', { name: app }).click();
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).include('[data-testid=launcher]').analyze();
  expect(violations).toEqual([]);
}

test('a limit counts use begun outside, and holds through a kill, a reboot and a moved clock', async ({
  page,
  phone,
  prompt,
}) => {
  const block = page.getByTestId('block');
  await prompt.run('limit insta 30m', 'pause insta 3');
  await phone.open(INSTAGRAM);
  await phone.advance(12 * MINUTE_MS);
  await phone.home();
  await prompt.run('stats insta');
  await expect(prompt.output).toContainText('18m left today');
  await prompt.run('insta');
  await expect(page.getByTestId('pause')).toContainText('18m left today');

  await phone.open(INSTAGRAM);
  await phone.kill();
  await phone.advance(18 * MINUTE_MS - 1000);
  expect((await phone.state()).front).toBe(INSTAGRAM);
  await phone.advance(1000);
  await expect(block).toContainText('daily limit reached');

  await phone.reboot({ offMs: 30 * MINUTE_MS });
  await phone.setClock('2027-03-02T10:00');
  await phone.open(INSTAGRAM);
  await expect(block.getByRole('timer')).toHaveText('14h');

  await phone.advance(14 * HOUR_MS);
  await phone.open(INSTAGRAM);
  expect((await phone.state()).front).toBe(INSTAGRAM);
});

test('a schedule is added by touch, and removing it while it runs takes the countdown', async ({
  page,
  prompt,
  launcher,
}) => {
  await prompt.run('settings');
  await tap(launcher, /^schedules/);
  await tap(launcher, 'add a schedule');
  await pick(launcher, 'Instagram');
  await tap(launcher, 'next');
  await launcher.getByRole('checkbox', { name: 'saturday' }).click();
  await launcher.getByRole('checkbox', { name: 'sunday' }).click();
  await tap(launcher, 'next');
  await launcher.getByRole('textbox', { name: 'hours' }).fill('8-8');
  await tap(launcher, 'save');
  await expect(launcher.getByRole('alert')).toHaveText('start and end must differ');
  await launcher.getByRole('textbox', { name: 'hours' }).fill('8-5pm');
  await tap(launcher, 'save');
  await expect(launcher.getByText('08:00-17:00 weekdays, running')).toBeVisible();
  await expectAccessible(page);

  await tap(launcher, 'remove Instagram');
  const confirm = page.getByTestId('countdown').getByRole('button', { name: 'Remove' });
  await expect(confirm).toBeDisabled();
  await confirm.click();
  await expect(launcher.getByText('no schedules')).toBeVisible();
});

test("a group's limit is added, changed and removed by touch", async ({ prompt, launcher }) => {
  await prompt.run('group social insta, tiktok', 'settings');
  await tap(launcher, /^daily limits/);
  await tap(launcher, 'add a limit');
  await tap(launcher, /^social/);
  await tap(launcher, 'save');
  await tap(launcher, 'social, 30m a day');
  await launcher.getByRole('textbox', { name: 'each day' }).fill('5 opens');
  await tap(launcher, 'save');
  await expect(launcher.getByText('5 opens a day, 5 opens left today')).toBeVisible();
  await tap(launcher, 'remove social');
  await expect(launcher.getByText('no daily limits')).toBeVisible();
});

test('a first detox leads through the picker', async ({ page, phone, prompt, launcher }) => {
  await prompt.run('detox 7d');
  await tap(launcher, 'no detox apps chosen');
  await pick(launcher, 'Instagram');
  await phone.back();
  await prompt.run('detox 7d');
  await tap(launcher, 'yes');
  await phone.open(INSTAGRAM);
  await expect(page.getByTestId('block')).toContainText('7 days left');
  await expectAccessible(page);
});

test('without Pro, Settings offers no way to add a rule', async ({ phone, prompt, launcher }) => {
  await phone.reset();
  await prompt.run('settings');
  await tap(launcher, /^schedules/);
  await expect(launcher.getByRole('button', { name: 'Pro feature' })).toBeVisible();
  await expect(launcher.getByRole('button', { name: 'add a schedule' })).toBeHidden();
});
