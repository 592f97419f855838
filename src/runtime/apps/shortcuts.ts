import { type Entry, isShortcut } from '../../domain/apps/entries';
import { appKeyOf, refOf } from '../../domain/apps/keys';
import { type Result, refuse } from '../../domain/result';
import type { Launcher, Pass } from '../core/context';
import { save } from '../core/save';
import { print } from '../prompt/output';
import { askYes } from '../prompt/questions';
import { returnToPrompt } from '../screen/requests';
import { allEntries, titleOf } from './catalog';

/** What the user has added through "add to home screen". */
export function addedShortcuts(launcher: Launcher): Entry[] {
  return allEntries(launcher).filter(({ target }) => isShortcut(target) && target.added);
}

export function removeShortcut(launcher: Launcher, entry: Entry): Result {
  const added = addedShortcuts(launcher).filter(({ app }) => app === entry.app);
  if (!added.some(({ id }) => id === entry.id)) return refuse(`${entry.title} belongs to its app`);
  const kept = added.flatMap(({ id, target }) =>
    id !== entry.id && isShortcut(target) ? [target.shortcutId] : [],
  );
  if (!launcher.ports.apps.keepAddedShortcuts(refOf(entry.app), kept)) {
    return refuse(`cannot remove ${entry.title}`);
  }
  const { tables, values } = launcher.store;
  return save(launcher, () => {
    tables.pins.delete(entry.id);
    tables.aliases.delete(entry.id);
    if (values.swipeUpEntry.get() === entry.id) values.swipeUpEntry.set(null);
  });
}

/** Any app can ask to add a shortcut, so nothing is added until the user says yes. */
export function reconcileShortcutRequests(launcher: Launcher, pass: Pass): void {
  for (const request of pass.signals) {
    if (request.kind !== 'shortcutRequest') continue;
    const { label, requestId } = request;
    const answer = (accept: boolean): boolean =>
      launcher.ports.apps.answerShortcutRequest(requestId, accept);
    const sender = titleOf(launcher, appKeyOf(request));
    if (sender === null) {
      answer(false);
      continue;
    }
    returnToPrompt(launcher);
    print(launcher, `add ${label} from ${sender}?`);
    const run = (): void =>
      print(launcher, answer(true) ? `added ${label}` : 'that request expired');
    askYes(launcher, { text: `add ${label}`, run }, () => answer(false));
  }
}
