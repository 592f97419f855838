const DIGIT = /\p{Nd}/u;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Unicode lays out every script's digits in runs of ten, from zero up. */
function digitValue(digit: string): string {
  const code = digit.codePointAt(0) ?? 0;
  let runStart = code;
  while (DIGIT.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return String((code - runStart) % 10);
}

/** Copied text often brings direction marks and zero-width spaces along. */
export function withoutInvisibles(text: string): string {
  return text.replace(/\p{Cf}/gu, '');
}

/**
 * Spells digits, dashes, separators and spaces in ASCII, whichever keyboard or clipboard they came
 * from. Not NFKC, which would turn 2² into 22.
 */
export function plainText(text: string): string {
  return withoutInvisibles(text)
    .replace(/[！-～]/g, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/(?!\d)\p{Nd}/gu, digitValue)
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\u066b/g, '.')
    .replace(/[\u060c、]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Also without the capitals and the closing punctuation that speech apps and keyboards add. */
export function plainPhrase(text: string): string {
  return plainText(text)
    .toLowerCase()
    .replace(/ ?[.!?,。]{1,3}$/, '');
}
