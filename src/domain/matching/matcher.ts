import { compact, tidy } from './fold';
import { KeyIndex } from './keyIndex';
import { aliasKey, type Key, type PreparedLabel, prepareLabel } from './keys';
import { MIN_SLIP_LETTERS } from './slips';
import { SubsequenceIndex } from './subsequenceIndex';

export interface Searchable {
  readonly label: string;
  readonly latinLabel: string | null;
  readonly alias: string | null;
  /** In the last seven days. */
  readonly opens: number;
  readonly isShortcut: boolean;
  /** Found only by its whole label or its exact alias. */
  readonly hidden: boolean;
}

/** Exact alias; whole label; label prefix; word or alias prefix; subsequence or one slip. */
export type Tier = 'alias' | 'whole' | 'prefix' | 'word' | 'loose';
type FirmTier = Exclude<Tier, 'loose'>;

export interface Match<T> {
  readonly item: T;
  readonly tier: Tier;
}

export interface Matcher<T> {
  /** The best `limit` matches, best first. */
  rank(query: string, limit: number): Match<T>[];
  /** For the next matcher to reuse. */
  readonly labels: ReadonlyMap<string, PreparedLabel>;
}

interface Entry<T> {
  readonly item: T;
  readonly label: PreparedLabel;
  readonly position: number;
}

/** The lower a firm match's grade, the higher it ranks. */
const TIER_GRADES: Readonly<Record<FirmTier, number>> = { alias: 0, whole: 2, prefix: 4, word: 6 };
const ONLY_AFTER_FOLDING = 1;
const BELOW_EVERY_APP = 6;

export function createMatcher<T extends Searchable>(
  items: readonly T[],
  previous?: Matcher<T>,
): Matcher<T> {
  const labels = new Map<string, PreparedLabel>();
  const entries = items.map((item, position): Entry<T> => {
    const known = previous?.labels.get(item.label);
    const label =
      known?.latinLabel === item.latinLabel ? known : prepareLabel(item.label, item.latinLabel);
    labels.set(item.label, label);
    return { item, label, position };
  });
  // Both indexes answer in this order, so ties are settled here and not at each keystroke.
  entries.sort(byTieBreak);

  const keys = new KeyIndex<Entry<T>>();
  for (const entry of entries) {
    for (const key of entry.label.keys) keys.add(key, entry);
    if (entry.item.alias !== null) keys.add(aliasKey(entry.item.alias), entry);
  }
  const subsequences = new SubsequenceIndex(entries.filter(isShown));

  function looseEntries(text: string, limit: number): readonly Entry<T>[] {
    const scattered = subsequences.find(text, limit);
    if (text.length < MIN_SLIP_LETTERS) return scattered;
    const slipped = keys.oneSlipFrom(text);
    if (slipped.length === 0) return scattered;
    return scattered.concat(slipped.filter(isShown)).sort(byTieBreak);
  }

  function rank(query: string, limit: number): Match<T>[] {
    const text = compact(query);
    if (text === '') return [];

    const matches: Match<T>[] = [];
    const listed = new Set<T>();
    const list = (match: Match<T>): void => {
      if (matches.length >= limit || listed.has(match.item)) return;
      listed.add(match.item);
      matches.push(match);
    };
    firmMatches(keys, query, text).forEach(list);
    if (matches.length < limit) {
      looseEntries(text, limit).forEach(({ item }) => list({ item, tier: 'loose' }));
    }
    return matches;
  }

  return { rank, labels };
}

/** Best first. An item comes once for each of its keys that the text begins. */
function firmMatches<T extends Searchable>(
  keys: KeyIndex<Entry<T>>,
  query: string,
  text: string,
): Match<T>[] {
  const postings = keys.startingWith(text);
  if (postings.length === 0) return [];

  const typed = tidy(query);
  const byGrade: Match<T>[][] = [];
  postings.forEach(({ key, owner: { item } }) => {
    const tier = tierOf(key, text);
    if (item.hidden && tier !== 'alias' && tier !== 'whole') return;
    let grade = TIER_GRADES[tier];
    if (!matchesAsTyped(key.written, typed, tier)) grade += ONLY_AFTER_FOLDING;
    if (item.isShortcut && tier !== 'alias') grade += BELOW_EVERY_APP;
    (byGrade[grade] ??= []).push({ item, tier });
  });
  return byGrade.flat();
}

function tierOf(key: Key, text: string): FirmTier {
  const isComplete = key.text.length === text.length;
  if (key.kind === 'label') return isComplete ? 'whole' : 'prefix';
  return key.kind === 'alias' && isComplete ? 'alias' : 'word';
}

function matchesAsTyped(written: string, typed: string, tier: FirmTier): boolean {
  if (tier === 'prefix') return written.startsWith(typed);
  return tier === 'word' ? written.includes(typed) : written === typed;
}

function isShown({ item }: Entry<Searchable>): boolean {
  return !item.hidden;
}

/** Apps before shortcuts, then more opens, the shorter label, the alphabet, the order given. */
function byTieBreak(a: Entry<Searchable>, b: Entry<Searchable>): number {
  return (
    Number(a.item.isShortcut) - Number(b.item.isShortcut) ||
    b.item.opens - a.item.opens ||
    a.label.written.length - b.label.written.length ||
    Number(a.label.text > b.label.text) - Number(a.label.text < b.label.text) ||
    a.position - b.position
  );
}
