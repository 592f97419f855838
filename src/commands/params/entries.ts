import { uniqBy } from 'es-toolkit/array/uniqBy';
import { type Entry, isShortcut } from '../../domain/apps/entries';
import { entryOfApp, titleOf } from '../../runtime/apps/catalog';
import { hiddenApps } from '../../runtime/apps/choices';
import { type Found, findEntries } from '../../runtime/apps/search';
import type { Launcher } from '../../runtime/core/context';
import { type Param, type Reading, refused, type Value } from './param';

const MAX_LABEL_WORDS = 10;
const MAX_FITS = 60;

interface EntryOptions {
  /** Whether a shortcut or a second icon will do, or only an app as a whole. */
  readonly wholeApp: boolean;
  /** The entries that the command is about, such as the pins for `unpin`. They are tried first. */
  readonly likely?: (launcher: Launcher) => readonly Entry[];
}

/** An alias, a label or a unique prefix. Never a guess: only launching accepts a slip. */
export function entry({ wholeApp, likely }: EntryOptions): Param<Entry> {
  function firmFits(launcher: Launcher, text: string, among?: readonly Entry[]): Found[] {
    if (among?.length === 0) return [];
    return findEntries(launcher, text, MAX_FITS, among).filter(
      (found) => found.tier !== 'loose' && !(wholeApp && isShortcut(found.entry.target)),
    );
  }

  function fits(launcher: Launcher, text: string): Found[] {
    const all = firmFits(launcher, text);
    if (!likely || all.some(isExact)) return all;
    const among = firmFits(launcher, text, likely(launcher));
    return among.length > 0 ? among : all;
  }

  return {
    usage: '<app>',
    maxWords: MAX_LABEL_WORDS,
    read(launcher, text): Reading<Entry> {
      const offered = fits(launcher, text);
      // A hidden app is never offered, but can still be paused, counted and blocked.
      const found = offered.length > 0 ? offered : firmFits(launcher, text, hiddenApps(launcher));
      const best = found.filter((fit) => isAsGood(fit, found[0] ?? fit)).map((fit) => fit.entry);
      const entries = wholeApp
        ? uniqBy(best, ({ app }) => app).map((icon) => entryOfApp(launcher, icon.app) ?? icon)
        : best;
      const [first, second] = entries;
      if (!first) return refused(whyNoFit(launcher, text));
      if (!second) return valueOf(first);
      // A title spelt out is no prefix: "Outlook" is not also "Outlook [w]".
      const spelt = entries.find(({ title }) => title.toLowerCase() === text.toLowerCase());
      if (spelt) return valueOf(spelt);
      const options = entries.map((fit) => ({ text: fit.title, read: () => valueOf(fit) }));
      return { kind: 'ambiguous', options };
    },
    complete(launcher, text) {
      const entries = text ? fits(launcher, text).map((fit) => fit.entry) : likely?.(launcher);
      return entries?.map(({ title }) => title) ?? [];
    },
  };
}

/** A shortcut is turned down where only a whole app will do. */
function whyNoFit(launcher: Launcher, text: string): string {
  const [named] = findEntries(launcher, text, 1).filter(isExact);
  if (!named) return `no app: ${text}`;
  return `${named.entry.title} is part of ${titleOf(launcher, named.entry.app)}`;
}

function isExact({ tier }: Found): boolean {
  return tier === 'alias' || tier === 'whole';
}

/** An app's own shortcuts begin with its label, and do not make it ambiguous. */
function isAsGood(fit: Found, best: Found): boolean {
  return fit.tier === best.tier && isShortcut(fit.entry.target) === isShortcut(best.entry.target);
}

function valueOf(found: Entry): Value<Entry> {
  return { kind: 'value', value: found, shown: found.title, entries: [found] };
}
