import type { AppRef } from '../apps/facts';
import { HOUR_MS } from '../time/units';
import { type Content, charactersIn, contentOf, type Line } from './content';
import type { PostedNotification } from './facts';
import { type HeldDraft, MAX_HELD_CHARACTERS, MAX_HELD_LINES } from './held';

/** The same words this much later are a daily reminder, not a repeat. */
const SAID_AGAIN_AFTER_MS = 20 * HOUR_MS;

export interface Merge {
  /** `repeated` adds no line to the earlier item, `grown` replaces it, `new` leaves it be. */
  readonly kind: 'new' | 'grown' | 'repeated';
  readonly item: HeldDraft;
}

type Sameness = (a: Line, b: Line) => boolean;
const sameText: Sameness = (a, b) => a.text === b.text;
const sameWords: Sameness = (a, b) => a.text === b.text && a.from === b.from;
const sameMessage: Sameness = (a, b) => a.atMs === b.atMs && sameWords(a, b);

/** Each known line accounts for one line only: someone may well write "ok" twice. */
function without(lines: readonly Line[], known: readonly Line[], isSame: Sameness): Line[] {
  const unused = [...known];
  return lines.filter((line) => {
    const index = unused.findIndex((each) => isSame(each, line));
    if (index >= 0) unused.splice(index, 1);
    return index < 0;
  });
}

/** Some apps show a chat as one text, adding a row below or above and letting old rows go. */
function addedRows(text: string, earlier: string): string {
  if (text.endsWith(`\n${earlier}`)) return text.slice(0, -earlier.length - 1);
  let start = 0;
  do {
    const kept = `${earlier.slice(start)}\n`;
    if (text.startsWith(kept)) return text.slice(kept.length);
    start = earlier.indexOf('\n', start) + 1;
  } while (start > 0);
  return text;
}

function changedLines(content: Content, latest: Content): Line[] {
  switch (content.style) {
    case 'conversation':
      return without(content.lines, latest.lines, sameMessage);
    case 'list':
      // A list's title tends to count its lines, so it changes while they stay.
      return without(content.lines, latest.lines, sameText);
    case 'plain': {
      const body = latest.lines.at(-1);
      return without(content.lines, latest.lines, sameWords).map((line) =>
        body?.from === line.from ? { ...line, text: addedRows(line.text, body.text) } : line,
      );
    }
  }
}

function addedLines(content: Content, earlier: HeldDraft): readonly Line[] {
  // A sweep can run ahead of the signals, which then bring older versions once more.
  const history = without(earlier.lines, earlier.latest.lines, sameMessage);
  const added = without(changedLines(content, earlier.latest), history, sameMessage);
  const isSaidAgain =
    content.style === 'plain' && content.postedAtMs - earlier.postedAtMs >= SAID_AGAIN_AFTER_MS;
  return added.length === 0 && isSaidAgain ? content.lines : added;
}

/** Joins a notification to the item held under its key, so that no line is lost or doubled. */
export function merge(notification: PostedNotification & AppRef, earlier: HeldDraft | null): Merge {
  const { key, profileId, packageName, postedAtMs } = notification;
  const latest = contentOf(notification);
  const groupKey = notification.isGroupSummary ? null : notification.groupKey;
  const added = earlier ? addedLines(latest, earlier) : latest.lines;
  const item = { key, profileId, packageName, groupKey, postedAtMs, latest };
  if (earlier) {
    if (added.length === 0) return { kind: 'repeated', item: { ...earlier, groupKey, latest } };
    const lines = [...earlier.lines, ...added];
    if (lines.length <= MAX_HELD_LINES && charactersIn(lines) <= MAX_HELD_CHARACTERS) {
      return { kind: 'grown', item: { ...item, lines, announcedLines: earlier.announcedLines } };
    }
  }
  return { kind: 'new', item: { ...item, lines: added, announcedLines: 0 } };
}
