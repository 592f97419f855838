/** A line cut at its spaces, from which any run of words can be had back exactly as typed. */
export interface Words {
  readonly count: number;
  slice(from: number, to?: number): string;
}

export function wordsOf(line: string): Words {
  const found = [...line.matchAll(/\S+/g)];
  return {
    count: found.length,
    slice(from, to = found.length) {
      const first = found[from];
      const last = found[to - 1];
      return first && last && from < to ? line.slice(first.index, last.index + last[0].length) : '';
    },
  };
}
