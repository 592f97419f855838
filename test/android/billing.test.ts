import { createBilling } from '../../src/android/billing';

const failure = (code) => Object.assign(new Error(code), { code });
const fails = (code) => () => Promise.reject(failure(code));
const never = () => new Promise(() => {});
const settled = () => new Promise((resolve) => setImmediate(resolve));

const MONTHLY = { formattedPrice: '2,99 €', billingPeriod: 'P1M' };
const FREE_WEEK = { formattedPrice: 'Free', billingPeriod: 'P1W' };
const offer = (token, ...phases) => ({
  offerTokenAndroid: token,
  pricingPhasesAndroid: { pricingPhaseList: phases },
});
const BOUGHT = { productId: 'pro', purchaseState: 'purchased', purchaseToken: 't' };

/** The real port, on a stand-in for expo-iap that gives these answers. */
function withPlay(answers = {}) {
  const play = { calls: [], updates: [], onPurchase: [], onError: [], loads: 0 };
  const recorded = Object.entries({
    initConnection: async () => true,
    getAvailablePurchases: async () => [],
    requestPurchase: never,
    ...answers,
  }).map(([name, answer]) => [
    name,
    (...args) => {
      play.calls.push([name, ...args]);
      return answer();
    },
  ]);
  const billing = createBilling(async () => {
    play.loads += 1;
    return {
      ...Object.fromEntries(recorded),
      purchaseUpdatedListener: (listener) => play.onPurchase.push(listener),
      purchaseErrorListener: (listener) => play.onError.push(listener),
    };
  });
  billing.onPurchaseUpdate((update) => play.updates.push(update));
  return { billing, play };
}

describe('connecting', () => {
  afterEach(() => jest.useRealTimers());

  test('waits for a call that needs it', () => {
    expect(withPlay().play.loads).toBe(0);
  });

  test('is tried again after a failure, with one set of listeners', async () => {
    const outcomes = [fails('init-connection'), async () => false, async () => true];
    const { billing, play } = withPlay({ initConnection: () => outcomes.shift()() });
    await expect(billing.queryPurchases()).rejects.toThrow('init-connection');
    await expect(billing.launchPurchase('pro', 'base')).rejects.toThrow('refused');
    await expect(billing.queryPurchases()).resolves.toEqual([]);
    expect([play.onPurchase.length, play.onError.length]).toEqual([1, 1]);
    expect(play.updates).toEqual([]);
  });

  test.each(['initConnection', 'getAvailablePurchases'])(
    'gives up when %s never answers',
    async (name) => {
      jest.useFakeTimers();
      const outcome = withPlay({ [name]: never })
        .billing.queryPurchases()
        .catch((error) => error.message);
      await jest.advanceTimersByTimeAsync(7000);
      expect(await outcome).toMatch('timed out');
    },
  );
});

describe('the offer', () => {
  test('is the base plan, even behind a trial', async () => {
    const subscriptionOffers = [offer('trial', FREE_WEEK, MONTHLY), offer('base', MONTHLY)];
    const { billing, play } = withPlay({ fetchProducts: async () => [{ subscriptionOffers }] });
    expect(await billing.queryOffer('pro')).toEqual({
      offerToken: 'base',
      price: '2,99 €',
      billingPeriod: 'P1M',
    });
    expect(play.calls).toContainEqual(['fetchProducts', { skus: ['pro'], type: 'subs' }]);
  });

  test.each([
    ['no list', async () => null],
    ['no product', async () => []],
    ['no offers', async () => [{ subscriptionOffers: [] }]],
    ['no token', async () => [{ subscriptionOffers: [offer(null, MONTHLY)] }]],
    ['an unknown product', fails('sku-not-found')],
    ['a product not sold here', fails('item-unavailable')],
  ])('is null for %s', async (_, fetchProducts) => {
    expect(await withPlay({ fetchProducts }).billing.queryOffer('pro')).toBeNull();
  });

  test('rejects when the store is unreachable', async () => {
    const { billing } = withPlay({ fetchProducts: fails('network-error') });
    await expect(billing.queryOffer('pro')).rejects.toThrow('network-error');
  });
});

