import type { Launcher } from './context';

/** Listeners hear once the work in hand is done, so that they never see half of a change. */
export function createChanges(): Pick<Launcher, 'changed' | 'subscribe' | 'version'> {
  const listeners = new Set<() => void>();
  let version = 0;
  let announcedVersion = 0;

  function announce(): void {
    announcedVersion = version;
    for (const listener of listeners) listener();
  }

  return {
    version: () => version,
    changed() {
      if (version === announcedVersion) void Promise.resolve().then(announce);
      version += 1;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
