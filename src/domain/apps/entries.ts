import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Activity, AppRef, Listing, Profile, ProfileKind, Shortcut } from './facts';
import { type AppKey, appKeyOf, type EntryId } from './keys';

/** Something that can be opened: one of an app's icons, or one of its shortcuts. */
export interface Entry extends AppRef {
  readonly id: EntryId;
  readonly app: AppKey;
  readonly profileKind: ProfileKind;
  /** What typing is matched against. */
  readonly label: string;
  readonly latinLabel: string | null;
  /** What is shown: the label, its profile's mark, and whatever tells it from a namesake. */
  readonly title: string;
  readonly target: Activity | Shortcut;
}

export const PROFILE_MARKS: Readonly<Record<ProfileKind, string>> = {
  personal: '',
  work: '[w]',
  private: '[p]',
  clone: '[c]',
};

export function isShortcut(target: Activity | Shortcut): target is Shortcut {
  return 'shortcutId' in target;
}

/** An unreadable lock state is locked. */
export function isLocked(profile: Profile): boolean {
  return profile.kind === 'private' && profile.quiet !== false;
}

/** Text as TalkBack should say it. */
export function spoken(text: string): string {
  return text
    .replaceAll(PROFILE_MARKS.work, 'work')
    .replaceAll(PROFILE_MARKS.private, 'private')
    .replaceAll(PROFILE_MARKS.clone, 'clone');
}

export function toEntries(listings: readonly (readonly [Profile, Listing])[]): Entry[] {
  const entries = listings.flatMap(([profile, listing]) => entriesOfProfile(profile, listing));
  return tellApart(uniqBy(entries, (entry) => entry.id));
}

function entriesOfProfile(profile: Profile, { activities, shortcuts }: Listing): Entry[] {
  const icons = activities.map((activity) => toEntry(profile, activity, [activity]));
  const owners = new Map([...activities].reverse().map((icon) => [icon.packageName, icon]));
  const extras = shortcuts.map((shortcut) => {
    const owner = owners.get(shortcut.packageName);
    // "Home" means nothing without "Maps". A web app stands under its own name.
    return toEntry(profile, shortcut, owner && !shortcut.added ? [owner, shortcut] : [shortcut]);
  });
  return [...icons, ...extras];
}

function toEntry(
  profile: Profile,
  target: Activity | Shortcut,
  named: readonly (Activity | Shortcut)[],
): Entry {
  const { packageName } = target;
  const app = appKeyOf({ profileId: profile.id, packageName });
  const label = tidy(named.map((part) => part.label).join(' ')) || packageName;
  return {
    id: isShortcut(target) ? `${app}#${target.shortcutId}` : `${app}/${target.className}`,
    app,
    profileId: profile.id,
    profileKind: profile.kind,
    packageName,
    label,
    latinLabel: named.some((part) => part.latinLabel)
      ? named.map((part) => part.latinLabel ?? part.label).join(' ')
      : null,
    title: titled(label, profile.kind),
    target,
  };
}

/** Labels arrive with line breaks, direction marks and zero-width spaces in them. */
function tidy(label: string): string {
  return label
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function titled(name: string, kind: ProfileKind): string {
  return kind === 'personal' ? name : `${name} ${PROFILE_MARKS[kind]}`;
}

function tellApart(entries: readonly Entry[]): Entry[] {
  const byTitle = new Map<string, Entry[]>();
  for (const entry of entries) {
    const title = entry.title.toLowerCase();
    byTitle.set(title, [...(byTitle.get(title) ?? []), entry]);
  }
  return entries.map((entry) => {
    const namesakes = byTitle.get(entry.title.toLowerCase()) ?? [];
    if (namesakes.length < 2) return entry;
    const name = `${entry.label} (${distinction(entry, namesakes)})`;
    return { ...entry, title: titled(name, entry.profileKind) };
  });
}

/** The first part of its package name that no namesake shares, or else its number among them. */
function distinction(entry: Entry, namesakes: readonly Entry[]): string {
  const partsOf = ({ packageName }: Entry): string[] => packageName.split('.').slice(1);
  const taken = namesakes.filter((other) => other !== entry).flatMap(partsOf);
  return (
    partsOf(entry).find((part) => !taken.includes(part)) ?? String(namesakes.indexOf(entry) + 1)
  );
}
