import { parsePassingWords } from '../../domain/digest/words';
import type { Launcher } from '../../runtime/core/context';
import {
  addPassingWords,
  passingWordsOf,
  removePassingWords,
} from '../../runtime/digest/passingWords';
import { print, report } from '../../runtime/prompt/output';
import { type Form, form } from '../command';
import { type Param, refused, startingWith, value, word } from '../params/param';

const words: Param<string[]> = {
  usage: '<words>',
  maxWords: Infinity,
  read(_, text) {
    const parsed = parsePassingWords(text);
    return parsed.ok ? value(parsed.value, parsed.value.join(', ')) : refused(parsed.reason);
  },
};

const savedWords: Param<string[]> = {
  ...words,
  complete: (launcher, text) =>
    startingWith(
      text,
      passingWordsOf(launcher).map((each) => each.toLowerCase()),
    ),
};

function wordsLine(launcher: Launcher): string {
  const all = passingWordsOf(launcher);
  return all.length > 0 ? `always pass: ${all.join(', ')}` : 'no words always pass';
}

export const passingWordForms: readonly Form[] = [
  form([word('pass')], (launcher) => print(launcher, wordsLine(launcher))),
  form([word('pass'), words], (launcher, _, added) =>
    report(launcher, addPassingWords(launcher, added), wordsLine(launcher)),
  ),
  form([word('unpass'), savedWords], (launcher, _, removed) =>
    report(launcher, removePassingWords(launcher, removed), wordsLine(launcher)),
  ),
];
