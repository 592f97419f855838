import type { PreparedLabel } from './keys';

const BLOCK_SIZE = 32;
/** Letters beyond ASCII share these slots, which costs only a needless look at a label. */
const LETTER_SLOTS = 128;

interface Block<Owner> {
  readonly owners: Owner[];
  /** For each letter, one bit for each owner whose label has it. The first owner is the top bit. */
  readonly having: Int32Array;
}

/** Finds labels that hold a text's letters in order. It rules out 32 labels at a time. */
export class SubsequenceIndex<Owner extends { readonly label: PreparedLabel }> {
  private readonly blocks: Block<Owner>[] = [];

  constructor(owners: readonly Owner[]) {
    for (let first = 0; first < owners.length; first += BLOCK_SIZE) {
      this.blocks.push(blockOf(owners.slice(first, first + BLOCK_SIZE)));
    }
  }

  /** The first `limit` owners that match, in the order they were given. */
  find(text: string, limit: number): Owner[] {
    const found: Owner[] = [];
    this.blocks.some(({ owners, having }) => {
      let candidates = -1;
      for (let at = 0; at < text.length && candidates !== 0; at++) {
        candidates &= having[text.charCodeAt(at) % LETTER_SLOTS] ?? 0;
      }
      while (candidates !== 0 && found.length < limit) {
        const place = Math.clz32(candidates);
        candidates ^= bitAt(place);
        const owner = owners[place];
        if (owner && (holds(owner.label.text, text) || holds(owner.label.latinText, text))) {
          found.push(owner);
        }
      }
      return found.length >= limit;
    });
    return found;
  }
}

function blockOf<Owner extends { readonly label: PreparedLabel }>(owners: Owner[]): Block<Owner> {
  const having = new Int32Array(LETTER_SLOTS);
  owners.forEach(({ label }, place) => {
    const letters = label.text + label.latinText;
    const bit = bitAt(place);
    for (let at = 0; at < letters.length; at++) {
      const slot = letters.charCodeAt(at) % LETTER_SLOTS;
      having[slot] = (having[slot] ?? 0) | bit;
    }
  });
  return { owners, having };
}

function bitAt(place: number): number {
  return 1 << (BLOCK_SIZE - 1 - place);
}

function holds(label: string, letters: string): boolean {
  if (label.length < letters.length) return false;
  let from = 0;
  for (let at = 0; at < letters.length; at++) {
    from = label.indexOf(letters.charAt(at), from) + 1;
    if (from === 0) return false;
  }
  return true;
}
