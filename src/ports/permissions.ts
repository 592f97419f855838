export type PermissionName =
  'home' | 'usage' | 'listener' | 'accessibility' | 'post' | 'alarms' | 'contacts' | 'call';

export type ServiceName = Extract<PermissionName, 'listener' | 'accessibility'>;

export interface PermissionsPort {
  isGranted(name: PermissionName): boolean;
  /** A granted service may be dead all the same. */
  isConnected(service: ServiceName): boolean;
  /**
   * Shows Android's dialog and resolves once it closes, or opens the page of Settings and resolves
   * at once. Where Android no longer shows its dialog, opens Settings instead.
   */
  request(name: PermissionName): Promise<void>;
  /** Revives a listener that is granted but disconnected. A `service` signal follows if it works. */
  reconnectListener(): void;
  /** Switches the accessibility service off, as some bank apps demand. */
  disableAccessibility(): void;
  /** Advanced Protection refuses accessibility services such as ours. */
  isAdvancedProtectionOn(): boolean;
}
