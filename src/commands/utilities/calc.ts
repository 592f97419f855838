import { calculate } from '../../domain/calc/calculate';
import type { Result } from '../../domain/result';
import type { Launcher } from '../../runtime/core/context';
import { print } from '../../runtime/prompt/output';
import { toast } from '../../runtime/screen/requests';
import { type Command, form } from '../command';
import { attempt } from '../line/attempt';
import { MISMATCH, type Param, type Value, value } from '../params/param';

/** A longer sum would push its result off the row. */
const MAX_SHOWN_LENGTH = 14;

/** A refusal waits for Enter, since `1/0` may be on its way to `1/0.5`. */
export function readSum({ ports }: Launcher, text: string): Value<Result<string>> {
  const result = calculate(text, ports.clock.formats());
  const shownSum = text.length > MAX_SHOWN_LENGTH ? '…' : text.replace(/[\s=?]+$/, '');
  return value(result, `${shownSum} = ${result.ok ? result.value : '?'}`);
}

export function printResult(launcher: Launcher, result: Result<string>): void {
  if (!result.ok) return print(launcher, result.reason);
  const copy = async (): Promise<void> => {
    await launcher.ports.device.copy(result.value);
    toast(launcher, 'copied');
  };
  print(launcher, { text: result.value, hint: 'copy', onTap: () => attempt(launcher, copy) });
}

const sum: Param<Result<string>> = {
  usage: '<sum>',
  maxWords: Infinity,
  read: (launcher, text) => (/^\p{L}/u.test(text) ? MISMATCH : readSum(launcher, text)),
};

export const calcCommand: Command = {
  name: 'calc',
  summary: 'work out a sum',
  forms: [form([sum], printResult)],
  examples: ['calc 12*(3+4)', 'calc 2^10'],
};
