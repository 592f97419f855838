import type { Profile, ProfileKind } from '../../../src/domain/apps/facts';
import type { Android } from './android';

export const PERSONAL_PROFILE_ID = 0;

export interface ProfileQuirks {
  listingThrows: boolean;
  lockUnreadable: boolean;
  entryHidden: boolean;
  /** Unlocking from the launcher waits for the user's PIN; `setProfile` then enters it. */
  asksForCredentials: boolean;
}

interface ProfileState extends ProfileQuirks {
  readonly id: number;
  readonly kind: ProfileKind;
  quiet: boolean;
}

export interface ProfilesState {
  all: ProfileState[];
  nextId: number;
}

function newProfile(id: number, kind: ProfileKind): ProfileState {
  return {
    id,
    kind,
    quiet: false,
    listingThrows: false,
    lockUnreadable: false,
    entryHidden: false,
    asksForCredentials: false,
  };
}

export function newProfiles(): ProfilesState {
  const personal = newProfile(PERSONAL_PROFILE_ID, 'personal');
  return { all: [personal, newProfile(10, 'work'), newProfile(11, 'private')], nextId: 12 };
}

export class Profiles {
  constructor(
    private readonly android: Android,
    private readonly state: ProfilesState,
  ) {}

  /** Creates the profile if the phone has none of the kind. */
  ofKind(kind: ProfileKind): ProfileState {
    const existing = this.state.all.find((profile) => profile.kind === kind);
    if (existing) return existing;
    const created = newProfile(this.state.nextId++, kind);
    this.state.all.push(created);
    this.android.signals.emit({ kind: 'profiles' });
    return created;
  }

  withId(id: number | null): ProfileState | undefined {
    return this.state.all.find((profile) => profile.id === id);
  }

  /** The profiles that the launcher may see. */
  visible(): ProfileState[] {
    const isHome = this.android.permissions.isGranted('home');
    return this.state.all.filter(({ kind }) => isHome || kind !== 'private');
  }

  facts(): Profile[] {
    return this.visible().map(({ id, kind, quiet, lockUnreadable, entryHidden }) => ({
      id,
      kind,
      quiet: lockUnreadable ? null : quiet,
      entryHidden,
    }));
  }

  setQuiet(kind: ProfileKind, quiet: boolean): void {
    const profile = this.ofKind(kind);
    profile.quiet = quiet;
    this.android.signals.emit({ kind: 'profiles' });
    if (quiet) this.android.screen.close(({ profileId }) => profileId === profile.id);
  }

  remove(kind: ProfileKind): void {
    const { id } = this.ofKind(kind);
    this.state.all = this.state.all.filter((profile) => profile.id !== id);
    this.android.packages.remove(({ profileId }) => profileId === id);
    this.android.signals.emit({ kind: 'profiles' });
  }
}
