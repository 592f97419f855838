const LETTERS = '[\\u0590-\\u08ff\\ufb1d-\\ufdff\\ufe70-\\ufefc]+';
const RIGHT_TO_LEFT_RUN = new RegExp(`${LETTERS}(?:[ \\u200c'"-]${LETTERS})*`, 'g');

/** Marks the line as left-to-right around a Hebrew or Arabic name, which would turn it round. */
export function inLineOrder(line: string): string {
  return line.replace(RIGHT_TO_LEFT_RUN, (run, at: number) =>
    at + run.length < line.length ? `\u200e${run}\u200e` : run,
  );
}
