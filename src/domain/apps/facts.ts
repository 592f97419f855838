export const PROFILE_KINDS = ['personal', 'work', 'private', 'clone'] as const;
export type ProfileKind = (typeof PROFILE_KINDS)[number];

export interface Profile {
  /** Android's serial number for the profile, which is never reused. */
  readonly id: number;
  readonly kind: ProfileKind;
  /** Paused (work) or locked (private). Null when Android would not say. */
  readonly quiet: boolean | null;
  /** The user asked Android to hide that private space exists while it is locked. */
  readonly entryHidden: boolean;
}

/** An app is a profile plus a package. Its activities may be renamed at any time. */
export interface AppRef {
  readonly profileId: number;
  readonly packageName: string;
}

interface Labelled {
  readonly packageName: string;
  readonly label: string;
  /** The label in Latin letters, from Android's transliterator (微信 is "wēi xìn"). Null if alike. */
  readonly latinLabel: string | null;
}

/** One launcher icon. */
export interface Activity extends Labelled {
  readonly className: string;
}

export interface Shortcut extends Labelled {
  readonly shortcutId: string;
  /** Added through "add to home screen", as opposed to published by the app. */
  readonly added: boolean;
}

export interface Listing {
  readonly activities: readonly Activity[];
  readonly shortcuts: readonly Shortcut[];
}

/** Which packages fill Android's roles on this phone. */
export interface Roles {
  readonly self: string;
  readonly homes: readonly string[];
  readonly diallers: readonly string[];
  readonly emergency: readonly string[];
  readonly clocks: readonly string[];
  readonly settings: readonly string[];
  readonly installers: readonly string[];
  readonly keyboards: readonly string[];
  readonly sms: readonly string[];
  /** The default one only. */
  readonly browsers: readonly string[];
  readonly calendars: readonly string[];
  readonly maps: readonly string[];
}
