import { expect, test } from '../support/fixtures';

test('acceptance check 5: a session of 300 minutes is refused, and nothing opens', async ({
  phone,
  prompt,
}) => {
  await phone.reset({});
  await prompt.run('alias insta instagram', 'insta 300m');
  await expect(prompt.output.getByText('max 4h', { exact: true })).toBeInViewport();
  expect(await phone.state()).toMatchObject({ front: 'launcher', intents: [] });
});
