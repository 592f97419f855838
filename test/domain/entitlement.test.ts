import { entitlementFrom } from '../../src/domain/entitlement/entitlement';
import { formatPrice } from '../../src/domain/entitlement/price';

const purchase = (purchaseState, more = {}) => ({
  productId: 'pro',
  purchaseState,
  acknowledged: false,
  purchaseToken: purchaseState,
  ...more,
});

test.each([
  [[], 'none', false],
  [[purchase('purchased', { productId: 'other' })], 'none', false],
  [[purchase('suspended'), purchase('pending')], 'pending', false],
  [[purchase('suspended'), purchase('purchased')], 'purchased', true],
  [[purchase('pending'), purchase('purchased', { acknowledged: true })], 'purchased', false],
])('the best purchase of Pro decides, case %#', (purchases, standing, owesAcknowledgement) => {
  expect(entitlementFrom(purchases, 0)).toMatchObject({ standing, owesAcknowledgement });
});

test.each([
  ['P1M', '4,99 € a month'],
  ['P3M', '4,99 € every 3 months'],
  ['P1W', '4,99 € a week'],
  ['P4W', '4,99 € every 4 weeks'],
  ['P1Y', '4,99 € a year'],
  ['P1M15D', '4,99 € a billing period'],
])('a period of %s reads "%s"', (billingPeriod, text) => {
  expect(formatPrice({ offerToken: 'base', price: '4,99 €', billingPeriod })).toBe(text);
});
