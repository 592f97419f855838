import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import { expect, test } from '../support/fixtures';

const INSTAGRAM = 'com.instagram.android';

const UPSETS = {
  undisturbed: async () => {},
  'across a kill': (phone) => phone.kill(),
  'across a reboot': (phone) => phone.reboot({ offMs: 0 }),
  'with the clock moved forward': (phone) => phone.setClock('2027-03-01T15:00'),
  'with the clock moved back': (phone) => phone.setClock('2027-03-01T03:00'),
};

for (const [name, upset] of Object.entries(UPSETS)) {
  test(`acceptance check 4: a session reminds after 10 minutes and extends, ${name}`, async ({
    page,
    phone,
    prompt,
  }) => {
    const reminder = page.getByTestId('session-end');
    await phone.reset({ now: '2027-03-01T09:00', granted: ['post', 'alarms', 'accessibility'] });
    await prompt.run('alias insta instagram', 'insta 10m');
    expect((await phone.state()).front).toBe(INSTAGRAM);

    await phone.advance(4 * MINUTE_MS);
    await upset(phone);
    await phone.advance(6 * MINUTE_MS - SECOND_MS);
    expect((await phone.state()).shade).toEqual([]);
    await expect(reminder).toHaveCount(0);

    await phone.advance(SECOND_MS);
    expect(await phone.state()).toMatchObject({ front: 'launcher', shade: [{ title: '10m up' }] });
    await expect(reminder).toContainText('10m up');

    await reminder.getByRole('button', { name: '+5m' }).click();
    expect(await phone.state()).toMatchObject({ front: INSTAGRAM, shade: [] });
    await phone.home();
    await expect(page.getByTestId('status')).toHaveText('Instagram 5m left, extended');

    await phone.advance(5 * MINUTE_MS);
    await reminder.getByRole('button', { name: 'Close' }).click();
    await expect(prompt.input).toBeFocused();
    expect(await phone.state()).toMatchObject({ front: 'launcher', shade: [] });
  });
}
