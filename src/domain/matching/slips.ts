/** The letter rows of a phone's keyboard. Each row is centred under the one above. */
const KEYBOARDS = [
  ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'],
  ['йцукенгшщзх', 'фывапролджэ', 'ячсмитьбю'],
];

const NEIGHBOURS: ReadonlyMap<string, string> = new Map(KEYBOARDS.flatMap(neighboursOn));

function neighboursOn(rows: readonly string[]): [letter: string, neighbours: string][] {
  const keys = rows.flatMap((letters, y) =>
    letters.split('').map((letter, column) => ({ letter, x: column - letters.length / 2, y })),
  );
  return keys.map((key) => {
    const around = keys.filter(
      (other) => other !== key && Math.abs(other.x - key.x) <= 1 && Math.abs(other.y - key.y) <= 1,
    );
    return [key.letter, around.map(({ letter }) => letter).join('')];
  });
}

export function neighboursOf(letter: string): string {
  return NEIGHBOURS.get(letter) ?? '';
}

/** The text with the letter at `at` and the next one swapped. */
export function swapAt(text: string, at: number): string {
  return text.slice(0, at) + text.charAt(at + 1) + text.charAt(at) + text.slice(at + 2);
}

/** Whether `typed` would begin `text` but for one neighbouring key, or two letters swapped. */
export function beginsWithSlip(text: string, typed: string): boolean {
  if (text.length < typed.length || text.startsWith(typed)) return false;
  let at = 0;
  while (typed[at] === text[at]) at++;

  if (typed[at] === text[at + 1] && typed[at + 1] === text[at]) {
    return text.startsWith(typed.slice(at + 2), at + 2);
  }
  return (
    text.startsWith(typed.slice(at + 1), at + 1) &&
    neighboursOf(text.charAt(at)).includes(typed.charAt(at))
  );
}
