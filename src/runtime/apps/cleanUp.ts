import { uniq } from 'es-toolkit/array/uniq';
import { type AppKey, appOfEntry, refOf } from '../../domain/apps/keys';
import type { Launcher } from '../core/context';
import { forgetRestrictedApp, restrictedApps } from '../restrictions/upkeep';
import { endSession } from '../sessions/sessions';
import { entryOfApp, profileById } from './catalog';

/** Deletes the records of apps that Android confirms are gone. Missing is not uninstalled. */
export function forgetUninstalled(launcher: Launcher): void {
  const { awaitedApps } = launcher.store.values;
  const awaited = awaitedApps.get().filter((app) => !entryOfApp(launcher, app));
  const gone = appsOnRecord(launcher).filter(
    (app) => !entryOfApp(launcher, app) && !awaited.includes(app) && isGone(launcher, app),
  );
  if (gone.length === 0 && awaited.length === awaitedApps.get().length) return;
  launcher.store.commit(() => {
    awaitedApps.set(awaited);
    for (const app of gone) forget(launcher, app);
  });
}

function isGone(launcher: Launcher, app: AppKey): boolean {
  const ref = refOf(app);
  const isProfileOpen = profileById(launcher, ref.profileId)?.quiet === false;
  return isProfileOpen && launcher.ports.apps.isInstalled(ref) === false;
}

function appsOnRecord(launcher: Launcher): AppKey[] {
  const { pins, aliases, choices, groups, sessions } = launcher.store.tables;
  const swipeUp = launcher.store.values.swipeUpEntry.get();
  return uniq([
    ...[...pins.ids(), ...aliases.ids(), ...(swipeUp ? [swipeUp] : [])].map(appOfEntry),
    ...[...groups.all().values()].flatMap((group) => group.apps),
    ...choices.ids(),
    ...sessions.ids(),
    ...restrictedApps(launcher),
  ]);
}

function forget(launcher: Launcher, app: AppKey): void {
  const { pins, aliases, choices, groups } = launcher.store.tables;
  const { swipeUpEntry } = launcher.store.values;
  for (const table of [pins, aliases]) {
    for (const id of table.ids()) if (appOfEntry(id) === app) table.delete(id);
  }
  for (const [name, group] of groups.all()) {
    const apps = group.apps.filter((member) => member !== app);
    if (apps.length > 0) groups.set(name, { apps });
    else groups.delete(name);
  }
  const swipeUp = swipeUpEntry.get();
  if (swipeUp && appOfEntry(swipeUp) === app) swipeUpEntry.set(null);
  choices.delete(app);
  endSession(launcher, app);
  forgetRestrictedApp(launcher, app);
}
