import { isLocked } from '../../domain/apps/entries';
import { profilesOf } from '../apps/catalog';
import type { Launcher } from '../core/context';

/** Each profile's name in a file, beside its number on this phone. A locked one is left out. */
export function profileNames(launcher: Launcher): [name: string, id: string][] {
  const profiles = [...profilesOf(launcher)].sort((a, b) => a.id - b.id);
  return profiles
    .filter((profile) => !isLocked(profile))
    .map((profile) => {
      const number = profiles.filter(({ kind }) => kind === profile.kind).indexOf(profile) + 1;
      return [number > 1 ? `${profile.kind}${number}` : profile.kind, String(profile.id)];
    });
}
