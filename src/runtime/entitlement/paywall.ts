import { isForPro, type ProState } from '../../domain/entitlement/entitlement';
import { type Offer, PRO_PRODUCT_ID } from '../../domain/entitlement/facts';
import { DONE, ok, type Result, refuse } from '../../domain/result';
import type { PurchaseUpdate } from '../../ports/billing';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';
import { toast } from '../screen/requests';
import { isPro, proStateOf } from './pro';
import { acceptPurchase, askStore, checkPurchases, STORE_UNREACHABLE } from './purchases';

const SUBSCRIPTIONS_URL = 'https://play.google.com/store/account/subscriptions';

export const PRO_STATE_TEXTS: Readonly<Record<ProState, string>> = {
  active: 'Pro is on',
  unconfirmed: 'Pro is not confirmed',
  pending: 'purchase pending',
  suspended: 'subscription on hold',
  none: 'no purchase found',
};

interface Paywall {
  /** Null while the store is being asked. */
  offer: Result<Offer> | null;
  /** From the tap until Play's sheet has closed. */
  isBuying: boolean;
}

const paywall = memory((): Paywall => ({ offer: null, isBuying: false }));

export function paywallOf(launcher: Launcher): Readonly<Paywall> {
  return paywall(launcher);
}

/** Asks for today's price, and for what the account already owns. */
export function refreshPaywall(launcher: Launcher): void {
  const state = paywall(launcher);
  state.offer = null;
  state.isBuying = false;
  launcher.changed();
  launcher.spawn('Pro', async () => {
    const [offer, checked] = await Promise.all([
      askStore(launcher, (billing) => billing.queryOffer(PRO_PRODUCT_ID)),
      checkPurchases(launcher),
    ]);
    if (!offer.ok) state.offer = offer;
    else state.offer = offer.value ? ok(offer.value) : refuse('Pro is not sold here');
    if (!offer.ok || !checked.ok) toast(launcher, STORE_UNREACHABLE);
  });
}

/** Opens Play's sheet. How it ends arrives at `followPurchase`. */
export function buyPro(launcher: Launcher, { offerToken }: Offer): void {
  const state = paywall(launcher);
  if (state.isBuying) return;
  state.isBuying = true;
  launcher.changed();
  launcher.spawn('Pro', async () => {
    const opened = await askStore(launcher, (billing) =>
      billing.launchPurchase(PRO_PRODUCT_ID, offerToken),
    );
    if (!opened.ok) followPurchase(launcher, { kind: 'failed' });
  });
}

export function followPurchase(launcher: Launcher, update: PurchaseUpdate): void {
  noteSheetClosed(launcher);
  if (update.kind === 'cancelled') return;
  if (update.kind === 'failed') return toast(launcher, STORE_UNREACHABLE);
  if (update.kind === 'alreadyOwned') return restorePro(launcher);
  if (!isForPro(update.purchase)) return;
  // News of one purchase cannot end Pro, since the account may hold another.
  if (isPro(launcher) && update.purchase.purchaseState !== 'purchased') return restorePro(launcher);
  acceptPurchase(launcher, update.purchase);
  toast(launcher, PRO_STATE_TEXTS[proStateOf(launcher)]);
}

export function noteSheetClosed(launcher: Launcher): void {
  paywall(launcher).isBuying = false;
}

export function restorePro(launcher: Launcher): void {
  launcher.spawn('Pro', async () => {
    const checked = await checkPurchases(launcher);
    toast(launcher, checked.ok ? PRO_STATE_TEXTS[proStateOf(launcher)] : checked.reason);
  });
}

/** Play Store takes this address, so a blocked browser does not stand in the way of cancelling. */
export function manageSubscription({ ports }: Launcher): Result {
  const opened = ports.device.send({
    action: 'android.intent.action.VIEW',
    uri: SUBSCRIPTIONS_URL,
  });
  return opened ? DONE : refuse(STORE_UNREACHABLE);
}
