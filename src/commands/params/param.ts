import type { Entry } from '../../domain/apps/entries';
import { compact } from '../../domain/matching/fold';
import type { Launcher } from '../../runtime/core/context';
import type { Line } from '../../runtime/prompt/output';

export interface Value<T> {
  readonly kind: 'value';
  readonly value: T;
  /** How the top suggestion writes it: "Instagram" for "insta". */
  readonly shown: string;
  /** The apps that it names. */
  readonly entries?: readonly Entry[];
}

export type Reading<T> =
  | Value<T>
  /** Several things fit. The user picks one from a numbered list. */
  | { readonly kind: 'ambiguous'; readonly options: readonly Option<T>[] }
  /** The right sort of text, but it cannot be used. */
  | { readonly kind: 'refused'; readonly reply: Line }
  /** Not this sort of argument at all. */
  | { readonly kind: 'mismatch' };

export interface Option<T> {
  readonly text: string;
  read(): Reading<T>;
}

/** One argument of a command. Both functions run on every keystroke, and change nothing. */
export interface Param<T> {
  /** Such as "<app>" or "on|off". */
  readonly usage: string;
  readonly maxWords: number;
  read(launcher: Launcher, text: string): Reading<T>;
  /** Whole arguments that the text, which may be empty, could become. Best first. */
  complete?(launcher: Launcher, text: string): readonly string[];
}

export const MISMATCH: Reading<never> = { kind: 'mismatch' };

export function value<T>(read: T, shown: string): Value<T> {
  return { kind: 'value', value: read, shown };
}

export function refused(reply: Line | string): Reading<never> {
  return { kind: 'refused', reply: typeof reply === 'string' ? { text: reply } : reply };
}

export function startingWith(text: string, candidates: readonly string[]): string[] {
  const typed = text.toLowerCase();
  return candidates.filter((candidate) => candidate.startsWith(typed));
}

export function word<const Word extends string>(...words: readonly Word[]): Param<Word> {
  return {
    usage: words.join('|'),
    maxWords: 1,
    read(_, text) {
      const typed = compact(text);
      const match = words.find((candidate) => candidate === typed);
      return match ? value(match, match) : MISMATCH;
    },
    complete: (_, text) => startingWith(text, words),
  };
}

/** The rest of the line, exactly as typed. */
export function freeText(usage: string): Param<string> {
  return { usage, maxWords: Infinity, read: (_, text) => value(text, text) };
}
