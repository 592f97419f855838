import { memo, type ReactElement, useSyncExternalStore } from 'react';
import { App } from '../../../src/ui/App';
import { useSimulator } from '../hooks';
import { DeadProcess } from './placeholders';

const LauncherApp = memo(App);

/** As on Android, the launcher's screens stay mounted behind other apps and die with its process. */
export function LauncherWindow({ hidden }: { hidden: boolean }): ReactElement {
  const simulator = useSimulator();
  const launcher = useSyncExternalStore(simulator.subscribe, () => simulator.phone.app);
  const generation = useSyncExternalStore(simulator.subscribe, () => simulator.generation);
  return (
    <div className="frame-launcher" inert={hidden} data-testid="launcher">
      {launcher ? <LauncherApp key={generation} launcher={launcher} /> : <DeadProcess />}
    </div>
  );
}
