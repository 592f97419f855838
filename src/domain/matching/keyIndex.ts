import { uniq } from 'es-toolkit/array/uniq';
import type { Entry } from './entries';
import type { Key } from './keys';
import { beginsWithSlip, swapAt } from './slips';

export interface Posting<T> {
  readonly key: Key;
  readonly entry: Entry<T>;
}

/** Shorter text is one slip away from too many labels. */
const MIN_SLIP_LETTERS = 4;
const NONE: readonly never[] = [];

/** A shelf is named by a text's opening, with the letters that these masks leave out blanked. */
const FIRST_LETTER = 0x000000ff;
const FIRST_TWO = 0x0000ffff;
const FIRST_THREE = 0x00ffffff;
const THREE_OF_FOUR = [FIRST_THREE, 0xff00ffff, 0xffff00ff, 0xffffff00];
const EVERY_MASK = [FIRST_LETTER, FIRST_TWO, ...THREE_OF_FOUR];

/** Files keys under their first letters, so that a keystroke looks at few of them. */
export class KeyIndex<T> {
  /** Every letter, and every pair of letters, that begins a key. */
  readonly starts = new Set<string>();
  private readonly shelves = new Map<number, Posting<T>[]>();

  constructor(entries: readonly Entry<T>[]) {
    entries.forEach((entry) => entry.keys.forEach((key) => this.add({ key, entry })));
  }

  /** The keys that begin with `text`, in the order of their entries. */
  startingWith(text: string): readonly Posting<T>[] {
    const shelf = this.shelves.get(openingOf(text) & FIRST_THREE);
    return shelf?.filter(({ key }) => key.text.startsWith(text)) ?? NONE;
  }

  /** The keys that `text` would begin but for one slip. A key may come more than once. */
  oneSlipFrom(text: string): readonly Posting<T>[] {
    if (text.length < MIN_SLIP_LETTERS) return NONE;
    const opening = openingOf(text);
    const found: Posting<T>[] = [];
    THREE_OF_FOUR.forEach((mask) =>
      this.shelves.get(opening & mask)?.forEach((posting) => {
        if (beginsWithSlip(posting.key.text, text)) found.push(posting);
      }),
    );
    return found;
  }

  private add(posting: Posting<T>): void {
    const { shelves, starts } = this;
    const { text, shelfNames } = posting.key;
    starts.add(text.slice(0, 1)).add(text.slice(0, 2));
    shelfNames.forEach((name) => {
      const shelf = shelves.get(name);
      if (shelf) shelf.push(posting);
      else shelves.set(name, [posting]);
    });
  }
}

/** Where a key is filed: under its starts, and under what one slip leaves of its opening. */
export function shelfNamesOf(text: string): number[] {
  const opening = openingOf(text);
  // A neighbouring key leaves three of four letters in place. A swap does not, so each is filed.
  const inPlace = EVERY_MASK.map((mask) => opening & mask);
  const swapped = [0, 1, 2].map((at) => openingOf(swapAt(text, at)) & FIRST_THREE);
  return uniq(inPlace.concat(swapped));
}

/**
 * The first four letters as one number, a byte each with the first lowest, and zero where the text
 * has ended. Letters beyond Latin-1 blur together, which costs only a needless look at a key.
 */
function openingOf(text: string): number {
  return (
    (text.charCodeAt(0) & 0xff) |
    ((text.charCodeAt(1) & 0xff) << 8) |
    ((text.charCodeAt(2) & 0xff) << 16) |
    (text.charCodeAt(3) << 24)
  );
}
