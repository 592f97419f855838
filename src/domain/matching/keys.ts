import { compact, tidy, wordsOf } from './fold';

/** A text that finds an item when it is typed from its start. */
export interface Key {
  /** `label` is the whole label; `word` is the label from one of its later words on. */
  readonly kind: 'label' | 'word' | 'alias';
  /** Folded, without spaces. */
  readonly text: string;
  /** The label or alias before folding, to tell what matches as typed. */
  readonly written: string;
}

/** All that matching needs from a label. Folding is the costly part, so this outlives a matcher. */
export interface PreparedLabel {
  readonly latinLabel: string | null;
  readonly text: string;
  /** Empty when the label has no other spelling. */
  readonly latinText: string;
  readonly written: string;
  readonly keys: readonly Key[];
}

const HAN = /[\u3400-\u9fff]/;

export function prepareLabel(label: string, latinLabel: string | null): PreparedLabel {
  const written = tidy(label);
  const words = wordsOf(label);
  const text = words.join('');
  const keys = keysOf(words, written);
  if (latinLabel === null) return { latinLabel, text, latinText: '', written, keys };

  const latinWords = wordsOf(latinLabel);
  keys.push(...keysOf(latinWords, written));
  // Chinese names are commonly typed by the initials of their syllables: wx for wēi xìn.
  if (HAN.test(label)) {
    keys.push({ kind: 'word', text: latinWords.map((word) => word.charAt(0)).join(''), written });
  }
  return { latinLabel, text, latinText: latinWords.join(''), written, keys };
}

export function aliasKey(alias: string): Key {
  return { kind: 'alias', text: compact(alias), written: tidy(alias) };
}

function keysOf(words: readonly string[], written: string): Key[] {
  return words.map((_, first) => ({
    kind: first === 0 ? 'label' : 'word',
    text: words.slice(first).join(''),
    written,
  }));
}
