import type { ServiceName } from '../../../src/ports/permissions';
import type { Signal } from '../../../src/ports/signals';
import { formatsOf } from '../android/conditions';
import { forceStop, reinstall, updateLauncher } from '../android/lifecycle';
import { type Label, relabel } from '../android/packages';
import { SYSTEM_UI_PACKAGE } from '../android/system';
import type { Engine } from '../engine';

/** Windows that appear over an app without taking its place. */
const PASSING_WINDOWS = {
  keyboard: ['com.google.android.inputmethod.latin', 'android.inputmethodservice.SoftInputWindow'],
  shade: [SYSTEM_UI_PACKAGE, 'android.widget.FrameLayout'],
  lockScreen: [SYSTEM_UI_PACKAGE, null],
  volume: [SYSTEM_UI_PACKAGE, 'android.app.Dialog'],
  shareSheet: ['android', 'android.app.Dialog'],
  permissionDialog: ['com.google.android.permissioncontroller', 'android.app.Dialog'],
} as const;

export class SystemControls {
  constructor(private readonly engine: Pick<Engine, 'act'>) {}

  /** A granted service dies, though Settings still shows it as on. */
  disconnect(service: ServiceName): Promise<void> {
    return this.engine.act(({ permissions }) => permissions.setConnected(service, false));
  }

  connect(service: ServiceName): Promise<void> {
    return this.engine.act(({ permissions }) => permissions.setConnected(service, true));
  }

  /** A ringing alarm takes the screen until Back; the others only raise a window event. */
  raiseWindow(kind: keyof typeof PASSING_WINDOWS | 'alarm'): Promise<void> {
    return this.engine.act(({ packages, screen }) => {
      if (kind === 'alarm')
        return screen.start(packages.doing('clocks'), 'com.android.deskclock.AlarmActivity');
      const [packageName, className] = PASSING_WINDOWS[kind];
      screen.raiseWindow(packageName, className);
    });
  }

  /** `labels` gives apps their new names, by package. */
  setLocale(locale: string, labels: Readonly<Record<string, string | Label>> = {}): Promise<void> {
    return this.engine.act(({ conditions, packages, signals }) => {
      Object.assign(conditions, formatsOf(locale));
      for (const [packageName, label] of Object.entries(labels)) {
        for (const app of packages.copies(packageName))
          relabel(app, typeof label === 'string' ? { label } : label);
      }
      signals.emit({ kind: 'locale' });
    });
  }

  /** Signals queue up without a wake until `releaseSignals`. */
  holdSignals(): Promise<void> {
    return this.engine.act(({ signals }) => {
      signals.held = true;
    });
  }

  releaseSignals(): Promise<void> {
    return this.engine.act(({ host, signals }) => {
      signals.held = false;
      host.requestWake();
    });
  }

  /** Sends raw signals in one batch and changes nothing else, as when Android repeats itself. */
  emit(batch: readonly Signal[]): Promise<void> {
    return this.engine.act(({ signals }) => {
      for (const signal of batch) signals.emit(signal);
    });
  }

  /** Takes the launcher's data, permissions and home role, and opens it by its icon. */
  reinstall(): Promise<void> {
    return this.engine.act(reinstall);
  }

  /** Ends the process, its alarm and its notices, and leaves the listener disconnected. */
  updateLauncher(): Promise<void> {
    return this.engine.act(updateLauncher);
  }

  /** Force-stops the launcher, which switches accessibility off, and opens it again. */
  forceStop(): Promise<void> {
    return this.engine.act(forceStop);
  }
}
