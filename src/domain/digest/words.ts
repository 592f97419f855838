import { uniqBy } from 'es-toolkit/array/uniqBy';
import { fold, tidy } from '../matching/fold';
import { ok, type Result, refuse } from '../result';

export const MAX_PASSING_WORDS = 100;
const MAX_PASSING_WORD_CHARACTERS = 60;

const SEPARATORS = /[,;\n，、،]/;
const QUOTES = /^["'“”„«‘]+|["'“”»’]+$/g;
/** "Ann" must not pass "planning". Longer words, and scripts without spaces, count anywhere. */
const SHORT_WORD = /^[a-z\d]{1,4}$/;

/** Whether the text holds one of the words, whatever its case, accents or ending. */
export function hasPassingWord(text: string, words: readonly string[]): boolean {
  if (words.length === 0) return false;
  const folded = ` ${fold(text)}`;
  return words.map(fold).some((word) => {
    if (SHORT_WORD.test(word)) return folded.includes(` ${word}`);
    // Folding drops emoji from the text, though one may be the word.
    return folded.includes(word) || text.includes(word);
  });
}

export function isPassingWord(word: string): boolean {
  return word.length <= MAX_PASSING_WORD_CHARACTERS && tidy(word) !== '';
}

/** Reads "school, Mia" as two words. A word may be a phrase. */
export function parsePassingWords(typed: string): Result<string[]> {
  const words = typed
    .split(SEPARATORS)
    .map((word) => word.trim().replace(QUOTES, '').replace(/\s+/g, ' ').trim())
    .filter((word) => tidy(word) !== '');
  if (words.length === 0) return refuse('type a word');
  if (!words.every(isPassingWord)) {
    return refuse(`max ${MAX_PASSING_WORD_CHARACTERS} characters a word`);
  }
  return ok(uniqBy(words, fold));
}