describe('purchases', () => {
  test.each([
    [{}, { purchaseState: 'purchased', acknowledged: false }],
    [{ isAcknowledgedAndroid: true }, { purchaseState: 'purchased', acknowledged: true }],
    [{ purchaseState: 'pending' }, { purchaseState: 'pending', acknowledged: false }],
    [{ isSuspendedAndroid: true }, { purchaseState: 'suspended', acknowledged: false }],
  ])('%j reads the same from a query and an update', async (fields, expected) => {
    const reported = { ...BOUGHT, ...fields };
    const purchase = { productId: 'pro', purchaseToken: 't', ...expected };
    const { billing, play } = withPlay({ getAvailablePurchases: async () => [reported] });
    expect(await billing.queryPurchases()).toEqual([purchase]);
    expect(play.calls).toContainEqual(['getAvailablePurchases', { includeSuspendedAndroid: true }]);
    play.onPurchase[0](reported);
    expect(play.updates).toEqual([{ kind: 'updated', purchase }]);
  });

  test.each([{ purchaseState: 'unknown' }, { purchaseToken: null }])(
    '%j is no purchase',
    async (fields) => {
      const reported = { ...BOUGHT, ...fields };
      const { billing, play } = withPlay({ getAvailablePurchases: async () => [reported] });
      expect(await billing.queryPurchases()).toEqual([]);
      await billing.launchPurchase('pro', 'base');
      play.onPurchase[0](reported);
      expect(play.updates).toEqual([{ kind: 'failed' }]);
    },
  );

  test('a failed query rejects, and is not taken for none', async () => {
    const { billing } = withPlay({ getAvailablePurchases: fails('service-error') });
    await expect(billing.queryPurchases()).rejects.toThrow('service-error');
  });

  test('are acknowledged by token, and a refusal rejects', async () => {
    const answers = [true, false];
    const { billing, play } = withPlay({ acknowledgePurchaseAndroid: async () => answers.shift() });
    await billing.acknowledge('t');
    expect(play.calls).toContainEqual(['acknowledgePurchaseAndroid', 't']);
    await expect(billing.acknowledge('t')).rejects.toThrow('did not acknowledge');
  });
});

describe('the purchase sheet', () => {
  const OUTCOMES = [
    ['user-cancelled', 'cancelled'],
    ['already-owned', 'alreadyOwned'],
    ['network-error', 'failed'],
    [undefined, 'failed'],
  ];

  test('opens for the chosen offer, without waiting for the user', async () => {
    const { billing, play } = withPlay();
    await billing.launchPurchase('pro', 'base');
    const google = { skus: ['pro'], subscriptionOffers: [{ sku: 'pro', offerToken: 'base' }] };
    expect(play.calls.at(-1)).toEqual(['requestPurchase', { type: 'subs', request: { google } }]);
    expect(play.updates).toEqual([]);
  });

  test.each(OUTCOMES)('the event %s is %s', async (code, kind) => {
    const { billing, play } = withPlay();
    await billing.launchPurchase('pro', 'base');
    play.onError[0]({ code });
    expect(play.updates).toEqual([{ kind }]);
  });

  test.each(OUTCOMES)(
    'the rejection %s is %s, once though an event repeats it',
    async (code, kind) => {
      const { billing, play } = withPlay({ requestPurchase: fails(code) });
      await billing.launchPurchase('pro', 'base');
      await settled();
      expect(play.updates).toEqual([{ kind }]);
      play.onError[0]({ code });
      expect(play.updates).toEqual([{ kind }]);
    },
  );

  test('an error while no sheet is open is no outcome', async () => {
    const { billing, play } = withPlay();
    await billing.queryPurchases();
    play.onError[0]({ code: 'service-disconnected' });
    expect(play.updates).toEqual([]);
  });
});
