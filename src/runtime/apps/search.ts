import { isEqual } from 'es-toolkit/predicate/isEqual';
import { type Entry, isShortcut, PROFILE_MARKS } from '../../domain/apps/entries';
import { PROFILE_KINDS } from '../../domain/apps/facts';
import {
  createMatcher,
  type Matcher,
  type Searchable,
  type Tier,
} from '../../domain/matching/matcher';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';
import { frontOf } from '../screen/front';
import { overlayOf } from '../screen/overlay';
import { opensThisWeek } from '../usage/opens';
import { isReadingUsage } from '../usage/read';
import { aliasesOf } from './aliases';
import { allEntries } from './catalog';
import { hiddenKeysOf } from './choices';
import { launchesThisWeek } from './launchCounts';

export interface Found {
  readonly entry: Entry;
  readonly tier: Tier;
}

interface Candidate extends Searchable {
  readonly entry: Entry;
}

const matcherOf = derived(
  (launcher) => [
    allEntries(launcher),
    aliasesOf(launcher),
    hiddenKeysOf(launcher),
    opensThisWeek(launcher),
    launchesThisWeek(launcher),
  ],
  (
    [entries, aliases, hidden, opens, launches],
    _,
    previous: Matcher<Candidate> | undefined,
  ): Matcher<Candidate> => {
    // Android keeps no usage that we can read for other profiles.
    const opensOf = ({ app, packageName, profileKind }: Entry): number =>
      (opens && profileKind === 'personal' ? opens.get(packageName) : launches.get(app)) ?? 0;
    const candidates = entries.map((entry) =>
      toCandidate(entry, aliases, opensOf(entry), hidden.has(entry.app)),
    );
    return createMatcher(candidates, previous);
  },
);

/** A line may search a few short lists, and searches the same ones with its next keystroke. */
const SHORTLISTS_KEPT = 4;

const shortlistsOf = derived(
  (launcher) => [aliasesOf(launcher)],
  (): { entries: readonly Entry[]; matcher: Matcher<Candidate> }[] => [],
);

function matcherAmong(launcher: Launcher, entries: readonly Entry[]): Matcher<Candidate> {
  const shortlists = shortlistsOf(launcher);
  const known = shortlists.find((shortlist) => isEqual(shortlist.entries, entries));
  if (known) return known.matcher;
  const aliases = aliasesOf(launcher);
  const candidates = entries.map((entry) => toCandidate(entry, aliases));
  const matcher = createMatcher(candidates, matcherOf(launcher));
  if (shortlists.push({ entries, matcher }) > SHORTLISTS_KEPT) shortlists.shift();
  return matcher;
}

/** Every launch changes the ranking. Working it out on arrival spares the first keystroke. */
export function reconcileRanking(launcher: Launcher): void {
  const isAtPrompt = frontOf(launcher).kind === 'launcher' && !overlayOf(launcher);
  if (isAtPrompt && !isReadingUsage(launcher)) matcherOf(launcher);
}

/**
 * Best first. Text may end in a profile's mark, or be a title in full: "Camera (sony) [w]".
 * With `among`, only those entries are searched, and hidden ones are found like any other.
 */
export function findEntries(
  launcher: Launcher,
  text: string,
  limit: number,
  among?: readonly Entry[],
): Found[] {
  const typed = text.trim().toLowerCase();
  if (typed.includes('(')) {
    const entry = (among ?? allEntries(launcher)).find(
      ({ title }) => title.toLowerCase() === typed,
    );
    if (entry) return [{ entry, tier: 'whole' }];
  }
  const matcher = among ? matcherAmong(launcher, among) : matcherOf(launcher);
  const kind = PROFILE_KINDS.find(
    (kind) => kind !== 'personal' && typed.endsWith(PROFILE_MARKS[kind]),
  );
  const matches = kind
    ? matcher
        .rank(typed.slice(0, -PROFILE_MARKS[kind].length), Infinity)
        .filter(({ item }) => item.entry.profileKind === kind)
        .slice(0, limit)
    : matcher.rank(text, limit);
  return matches.map(({ item, tier }) => ({ entry: item.entry, tier }));
}

function toCandidate(
  entry: Entry,
  aliases: ReadonlyMap<Entry, string>,
  opens = 0,
  hidden = false,
): Candidate {
  const { label, latinLabel, target } = entry;
  const alias = aliases.get(entry) ?? null;
  return { entry, label, latinLabel, alias, opens, hidden, isShortcut: isShortcut(target) };
}
