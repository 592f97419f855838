import { transliterate } from 'transliteration';
import type { Activity, AppRef, ProfileKind, Shortcut } from '../../../src/domain/apps/facts';
import type { Android } from './android';
import { PERSONAL_PROFILE_ID } from './profiles';
import { type Job, packageFor } from './system';

export interface ShortcutSpec {
  readonly shortcutId: string;
  readonly label: string;
  readonly latinLabel?: string;
}

export interface AppSpec {
  readonly packageName: string;
  readonly label: string;
  readonly profile?: ProfileKind;
  /** Overrides the Latin form that the model works out from the label. */
  readonly latinLabel?: string;
  readonly shortcuts?: readonly ShortcutSpec[];
}

export interface InstalledApp extends AppRef {
  activities: readonly Activity[];
  shortcuts: readonly Shortcut[];
  /** False while its storage is away. */
  available: boolean;
}

export function toShortcut(packageName: string, spec: ShortcutSpec, added: boolean): Shortcut {
  return { packageName, shortcutId: spec.shortcutId, ...labelled(spec), added };
}

export interface Label {
  readonly label: string;
  readonly latinLabel?: string;
}

/** Stands in for Android's transliterator, whose spellings differ here and there. */
export function labelled({ label, latinLabel }: Label): Pick<Activity, 'label' | 'latinLabel'> {
  const isLatin = !/[^\P{L}\p{Script=Latin}]/u.test(label);
  return { label, latinLabel: latinLabel ?? (isLatin ? null : transliterate(label)) };
}

/** Renames the app's first icon. */
export function relabel(app: InstalledApp, label: Label): void {
  app.activities = app.activities.map((icon, index) =>
    index === 0 ? { ...icon, ...labelled(label) } : icon,
  );
}

export function personal(packageName: string): AppRef {
  return { profileId: PERSONAL_PROFILE_ID, packageName };
}

const keyOf = ({ profileId, packageName }: AppRef): string => `${profileId}/${packageName}`;

export class Packages {
  constructor(
    private readonly android: Android,
    private readonly installed: Map<string, InstalledApp>,
  ) {}

  all(): InstalledApp[] {
    return [...this.installed.values()];
  }

  find(app: AppRef): InstalledApp | undefined {
    return this.installed.get(keyOf(app));
  }

  /** The personal copy comes first. */
  copies(packageName: string): InstalledApp[] {
    return this.android.state.profiles.all.flatMap(
      ({ id }) => this.find({ profileId: id, packageName }) ?? [],
    );
  }

  /** Without a profile, the first copy. A package that is not listed counts as a system one. */
  resolve(packageName: string, profile?: ProfileKind): AppRef {
    const profileId = profile
      ? this.android.profiles.ofKind(profile).id
      : (this.copies(packageName)[0]?.profileId ?? PERSONAL_PROFILE_ID);
    return { profileId, packageName };
  }

  personalIcons(): Activity[] {
    return this.all().flatMap((app) =>
      app.profileId === PERSONAL_PROFILE_ID ? app.activities : [],
    );
  }

  doing(job: Job): AppRef {
    return personal(packageFor(job, this.personalIcons()));
  }

  add({ packageName, label, profile = 'personal', latinLabel, shortcuts = [] }: AppSpec): void {
    const app = { profileId: this.android.profiles.ofKind(profile).id, packageName };
    const className = `${packageName}.MainActivity`;
    this.installed.set(keyOf(app), {
      ...app,
      activities: [{ packageName, className, ...labelled({ label, latinLabel }) }],
      shortcuts: shortcuts.map((spec) => toShortcut(packageName, spec, false)),
      available: true,
    });
  }

  remove(matches: (app: AppRef) => boolean): void {
    for (const app of this.all().filter(matches)) this.installed.delete(keyOf(app));
    this.android.shade.removeFrom(matches);
    this.android.shade.cancelTapActions(matches);
    this.android.screen.close(matches);
  }
}
