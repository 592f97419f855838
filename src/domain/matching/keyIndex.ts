import type { Key } from './keys';
import { beginsWithSlip } from './slips';

export interface Posting<Owner> {
  readonly key: Key;
  readonly owner: Owner;
}

const NONE: readonly never[] = [];

/** Files keys under their first letters, so that a keystroke looks at few of them. */
export class KeyIndex<Owner> {
  /** By the first letter, and by the first two. */
  private readonly byStart = new Map<string, Posting<Owner>[]>();
  /** By the third and fourth letter, which survive a slip in the first two. */
  private readonly bySecondPair = new Map<string, Posting<Owner>[]>();

  add(key: Key, owner: Owner): void {
    const posting = { key, owner };
    const { text } = key;
    file(this.byStart, text.charAt(0), posting);
    if (text.length >= 2) file(this.byStart, text.slice(0, 2), posting);
    if (text.length >= 4) file(this.bySecondPair, text.slice(2, 4), posting);
  }

  /** The keys that begin with `text`, in the order they were added. */
  startingWith(text: string): readonly Posting<Owner>[] {
    const filed = this.byStart.get(text.slice(0, 2)) ?? NONE;
    return text.length <= 2 ? filed : filed.filter(({ key }) => key.text.startsWith(text));
  }

  /** The owners of keys that `text`, of four letters or more, would begin but for one slip. */
  oneSlipFrom(text: string): Owner[] {
    const owners: Owner[] = [];
    const check = ({ key, owner }: Posting<Owner>): void => {
      if (beginsWithSlip(key.text, text)) owners.push(owner);
    };
    // A slip spares the first pair of letters or the second, or swaps the two in the middle.
    this.byStart.get(text.slice(0, 2))?.forEach(check);
    this.bySecondPair.get(text.slice(2, 4))?.forEach(check);
    this.byStart.get(text.charAt(0) + text.charAt(2))?.forEach(check);
    return owners;
  }
}

function file<Value>(shelves: Map<string, Value[]>, name: string, value: Value): void {
  const shelf = shelves.get(name);
  if (shelf) shelf.push(value);
  else shelves.set(name, [value]);
}
