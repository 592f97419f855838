const ONES = 'one two three four five six seven eight nine'.split(' ');
const TEENS =
  'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const UNDER_TWENTY = ['zero', ...ONES, ...TEENS];

const FROM_TWENTY_UP = new RegExp(`\\b(${TENS.join('|')})(?:[ -](${ONES.join('|')}))?\\b`, 'g');
const UP_TO_TWENTY = new RegExp(`\\b(?:${UNDER_TWENTY.join('|')})\\b`, 'g');

/** Speech apps spell small numbers out: "twenty-five minutes" becomes "25 minutes". */
export function parseNumberWords(phrase: string): string {
  return phrase
    .replace(FROM_TWENTY_UP, (_, tens: string, ones = 'zero') =>
      String((TENS.indexOf(tens) + 2) * 10 + UNDER_TWENTY.indexOf(ones)),
    )
    .replace(UP_TO_TWENTY, (word) => String(UNDER_TWENTY.indexOf(word)));
}
