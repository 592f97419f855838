import type { AppRef, Listing, Profile, Roles } from '../domain/apps/facts';

/** Acts return false when Android refuses or the target is gone. */
export interface AppsPort {
  /** Private space is absent without the home role. */
  profiles(): readonly Profile[];
  /** A locked profile still lists its apps. Rejects, rather than list nothing, when unreadable. */
  list(profileId: number): Promise<Listing>;
  roles(): Roles;
  /** Whether any profile has a launcher icon for the package. Needs no listing. */
  hasLauncherIcon(packageName: string): boolean;
  /** False only when Android confirms that the package is gone. Null when it cannot tell. */
  isInstalled(app: AppRef): boolean | null;
  launch(app: AppRef, className: string): boolean;
  launchShortcut(app: AppRef, shortcutId: string): boolean;
  showInfo(app: AppRef, className: string): boolean;
  /** Opens Android's own confirmation. */
  requestUninstall(app: AppRef): boolean;
  /** False while Android asks for credentials; a `profiles` signal follows any change. */
  requestQuiet(profileId: number, quiet: boolean): boolean;
  /** Answers a `shortcutRequest` signal. Requests die with the process. */
  answerShortcutRequest(requestId: string, accept: boolean): boolean;
  /** Replaces the app's whole set of added shortcuts. */
  keepAddedShortcuts(app: AppRef, shortcutIds: readonly string[]): boolean;
}
