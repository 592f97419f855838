import { type Offer, PRO_PRODUCT_ID, type Purchase } from '../../../src/domain/entitlement/facts';
import { DAY_MS } from '../../../src/domain/time/units';
import type { BillingPort, PurchaseUpdate } from '../../../src/ports/billing';
import type { Android } from './android';
import type { Process } from './process';

const REFUND_AFTER_MS = 3 * DAY_MS;

export interface StoreSettings {
  /** Hanging calls are answered as soon as this changes, which also makes a slow store. */
  connection: 'reachable' | 'unreachable' | 'hanging';
  /** How the next purchase sheet ends. */
  outcome: 'purchased' | 'pending' | 'cancelled' | 'failed';
  /** What a query for purchases does in airplane mode. */
  offline: 'rejects' | 'cache' | 'empty';
  acknowledgeFails: boolean;
  offer: Offer | null;
}

export interface StoreState extends StoreSettings {
  purchase: Purchase | null;
  purchasedAtMs: number;
  purchaseCount: number;
  cached: Purchase | null;
  readonly acknowledgements: string[];
}

export function newStore(): StoreState {
  return {
    connection: 'reachable',
    outcome: 'purchased',
    offline: 'rejects',
    acknowledgeFails: false,
    offer: { offerToken: 'monthly', price: '$1.99', billingPeriod: 'P1M' },
    purchase: null,
    purchasedAtMs: 0,
    purchaseCount: 0,
    cached: null,
    acknowledgements: [],
  };
}

export class PlayStore {
  private readonly hangingCalls: (() => void)[] = [];

  constructor(
    private readonly android: Android,
    private readonly state: StoreState,
  ) {}

  configure(settings: Partial<StoreSettings>): void {
    Object.assign(this.state, settings);
    if (this.state.connection === 'hanging') return;
    for (const answer of this.hangingCalls.splice(0)) answer();
  }

  /** Changes the account's subscription, or starts one. */
  record(purchaseState: Purchase['purchaseState'], acknowledged?: boolean): Purchase {
    const { android, state } = this;
    state.purchase = {
      productId: PRO_PRODUCT_ID,
      purchaseState,
      acknowledged: acknowledged ?? state.purchase?.acknowledged ?? false,
      purchaseToken: state.purchase?.purchaseToken ?? `token-${++state.purchaseCount}`,
    };
    state.purchasedAtMs = android.clock.trueMs();
    if (!android.conditions.airplaneMode) state.cached = state.purchase;
    return state.purchase;
  }

  announce(update: PurchaseUpdate): void {
    for (const listener of this.android.process?.purchaseListeners ?? []) listener(update);
  }

  port(process: Process): BillingPort {
    const { android, state } = this;
    return {
      queryOffer: async (productId) => {
        await this.connect();
        return productId === PRO_PRODUCT_ID ? state.offer : null;
      },
      queryPurchases: async () => {
        const offline = android.conditions.airplaneMode ? state.offline : null;
        if (offline === 'empty') return [];
        if (offline !== 'cache') await this.connect();
        return state.cached ? [state.cached] : [];
      },
      launchPurchase: async (productId, offerToken) => {
        await this.connect();
        if (productId !== PRO_PRODUCT_ID || offerToken !== state.offer?.offerToken) {
          throw new Error('ITEM_UNAVAILABLE');
        }
        android.screen.coverBriefly();
        this.announce(this.finishSheet());
      },
      acknowledge: async (purchaseToken) => {
        await this.connect();
        const { purchase } = state;
        if (state.acknowledgeFails) throw new Error('SERVICE_UNAVAILABLE');
        if (purchase?.purchaseToken !== purchaseToken || purchase.purchaseState !== 'purchased') {
          throw new Error('ITEM_NOT_OWNED');
        }
        this.record('purchased', true);
        state.acknowledgements.push(purchaseToken);
      },
      onPurchaseUpdate: (listener) => void process.purchaseListeners.add(listener),
    };
  }

  private finishSheet(): PurchaseUpdate {
    const { outcome, purchase } = this.state;
    if (purchase) return { kind: 'alreadyOwned' };
    if (outcome === 'cancelled' || outcome === 'failed') return { kind: outcome };
    return { kind: 'updated', purchase: this.record(outcome) };
  }

  private async connect(): Promise<void> {
    const { android, state } = this;
    if (state.connection === 'hanging') {
      await new Promise<void>((resolve) => this.hangingCalls.push(resolve));
    }
    if (state.connection === 'unreachable' || android.conditions.airplaneMode) {
      throw new Error('SERVICE_UNAVAILABLE');
    }
    const unacknowledged =
      state.purchase?.purchaseState === 'purchased' && !state.purchase.acknowledged;
    if (unacknowledged && android.clock.trueMs() - state.purchasedAtMs > REFUND_AFTER_MS) {
      state.purchase = null;
    }
    state.cached = state.purchase;
  }
}
