import { ok, type Result } from '../result';
import type { Formats } from '../time/formats';
import { workOut } from './arithmetic';
import { toPostfix } from './postfix';
import { tokensOf } from './tokens';

/** The result, with the phone's decimal separator and no grouping, so that it can be pasted anywhere. */
export function calculate(sum: string, formats: Formats): Result<string> {
  const tokens = tokensOf(sum, formats);
  if (!tokens.ok) return tokens;
  const steps = toPostfix(tokens.value);
  if (!steps.ok) return steps;
  const figures = workOut(steps.value);
  return figures.ok ? ok(figures.value.replace('.', formats.decimalSeparator)) : figures;
}

/** Whether a line is a sum, finished or not. A number alone is not: it may be an app or a year. */
export function isSum(line: string, formats: Formats): boolean {
  const tokens = tokensOf(line, formats);
  return tokens.ok && tokens.value.slice(0, -1).some((token) => typeof token === 'object');
}
