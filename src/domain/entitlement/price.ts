import { plural } from '../plural';
import type { Offer } from './facts';

const PERIOD = /^P(\d+)([DWMY])$/;
const UNITS: Readonly<Record<string, string>> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

/** "$1.99 a month", "4,99 € every 3 months". */
export function formatPrice({ price, billingPeriod }: Offer): string {
  const [, count = '1', letter = ''] = PERIOD.exec(billingPeriod) ?? [];
  const unit = UNITS[letter] ?? 'billing period';
  return count === '1' ? `${price} a ${unit}` : `${price} every ${plural(Number(count), unit)}`;
}
