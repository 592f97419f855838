import { areAppsListed, whenAppsAreListed } from '../../runtime/apps/reconcile';
import type { Launcher } from '../../runtime/core/context';
import { beginExchange, echo } from '../../runtime/prompt/output';
import { dropQuestion } from '../../runtime/prompt/questions';
import { attempt } from './attempt';
import { suggest } from './suggest';
import type { Suggestion } from './suggestion';

/** Enter. Ranks the line afresh, and returns what the prompt should hold next. */
export function submit(launcher: Launcher, line: string): string {
  if (!areAppsListed(launcher)) {
    // Otherwise an app's name, typed in the first moment, would go to the search engine.
    whenAppsAreListed(launcher, () => submit(launcher, line));
    return '';
  }
  const [top] = suggest(launcher, line);
  return top ? choose(launcher, line, top) : '';
}

/** A tap on a suggestion. Returns what the prompt should hold next. */
export function choose(launcher: Launcher, typed: string, suggestion: Suggestion): string {
  const { run, completion = '', line = typed.trim(), entries = [], echoes } = suggestion;
  if (!run) return completion;
  dropQuestion(launcher);
  beginExchange(launcher, line, entries);
  if (echoes) echo(launcher, line);
  attempt(launcher, run);
  return '';
}

/** Tab. Returns the first completion on offer, or the line as it is. */
export function complete(launcher: Launcher, line: string): string {
  return suggest(launcher, line).find((row) => row.completion)?.completion ?? line;
}
