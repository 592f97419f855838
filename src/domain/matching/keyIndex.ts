import type { Entry, Searchable } from './entries';
import { aliasKey, type Key } from './keys';
import { beginsWithSlip } from './slips';

export interface Posting<T> {
  readonly key: Key;
  readonly entry: Entry<T>;
  /** See `openingLetters`. */
  readonly opening: number;
}

/** Shorter text is one slip away from too many labels. */
const MIN_SLIP_LETTERS = 4;
const NONE: readonly never[] = [];

/** Files keys under a few of their letters, so that a keystroke looks at few of them. */
export class KeyIndex<T extends Searchable> {
  private readonly byFirstLetter = new Map<string, Posting<T>[]>();
  private readonly byFirstPair = new Map<string, Posting<T>[]>();
  private readonly bySecondPair = new Map<string, Posting<T>[]>();

  constructor(entries: readonly Entry<T>[]) {
    for (const entry of entries) {
      for (const key of entry.label.keys) this.add(key, entry);
      if (entry.item.alias !== null) this.add(aliasKey(entry.item.alias), entry);
    }
  }

  /** Every letter, and every pair of letters, that begins a key. */
  starts(): string[] {
    return [...this.byFirstLetter.keys(), ...this.byFirstPair.keys()];
  }

  /** The keys that begin with `text`, in the order of their entries. */
  startingWith(text: string): readonly Posting<T>[] {
    if (text.length === 1) return this.byFirstLetter.get(text) ?? NONE;
    const shelf = this.byFirstPair.get(text.slice(0, 2)) ?? NONE;
    return text.length === 2 ? shelf : shelf.filter(({ key }) => key.text.startsWith(text));
  }

  /** The keys that `text` would begin but for one slip. */
  oneSlipFrom(text: string): readonly Posting<T>[] {
    if (text.length < MIN_SLIP_LETTERS) return NONE;
    const opening = openingLetters(text);
    const found: Posting<T>[] = [];
    // A slip spares the first pair of letters or the second, or else swaps the middle two.
    collectSlips(this.byFirstPair.get(text.slice(0, 2)), text, opening, found);
    collectSlips(this.bySecondPair.get(text.slice(2, 4)), text, opening, found);
    collectSlips(this.byFirstPair.get(text.charAt(0) + text.charAt(2)), text, opening, found);
    return found;
  }

  private add(key: Key, entry: Entry<T>): void {
    const { text } = key;
    const posting = { key, entry, opening: openingLetters(text) };
    file(this.byFirstLetter, text.charAt(0), posting);
    file(this.byFirstPair, text.slice(0, 2), posting);
    file(this.bySecondPair, text.slice(2, 4), posting);
  }
}

function collectSlips<T>(
  shelf: readonly Posting<T>[] | undefined,
  text: string,
  opening: number,
  found: Posting<T>[],
): void {
  shelf?.forEach((posting) => {
    const strangers = opening & ~posting.opening;
    const isAtMostOne = (strangers & (strangers - 1)) === 0;
    if (isAtMostOne && beginsWithSlip(posting.key.text, text)) found.push(posting);
  });
}

/** The set of the first four letters, as bits. A slip brings at most one stranger into it. */
function openingLetters(text: string): number {
  return (
    (1 << text.charCodeAt(0)) |
    (1 << text.charCodeAt(1)) |
    (1 << text.charCodeAt(2)) |
    (1 << text.charCodeAt(3))
  );
}

function file<Value>(shelves: Map<string, Value[]>, name: string, value: Value): void {
  const shelf = shelves.get(name);
  if (shelf) shelf.push(value);
  else shelves.set(name, [value]);
}
