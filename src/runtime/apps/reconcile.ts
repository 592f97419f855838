import { type Entry, isLocked } from '../../domain/apps/entries';
import type { Launcher, Pass } from '../core/context';
import { memory } from '../core/memory';
import { forgetPrivateExchanges } from '../prompt/output';
import { dropQuestion } from '../prompt/questions';
import { closeOverlay, overlayOf } from '../screen/overlay';
import { returnToPrompt } from '../screen/requests';
import { aliasesOf } from './aliases';
import { allEntries, profilesOf, readListings, readProfiles } from './catalog';
import { forgetUninstalled } from './cleanUp';
import { forgetRoles } from './roles';

const firstListing = memory((): { waiting: (() => void)[] | null } => ({ waiting: [] }));

/** Runs at once, except in the moment after a start, before Android has listed the apps. */
export function whenAppsAreListed(launcher: Launcher, work: () => void): void {
  const { waiting } = firstListing(launcher);
  if (waiting) waiting.push(work);
  else work();
}

const unlocking = memory((): { waiting: (() => void) | null } => ({ waiting: null }));

/** Android may ask for credentials first, so the unlock can come much later than the request. */
export function whenPrivateOpens(launcher: Launcher, work: () => void): void {
  unlocking(launcher).waiting = work;
}

export function areAppsListed(launcher: Launcher): boolean {
  return firstListing(launcher).waiting === null;
}

/** Any event rereads everything: Android's own account of what changed is not to be relied on. */
export function reconcileApps(launcher: Launcher, pass: Pass): void {
  if (!pass.isFirst && !pass.saw('packages', 'profiles', 'locale', 'launcherResumed')) return;
  forgetRoles(launcher);
  followProfiles(launcher);
  launcher.spawn('listing apps', async () => {
    await readListings(launcher);
    const { waiting } = firstListing(launcher);
    firstListing(launcher).waiting = null;
    for (const work of waiting ?? []) work();
    if (isPrivateOpen(launcher)) {
      unlocking(launcher).waiting?.();
      unlocking(launcher).waiting = null;
    }
    forgetUninstalled(launcher);
  });
}

/** Reads the profiles, and clears the screen of private space if it has just been locked. */
export function followProfiles(launcher: Launcher): void {
  const before = isPrivateOpen(launcher) && {
    entries: allEntries(launcher),
    aliases: aliasesOf(launcher),
  };
  readProfiles(launcher);
  if (!before || isPrivateOpen(launcher)) return;

  const publicLabels = new Set(allEntries(launcher).map((entry) => entry.label));
  const namesOf = (entry: Entry): string[] =>
    [entry.label, before.aliases.get(entry) ?? entry.label].filter(
      (name) => !publicLabels.has(name),
    );
  const privateEntries = before.entries.filter((entry) => entry.profileKind === 'private');
  forgetPrivateExchanges(launcher, privateEntries.flatMap(namesOf));
  dropQuestion(launcher);
  // A half-typed line, an open page or a countdown may be about a private app.
  returnToPrompt(launcher);
  if (overlayOf(launcher)?.kind !== 'sessionEnd') closeOverlay(launcher);
}

function isPrivateOpen(launcher: Launcher): boolean {
  return profilesOf(launcher, 'private').some((profile) => !isLocked(profile));
}
