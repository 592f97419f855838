import { ok, type Result, refuse } from '../result';
import type { NumberToken, Operator, Token } from './tokens';

export type Step = NumberToken | Operator | 'negate' | '%';
type Waiting = Operator | 'negate' | '(';

/** A power binds tighter than a sign, so -2^2 is -4. */
const BINDING: Record<Waiting, number> = {
  '(': 0,
  '+': 1,
  '-': 1,
  '*': 2,
  '/': 2,
  negate: 3,
  '^': 4,
};

/**
 * Puts a sum in the order of working, by the shunting-yard method: it has no recursion for nested
 * brackets to overflow. Brackets left open close at the end.
 */
export function toPostfix(tokens: readonly Token[]): Result<readonly Step[]> {
  const steps: Step[] = [];
  const waiting: Waiting[] = [];
  let hasOperand = false;

  function release(minBinding: number): void {
    let top = waiting.at(-1);
    while (top && top !== '(' && BINDING[top] >= minBinding) {
      steps.push(top);
      waiting.pop();
      top = waiting.at(-1);
    }
  }

  function hold(operator: Operator): void {
    // Powers are worked from the right.
    if (operator !== '^') release(BINDING[operator]);
    waiting.push(operator);
  }

  for (const token of tokens) {
    const isNumber = typeof token === 'object';
    if (hasOperand && (isNumber || token === '(')) hold('*');
    if (isNumber) steps.push(token);
    else if (token === '(') waiting.push(token);
    else if (!hasOperand) {
      if (token === '-') waiting.push('negate');
      else if (token !== '+') return refuse(`number missing before ${token}`);
    } else if (token === ')') {
      release(0);
      if (!waiting.pop()) return refuse('( missing');
    } else if (token === '%') steps.push(token);
    else hold(token);
    hasOperand = isNumber || token === ')' || token === '%';
  }
  if (!hasOperand) return refuse('unfinished sum');
  return ok([...steps, ...waiting.reverse().filter((step) => step !== '(')]);
}
