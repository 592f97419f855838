import { union } from 'es-toolkit/array/union';
import { type Entry, entriesOf, type Match, type Searchable } from './entries';
import { rankFirm } from './firm';
import { compact } from './fold';
import { KeyIndex, type Posting } from './keyIndex';
import type { PreparedLabel } from './keys';
import { SubsequenceIndex } from './subsequenceIndex';

export type { Match, Searchable, Tier } from './entries';

export interface Matcher<T> {
  /** The best `limit` matches, best first. */
  rank(query: string, limit: number): Match<T>[];
  /** For the next matcher to reuse. */
  readonly labels: ReadonlyMap<string, PreparedLabel>;
}

export function createMatcher<T extends Searchable>(
  items: readonly T[],
  previous?: Matcher<T>,
): Matcher<T> {
  const entries = entriesOf(items, previous?.labels);
  const keys = new KeyIndex(entries);
  const subsequences = new SubsequenceIndex(entries.filter(({ item }) => !item.hidden));
  // One or two letters begin so many keys that the index holds those in rank order.
  const byStart = new Map(
    [...keys.starts].map((start) => [start, rankFirm(keys.startingWith(start), start, start)]),
  );

  function rank(query: string, limit: number): Match<T>[] {
    const text = compact(query);
    if (text === '') return [];

    const firm = byStart.get(query) ?? rankFirm(keys.startingWith(text), query, text);
    const room = limit - firm.length;
    if (room <= 0) return firm.slice(0, limit);

    const listed = firm.map(itemOf);
    let loose = subsequences.find(text, room, listed);
    const slips = keys.oneSlipFrom(text);
    if (slips.length > 0) {
      const slipped = likeliest(slips).filter(({ item }) => !listed.includes(item));
      loose = union(loose, slipped)
        .sort((a, b) => a.place - b.place)
        .slice(0, room);
    }
    return firm.concat(loose.map(looseMatch));
  }

  return { rank, labels: new Map(entries.map(({ item, label }) => [item.label, label])) };
}

/** A slip in a later word counts only when no label or alias begins that way. */
function likeliest<T extends Searchable>(slips: readonly Posting<T>[]): Entry<T>[] {
  const shown = slips.filter(({ entry }) => !entry.item.hidden);
  const atStart = shown.filter(({ key }) => key.kind !== 'word');
  return (atStart.length > 0 ? atStart : shown).map(({ entry }) => entry);
}

function itemOf<T>({ item }: Match<T>): T {
  return item;
}

function looseMatch<T>({ item }: Entry<T>): Match<T> {
  return { item, tier: 'loose' };
}
