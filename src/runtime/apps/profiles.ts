import type { Entry } from '../../domain/apps/entries';
import type { ProfileKind } from '../../domain/apps/facts';
import { ok, type Result, refuse } from '../../domain/result';
import type { Launcher } from '../core/context';
import { profileById, profilesOf } from './catalog';

export function isPaused(launcher: Launcher, entry: Entry): boolean {
  return profileById(launcher, entry.profileId)?.quiet === true;
}

/** Pauses or resumes, locks or unlocks. The value is false while Android asks for credentials. */
export function setQuiet(launcher: Launcher, kind: ProfileKind, quiet: boolean): Result<boolean> {
  const profiles = profilesOf(launcher, kind);
  if (profiles.length === 0) return refuse(`no ${kind} profile`);
  const answers = profiles.map(({ id }) => launcher.ports.apps.requestQuiet(id, quiet));
  return ok(answers.every(Boolean));
}
