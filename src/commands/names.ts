import type { Entry } from '../domain/apps/entries';
import { isName, MAX_NAME_LENGTH, normalizeName } from '../domain/apps/names';
import { compact } from '../domain/matching/fold';
import { ok, type Result, refuse } from '../domain/result';
import { aliasesOf } from '../runtime/apps/aliases';
import { groupsOf } from '../runtime/apps/groups';
import type { Launcher } from '../runtime/core/context';
import type { Command } from './command';

/** Checks a name for this entry's alias, or for a group, and returns it as it is stored. */
export function checkName(
  launcher: Launcher,
  commands: readonly Command[],
  typed: string,
  owner: Entry | 'group',
): Result<string> {
  const name = normalizeName(typed);
  if (!isName(name))
    return refuse(`a name is one word of up to ${MAX_NAME_LENGTH} letters or digits`);
  // Typing ignores accents and punctuation, so names that differ only in those would collide.
  const isSame = (other: string): boolean => compact(other) === compact(name);
  if (commands.some((command) => isSame(command.name))) return refuse(`${name} is a command`);
  if (owner !== 'group' && [...groupsOf(launcher).keys()].some(isSame)) {
    return refuse(`${name} is a group`);
  }
  for (const [entry, alias] of aliasesOf(launcher)) {
    const isOwn = owner !== 'group' && owner.id === entry.id;
    if (!isOwn && isSame(alias)) return refuse(`${name} is already ${entry.title}`);
  }
  return ok(name);
}
