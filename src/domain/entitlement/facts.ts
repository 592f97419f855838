export const PRO_PRODUCT_ID = 'pro';

export interface Purchase {
  readonly productId: string;
  readonly purchaseState: 'purchased' | 'pending' | 'suspended';
  readonly acknowledged: boolean;
  readonly purchaseToken: string;
}

export interface Offer {
  readonly offerToken: string;
  /** As the store formats it, with its currency. */
  readonly price: string;
  /** ISO 8601, such as "P1M". */
  readonly billingPeriod: string;
}
