import { isLocked } from '../../domain/apps/entries';
import type { Profile, ProfileKind } from '../../domain/apps/facts';
import { plural } from '../../domain/plural';
import { allApps, profilesOf } from '../../runtime/apps/catalog';
import { setQuiet } from '../../runtime/apps/profiles';
import { followProfiles, whenPrivateOpens } from '../../runtime/apps/reconcile';
import type { Launcher } from '../../runtime/core/context';
import { print } from '../../runtime/prompt/output';
import { type Command, form } from '../command';
import { word } from '../params/param';
import { printEntries } from './lists';

function turn(launcher: Launcher, kind: ProfileKind, quiet: boolean, confirmation: string): void {
  const asked = setQuiet(launcher, kind, quiet);
  followProfiles(launcher);
  if (!asked.ok) print(launcher, asked.reason);
  else if (asked.value) print(launcher, confirmation);
}

function listPrivate(launcher: Launcher): void {
  const entries = allApps(launcher).filter((entry) => entry.profileKind === 'private');
  printEntries(launcher, plural(entries.length, 'private app'), entries);
}

/** Whoever has hidden private space does not want a launcher to admit that it exists. */
function admittedSpace(launcher: Launcher): Profile | undefined {
  return profilesOf(launcher, 'private').find((space) => !(isLocked(space) && space.entryHidden));
}

function openPrivate(launcher: Launcher): void {
  const space = admittedSpace(launcher);
  if (!space) return print(launcher, 'no private space');
  if (!isLocked(space)) return listPrivate(launcher);
  whenPrivateOpens(launcher, () => listPrivate(launcher));
  setQuiet(launcher, 'private', false);
}

function lockPrivate(launcher: Launcher): void {
  const space = admittedSpace(launcher);
  if (!space) return print(launcher, 'no private space');
  turn(launcher, 'private', true, space.entryHidden ? 'locked' : 'private space locked');
}

export const profileCommands: readonly Command[] = [
  {
    name: 'work',
    summary: 'resume or pause work apps',
    forms: [
      form(
        [word('on', 'off')],
        (launcher, state) => turn(launcher, 'work', state === 'off', `work apps ${state}`),
        { needs: 'home' },
      ),
    ],
    examples: ['work off', 'work on'],
  },
  {
    name: 'private',
    summary: 'unlock and list private space, or lock it',
    forms: [
      form([], openPrivate, { needs: 'home' }),
      form([word('lock')], lockPrivate, { needs: 'home' }),
    ],
    examples: ['private', 'private lock'],
  },
];
