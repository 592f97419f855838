import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type * as Iap from 'expo-iap';
import type { Offer, Purchase } from '../domain/entitlement/facts';
import { SECOND_MS } from '../domain/time/units';
import type { BillingPort, PurchaseUpdate } from '../ports/billing';

/** Play may never answer. This is shorter than a wake, after which timers stop. */
const ANSWER_WITHIN_MS = 7 * SECOND_MS;

/** Google Play Billing. The library is loaded, and Play contacted, only when a call needs it. */
export function createBilling(loadIap: () => Promise<typeof Iap>): BillingPort {
  const listeners: ((update: PurchaseUpdate) => void)[] = [];
  let isListening = false;
  let isSheetOpen = false;

  function announce(update: PurchaseUpdate): void {
    isSheetOpen = false;
    for (const listener of listeners) listener(update);
  }

  /** expo-iap may report one failure twice, as an event and as a rejection. */
  function announceFailure(error: unknown): void {
    if (!isSheetOpen) return;
    if (hasCode(error, 'user-cancelled')) announce({ kind: 'cancelled' });
    else if (hasCode(error, 'already-owned')) announce({ kind: 'alreadyOwned' });
    else announce({ kind: 'failed' });
  }

  function announcePurchase(reported: Iap.Purchase): void {
    const purchase = toPurchase(reported);
    if (purchase) announce({ kind: 'updated', purchase });
    else announceFailure(null);
  }

  async function askPlay<T>(question: (iap: typeof Iap) => Promise<T>): Promise<T> {
    const iap = await loadIap();
    if (!isListening) {
      iap.purchaseUpdatedListener(announcePurchase);
      iap.purchaseErrorListener(announceFailure);
      isListening = true;
    }
    return withTimeout(async () => {
      // A launcher runs for weeks, and Play drops the connection whenever it updates itself.
      if (!(await iap.initConnection())) throw new Error('Play refused the connection');
      return question(iap);
    }, ANSWER_WITHIN_MS);
  }

  return {
    queryOffer: (productId) => askPlay((iap) => fetchOffer(iap, productId)),

    async queryPurchases() {
      const all = await askPlay((iap) =>
        iap.getAvailablePurchases({ includeSuspendedAndroid: true }),
      );
      return all.flatMap((reported) => toPurchase(reported) ?? []);
    },

    async launchPurchase(sku, offerToken) {
      const requestPurchase = await askPlay(async (iap) => iap.requestPurchase);
      isSheetOpen = true;
      const google = { skus: [sku], subscriptionOffers: [{ sku, offerToken }] };
      // Not awaited: it settles only when the sheet closes.
      requestPurchase({ type: 'subs', request: { google } }).catch(announceFailure);
    },

    async acknowledge(purchaseToken) {
      const isDone = await askPlay((iap) => iap.acknowledgePurchaseAndroid(purchaseToken));
      if (!isDone) throw new Error('Play did not acknowledge the purchase');
    },

    onPurchaseUpdate(listener) {
      listeners.push(listener);
    },
  };
}

function hasCode(error: unknown, code: `${Iap.ErrorCode}`): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

async function fetchOffer(iap: typeof Iap, productId: string): Promise<Offer | null> {
  try {
    const products = await iap.fetchProducts({ skus: [productId], type: 'subs' });
    const offers = products?.[0]?.subscriptionOffers ?? [];
    return offers.flatMap((offer) => toBasePlan(offer) ?? [])[0] ?? null;
  } catch (error) {
    if (hasCode(error, 'sku-not-found') || hasCode(error, 'item-unavailable')) return null;
    throw error;
  }
}

/** The paywall states one price and period, so a trial or an introductory price is passed over. */
function toBasePlan(offer: Iap.SubscriptionOffer): Offer | null {
  const [phase, ...laterPhases] = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  if (!phase || laterPhases.length > 0 || !offer.offerTokenAndroid) return null;
  return {
    offerToken: offer.offerTokenAndroid,
    price: phase.formattedPrice,
    billingPeriod: phase.billingPeriod,
  };
}

function toPurchase(reported: Iap.PurchaseAndroid): Purchase | null {
  const { productId, purchaseState, purchaseToken } = reported;
  if (purchaseState === 'unknown' || !purchaseToken) return null;
  return {
    productId,
    purchaseToken,
    purchaseState: reported.isSuspendedAndroid ? 'suspended' : purchaseState,
    acknowledged: reported.isAcknowledgedAndroid ?? false,
  };
}
