import { zoneOffsetMinutes } from '../../dev/phone/android/zoneOffsets';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { probedPhone } from './probe';

const CHAT = 'com.whatsapp';

async function loggedFor(phone, packageName) {
  const events = await phone.app.usage.events(0, phone.inspect.wallMs() + 1);
  return events.filter((event) => event.packageName === packageName);
}

async function use(phone, packageName, durationMs) {
  await phone.open(packageName);
  await phone.advance(durationMs);
  await phone.home();
}

describe('profiles', () => {
  test('a locked profile lists its apps but starts none', async () => {
    const { phone } = await probedPhone();
    await phone.setProfile('private', 'locked');
    const profileId = phone.inspect.profileId('private');
    const [{ packageName, className }] = (await phone.app.apps.list(profileId)).activities;
    expect(phone.app.apps.launch({ profileId, packageName }, className)).toBe(false);
    expect(phone.app.apps.isInstalled({ profileId, packageName })).toBeNull();
  });

  test('without the home role, private space looks deleted', async () => {
    const { phone } = await probedPhone();
    await phone.revoke('home');
    expect(phone.app.apps.profiles().map(({ kind }) => kind)).toEqual(['personal', 'work']);
  });
});

describe('the usage log', () => {
  test('moves with the clock and expires, while the true record does neither', async () => {
    const { phone } = await probedPhone({ granted: ['usage'] });
    const fromMs = phone.inspect.wallMs();
    await use(phone, CHAT, MINUTE_MS);
    await phone.setClock('2027-03-01T10:01');
    expect((await loggedFor(phone, CHAT))[0].wallMs).toBe(fromMs + HOUR_MS);
    await phone.advance(11 * DAY_MS);
    expect(await loggedFor(phone, CHAT)).toEqual([]);
    expect(phone.inspect.frontRecord()[1]).toMatchObject({
      packageName: CHAT,
      fromMs,
      toMs: fromMs + MINUTE_MS,
    });
  });

  test('leaves out work apps', async () => {
    const { phone } = await probedPhone({ granted: ['usage'] });
    await use(phone, 'com.Slack', MINUTE_MS);
    expect(await loggedFor(phone, 'com.Slack')).toEqual([]);
  });

  test('is null from a boot until the first unlock', async () => {
    const { phone } = await probedPhone({ granted: ['usage'] });
    await phone.reboot({ locked: true });
    expect(await phone.app.usage.events(0, Infinity)).toBeNull();
    await phone.unlock();
    expect(await phone.app.usage.events(0, Infinity)).not.toBeNull();
  });

  test.each([
    [{}, ['resumed', 'paused', 'stopped']],
    [{ drop: 1 }, ['resumed']],
    [{ drop: 1, repeat: 1 }, ['resumed', 'resumed']],
  ])('with noise %j holds %j', async (noise, types) => {
    const { phone } = await probedPhone({ granted: ['usage'] });
    phone.faults.setUsageNoise({ seed: 1, ...noise });
    await use(phone, CHAT, MINUTE_MS);
    expect((await loggedFor(phone, CHAT)).map(({ type }) => type)).toEqual(types);
  });
});

describe('the shade', () => {
  test('shows a code to the user and hides it from the listener', async () => {
    const { phone, heard } = await probedPhone({ granted: ['listener'] });
    await phone.notify({ packageName: CHAT, text: '482913', redacted: true });
    expect(heard[0].notification.text).toBe(phone.app.shade.redactionText());
    expect((await phone.state()).shade[0].text).toBe('482913');
  });

  test('refuses to dismiss a notification that was updated since', async () => {
    const { phone, heard } = await probedPhone({ granted: ['listener'] });
    const key = await phone.notify({ packageName: CHAT, key: 'a', text: 'one' });
    await phone.notify({ packageName: CHAT, key: 'a', text: 'two' });
    const dismissed = heard.map(({ notification }) =>
      phone.app.shade.dismiss(key, notification.postedAtMs),
    );
    expect(dismissed).toEqual([false, true]);
  });

  test('a summary takes its children along, and its tap action dies with the process', async () => {
    const { phone } = await probedPhone({ granted: ['listener'] });
    const key = await phone.notify({ packageName: CHAT, groupKey: 'g', isGroupSummary: true });
    await phone.notify({ packageName: CHAT, groupKey: 'g', text: 'hello' });
    phone.app.shade.dismiss(key, phone.inspect.wallMs());
    expect((await phone.state()).shade).toEqual([]);
    await phone.kill();
    await phone.home();
    expect(phone.app.shade.runTapAction(key)).toBe(false);
  });

  test('a granted listener that is disconnected hears nothing', async () => {
    const { phone, takeKinds } = await probedPhone({ granted: ['listener'] });
    await phone.system.disconnect('listener');
    await phone.notify({ packageName: CHAT, text: 'hello' });
    expect(takeKinds()).toEqual(['service']);
    expect(phone.app.permissions.isGranted('listener')).toBe(true);
    expect(phone.app.shade.list()).toBeNull();
  });
});

test('a purchase that nobody acknowledges is refunded after three days', async () => {
  const { phone } = await probedPhone();
  await phone.store.setPurchase('purchased');
  await phone.advance(3 * DAY_MS);
  expect(await phone.app.billing.queryPurchases()).toHaveLength(1);
  await phone.advance(1);
  expect(await phone.app.billing.queryPurchases()).toEqual([]);
});

test('cached zone offsets change in the very millisecond that the clocks do', () => {
  const changeMs = Date.parse('2027-10-02T15:30Z');
  const offsets = [changeMs - 1, changeMs].map((ms) =>
    zoneOffsetMinutes('Australia/Lord_Howe', ms),
  );
  expect(offsets).toEqual([630, 660]);
});

test('the default phone has used Instagram every day but today, and Calendar more than Calculator', async () => {
  const { phone } = await probedPhone();
  await phone.firstRun({ now: '2027-03-01T23:30', granted: ['usage'] });
  const instagram = await loggedFor(phone, 'com.instagram.android');
  const days = new Set(instagram.map(({ wallMs }) => new Date(wallMs).getUTCDate()));
  expect([...days]).toEqual([20, 21, 22, 23, 24, 25, 26, 27, 28]);
  const calculator = await loggedFor(phone, 'com.google.android.calculator');
  expect((await loggedFor(phone, 'com.google.android.calendar')).length).toBeGreaterThan(
    calculator.length,
  );
});

test('any app gets a Latin form, and the role that its name tells of', async () => {
  const { phone } = await probedPhone({
    apps: [
      { packageName: 'com.samsung.android.dialer', label: 'Телефон' },
      { packageName: 'example.ticker', label: 'Clock' },
      { packageName: 'example.pay', label: '支付宝' },
    ],
  });
  const { activities } = await phone.app.apps.list(0);
  expect(activities.map((icon) => icon.latinLabel)).toEqual(['Telefon', null, 'Zhi Fu Bao']);
  const { diallers, clocks } = phone.app.apps.roles();
  expect([diallers[0], clocks[0]]).toEqual(['com.samsung.android.dialer', 'example.ticker']);
});
