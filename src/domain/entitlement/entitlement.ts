import { DAY_MS } from '../time/units';
import { PRO_PRODUCT_ID, type Purchase } from './facts';

const GRACE_MS = 7 * DAY_MS;

/** Best first, for an account that has several purchases. */
export const STANDINGS = ['purchased', 'pending', 'suspended', 'none'] as const;

/** What the store last said about Pro. */
export interface Entitlement {
  readonly standing: (typeof STANDINGS)[number];
  readonly owesAcknowledgement: boolean;
  /** On steady time, so that moving the clock neither stretches the grace nor cuts it short. */
  readonly paidCheckedAtSteadyMs: number;
}

export const UNANSWERED: Entitlement = {
  standing: 'none',
  owesAcknowledgement: false,
  paidCheckedAtSteadyMs: 0,
};

/** `unconfirmed`: it was paid for, but the store has not answered for longer than the grace. */
export type ProState = 'active' | 'unconfirmed' | 'pending' | 'suspended' | 'none';

export function entitlementFrom(purchases: readonly Purchase[], steadyMs: number): Entitlement {
  const states: string[] = purchases.filter(isForPro).map(({ purchaseState }) => purchaseState);
  return {
    standing: STANDINGS.find((standing) => states.includes(standing)) ?? 'none',
    owesAcknowledgement: purchases.some(needsAcknowledging),
    paidCheckedAtSteadyMs: steadyMs,
  };
}

export function isForPro({ productId }: Purchase): boolean {
  return productId === PRO_PRODUCT_ID;
}

/** Play refunds a completed purchase that is not acknowledged within three days. */
export function needsAcknowledging(purchase: Purchase): boolean {
  return isForPro(purchase) && purchase.purchaseState === 'purchased' && !purchase.acknowledged;
}

export function graceEndsAtSteadyMs({ paidCheckedAtSteadyMs }: Entitlement): number {
  return paidCheckedAtSteadyMs + GRACE_MS;
}

export function proStateAt(entitlement: Entitlement, steadyMs: number): ProState {
  if (entitlement.standing !== 'purchased') return entitlement.standing;
  return steadyMs < graceEndsAtSteadyMs(entitlement) ? 'active' : 'unconfirmed';
}

/** A launcher runs for weeks, so asking only when it starts would use up the grace. */
export function isCheckDue(entitlement: Entitlement, steadyMs: number): boolean {
  const { standing, owesAcknowledgement, paidCheckedAtSteadyMs } = entitlement;
  if (standing === 'none') return paidCheckedAtSteadyMs === UNANSWERED.paidCheckedAtSteadyMs;
  return owesAcknowledgement || steadyMs - paidCheckedAtSteadyMs >= DAY_MS;
}
