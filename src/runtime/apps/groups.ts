import { uniq } from 'es-toolkit/array/uniq';
import type { AppKey } from '../../domain/apps/keys';
import type { Result } from '../../domain/result';
import type { Launcher } from '../core/context';
import { derived } from '../core/memory';
import { save } from '../core/save';
import { followGroupEdit } from '../restrictions/upkeep';
import { mayShow, profilesOf } from './catalog';

/** Each group's apps that may be shown. A group with none is not shown itself. */
export const groupsOf: (launcher: Launcher) => ReadonlyMap<string, readonly AppKey[]> = derived(
  (launcher) => [launcher.store.tables.groups.all(), profilesOf(launcher)],
  ([rows], launcher) =>
    new Map(
      [...rows]
        .map(([name, { apps }]) => [name, apps.filter((app) => mayShow(launcher, app))] as const)
        .filter(([, apps]) => apps.length > 0),
    ),
);

/** Every member, including those locked away in private space. */
export function membersOf(launcher: Launcher, name: string): readonly AppKey[] {
  return launcher.store.tables.groups.get(name)?.apps ?? [];
}

/**
 * Replaces the members that the user can see; with none, the group goes. The name comes from
 * `checkName`.
 */
export function setGroup(launcher: Launcher, name: string, chosen: readonly AppKey[]): Result {
  const { groups } = launcher.store.tables;
  const unseen = membersOf(launcher, name).filter((app) => !mayShow(launcher, app));
  const apps = uniq([...chosen, ...unseen]);
  // To the user, a group that is wholly locked away is new, and must not come with rules.
  const keepsRules = chosen.length > 0 && groupsOf(launcher).has(name);
  return save(launcher, () => {
    followGroupEdit(launcher, name, keepsRules ? apps : null);
    if (apps.length > 0) groups.set(name, { apps });
    else groups.delete(name);
  });
}
