import { aliasKey, type Key, type PreparedLabel, prepareLabel } from './keys';

export interface Searchable {
  readonly label: string;
  readonly latinLabel: string | null;
  readonly alias: string | null;
  /** In the last seven days. */
  readonly opens: number;
  readonly isShortcut: boolean;
  /** Found only by its whole label or its exact alias. */
  readonly hidden: boolean;
}

/** Exact alias; whole label; label prefix; word or alias prefix; subsequence or one slip. */
export type Tier = 'alias' | 'whole' | 'prefix' | 'word' | 'loose';

export interface Match<T> {
  readonly item: T;
  readonly tier: Tier;
}

export interface Entry<T> {
  readonly item: T;
  readonly label: PreparedLabel;
  /** The label's, and the alias's. */
  readonly keys: readonly Key[];
  /** Of two entries that match equally well, the one with the lower place ranks first. */
  readonly place: number;
}

/** The items in the order that settles ties, so that no keystroke has to compare them. */
export function entriesOf<T extends Searchable>(
  items: readonly T[],
  prepared: ReadonlyMap<string, PreparedLabel> | undefined,
): Entry<T>[] {
  return items
    .map((item) => {
      const known = prepared?.get(item.label);
      const isCurrent = known?.latinLabel === item.latinLabel;
      return { item, label: isCurrent ? known : prepareLabel(item.label, item.latinLabel) };
    })
    .sort(
      (a, b) =>
        Number(a.item.isShortcut) - Number(b.item.isShortcut) ||
        b.item.opens - a.item.opens ||
        a.label.written.length - b.label.written.length ||
        Number(a.label.text > b.label.text) - Number(a.label.text < b.label.text),
    )
    .map(({ item, label }, place) => {
      const keys = item.alias === null ? label.keys : [...label.keys, aliasKey(item.alias)];
      return { item, label, keys, place };
    });
}
