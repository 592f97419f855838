import { groupBy } from 'es-toolkit/array/groupBy';
import type { AppRef } from '../apps/facts';
import { type AppKey, appKeyOf } from '../apps/keys';
import type { Content, Line } from './content';

export const MAX_HELD = 500;
/** A longer notification stays in the shade; a longer conversation goes on in a new item. */
export const MAX_HELD_CHARACTERS = 10_000;
export const MAX_HELD_LINES = 50;

/** A notification taken out of the shade, with the lines of all its versions. */
export interface HeldDraft extends AppRef {
  /** Android's key, shared by updates. The tap action is kept under it. */
  readonly key: string;
  /** The group of which it is a child. */
  readonly groupKey: string | null;
  /** When its newest line was posted. */
  readonly postedAtMs: number;
  /** Oldest first. */
  readonly lines: readonly Line[];
  /** How many of the lines, from the first, a digest has announced. */
  readonly announcedLines: number;
  /** The last version seen, against which the next one is read. */
  readonly latest: Content;
}

export interface HeldItem extends HeldDraft {
  /** Changes with each new line, so that acting on an id never touches unseen text. */
  readonly id: number;
}

export function newLinesOf(item: HeldDraft): readonly Line[] {
  return item.lines.slice(item.announcedLines);
}

export interface HeldApp {
  readonly app: AppKey;
  readonly items: readonly HeldItem[];
}

/** Keeps the items' order, within an app and between apps. */
export function byApp(items: readonly HeldItem[]): HeldApp[] {
  return Object.values(groupBy(items, appKeyOf)).flatMap((group) =>
    group[0] ? [{ app: appKeyOf(group[0]), items: group }] : [],
  );
}
