import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import {
  manageSubscription,
  paywallOf,
  restorePro,
} from '../../../src/runtime/entitlement/paywall';
import { takeScreenRequests } from '../../../src/runtime/screen/requests';
import { start } from '../../support/start';
import { acknowledged, buy, openPaywall, proState, takeToast, tapBuy } from './support';

describe('the paywall', () => {
  test('is reached from "Pro feature" and from upgrade', async () => {
    const user = await start();
    const paywall = { kind: 'show', screen: 'Paywall' };
    expect(await user.run('focus 25')).toEqual(['Pro feature']);
    await user.tap('Pro feature');
    expect(takeScreenRequests(user.launcher)).toContainEqual(paywall);
    await user.run('upgrade');
    expect(takeScreenRequests(user.launcher)).toContainEqual(paywall);
  });

  test("has the store's price of the moment", async () => {
    const user = await start();
    await openPaywall(user);
    const offer = { offerToken: 'yearly', price: '¥1,200', billingPeriod: 'P1Y' };
    await user.phone.store.set({ offer });
    await buy(user);
    expect(paywallOf(user.launcher).offer).toEqual({ ok: true, value: offer });
    expect(proState(user)).toBe('active');
  });

  test('says so where Pro is not sold', async () => {
    const user = await start({ store: { offer: null } });
    await openPaywall(user);
    expect(paywallOf(user.launcher).offer.reason).toBe('Pro is not sold here');
    expect(takeToast(user)).toBeNull();
  });

  test.each([{ store: { connection: 'unreachable' } }, { conditions: { airplaneMode: true } }])(
    'says "store unreachable" with %j',
    async (options) => {
      const user = await start(options);
      expect(takeToast(user)).toBeNull();
      await openPaywall(user);
      expect(takeToast(user)).toBe('store unreachable');
      expect(paywallOf(user.launcher).offer.ok).toBe(false);
    },
  );

  test('finds a subscription that was bought elsewhere', async () => {
    const user = await start();
    await user.phone.store.setPurchase('purchased', { acknowledged: true });
    await openPaywall(user);
    expect(proState(user)).toBe('active');
    expect(acknowledged(user)).toEqual([]);
  });

  test("links to Play's page for cancelling", async () => {
    const user = await start({ pro: true });
    await user.act(manageSubscription);
    expect(user.phone.inspect.intents().at(-1).uri).toBe(
      'https://play.google.com/store/account/subscriptions',
    );
  });
});

describe('buying', () => {
  test.each([
    ['purchased', 'active', 'Pro is on', 1],
    ['pending', 'pending', 'purchase pending', 0],
    ['cancelled', 'none', null, 0],
    ['failed', 'none', 'store unreachable', 0],
  ])('a sheet that ends as %s', async (outcome, state, toast, acknowledgements) => {
    const user = await start({ store: { outcome } });
    await buy(user);
    expect(proState(user)).toBe(state);
    expect(takeToast(user)).toBe(toast);
    expect(acknowledged(user)).toHaveLength(acknowledgements);
    expect(paywallOf(user.launcher).isBuying).toBe(false);
    const [reply] = await user.run('focus 25');
    expect(reply).toBe(state === 'active' ? 'focus until 09:25' : 'Pro feature');
  });

  test('the store going away before the tap can be tried again', async () => {
    const user = await start();
    await openPaywall(user);
    await user.phone.store.set({ connection: 'unreachable' });
    await tapBuy(user);
    expect([proState(user), takeToast(user)]).toEqual(['none', 'store unreachable']);
    await user.phone.store.set({ connection: 'reachable' });
    await tapBuy(user);
    expect(proState(user)).toBe('active');
  });

  test('a second tap while the store is slow opens no second sheet', async () => {
    const user = await start();
    await openPaywall(user);
    await user.phone.store.set({ connection: 'hanging' });
    await tapBuy(user);
    await tapBuy(user);
    await user.phone.store.set({ connection: 'reachable' });
    expect(user.phone.inspect.callCount('billing.launchPurchase')).toBe(1);
    expect(proState(user)).toBe('active');
  });

  test('what is already owned is restored', async () => {
    const user = await start();
    await openPaywall(user);
    await user.phone.store.setPurchase('purchased');
    await tapBuy(user);
    expect([proState(user), takeToast(user)]).toEqual(['active', 'Pro is on']);
    expect(acknowledged(user)).toHaveLength(1);
  });

  test('a slow answer from before the purchase does not undo it', async () => {
    const user = await start();
    await openPaywall(user);
    const { billing } = user.launcher.ports;
    const stale = await billing.queryPurchases();
    let answer;
    const queryPurchases = () => new Promise((resolve) => (answer = resolve));
    await user.act((launcher) =>
      restorePro({
        ...launcher,
        ports: { ...launcher.ports, billing: { ...billing, queryPurchases } },
      }),
    );
    await tapBuy(user);
    await user.act(() => answer(stale));
    expect([proState(user), takeToast(user)]).toEqual(['active', 'Pro is on']);
  });

  test('a full disk withholds nothing that was paid for', async () => {
    const user = await start({ expectFaults: true });
    await user.phone.set({ diskFull: true });
    await buy(user);
    expect(proState(user)).toBe('active');
    expect(acknowledged(user)).toHaveLength(1);
  });

  test('a kill at any point leaves whoever paid with Pro, and unrefunded', async () => {
    let killsAfterPaying = 0;
    for (let call = 1; ; call++) {
      const user = await start({ apps: [] });
      await openPaywall(user);
      user.phone.faults.killAtCall(call);
      await tapBuy(user);
      if (!user.phone.faults.clear()) break;
      await user.phone.advance(2 * HOUR_MS);
      const { purchase } = user.phone.inspect.store();
      expect(proState(user)).toBe(purchase ? 'active' : 'none');
      expect(acknowledged(user)).toHaveLength(purchase ? 1 : 0);
      if (purchase) killsAfterPaying += 1;
    }
    expect(killsAfterPaying).toBeGreaterThan(3);
  }, 30_000);
});

