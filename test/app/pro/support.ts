import { buyPro, paywallOf, refreshPaywall } from '../../../src/runtime/entitlement/paywall';
import { proStateOf } from '../../../src/runtime/entitlement/pro';
import { takeScreenRequests } from '../../../src/runtime/screen/requests';

export const proState = (user) => proStateOf(user.launcher);
export const acknowledged = (user) => user.phone.inspect.store().acknowledgements;
export const checks = (user) => user.phone.inspect.callCount('billing.queryPurchases');

/** The toast that a screen would show now, if any. */
export const takeToast = (user) =>
  takeScreenRequests(user.launcher).find(({ kind }) => kind === 'toast')?.text ?? null;

export const openPaywall = (user) => user.act(refreshPaywall);
export const tapBuy = (user) =>
  user.act((launcher) => buyPro(launcher, paywallOf(launcher).offer.value));

export async function buy(user) {
  await openPaywall(user);
  await tapBuy(user);
}
