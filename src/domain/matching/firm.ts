import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Match, Searchable, Tier } from './entries';
import { tidy } from './fold';
import type { Posting } from './keyIndex';
import type { Key } from './keys';

type FirmTier = Exclude<Tier, 'loose'>;

/** The lower a match's grade, the higher it ranks. */
const TIER_GRADES: Readonly<Record<FirmTier, number>> = { alias: 0, whole: 2, prefix: 4, word: 6 };
const ONLY_AFTER_FOLDING = 1;
const BELOW_EVERY_APP = 6;

/** Ranks the keys that `text`, the folded `query`, begins. An item counts by its best key. */
export function rankFirm<T extends Searchable>(
  postings: readonly Posting<T>[],
  query: string,
  text: string,
): Match<T>[] {
  const first = postings[0];
  if (!first) return [];
  if (postings.length === 1 && !first.entry.item.hidden) {
    return [{ item: first.entry.item, tier: tierOf(first.key, text) }];
  }

  const typed = tidy(query);
  const graded: { match: Match<T>; grade: number }[] = [];
  postings.forEach(({ key, entry: { item } }) => {
    const tier = tierOf(key, text);
    if (item.hidden && tier !== 'alias' && tier !== 'whole') return;
    let grade = TIER_GRADES[tier];
    if (!matchesAsTyped(key.written, typed, tier)) grade += ONLY_AFTER_FOLDING;
    if (item.isShortcut && tier !== 'alias') grade += BELOW_EVERY_APP;
    graded.push({ match: { item, tier }, grade });
  });
  const matches = graded.sort((a, b) => a.grade - b.grade).map(({ match }) => match);
  return matches.length > 1 ? uniqBy(matches, ({ item }) => item) : matches;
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