describe('a pending purchase', () => {
  const startPending = async () => {
    const user = await start({ store: { outcome: 'pending' } });
    await buy(user);
    return user;
  };

  test('unlocks when the store says that it went through', async () => {
    const user = await startPending();
    await user.phone.store.completePending();
    expect([proState(user), takeToast(user)]).toEqual(['active', 'Pro is on']);
    expect(acknowledged(user)).toHaveLength(1);
  });

  test.each([
    ['a day', (phone) => phone.advance(DAY_MS)],
    ['a return to the launcher', (phone) => phone.open('com.whatsapp').then(() => phone.home())],
  ])('that went through unannounced is found after %s', async (_, wait) => {
    const user = await startPending();
    await user.phone.store.setPurchase('purchased');
    await wait(user.phone);
    expect(proState(user)).toBe('active');
    expect(acknowledged(user)).toHaveLength(1);
  });

  test('that is never paid ends', async () => {
    const user = await startPending();
    await user.phone.store.lapse();
    await user.phone.advance(DAY_MS);
    expect(proState(user)).toBe('none');
  });
});

test('a failed acknowledgement is repeated before Play would refund', async () => {
  const user = await start({ store: { acknowledgeFails: true } });
  await buy(user);
  expect([proState(user), takeToast(user)]).toEqual(['active', 'Pro is on']);
  await user.phone.advance(3 * DAY_MS - 2 * HOUR_MS);
  await user.phone.store.set({ acknowledgeFails: false });
  await user.phone.advance(2 * DAY_MS);
  expect(acknowledged(user)).toHaveLength(1);
  expect(proState(user)).toBe('active');
});

describe('restoring', () => {
  test.each([
    ['purchased', 'active', 'Pro is on'],
    ['pending', 'pending', 'purchase pending'],
    ['suspended', 'suspended', 'subscription on hold'],
    [null, 'none', 'no purchase found'],
  ])('a purchase that is %s', async (purchaseState, state, toast) => {
    const user = await start();
    if (purchaseState) await user.phone.store.setPurchase(purchaseState);
    await user.act(restorePro);
    expect([proState(user), takeToast(user)]).toEqual([state, toast]);
    expect(acknowledged(user)).toHaveLength(state === 'active' ? 1 : 0);
  });

  test('with the store unreachable keeps Pro', async () => {
    const user = await start({ pro: true });
    await user.phone.store.set({ connection: 'unreachable' });
    await user.act(restorePro);
    expect([proState(user), takeToast(user)]).toEqual(['active', 'store unreachable']);
  });

  test('is not needed after a first start offline', async () => {
    const user = await start({ pro: true, conditions: { airplaneMode: true } });
    expect(proState(user)).toBe('none');
    await user.phone.set({ airplaneMode: false });
    await user.phone.advance(HOUR_MS);
    expect(proState(user)).toBe('active');
  });

  test('is not needed after a reinstall', async () => {
    const user = await start();
    await buy(user);
    await user.phone.system.reinstall();
    await user.phone.open('launcher');
    expect(proState(user)).toBe('active');
  });
});
