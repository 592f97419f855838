import { differenceBy } from 'es-toolkit/array/differenceBy';
import { unionBy } from 'es-toolkit/array/unionBy';
import { MAX_PASSING_WORDS } from '../../domain/digest/words';
import { fold } from '../../domain/matching/fold';
import { type Result, refuse } from '../../domain/result';
import type { Launcher } from '../core/context';
import { save } from '../core/save';

export function passingWordsOf(launcher: Launcher): readonly string[] {
  return launcher.store.values.passingWords.get();
}

export function addPassingWords(launcher: Launcher, words: readonly string[]): Result {
  const all = unionBy(passingWordsOf(launcher), words, fold);
  if (all.length > MAX_PASSING_WORDS) return refuse(`max ${MAX_PASSING_WORDS} words`);
  return save(launcher, () => launcher.store.values.passingWords.set(all));
}

export function removePassingWords(launcher: Launcher, words: readonly string[]): Result {
  const unknown = differenceBy(words, passingWordsOf(launcher), fold);
  if (unknown.length > 0) return refuse(`no word: ${unknown.join(', ')}`);
  const others = differenceBy(passingWordsOf(launcher), words, fold);
  return save(launcher, () => launcher.store.values.passingWords.set(others));
}
