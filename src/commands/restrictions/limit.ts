import { intersection } from 'es-toolkit/array/intersection';
import type { Budget, DailyLimit } from '../../domain/restrictions/limits';
import { formatBudget } from '../../domain/restrictions/wording';
import type { Launcher } from '../../runtime/core/context';
import { type Line, print, report } from '../../runtime/prompt/output';
import { leftNote } from '../../runtime/restrictions/limitNote';
import {
  limitsNaming,
  removeLimits,
  setLimits,
  splitSubject,
} from '../../runtime/restrictions/limits';
import { limitsOf, type Rule, titleOfSubject, visible } from '../../runtime/restrictions/rules';
import { coverageLines, ruleProblems } from '../../runtime/restrictions/status';
import { type Command, form } from '../command';
import { word } from '../params/param';
import { namesOf, type Target, targets } from '../params/targets';
import { dailyBudget, subjectOf } from './params';

const limited = targets((launcher) => limitsOf(launcher).flatMap(({ subject }) => subject.apps));

function lineFor(launcher: Launcher, limit: DailyLimit & Rule): Line {
  return {
    text: `${titleOfSubject(launcher, limit.subject)}: ${formatBudget(limit)} a day`,
    hint: leftNote(launcher, [limit]) ?? undefined,
  };
}

function set(launcher: Launcher, chosen: readonly Target[], budget: Partial<Budget>): void {
  const subject = subjectOf(chosen);
  setLimits(launcher, splitSubject(subject), budget, (saved) => {
    const lines = limitsNaming(launcher, subject).map((limit) => lineFor(launcher, limit));
    report(launcher, saved, ...lines, ...coverageLines(launcher));
  });
}

function remove(launcher: Launcher, chosen: readonly Target[]): void {
  const subject = subjectOf(chosen);
  removeLimits(launcher, limitsNaming(launcher, subject), subject, (saved) => {
    // An app still draws on the budgets of its groups.
    const shared = limitsOf(launcher).filter(
      (limit) => intersection(limit.apps, subject.apps).length > 0,
    );
    const text = `no limit on ${namesOf(chosen)}${shared.length > 0 ? ', except through:' : ''}`;
    report(launcher, saved, text, ...shared.map((limit) => lineFor(launcher, limit)));
  });
}

function list(launcher: Launcher): void {
  const lines = visible(launcher, limitsOf(launcher)).map((limit) => lineFor(launcher, limit));
  if (lines.length > 0) print(launcher, ...lines, ...ruleProblems(launcher));
  else print(launcher, { text: 'no limits', hint: 'limit <apps> 30m' });
}

export const limitCommand: Command = {
  name: 'limit',
  summary: 'allow so much time or so many opens a day',
  forms: [
    form([targets(), dailyBudget], set, { paid: true, needs: 'usage' }),
    form([limited, word('off')], remove),
    form([], list),
  ],
  examples: ['limit youtube 30m', 'limit youtube 5 opens', 'limit', 'limit youtube off'],
};
