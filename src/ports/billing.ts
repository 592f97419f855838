import type { Offer, Purchase } from '../domain/entitlement/facts';

export type PurchaseUpdate =
  | { readonly kind: 'updated'; readonly purchase: Purchase }
  | { readonly kind: 'cancelled' }
  | { readonly kind: 'alreadyOwned' }
  | { readonly kind: 'failed' };

/** Google Play Billing. Nothing connects until a call needs it; calls reject when it fails. */
export interface BillingPort {
  /** Null when the store does not sell the product here. */
  queryOffer(productId: string): Promise<Offer | null>;
  /** While the phone is offline, Play may answer from its cache, or with nothing. */
  queryPurchases(): Promise<readonly Purchase[]>;
  /** Opens Play's purchase sheet. The outcome arrives through `onPurchaseUpdate`. */
  launchPurchase(productId: string, offerToken: string): Promise<void>;
  acknowledge(purchaseToken: string): Promise<void>;
  onPurchaseUpdate(listener: (update: PurchaseUpdate) => void): void;
}
