import { expect, test } from './support/fixtures';

const button = (launcher, name) => launcher.getByRole('button', { name });

test.beforeEach(({ phone }) => phone.reset({ now: '2027-03-01T09:00' }));

test('a sum is worked as it is typed, and a tap copies the result', async ({
  phone,
  prompt,
  launcher,
}) => {
  await prompt.input.pressSequentially('2*.2');
  await expect(prompt.suggestion()).toHaveText('2*.2 = 0.4');
  await prompt.input.press('Enter');
  await button(launcher, '0.4, copy').click();
  await expect(launcher.getByText('copied')).toBeVisible();
  expect(await phone.inspect.clipboard()).toBe('0.4');
});

test('a name leads to the permission, then to a numbered list', async ({
  phone,
  prompt,
  launcher,
}) => {
  await prompt.run('call sam');
  await button(launcher, 'permission needed, allow contacts').click();
  await phone.settle();
  await prompt.run('call sam');
  await expect(prompt.output).toContainText('2. Sam Office');
  await prompt.run('2');
  expect((await phone.state()).intents).toEqual([
    { action: 'android.intent.action.DIAL', uri: 'tel:2025550110' },
  ]);
});

test('the top row names the contact without waiting for another key', async ({ phone, prompt }) => {
  await phone.grant('contacts');
  await prompt.type('msg zo On my way');
  await expect(prompt.suggestion()).toHaveText('msg Zoë: On my way');
  await prompt.input.press('Enter');
  expect(await phone.inspect.intents()).toMatchObject([
    { uri: 'smsto:2025550111', extras: { sms_body: 'On my way' } },
  ]);
});

test('a bare web address opens in the browser', async ({ phone, prompt }) => {
  await prompt.run('example.net');
  expect((await phone.state()).intents).toEqual([
    { action: 'android.intent.action.VIEW', uri: 'https://example.net' },
  ]);
});

test('a dictated timer waits in the prompt for Enter', async ({ phone, prompt, launcher }) => {
  await phone.set({ speech: { kind: 'heard', text: 'Timer for ten minutes.' } });
  await button(launcher, 'voice input').click();
  await expect(prompt.input).toHaveValue('Timer for ten minutes.');
  expect((await phone.state()).intents).toEqual([]);
  await prompt.input.press('Enter');
  await expect(prompt.output).toContainText('timer set for 10m');
});
