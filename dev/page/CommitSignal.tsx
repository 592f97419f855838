import { useDeferredValue, useEffect, useSyncExternalStore } from 'react';
import { useSimulator } from './hooks';

/** Lets waiting controls go on. A deferred render commits only after all urgent ones have. */
export function CommitSignal(): null {
  const simulator = useSimulator();
  const waiting = useDeferredValue(
    useSyncExternalStore(simulator.subscribe, () => simulator.awaitingCommit),
  );
  useEffect(() => {
    for (const committed of waiting) committed();
  }, [waiting]);
  return null;
}
