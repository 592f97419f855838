import type { Purchase } from '../../../src/domain/entitlement/facts';
import type { StoreSettings } from '../android/playStore';
import type { Engine } from '../engine';

export class StoreControls {
  constructor(private readonly engine: Pick<Engine, 'act'>) {}

  set(settings: Partial<StoreSettings>): Promise<void> {
    return this.engine.act(({ store }) => store.configure(settings));
  }

  /** Changes the account's subscription without telling the launcher. */
  setPurchase(
    state: Purchase['purchaseState'],
    { acknowledged }: { acknowledged?: boolean } = {},
  ): Promise<void> {
    return this.engine.act(({ store }) => void store.record(state, acknowledged));
  }

  /** A pending payment goes through, and a running launcher is told. */
  completePending(): Promise<void> {
    return this.engine.act(({ state, store }) => {
      if (state.store.purchase?.purchaseState !== 'pending')
        throw new Error('No purchase is pending');
      store.announce({ kind: 'updated', purchase: store.record('purchased') });
    });
  }

  /** The subscription ends. Play's offline cache keeps it until the store is next reached. */
  lapse(): Promise<void> {
    return this.engine.act(({ state }) => {
      state.store.purchase = null;
    });
  }
}
