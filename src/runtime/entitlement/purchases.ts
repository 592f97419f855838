import { entitlementFrom, needsAcknowledging } from '../../domain/entitlement/entitlement';
import type { Purchase } from '../../domain/entitlement/facts';
import { DONE, ok, type Result, refuse } from '../../domain/result';
import type { BillingPort } from '../../ports/billing';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';

export const STORE_UNREACHABLE = 'store unreachable';

const dealings = memory(() => ({
  /** Each question and each piece of news takes a turn, so that a slow answer undoes no later one. */
  lastTurn: 0,
  acceptedTurn: 0,
  acknowledgements: new Map<string, Promise<Result>>(),
}));

/** An answer counts only while the phone is online: offline, Play guesses from its cache. */
export async function askStore<T>(
  { ports }: Launcher,
  question: (billing: BillingPort) => Promise<T>,
): Promise<Result<T>> {
  if (!ports.device.isOnline()) return refuse(STORE_UNREACHABLE);
  try {
    const answer = await question(ports.billing);
    return ports.device.isOnline() ? ok(answer) : refuse(STORE_UNREACHABLE);
  } catch {
    return refuse(STORE_UNREACHABLE);
  }
}

/** Asks what the account owns. Without an answer, nothing changes. */
export async function checkPurchases(launcher: Launcher): Promise<Result> {
  const turn = ++dealings(launcher).lastTurn;
  const purchases = await askStore(launcher, (billing) => billing.queryPurchases());
  if (!purchases.ok) return purchases;
  accept(launcher, purchases.value, turn);
  return DONE;
}

/** For a check that the user did not ask for, whose failure is not worth a toast. */
export function checkPurchasesQuietly(launcher: Launcher): void {
  launcher.spawn('Pro', async () => {
    await checkPurchases(launcher);
  });
}

/** Takes in a purchase that the store reported unasked. */
export function acceptPurchase(launcher: Launcher, purchase: Purchase): void {
  accept(launcher, [purchase], ++dealings(launcher).lastTurn);
}

function accept(launcher: Launcher, purchases: readonly Purchase[], turn: number): void {
  const state = dealings(launcher);
  if (turn < state.acceptedTurn) return;
  state.acceptedTurn = turn;

  const { store } = launcher;
  const entitlement = entitlementFrom(purchases, launcher.now().steadyMs);
  // Someone who has paid gets Pro even when the disk is full.
  store.record(() => store.values.entitlement.set(entitlement));
  if (!entitlement.owesAcknowledgement) return;

  launcher.spawn('Pro', async () => {
    const owed = purchases.filter(needsAcknowledging);
    const results = await Promise.all(owed.map((purchase) => acknowledge(launcher, purchase)));
    if (turn !== state.acceptedTurn || results.some((result) => !result.ok)) return;
    store.record(() =>
      store.values.entitlement.set({ ...entitlement, owesAcknowledgement: false }),
    );
  });
}

/** A purchase can arrive as news and in an answer at once, and is acknowledged once. */
async function acknowledge(launcher: Launcher, { purchaseToken }: Purchase): Promise<Result> {
  const { acknowledgements } = dealings(launcher);
  const attempt =
    acknowledgements.get(purchaseToken) ??
    askStore(launcher, (billing) => billing.acknowledge(purchaseToken));
  acknowledgements.set(purchaseToken, attempt);
  const result = await attempt;
  if (!result.ok) acknowledgements.delete(purchaseToken);
  return result;
}
