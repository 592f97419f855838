import { compact } from '../../domain/matching/fold';
import type { Launcher } from '../../runtime/core/context';
import type { Command } from '../command';
import { COMMANDS } from '../registry';
import { completeArguments } from './arguments';
import { commandRow } from './dispatch';
import { MAX_SUGGESTIONS, type Suggestion } from './suggestion';
import { type Words, wordsOf } from './words';

const BY_NAME = new Map(COMMANDS.map((command) => [command.name, command]));
const SHORTEST_FIRST = [...COMMANDS].sort((a, b) => a.name.length - b.name.length);

/** A speech app writes "Wi-Fi" and "Help." */
export function commandNamed(typed: string): Command | undefined {
  return BY_NAME.get(compact(typed));
}

/** Commands whose name is still being typed. */
export function commandNameRows(launcher: Launcher, typed: string, limit: number): Suggestion[] {
  const start = compact(typed);
  if (!start) return [];
  return SHORTEST_FIRST.filter(({ name }) => name !== start && name.startsWith(start))
    .slice(0, Math.max(0, limit))
    .map((command) => ({ ...offer(launcher, command, command.name), note: command.summary }));
}

export function completionRows(
  launcher: Launcher,
  command: Command,
  words: Words,
  endsInSpace: boolean,
): Suggestion[] {
  return completeArguments(launcher, command, words, endsInSpace)
    .filter((line) => line !== words.slice(0))
    .slice(0, MAX_SUGGESTIONS - 1)
    .map((line) => offer(launcher, command, line));
}

/** Choosing a finished line runs it. An unfinished one goes into the prompt. */
function offer(launcher: Launcher, command: Command, line: string): Suggestion {
  const row = commandRow(launcher, command, wordsOf(line));
  const completion = `${line} `;
  return row.isComplete ? { ...row, line, completion } : { text: `${line} …`, completion };
}
