import { isEqual } from 'es-toolkit/predicate/isEqual';
import {
  type Entry,
  isLocked,
  isShortcut,
  PROFILE_MARKS,
  toEntries,
} from '../../domain/apps/entries';
import type { Listing, Profile, ProfileKind } from '../../domain/apps/facts';
import { type AppKey, appOfEntry, type EntryId, isShortcutId, refOf } from '../../domain/apps/keys';
import { fold } from '../../domain/matching/fold';
import type { Launcher } from '../core/context';
import { contain, recordFault } from '../core/faults';
import { derived, memory } from '../core/memory';
import { rolesOf } from './roles';

interface Installed {
  profiles: readonly Profile[];
  listings: ReadonlyMap<number, Listing>;
  latestRequest: number;
}

const installed = memory(
  (): Installed => ({ profiles: [], listings: new Map(), latestRequest: 0 }),
);

/** A locked private space is left out here, once, so that nothing built on the catalog can leak it. */
const catalog = derived(
  (launcher) => [installed(launcher).profiles, installed(launcher).listings],
  ([profiles, listings]) => {
    const entries = toEntries(
      profiles.flatMap((profile) => {
        const listing = listings.get(profile.id);
        return listing && !isLocked(profile) ? [[profile, listing] as const] : [];
      }),
    );
    const icons = entries.filter((entry) => !isShortcut(entry.target));
    return {
      entries,
      icons,
      byId: new Map(entries.map((entry) => [entry.id, entry])),
      firstIconByApp: new Map([...icons].reverse().map((entry) => [entry.app, entry])),
    };
  },
);

/** Every icon and shortcut that may be shown, hidden apps included. */
export function allEntries(launcher: Launcher): readonly Entry[] {
  return catalog(launcher).entries;
}

/** Every icon that may be shown, hidden apps included, from A to Z. */
export const allApps: (launcher: Launcher) => readonly Entry[] = derived(
  (launcher) => [catalog(launcher).icons],
  ([icons]) =>
    icons
      .map((entry) => ({ entry, key: fold(entry.title) }))
      .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
      .map(({ entry }) => entry),
);

/** The app's first icon. Undefined while the app is absent or locked away. */
export function entryOfApp(launcher: Launcher, app: AppKey): Entry | undefined {
  return catalog(launcher).firstIconByApp.get(app);
}

/** An icon whose activity was renamed is still the same app. */
export function entryById(launcher: Launcher, id: EntryId): Entry | undefined {
  const exact = catalog(launcher).byId.get(id);
  return exact ?? (isShortcutId(id) ? undefined : entryOfApp(launcher, appOfEntry(id)));
}

export function profilesOf(launcher: Launcher, kind?: ProfileKind): readonly Profile[] {
  const { profiles } = installed(launcher);
  return kind ? profiles.filter((profile) => profile.kind === kind) : profiles;
}

export function profileById(launcher: Launcher, id: number): Profile | undefined {
  return profilesOf(launcher).find((profile) => profile.id === id);
}

/** False in a locked private space, and in a profile that Android no longer shows, which may be one. */
export function mayShow(launcher: Launcher, app: AppKey): boolean {
  const profile = profileById(launcher, refOf(app).profileId);
  return profile !== undefined && !isLocked(profile);
}

/** The app's title, or its package while it is absent. Null when it must not be shown. */
export function titleOf(launcher: Launcher, app: AppKey): string | null {
  const { profileId, packageName } = refOf(app);
  const profile = profileById(launcher, profileId);
  if (!profile || isLocked(profile)) return null;
  return entryOfApp(launcher, app)?.title ?? `${packageName} ${PROFILE_MARKS[profile.kind]}`.trim();
}

/** "Instagram, TikTok", without those that must not be shown. */
export function titlesOf(launcher: Launcher, apps: readonly AppKey[]): string {
  return apps.flatMap((app) => titleOf(launcher, app) ?? []).join(', ');
}

export function readProfiles(launcher: Launcher): void {
  const state = installed(launcher);
  const profiles =
    contain(launcher, 'reading profiles', () => launcher.ports.apps.profiles()) ??
    state.profiles.map((profile) => ({ ...profile, quiet: null }));
  if (!isEqual(profiles, state.profiles)) state.profiles = profiles;
}

/** A profile that cannot be listed keeps the apps it had. */
export async function readListings(launcher: Launcher): Promise<void> {
  const state = installed(launcher);
  const request = ++state.latestRequest;
  const readOne = async ({ id }: Profile): Promise<void> => {
    try {
      const { activities, shortcuts } = await launcher.ports.apps.list(id);
      const { self } = rolesOf(launcher);
      const listing = {
        activities: activities.filter((icon) => icon.packageName !== self),
        shortcuts,
      };
      const isOvertaken = request !== state.latestRequest && state.listings.has(id);
      if (isOvertaken || isEqual(listing, state.listings.get(id))) return;
      state.listings = new Map(state.listings).set(id, listing);
      launcher.changed();
    } catch (error) {
      recordFault(launcher, 'listing apps', error);
    }
  };
  await Promise.all(state.profiles.map(readOne));
}
