import type { Formats } from '../time/formats';

const PLAIN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Thousands, or lakhs as in 1,00,000, then a fraction behind another separator. */
const GROUPED = /^([1-9]\d{0,2}([., '])(?:(?:\d{3}\2)*|(?:\d{2}\2)*)\d{3})(?:(?!\2)[.,](\d*))?$/;

/**
 * A number as JavaScript spells it, or null. Either separator may be the decimal one; only where
 * both readings make sense, as in 1,000, does the phone's own decide.
 */
export function readNumber(written: string, { decimalSeparator }: Formats): string | null {
  const isPlain = PLAIN.test(written);
  const [, whole, groupSeparator, fraction = ''] = GROUPED.exec(written) ?? [];
  if (whole && !(isPlain && groupSeparator === decimalSeparator)) {
    return `${whole.replace(/\D/g, '')}.${fraction}`;
  }
  return isPlain ? written.replace(',', '.') : null;
}
