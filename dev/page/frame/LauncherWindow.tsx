import { memo, type ReactElement, useMemo, useSyncExternalStore } from 'react';
import type { Launcher } from '../../../src/runtime/core/context';
import { App } from '../../../src/ui/App';
import { useSimulator } from '../hooks';
import type { Simulator } from '../simulator';
import { DeadProcess } from './placeholders';

const LauncherApp = memo(App);

/** As on Android, the launcher's screens stay mounted behind other apps and die with its process. */
export function LauncherWindow({ hidden }: { hidden: boolean }): ReactElement {
  const simulator = useSimulator();
  const launcher = useSyncExternalStore(simulator.subscribe, () => simulator.phone.app);
  const generation = useSyncExternalStore(simulator.subscribe, () => simulator.generation);
  const shown = useMemo(
    () => launcher && stillWhileAdvancing(launcher, simulator),
    [launcher, simulator],
  );
  return (
    <div className="frame-launcher" inert={hidden} data-testid="launcher">
      {shown ? <LauncherApp key={generation} launcher={shown} /> : <DeadProcess />}
    </div>
  );
}

/** The screens hear of a jump in time once, at its end: drawing every hour of a month is slow. */
function stillWhileAdvancing(launcher: Launcher, simulator: Simulator): Launcher {
  return {
    ...launcher,
    subscribe(listener) {
      let heardVersion = launcher.version();
      function tell(): void {
        if (heardVersion === launcher.version() || simulator.phone.inspect.isAdvancing()) return;
        heardVersion = launcher.version();
        listener();
      }
      const stops = [launcher.subscribe(tell), simulator.subscribe(tell)];
      return () => {
        for (const stop of stops) stop();
      };
    },
  };
}
