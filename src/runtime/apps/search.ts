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
import { opensThisWeek } from '../usage/opens';
import { aliasesOf } from './aliases';
import { allEntries } from './catalog';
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
    launcher.store.tables.choices.all(),
    opensThisWeek(launcher),
    launchesThisWeek(launcher),
  ],
  (
    [entries, aliases, choices, opens, launches],
    _,
    previous: Matcher<Candidate> | undefined,
  ): Matcher<Candidate> => {
    // Android keeps no usage that we can read for other profiles.
    const opensOf = ({ app, packageName, profileKind }: Entry): number =>
      (opens && profileKind === 'personal' ? opens.get(packageName) : launches.get(app)) ?? 0;
    const candidates = entries.map((entry) =>
      toCandidate(entry, aliases, opensOf(entry), choices.get(entry.app)?.hidden),
    );
    return createMatcher(candidates, previous);
  },
);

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
  const matcher = among
    ? createMatcher(among.map((entry) => toCandidate(entry, aliasesOf(launcher))))
    : matcherOf(launcher);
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
