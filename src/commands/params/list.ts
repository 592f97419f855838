import { MISMATCH, type Param, type Reading, refused, type Value } from './param';

const MAX_ITEMS = 50;
const COMMA = /[,，、،]/;

/** One or more, separated by commas. */
export function listOf<T>(item: Param<T>, usage: string): Param<T[]> {
  return {
    usage,
    maxWords: MAX_ITEMS * 2,
    read(launcher, text) {
      const parts = partsOf(text).filter(Boolean);
      if (parts.length === 0) return MISMATCH;
      if (parts.length > MAX_ITEMS) return refused(`max ${MAX_ITEMS} at once`);
      // A label may hold a comma of its own.
      const whole = parts.length > 1 && item.read(launcher, text);
      const isOneLabel = whole && whole.kind === 'value' && COMMA.test(whole.shown);
      return gather(isOneLabel ? [whole] : parts.map((part) => item.read(launcher, part)), ', ');
    },
    complete(launcher, text) {
      const earlier = partsOf(text);
      const last = earlier.pop() ?? '';
      const rests = item.complete?.(launcher, last) ?? [];
      return rests.map((rest) => [...earlier, rest].join(', '));
    },
  };
}

/** One reading from several. The first problem wins, and ambiguities are settled one by one. */
export function gather<T>(readings: readonly Reading<T>[], separator: string): Reading<T[]> {
  if (readings.some(({ kind }) => kind === 'mismatch')) return MISMATCH;
  const refusal = readings.find((reading) => reading.kind === 'refused');
  if (refusal) return refusal;

  const open = readings.find((reading) => reading.kind === 'ambiguous');
  if (open) {
    const settle = (chosen: Reading<T>): Reading<T[]> =>
      gather(
        readings.map((reading) => (reading === open ? chosen : reading)),
        separator,
      );
    const options = open.options.map((option) => ({
      text: option.text,
      read: () => settle(option.read()),
    }));
    return { kind: 'ambiguous', options };
  }

  const values = readings.filter((reading): reading is Value<T> => reading.kind === 'value');
  return {
    kind: 'value',
    value: values.map((reading) => reading.value),
    shown: values.map((reading) => reading.shown).join(separator),
    entries: values.flatMap((reading) => reading.entries ?? []),
  };
}

function partsOf(text: string): string[] {
  return text.split(COMMA).map((part) => part.trim());
}
