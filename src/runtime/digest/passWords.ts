import { differenceBy, unionBy } from 'es-toolkit/array';
import { MAX_PASS_WORDS } from '../../domain/digest/words';
import { fold } from '../../domain/matching/fold';
import { type Result, refuse } from '../../domain/result';
import type { Launcher } from '../core/context';
import { save } from '../core/save';

export function passWordsOf(launcher: Launcher): readonly string[] {
  return launcher.store.values.passWords.get();
}

export function addPassWords(launcher: Launcher, words: readonly string[]): Result {
  const all = unionBy(passWordsOf(launcher), words, fold);
  if (all.length > MAX_PASS_WORDS) return refuse(`max ${MAX_PASS_WORDS} words`);
  return save(launcher, () => launcher.store.values.passWords.set(all));
}

export function removePassWords(launcher: Launcher, words: readonly string[]): Result {
  const unknown = differenceBy(words, passWordsOf(launcher), fold);
  if (unknown.length > 0) return refuse(`no word: ${unknown.join(', ')}`);
  const others = differenceBy(passWordsOf(launcher), words, fold);
  return save(launcher, () => launcher.store.values.passWords.set(others));
}
