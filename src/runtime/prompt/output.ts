import { type Entry, PROFILE_MARKS } from '../../domain/apps/entries';
import { fold, wordsOf } from '../../domain/matching/fold';
import type { Result } from '../../domain/result';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';

const MAX_LINES = 50;
const MIN_TELLING_LETTERS = 3;

export interface Line {
  readonly text: string;
  /** Dim, after the text. */
  readonly hint?: string;
  /** For TalkBack, where the text is a picture. */
  readonly spoken?: string;
  readonly onTap?: () => void;
  /** Tappable things listed under the text. However many, they count as one line of output. */
  readonly items?: readonly Item[];
}

export interface Item {
  readonly text: string;
  readonly onTap: () => void;
  /** What a long press acts on. */
  readonly entry?: Entry;
}

export interface Status {
  readonly running: readonly Line[];
  /** What is switched on but cannot work, and why. */
  readonly problems: readonly Line[];
}

/** A line that the user entered, together with the replies to it. */
interface Exchange {
  readonly typed: string;
  isPrivate: boolean;
}

export interface OutputLine extends Line {
  readonly id: number;
  /** The user's own line, as opposed to a reply. */
  readonly isEcho: boolean;
  readonly exchange: Exchange;
}

interface Transcript {
  lines: readonly OutputLine[];
  history: readonly Exchange[];
  current: Exchange;
  nextId: number;
}

const transcript = memory(
  (): Transcript => ({
    lines: [],
    history: [],
    current: { typed: '', isPrivate: false },
    nextId: 0,
  }),
);

/** Oldest first. The same array until it changes. */
export function outputLines(launcher: Launcher): readonly OutputLine[] {
  return transcript(launcher).lines;
}

/** What the user entered, oldest first. */
export function earlierLines(launcher: Launcher): string[] {
  return transcript(launcher).history.map((exchange) => exchange.typed);
}

/** Starts an exchange. `entries` are the apps that the line named. */
export function beginExchange(launcher: Launcher, typed: string, entries: readonly Entry[]): void {
  const state = transcript(launcher);
  state.current = { typed, isPrivate: entries.some((entry) => entry.profileKind === 'private') };
  const others = state.history.filter((exchange) => exchange.typed !== typed);
  state.history = [...others, state.current].slice(-MAX_LINES);
}

export function echo(launcher: Launcher, text: string): void {
  append(launcher, [{ text }], true);
}

export function print(launcher: Launcher, ...lines: readonly (Line | string)[]): void {
  const replies = lines.map((line) => (typeof line === 'string' ? { text: line } : line));
  append(launcher, replies, false);
}

/** Prints why an action was refused, or else its confirmation, if it has one. */
export function report(
  launcher: Launcher,
  result: Result<unknown>,
  ...confirmation: readonly (Line | string)[]
): void {
  print(launcher, ...(result.ok ? confirmation : [result.reason]));
}

export function clearOutput(launcher: Launcher): void {
  transcript(launcher).lines = [];
  launcher.changed();
}

export function forgetExchanges(launcher: Launcher): void {
  transcript(launcher).history = [];
  clearOutput(launcher);
}

/** Forgets every exchange that involved a private app, or one of these names. */
export function forgetPrivateExchanges(launcher: Launcher, names: readonly string[]): void {
  const state = transcript(launcher);
  const words = names.map((name) => ` ${fold(name)} `);
  const allWords = words.join('');
  const reveals = (text: string): boolean => {
    const folded = ` ${fold(text)} `;
    return text.includes(PROFILE_MARKS.private) || words.some((word) => folded.includes(word));
  };
  // A refused or malformed line was never tied to its app: "block tind 9d".
  const abbreviates = (typed: string): boolean =>
    wordsOf(typed)
      .slice(1)
      .some((start) => start.length >= MIN_TELLING_LETTERS && allWords.includes(` ${start}`));
  for (const exchange of [...state.history, ...state.lines.map((line) => line.exchange)]) {
    exchange.isPrivate ||= reveals(exchange.typed) || abbreviates(exchange.typed);
  }
  for (const { exchange, text, hint = '', items = [] } of state.lines) {
    exchange.isPrivate ||= [text, hint, ...items.map((item) => item.text)].some(reveals);
  }
  state.history = state.history.filter((exchange) => !exchange.isPrivate);
  state.lines = state.lines.filter((line) => !line.exchange.isPrivate);
  state.current = { typed: '', isPrivate: false };
  launcher.changed();
}

function append(launcher: Launcher, lines: readonly Line[], isEcho: boolean): void {
  if (lines.length === 0) return;
  const state = transcript(launcher);
  const exchange = state.current;
  const added = lines.map((line) => ({ ...line, id: state.nextId++, isEcho, exchange }));
  state.lines = [...state.lines, ...added].slice(-MAX_LINES);
  launcher.changed();
}
