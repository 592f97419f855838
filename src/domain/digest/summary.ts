import type { AppKey } from '../apps/keys';
import { plural } from '../plural';
import { lineUnder } from './content';
import { byApp, type HeldApp, type HeldItem, MAX_HELD, newLinesOf } from './held';

// Android cuts a notification's text at about a thousand characters.
const MAX_APPS = 7;
const MAX_ROW_CHARACTERS = 120;

interface Digest {
  /** Those with new lines, newest first. */
  readonly items: readonly HeldItem[];
  /** Announced before, and neither opened nor cleared. */
  readonly earlierCount: number;
  readonly droppedCount: number;
}

interface Summary {
  readonly title: string;
  readonly text: string;
  /** Counts only. */
  readonly lockScreenTitle: string;
}

function shortened(text: string): string {
  // By code point, so that no emoji is cut in half.
  const characters = Array.from(text.slice(0, 4 * MAX_ROW_CHARACTERS).replace(/\s+/g, ' '));
  if (characters.length <= MAX_ROW_CHARACTERS) return characters.join('');
  return `${characters.slice(0, MAX_ROW_CHARACTERS - 1).join('')}…`;
}

function previewOf(item: HeldItem): string {
  const { title } = item.latest;
  const lines = newLinesOf(item).map((line) => lineUnder(title, line));
  return [title, lines.filter(Boolean).join(' / ')].filter(Boolean).join(': ');
}

function rowOf({ items }: HeldApp, label: string): string {
  const count = items.length > 1 ? ` (${items.length})` : '';
  return shortened([label + count, ...items.map(previewOf)].join(' · '));
}

export function droppedNote(droppedCount: number): string {
  return `${droppedCount} went unseen: only ${MAX_HELD} are kept`;
}

/** The words of one digest. */
export function summarise(
  { items, earlierCount, droppedCount }: Digest,
  labelOf: (app: AppKey) => string,
): Summary {
  const apps = byApp(items);
  const rows = apps.slice(0, MAX_APPS).map((each) => rowOf(each, labelOf(each.app)));
  const others = apps.slice(MAX_APPS).map((each) => labelOf(each.app));
  if (others.length > 0) rows.push(shortened(`and ${others.join(', ')}`));
  if (droppedCount > 0) rows.unshift(droppedNote(droppedCount));
  if (earlierCount > 0) rows.push(`${earlierCount} more from earlier`);
  const title = `${plural(items.length, 'notification')} held`;
  return { title, text: rows.join('\n'), lockScreenTitle: title };
}
