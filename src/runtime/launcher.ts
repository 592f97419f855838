import type { Ports } from '../ports/ports';
import { openStore } from '../store/store';
import { createChanges } from './core/changes';
import { readNow } from './core/clock';
import type { Launcher } from './core/context';
import { contain, recordFault } from './core/faults';
import { print } from './prompt/output';
import { runPass } from './reconcile';
import { storageProblems } from './status';

/** Each entry calls this once, outside React: the launcher outlives its screens. */
export function createLauncher(ports: Ports): Launcher {
  const changes = createChanges();
  const slowWork = new Set<Promise<void>>();
  let passes = 0;
  let isReconciling = false;
  let isPassOwed = false;

  const launcher: Launcher = {
    ...changes,
    ports,
    slots: new Map(),
    store: openStore(() => ports.openDatabase(), {
      onChange: () => changes.changed(),
      onWriteError: (error) => recordFault(launcher, 'saving', error),
    }),
    now: () => readNow(launcher),

    reconcile() {
      isPassOwed = true;
      if (isReconciling) return;
      isReconciling = true;
      while (isPassOwed) {
        isPassOwed = false;
        passes += 1;
        contain(launcher, 'background work', () => runPass(launcher, passes === 1));
      }
      isReconciling = false;
      changes.changed();
    },

    spawn(name, work) {
      // Starting in a microtask keeps even the first slow call behind the pass that asked for it.
      const task: Promise<void> = Promise.resolve()
        .then(work)
        .catch((error: unknown) => recordFault(launcher, name, error))
        .then(() => {
          slowWork.delete(task);
          launcher.reconcile();
        });
      slowWork.add(task);
    },
  };

  ports.signals.onWake(async () => {
    launcher.reconcile();
    while (slowWork.size > 0) await Promise.all(slowWork);
  });
  print(launcher, ...storageProblems(launcher));
  launcher.reconcile();
  return launcher;
}
