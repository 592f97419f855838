import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Launcher } from '../../runtime/core/context';
import type { Command, Form } from '../command';
import { gather } from '../params/list';
import { MISMATCH, type Param, type Reading } from '../params/param';
import type { Words } from './words';

type Params = readonly Param<unknown>[];

const FIT: Readonly<Record<Reading<unknown>['kind'], number>> = {
  mismatch: 0,
  refused: 1,
  ambiguous: 2,
  value: 2,
};

export interface FormReading {
  readonly form: Form;
  readonly reading: Reading<unknown[]>;
}

/** The form that best fits the words after the command's name. Null when none is of that shape. */
export function readArguments(
  launcher: Launcher,
  command: Command,
  words: Words,
): FormReading | null {
  const readings = command.forms.map((form) => ({
    form,
    reading: gather(readParams(launcher, form.params, words, 1), ' '),
  }));
  const best = maxBy(readings, ({ reading }) => FIT[reading.kind]);
  return best && best.reading.kind !== 'mismatch' ? best : null;
}

/** Arguments hold spaces, so every way to share out the words is tried. */
function readParams(
  launcher: Launcher,
  params: Params,
  words: Words,
  from: number,
): Reading<unknown>[] {
  const [param, ...later] = params;
  if (!param) return from === words.count ? [] : [MISMATCH];

  const firstEnd = Math.max(from + 1, words.count - sumBy(later, ({ maxWords }) => maxWords));
  const lastEnd = Math.min(from + param.maxWords, words.count - later.length);
  let best: Reading<unknown>[] = [MISMATCH];
  for (let end = firstEnd; end <= lastEnd; end += 1) {
    // The later arguments are cheaper to read, and rule out most splits.
    const rest = readParams(launcher, later, words, end);
    if (fitOf(rest) === FIT.mismatch) continue;
    const readings = [param.read(launcher, words.slice(from, end)), ...rest];
    // Of two that work, the longer name wins: "ann lee" over "ann". A refusal quotes the shorter.
    if (fitOf(readings) > fitOf(best) || fitOf(readings) === FIT.value) best = readings;
  }
  return best;
}

function fitOf(readings: readonly Reading<unknown>[]): number {
  return Math.min(FIT.value, ...readings.map(({ kind }) => FIT[kind]));
}

/** Whole lines that finish the argument being typed, or after a space, offer the next one. */
export function completeArguments(
  launcher: Launcher,
  command: Command,
  words: Words,
  endsInSpace: boolean,
): string[] {
  function complete([param, ...later]: Params, from: number): { line: string; from: number }[] {
    if (!param) return [];
    const ends =
      later.length > 0 ? range(from + 1, Math.min(from + param.maxWords, words.count) + 1) : [];
    const next = ends.flatMap((end) => {
      const lines = complete(later, end);
      const fits =
        lines.length > 0 && FIT[param.read(launcher, words.slice(from, end)).kind] === FIT.value;
      return fits ? lines : [];
    });
    const typedCount = words.count - from;
    const isBeingTyped = typedCount === 0 ? endsInSpace : typedCount <= param.maxWords;
    const own = isBeingTyped ? (param.complete?.(launcher, words.slice(from)) ?? []) : [];
    const start = `${command.name} ${words.slice(1, from)}`.trim();
    return [...next, ...own.map((argument) => ({ line: `${start} ${argument}`, from }))];
  }
  const completions = command.forms.flatMap(({ params }) => complete(params, 1));
  return uniq(completions.sort((a, b) => b.from - a.from).map(({ line }) => line));
}
