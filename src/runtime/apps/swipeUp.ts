import type { Entry } from '../../domain/apps/entries';
import type { Result } from '../../domain/result';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { print } from '../prompt/output';
import { showScreen } from '../screen/requests';
import { entryById } from './catalog';
import { launch } from './launch';

export function swipeUpEntryOf(launcher: Launcher): Entry | undefined {
  const id = launcher.store.values.swipeUpEntry.get();
  return id ? entryById(launcher, id) : undefined;
}

export function setSwipeUpEntry(launcher: Launcher, entry: Entry | null): Result {
  return save(launcher, () => launcher.store.values.swipeUpEntry.set(entry?.id ?? null));
}

export function swipeUp(launcher: Launcher): void {
  const entry = swipeUpEntryOf(launcher);
  if (entry) return launch(launcher, entry);
  const onTap = (): void => showScreen(launcher, 'SwipeUpApp');
  print(launcher, { text: 'no swipe-up app', hint: 'choose one', onTap });
}
