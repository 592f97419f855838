import { registerRootComponent } from 'expo';
import { createElement, type ReactNode } from 'react';
import { AppRegistry } from 'react-native';
import { WAKE_TASK } from './modules/launcher/nativeModules';
import { createAndroidPorts } from './src/android/ports';
import { createWakeTask } from './src/android/wakeTask';
import type { Launcher } from './src/runtime/core/context';

// A fatal error would end the process and both services. Android would bind them again, and loop.
if (!__DEV__) ErrorUtils.setGlobalHandler(logFault);

const wakeTask = createWakeTask(logFault);
AppRegistry.registerHeadlessTask(WAKE_TASK, () => wakeTask.run);
registerRootComponent(Root);

const ports = createAndroidPorts(wakeTask);
const launcher = startLauncher();

/** The app is required, not imported, so that a file which throws as it loads is caught too. */
function startLauncher(): Launcher | null {
  try {
    const runtime: typeof import('./src/runtime/launcher') = require('./src/runtime/launcher');
    return runtime.createLauncher(ports);
  } catch (error) {
    logFault(error);
    // Left unread, the queue would grow for as long as the process lives.
    ports.signals.onWake(async () => void ports.signals.take());
    return null;
  }
}

/** The screens load only once there is an activity, so a wake in the background never waits for them. */
function Root(): ReactNode {
  if (!launcher) return fallback('the launcher could not start');
  try {
    const { App }: typeof import('./src/ui/App') = require('./src/ui/App');
    return createElement(App, { launcher });
  } catch (error) {
    logFault(error);
    return fallback('the screens could not load');
  }
}

function fallback(reason: string): ReactNode {
  const ui: typeof import('./src/ui/fallback/Fallback') = require('./src/ui/fallback/Fallback');
  return createElement(ui.Fallback, { ports, reason });
}

function logFault(error: unknown): void {
  console.warn(error);
}
