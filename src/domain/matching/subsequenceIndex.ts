import type { Entry } from './entries';

const BLOCK_SIZE = 32;
const TOP_BIT = 1 << (BLOCK_SIZE - 1);

/** A letter counts by its last five bits, which tell a to z apart. Other scripts share them. */
const LETTER_BITS = 5;
const LETTER_MASK = (1 << LETTER_BITS) - 1;
const PAIR_COUNT = 1 << (2 * LETTER_BITS);
/** Stands before the first letter, so that a single letter makes a pair too. */
const START = 0;

/** Finds the labels that hold a text's letters in order. It rules out 32 labels at a time. */
export class SubsequenceIndex<T> {
  private readonly entries: readonly Entry<T>[];
  /**
   * For each block of entries and each pair of letters, a bit for each entry whose label has the
   * one letter somewhere before the other. A block's first entry is the top bit.
   */
  private readonly having: Int32Array;

  constructor(entries: readonly Entry<T>[]) {
    const having = new Int32Array(Math.ceil(entries.length / BLOCK_SIZE) * PAIR_COUNT);
    entries.forEach(({ label }, position) => {
      const row = Math.floor(position / BLOCK_SIZE) * PAIR_COUNT;
      const bit = TOP_BIT >>> (position % BLOCK_SIZE);
      label.pairs.forEach((pair) => {
        having[row + pair] = (having[row + pair] ?? 0) | bit;
      });
    });
    this.entries = entries;
    this.having = having;
  }

  /** The first `limit` entries that match, in their order, passing over the items in `except`. */
  find(text: string, limit: number, except: readonly T[]): Entry<T>[] {
    const { entries, having } = this;
    const found: Entry<T>[] = [];
    // Three of the text's pairs leave few labels to be read.
    const last = text.length - 1;
    const closing = pairOf(text, last - 1, last);
    const opening = last > 1 ? pairOf(text, 0, 1) : closing;
    const middle = last > 2 ? pairOf(text, (last - 1) >> 1, (last + 2) >> 1) : closing;

    for (let first = 0, row = 0; first < entries.length; first += BLOCK_SIZE, row += PAIR_COUNT) {
      let candidates =
        (having[row + opening] ?? 0) & (having[row + middle] ?? 0) & (having[row + closing] ?? 0);
      while (candidates !== 0) {
        const offset = Math.clz32(candidates);
        candidates ^= TOP_BIT >>> offset;
        const entry = entries[first + offset];
        if (!entry || except.includes(entry.item)) continue;
        const { text: spelling, latinText } = entry.label;
        const isMatch =
          (spelling.length > last && holds(spelling, text)) ||
          (latinText.length > last && holds(latinText, text));
        if (isMatch && found.push(entry) >= limit) return found;
      }
    }
    return found;
  }
}

/** Each letter of a spelling, after each different letter that comes before it. */
export function pairsWithin(spelling: string): number[] {
  const pairs: number[] = [];
  const seen = [START];
  for (let at = 0; at < spelling.length; at++) {
    const letter = spelling.charCodeAt(at) & LETTER_MASK;
    seen.forEach((earlier) => pairs.push((earlier << LETTER_BITS) | letter));
    if (!seen.includes(letter)) seen.push(letter);
  }
  return pairs;
}

function pairOf(text: string, earlierAt: number, laterAt: number): number {
  const earlier = earlierAt < 0 ? START : text.charCodeAt(earlierAt) & LETTER_MASK;
  return (earlier << LETTER_BITS) | (text.charCodeAt(laterAt) & LETTER_MASK);
}

function holds(spelling: string, text: string): boolean {
  const { length } = text;
  for (let at = 0, from = 0; at < length; at++) {
    from = spelling.indexOf(text.charAt(at), from) + 1;
    if (from === 0) return false;
  }
  return true;
}
