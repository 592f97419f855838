import type { Entry } from '../../domain/apps/entries';
import { fold } from '../../domain/matching/fold';
import type { Tier } from '../../domain/matching/matcher';
import { MAX_SESSION_MS } from '../../domain/sessions/lengths';
import { choicesOf } from '../../runtime/apps/choices';
import { launch } from '../../runtime/apps/launch';
import { isPaused } from '../../runtime/apps/profiles';
import { type Found, findEntries } from '../../runtime/apps/search';
import type { Launcher } from '../../runtime/core/context';
import { print } from '../../runtime/prompt/output';
import { blockNotes } from '../../runtime/restrictions/gate';
import { duration } from '../params/time';
import { MAX_SUGGESTIONS, type Suggestion } from './suggestion';
import type { Words } from './words';

const sessionLength = duration({ maxMs: MAX_SESSION_MS });

export interface AppRow extends Suggestion {
  readonly entry: Entry;
  readonly tier: Tier;
  /** The part of the line that named the app. */
  readonly typedName: string;
}

export function appRows(launcher: Launcher, text: string): AppRow[] {
  const blockNoteOn = blockNotes(launcher);
  return findEntries(launcher, text, MAX_SUGGESTIONS - 1).map((found) =>
    toRow(launcher, found, text, blockNoteOn(found.entry.app)),
  );
}

/** `<app> <duration>`. The longest duration wins, so that "1h 30m" is not read as "30m". */
export function sessionRows(launcher: Launcher, words: Words): AppRow[] {
  for (
    let from = Math.max(1, words.count - sessionLength.maxWords);
    from < words.count;
    from += 1
  ) {
    const length = sessionLength.read(launcher, words.slice(from));
    if (length.kind === 'value') {
      return appRows(launcher, words.slice(0, from)).map((row) => ({
        ...row,
        text: `${row.text} for ${length.shown}`,
        completion: `${row.text} ${length.shown}`,
        run: () => launch(launcher, row.entry, { durationMs: length.value }),
      }));
    }
    if (length.kind === 'refused') {
      const [best] = appRows(launcher, words.slice(0, from));
      const run = (): void => print(launcher, length.reply);
      return best ? [{ ...best, text: length.reply.text, note: best.text, echoes: true, run }] : [];
    }
  }
  return unitRows(launcher, words);
}

/** On the way to "insta 10m" the app stays in sight, and Enter adds the unit. */
function unitRows(launcher: Launcher, words: Words): AppRow[] {
  const minutes = `${words.slice(words.count - 1)}m`;
  if (words.count < 2 || !/^\d{1,3}m$/.test(minutes)) return [];
  const [best] = appRows(launcher, words.slice(0, words.count - 1));
  if (!best || best.tier === 'loose') return [];
  // The number in "office 365" is part of the name.
  if (fold(best.entry.label).includes(fold(words.slice(0)))) return [];
  const completion = `${best.text} ${minutes}`;
  return [{ ...best, text: `${completion} …`, completion, run: undefined }];
}

function toRow(
  launcher: Launcher,
  { entry, tier }: Found,
  typedName: string,
  blockNote: string | null,
): AppRow {
  return {
    text: entry.title,
    note: blockNote ?? noteOn(launcher, entry),
    completion: `${entry.title} `,
    entry,
    entries: [entry],
    tier,
    typedName,
    run: () => launch(launcher, entry),
  };
}

/** Whatever else will stand between Enter and the app. */
function noteOn(launcher: Launcher, entry: Entry): string | undefined {
  if (isPaused(launcher, entry)) return 'work apps are paused';
  const { pauseSeconds } = choicesOf(launcher, entry.app);
  return pauseSeconds > 0 ? `${pauseSeconds}s pause` : undefined;
}
