import type { PermissionName, PermissionsPort, ServiceName } from '../../../src/ports/permissions';
import type { Android } from './android';

export interface PermissionsState {
  granted: Partial<Record<PermissionName, boolean>>;
  /** Outlives a kill, since Android binds the services again for the next signal. */
  connected: Record<ServiceName, boolean>;
}

export class Permissions {
  constructor(
    private readonly android: Android,
    private readonly state: PermissionsState,
  ) {}

  isGranted(name: PermissionName): boolean {
    return this.state.granted[name] ?? false;
  }

  isConnected(service: ServiceName): boolean {
    return this.state.connected[service];
  }

  set(name: PermissionName, granted: boolean): void {
    const { android } = this;
    if (this.isGranted(name) === granted) return;
    if (granted && name === 'accessibility' && android.conditions.advancedProtection) return;
    this.state.granted[name] = granted;
    if (name === 'listener' || name === 'accessibility') this.setConnected(name, granted);
    if (name === 'post') android.notices.dropUnpostable();
    if (name === 'alarms' && granted) android.signals.emit({ kind: 'alarmPermission' });
    if (name === 'alarms' && !granted) {
      if (android.state.alarm?.exact) android.state.alarm = null;
      android.kill();
    }
  }

  setConnected(service: ServiceName, connected: boolean): void {
    if (this.isConnected(service) === connected || (connected && !this.isGranted(service))) return;
    this.state.connected[service] = connected;
    this.android.signals.emit({ kind: 'service', service, connected });
  }

  bindServices(): void {
    for (const service of ['listener', 'accessibility'] as const) {
      if (!this.isConnected(service)) continue;
      this.android.signals.emit({ kind: 'service', service, connected: true });
    }
  }

  port(): PermissionsPort {
    const { conditions, screen } = this.android;
    return {
      isGranted: (name) => this.isGranted(name),
      isConnected: (service) => this.isConnected(service),
      request: async (name) => {
        if (!conditions.userRefusesPermissions) this.set(name, true);
        screen.coverBriefly();
      },
      reconnectListener: () => {
        if (!conditions.listenerStaysDead) this.setConnected('listener', true);
      },
      disableAccessibility: () => this.set('accessibility', false),
      isAdvancedProtectionOn: () => conditions.advancedProtection,
    };
  }
}
