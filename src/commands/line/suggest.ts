import { partition } from 'es-toolkit/array/partition';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { isShortcut } from '../../domain/apps/entries';
import { compact, fold } from '../../domain/matching/fold';
import type { Launcher } from '../../runtime/core/context';
import { contain } from '../../runtime/core/faults';
import { print, report } from '../../runtime/prompt/output';
import { answerFor } from '../../runtime/prompt/questions';
import { searchWeb } from '../../runtime/web';
import { type AppRow, appRows, sessionRows } from './appRows';
import { bareRows } from './bareRows';
import { commandNamed, commandNameRows, completionRows } from './commandRows';
import { commandRow } from './dispatch';
import { MAX_SUGGESTIONS, type Suggestion } from './suggestion';
import { wordsOf } from './words';

const MAX_LINE_LENGTH = 2000;
/** Chinese, Japanese and Arabic keyboards have question marks of their own. */
const FORCES_SEARCH = /^[?？؟]/;

/** Best first: the first row is what Enter does. */
export function suggest(launcher: Launcher, line: string): Suggestion[] {
  if (line.length > MAX_LINE_LENGTH) {
    return [{ text: 'too long', run: () => print(launcher, 'too long') }];
  }
  const text = line.trim();
  if (FORCES_SEARCH.test(text)) {
    const query = text.slice(1).trim();
    return query ? [searchRow(launcher, query)] : [];
  }
  if (!text) return [];
  const rows = contain(launcher, 'suggestions', () => rankRows(launcher, line));
  // After a fault the line may be a command or an app's name, which Enter must not send anywhere.
  if (!rows) return [{ text: 'something went wrong', completion: line }];
  const best = uniqBy(rows, (row) => row.text).slice(0, MAX_SUGGESTIONS - 1);
  return [...best, searchRow(launcher, text)];
}

function rankRows(launcher: Launcher, line: string): Suggestion[] {
  const text = line.trim();
  const words = wordsOf(text);
  const answer = answerFor(launcher, text);
  const answers = answer ? [{ text: answer.text, echoes: true, run: () => answer.run() }] : [];
  const [loose, firm] = partition(appRows(launcher, text), isLoose);
  const [looseSessions, sessions] = partition(sessionRows(launcher, words), isLoose);
  const guesses = [...looseSessions, ...loose];

  const command = commandNamed(words.slice(0, 1));
  if (!command) {
    // Matching ignores punctuation, so "2+0" begins "2048" and must not beat the sum.
    const bare = bareRows(launcher, text);
    const [asTyped, folded] = partition(
      firm,
      (row) => bare.length === 0 || beginsAsTyped(row, text),
    );
    const room = words.count === 1 ? MAX_SUGGESTIONS - 1 - firm.length : 0;
    const names = commandNameRows(launcher, text, room);
    return [...answers, ...asTyped, ...bare, ...folded, ...sessions, ...names, ...guesses];
  }

  const row = commandRow(launcher, command, words);
  const completions = completionRows(launcher, command, words, line !== line.trimEnd());
  const sameAsRow = completions.find((completion) => completion.text === row.text);
  const rows = [{ ...row, completion: row.completion ?? sameAsRow?.completion }, ...completions];
  const isAhead = (app: AppRow): boolean => {
    if (runsPastName(app, command.name)) return true;
    if (row.isComplete || isShortcut(app.entry.target)) return false;
    // "block 2h" lacks its apps, and is no session of Block Blast.
    return firm.includes(app) || app.tier === 'whole';
  };
  const [ahead, behind] = partition([...firm, ...sessions], isAhead);
  return [...answers, ...ahead, ...rows, ...behind, ...guesses];
}

/** "call of d" goes on past a command's name and still begins a label, so it is the app. */
function runsPastName({ entry, typedName }: AppRow, name: string): boolean {
  const typed = fold(typedName);
  return compact(typed) !== name && fold(entry.label).startsWith(typed);
}

function isLoose({ tier }: AppRow): boolean {
  return tier === 'loose';
}

function beginsAsTyped({ tier, entry }: AppRow, text: string): boolean {
  return tier === 'alias' || entry.label.toLowerCase().startsWith(text.toLowerCase());
}

function searchRow(launcher: Launcher, query: string): Suggestion {
  return { text: `search: ${query}`, run: () => report(launcher, searchWeb(launcher, query)) };
}
