import Decimal from 'decimal.js';
import { ok, type Result, refuse } from '../result';
import type { Step } from './postfix';
import type { Operator } from './tokens';

const WORKING_DIGITS = 50;
/** Rounding on the way disturbs only the digits past these. */
const TRUSTED_DIGITS = 45;
const MAX_EXACT_DIGITS = 32;
const ROUNDED_DIGITS = 12;
const MAX_EXPONENT = 999;
/** A root costs far more than a product, and a sum is worked at every key. */
const MAX_POWERS = 20;

const Value = Decimal.clone({
  precision: WORKING_DIGITS,
  toExpNeg: -10,
  toExpPos: MAX_EXACT_DIGITS,
});
const UNDEFINED = new Value(Number.NaN);

/** What is left when all trusted digits cancel is rounding: 1/3*3-1 is 0. */
function add(left: Decimal, right: Decimal): Decimal {
  const total = left.plus(right);
  return left.e - total.e > TRUSTED_DIGITS ? new Value(0) : total;
}

function raise(base: Decimal, exponent: Decimal): Decimal {
  if (base.isZero()) return exponent.lessThan(0) ? UNDEFINED : base.pow(exponent);
  const power = base.pow(exponent);
  // Zero here is an underflow.
  return power.isZero() ? new Value(Number.POSITIVE_INFINITY) : power;
}

const OPERATIONS: Record<Operator, (left: Decimal, right: Decimal) => Decimal> = {
  '+': add,
  '-': (left, right) => add(left, right.negated()),
  '*': (left, right) => left.times(right),
  '/': (left, right) => (right.isZero() ? UNDEFINED : left.dividedBy(right)),
  '^': raise,
};

/** In full where the result ends soon enough; else rounded, but never to less than hundredths. */
function toFigures(value: Decimal): string {
  const trusted = value.toSignificantDigits(TRUSTED_DIGITS);
  if (trusted.precision() <= MAX_EXACT_DIGITS) return trusted.toString();
  const digitsToHundredths = trusted.e < MAX_EXACT_DIGITS ? trusted.e + 3 : 0;
  return trusted.toSignificantDigits(Math.max(ROUNDED_DIGITS, digitsToHundredths)).toString();
}

export function workOut(steps: readonly Step[]): Result<string> {
  if (steps.filter((step) => step === '^').length > MAX_POWERS) {
    return refuse(`max ${MAX_POWERS} powers`);
  }
  const values: Decimal[] = [];
  const take = (): Decimal => values.pop() ?? UNDEFINED;

  function resultOf(step: Step, next: Step | undefined): Decimal {
    if (typeof step === 'object') return new Value(step.digits);
    const right = take();
    if (step === 'negate') return right.negated();
    if (step !== '%') return OPERATIONS[step](take(), right);
    // As on a pocket calculator, 80+15% adds 15% of the 80.
    const whole = next === '+' || next === '-' ? values.at(-1) : undefined;
    return right.dividedBy(100).times(whole ?? 1);
  }

  for (const [index, step] of steps.entries()) {
    const value = resultOf(step, steps[index + 1]);
    if (value.isNaN()) return refuse('error');
    if (!value.isFinite() || Math.abs(value.e) > MAX_EXPONENT) return refuse('error: out of range');
    values.push(value);
  }
  return ok(toFigures(take()));
}
