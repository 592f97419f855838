import { DAY_MS } from '../../src/domain/time/units';
import { expect, test } from './support/fixtures';

const button = (launcher, name) => launcher.getByRole('button', { name });
const standing = (launcher) => launcher.getByTestId('paywall').getByRole('status');

test.beforeEach(async ({ phone }) => {
  await phone.reset({ now: '2027-03-01T09:00', granted: ['accessibility'] });
});

test('a purchase, from the paywall to the first focus', async ({ launcher, phone, prompt }) => {
  await prompt.run('focus 25');
  await button(launcher, 'Pro feature').click();
  await expect(standing(launcher)).toContainText('$1.99 a month');
  await expect(standing(launcher)).toContainText('until you cancel');
  await expect(launcher.getByText('works without Pro')).toBeInViewport();
  await expect(launcher.getByRole('link', { name: 'cancel' })).toBeInViewport();

  await button(launcher, 'buy Pro').click();
  await expect(standing(launcher)).toContainText('Pro is on');
  await button(launcher, 'done').click();

  await prompt.run('focus 25');
  await expect(prompt.output).toContainText('focus until 09:25');
  await phone.open('com.instagram.android');
  await expect(launcher.getByTestId('block')).toContainText('focus');
});

test('a pending purchase unlocks only once it is paid', async ({ launcher, phone, prompt }) => {
  await phone.store.set({ outcome: 'pending' });
  await prompt.run('upgrade');
  await button(launcher, 'buy Pro').click();
  await expect(standing(launcher)).toContainText('purchase pending');
  await expect(button(launcher, 'buy Pro')).toHaveCount(0);
  await phone.store.completePending();
  await expect(standing(launcher)).toContainText('Pro is on');
});

test('offline, the paywall says so and can try again', async ({ launcher, phone, prompt }) => {
  await phone.set({ airplaneMode: true });
  await prompt.run('upgrade');
  await expect(launcher.getByRole('alert')).toHaveText('store unreachable');
  await phone.set({ airplaneMode: false });
  await button(launcher, 'try again').click();
  await expect(standing(launcher)).toContainText('$1.99 a month');
});

test('Settings lead to restoring Pro after the grace', async ({ launcher, phone, prompt }) => {
  await phone.reset({ now: '2027-03-01T09:00', pro: true });
  await phone.store.set({ connection: 'unreachable' });
  await phone.reboot({ offMs: 8 * DAY_MS });
  await prompt.run('settings');
  await button(launcher, 'Pro, not confirmed').click();
  await expect(launcher.getByRole('alert')).toHaveText('store unreachable');
  await phone.store.set({ connection: 'reachable' });
  await button(launcher, 'restore').click();
  await button(launcher, 'done').click();
  await expect(button(launcher, 'Pro, on')).toBeVisible();
});
