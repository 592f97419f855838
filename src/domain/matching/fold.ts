/** Most keystrokes leave none of these at the prompt, and so nothing to fold. */
const FOLDABLE = /[^a-z0-9]/;
const ASCII = /^[ -~]*$/;
/** Spaces and punctuation. */
const ASCII_GAPS = /[ -/:-@[-`{-~]+/g;
const ASCII_WORD = /[a-z0-9]+/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const SPACES = /\s+/g;
const POSSESSIVE = /['’](?=s\b)/g;
/** Unicode would spell these out as letters: ™ as "tm". */
const TRADE_MARKS = /[™℠]/g;

/**
 * Marks that people leave out when they type: accents, and the vowel points of Hebrew and Arabic.
 * The marks of kana, Devanagari, Thai and their kin spell the word, so they stay.
 */
const OPTIONAL_MARKS = new RegExp(
  [
    '[\\u0300-\\u036f]', // accents
    '[\\u02b9-\\u02bf]', // apostrophes that count as letters, as in Hawaiʻi
    '[\\u20d0-\\u20ff]', // the frame of a keycap emoji
    '[\\u0591-\\u05bd]|[\\u05bf-\\u05c7]', // Hebrew
    '[\\u064b-\\u065f]|\\u0670|\\u0640', // Arabic
  ].join('|'),
  'g',
);

/** Letters that Unicode does not take apart. */
const PLAIN_LETTERS: Readonly<Record<string, string>> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'e',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ŋ: 'n',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  ŧ: 't',
  þ: 'th',
  ς: 'σ',
  // Arabic and Persian keyboards differ in these, and people type either.
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** A Japanese keyboard shows hiragana until the word is converted. */
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

/** A Korean keyboard hangs a consonant on the last syllable until its own vowel is typed. */
const HANGUL_FINALS = 'ᆨᆩᆫᆮᆯᆷᆸᆺᆻᆼᆽᆾᆿᇀᇁᇂ';
const HANGUL_INITIALS = 'ᄀᄁᄂᄃᄅᄆᄇᄉᄊᄋᄌᄎᄏᄐᄑᄒ';
const HANGUL_FINAL = new RegExp(`[${HANGUL_FINALS}]`, 'g');

/** The text as a reader sees it, whatever its case, spacing and invisible characters. */
export function tidy(text: string): string {
  if (!FOLDABLE.test(text)) return text;
  const visible = ASCII.test(text) ? text : text.replace(INVISIBLE, '').normalize('NFC');
  return visible.toLowerCase().replace(SPACES, ' ').trim();
}

/**
 * The words of a text without case, accents or punctuation, separated by single spaces. A text
 * with no words keeps its symbols, so that an app named "+" can be found.
 */
export function fold(text: string): string {
  return wordsOf(text).join(' ');
}

/** The folded text without its spaces, so that "F-Droid" and "fdroid" are the same. */
export function compact(text: string): string {
  if (!FOLDABLE.test(text)) return text;
  const letters = text.toLowerCase().replace(ASCII_GAPS, '');
  return letters === '' || FOLDABLE.test(letters) ? wordsOf(text).join('') : letters;
}

export function wordsOf(text: string): readonly string[] {
  const words = ASCII.test(text)
    ? text.toLowerCase().replace(POSSESSIVE, '').match(ASCII_WORD)
    : plainLetters(text).replace(POSSESSIVE, '').match(WORD);
  return words ?? tidy(text).split(' ');
}

function plainLetters(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(TRADE_MARKS, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET))
    .replace(HANGUL_FINAL, (final) => HANGUL_INITIALS.charAt(HANGUL_FINALS.indexOf(final)));
}
