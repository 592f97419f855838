import { compact } from '../../domain/matching/fold';
import { plainText } from '../../domain/plainText';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';
import { type Line, print } from './output';

/** More than this would push the start of the list out of the output. */
const MAX_CHOICES = 20;

export interface Choice {
  /** What choosing it does, as the top suggestion will say. */
  readonly text: string;
  run(): void;
}

const question = memory((): { answers: ReadonlyMap<string, Choice> } => ({ answers: new Map() }));

/** A question stands for one line only, so that a stray "yes" never confirms an old one. */
export function dropQuestion(launcher: Launcher): void {
  question(launcher).answers = new Map();
}

export function answerFor(launcher: Launcher, typed: string): Choice | undefined {
  const { answers } = question(launcher);
  // Without the test, "1+2" would read as choice 12.
  const isOneWord = /^\s*[\p{L}\p{N}]+[.!)]?\s*$/u.test(typed);
  if (answers.size === 0 || !isOneWord) return undefined;
  const word = compact(plainText(typed));
  const isMeantAsChoice = answers.has('1') && /^\d{1,2}$/.test(word);
  return answers.get(word) ?? (isMeantAsChoice ? askAgain(launcher, answers) : undefined);
}

function askAgain(launcher: Launcher, answers: ReadonlyMap<string, Choice>): Choice {
  const text = `choose 1 to ${answers.size}`;
  return {
    text,
    run() {
      question(launcher).answers = answers;
      print(launcher, text);
    },
  };
}

/** Lists the choices numbered, and takes a number or a tap. `verb` is what happens to the one chosen. */
export function askWhich(launcher: Launcher, verb: string, choices: readonly Choice[]): void {
  const answers = new Map<string, Choice>();
  const lines = choices.slice(0, MAX_CHOICES).map((choice, index): Line => {
    const number = String(index + 1);
    const answer = { ...choice, text: `${verb} ${choice.text}` };
    answers.set(number, answer);
    return { text: `${number}. ${choice.text}`, onTap: () => tap(launcher, number, answer) };
  });
  question(launcher).answers = answers;
  const unlisted = choices.length - answers.size;
  print(launcher, ...lines, ...(unlisted > 0 ? [`and ${unlisted} more: type more letters`] : []));
}

/** Waits for "yes", typed or tapped. */
export function askYes(launcher: Launcher, yes: Choice, onNo?: () => void): void {
  const answers = new Map(Object.entries({ yes, no: cancelling(launcher, onNo) }));
  question(launcher).answers = answers;
  const items = [...answers].map(([word, choice]) => ({
    text: word,
    onTap: () => tap(launcher, word, choice),
  }));
  print(launcher, { text: '', items });
}

/** Waits for a word that has to be typed. */
export function askToType(launcher: Launcher, word: string, choice: Choice): void {
  // Otherwise these two would open whichever app they happen to match.
  const no = cancelling(launcher);
  question(launcher).answers = new Map(Object.entries({ yes: no, no, [word]: choice }));
  print(launcher, `type "${word}" to confirm`);
}

function cancelling(launcher: Launcher, onNo?: () => void): Choice {
  return {
    text: 'cancel',
    run() {
      onNo?.();
      print(launcher, 'cancelled');
    },
  };
}

function tap(launcher: Launcher, word: string, choice: Choice): void {
  if (question(launcher).answers.get(word) !== choice) {
    print(launcher, 'that question has passed');
    return;
  }
  dropQuestion(launcher);
  choice.run();
}
