import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Launcher } from '../runtime/core/context';

export const LauncherContext = createContext<Launcher | null>(null);

/** Renders again on every change and every minute, so call the launcher's queries while rendering. */
export function useLauncher(): Launcher {
  const launcher = useContext(LauncherContext);
  if (!launcher) throw new Error('useLauncher is used outside the App');
  useSyncExternalStore(launcher.subscribe, launcher.version);
  return launcher;
}
