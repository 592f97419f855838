import type { AppRef } from '../apps/facts';
import { lineUnder } from './content';
import { byApp, type HeldApp, type HeldItem, MAX_HELD, newLinesOf } from './held';

// Android cuts a notification's text at about a thousand characters.
const MAX_APPS = 7;
const MAX_ROW_CHARACTERS = 120;

export interface Summary {
  readonly title: string;
  readonly text: string;
  /** Counts only. */
  readonly lockScreenTitle: string;
}

function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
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

/** The words of one digest, for the items that have new lines, newest first. */
export function summarise(
  items: readonly HeldItem[],
  droppedCount: number,
  labelOf: (app: AppRef) => string,
): Summary {
  const apps = byApp(items);
  const rows = apps.slice(0, MAX_APPS).map((each) => rowOf(each, labelOf(each.app)));
  const others = apps.slice(MAX_APPS).map((each) => labelOf(each.app));
  if (others.length > 0) rows.push(shortened(`and ${others.join(', ')}`));
  if (droppedCount > 0) rows.unshift(`${droppedCount} went unseen: only ${MAX_HELD} are kept`);
  const title = `${counted(items.length, 'notification')} held`;
  return { title, text: rows.join('\n'), lockScreenTitle: title };
}
