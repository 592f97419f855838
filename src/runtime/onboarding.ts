import type { Launcher } from './core/context';

/** With unreadable storage the launcher cannot know, and the prompt matters more. */
export function needsOnboarding({ store }: Launcher): boolean {
  return store.problem === null && !store.values.onboarded.get();
}

export function finishOnboarding({ store }: Launcher): void {
  store.record(() => store.values.onboarded.set(true));
}
