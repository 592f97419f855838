import type { AppRef } from '../../../src/domain/apps/facts';
import type { AppsPort } from '../../../src/ports/apps';
import type { Android } from './android';
import type { InstalledApp } from './packages';
import { rolesAmong } from './system';

/** Apps and profiles as Android shows them to a launcher. */
export function appsPort(android: Android): AppsPort {
  const { device, packages, permissions, profiles, screen } = android;
  const visibleProfile = (id: number) => profiles.visible().find((profile) => profile.id === id);
  // Only the home app may read or start shortcuts, or lock a profile.
  const isHome = (): boolean => permissions.isGranted('home');

  function startable(ref: AppRef): InstalledApp | undefined {
    const app = packages.find(ref);
    return app?.available && visibleProfile(ref.profileId)?.quiet === false ? app : undefined;
  }

  function sendAbout(app: AppRef, action: string): boolean {
    return (
      startable(app) !== undefined &&
      device.send({ action, uri: `package:${app.packageName}` }, app.profileId)
    );
  }

  return {
    profiles: () => profiles.facts(),
    list: async (profileId) => {
      if (visibleProfile(profileId)?.listingThrows !== false) {
        throw new Error(`SecurityException: cannot access profile ${profileId}`);
      }
      const apps = packages.all().filter((app) => app.profileId === profileId && app.available);
      return {
        activities: apps.flatMap((app) => app.activities),
        shortcuts: isHome() ? apps.flatMap((app) => app.shortcuts) : [],
      };
    },
    roles: () => rolesAmong(packages.personalIcons()),
    hasLauncherIcon: (packageName) =>
      packages.copies(packageName).some((app) => app.available && visibleProfile(app.profileId)),
    isInstalled: (app) => {
      const profile = visibleProfile(app.profileId);
      if (!profile || profile.quiet || profile.lockUnreadable || profile.listingThrows) return null;
      return packages.find(app) !== undefined;
    },
    launch: (app, className) => {
      if (!startable(app)?.activities.some((icon) => icon.className === className)) return false;
      screen.start(app, className);
      return true;
    },
    launchShortcut: (app, id) => {
      const exists = startable(app)?.shortcuts.some(({ shortcutId }) => shortcutId === id);
      if (!exists || !isHome()) return false;
      screen.start(app, `${app.packageName}.shortcut.${id}`);
      return true;
    },
    showInfo: (app) => sendAbout(app, 'android.settings.APPLICATION_DETAILS_SETTINGS'),
    requestUninstall: (app) => sendAbout(app, 'android.intent.action.DELETE'),
    requestQuiet: (profileId, quiet) => {
      if (!isHome() || !screen.showsLauncher()) {
        throw new Error('SecurityException: only the foreground default launcher may ask');
      }
      const profile = visibleProfile(profileId);
      if (!profile || (!quiet && profile.asksForCredentials)) return false;
      profiles.setQuiet(profile.kind, quiet);
      return true;
    },
    answerShortcutRequest: (requestId, accept) => {
      if (accept) android.shortcutRequests.get(requestId)?.();
      return android.shortcutRequests.delete(requestId);
    },
    keepAddedShortcuts: (ref, ids) => {
      const app = startable(ref);
      if (!app || !isHome()) return false;
      app.shortcuts = app.shortcuts.filter(
        ({ added, shortcutId }) => !added || ids.includes(shortcutId),
      );
      android.signals.emit({ kind: 'packages' });
      return true;
    },
  };
}
