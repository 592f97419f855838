import { compact, tidy, wordsOf } from './fold';
import { shelfNamesOf } from './keyIndex';
import { pairsWithin } from './subsequenceIndex';

/** A text that finds an item when it is typed from its start. */
export interface Key {
  /** `label` is the whole label; `word` is the label from one of its later words on. */
  readonly kind: 'label' | 'word' | 'alias';
  /** Folded, without spaces. */
  readonly text: string;
  /** The label or alias before folding, to tell what matches as typed. */
  readonly written: string;
  readonly shelfNames: readonly number[];
}

/** All that matching needs from a label. It is costly to work out, so it outlives a matcher. */
export interface PreparedLabel {
  readonly latinLabel: string | null;
  readonly text: string;
  /** Empty when the label has no other spelling. */
  readonly latinText: string;
  readonly written: string;
  readonly keys: readonly Key[];
  readonly pairs: readonly number[];
}

const HAN = /[\u3400-\u9fff]/;

export function prepareLabel(label: string, latinLabel: string | null): PreparedLabel {
  const written = tidy(label);
  const words = wordsOf(label);
  const latinWords = latinLabel === null ? [] : wordsOf(latinLabel);
  const keys = keysOf(words, written).concat(keysOf(latinWords, written));
  // Chinese names are commonly typed by the initials of their syllables: wx for wēi xìn.
  if (latinLabel !== null && HAN.test(label)) {
    keys.push(keyOf('word', latinWords.map((word) => word.charAt(0)).join(''), written));
  }

  const text = words.join('');
  const latinText = latinWords.join('');
  const pairs = pairsWithin(text).concat(pairsWithin(latinText));
  return { latinLabel, text, latinText, written, keys, pairs };
}

export function aliasKey(alias: string): Key {
  return keyOf('alias', compact(alias), tidy(alias));
}

function keysOf(words: readonly string[], written: string): Key[] {
  return words.map((_, first) =>
    keyOf(first === 0 ? 'label' : 'word', words.slice(first).join(''), written),
  );
}

function keyOf(kind: Key['kind'], text: string, written: string): Key {
  return { kind, text, written, shelfNames: shelfNamesOf(text) };
}
