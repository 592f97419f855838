import type { Entry } from '../../domain/apps/entries';
import { launch } from '../../runtime/apps/launch';
import type { Launcher } from '../../runtime/core/context';
import { print } from '../../runtime/prompt/output';

/** Lists entries under a heading. A tap opens one. */
export function printEntries(
  launcher: Launcher,
  heading: string,
  entries: readonly Entry[],
  textOf: (entry: Entry) => string = (entry) => entry.title,
): void {
  const items = entries.map((entry) => ({
    text: textOf(entry),
    entry,
    onTap: () => launch(launcher, entry),
  }));
  print(launcher, { text: heading, items });
}
