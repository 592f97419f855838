import { compact } from 'es-toolkit/array/compact';
import { type ReactNode, useState } from 'react';
import { parseBudget } from '../../domain/restrictions/parseBudget';
import { formatBudget } from '../../domain/restrictions/wording';
import { DONE, type Result, refuse } from '../../domain/result';
import { leftNote } from '../../runtime/restrictions/limitNote';
import { removeLimits, setLimits, splitSubject } from '../../runtime/restrictions/limits';
import { limitsOf, titleOfSubject, visible } from '../../runtime/restrictions/rules';
import { hasScreenTime } from '../../runtime/usage/today';
import type { Subject } from '../../store/schema/restrictions';
import { FieldPage } from '../kit/FieldPage';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { blockableApps } from './blockableApps';
import { RulesPage } from './RulesPage';
import { SubjectPicker } from './SubjectPicker';

interface Draft {
  readonly subjects: readonly Subject[];
  readonly budget: string;
}

export function LimitsScreen(): ReactNode {
  const launcher = useLauncher();
  const [step, setStep] = useState<'list' | 'pick' | Draft>('list');
  const showList = (): void => setStep('list');

  function save({ subjects }: Draft, typed: string): Result {
    const budget = parseBudget(typed) ?? refuse('give a time or a number of opens');
    if (!budget.ok) return budget;
    setLimits(launcher, subjects, { timeMs: null, opens: null, ...budget.value }, toastIfRefused);
    return DONE;
  }

  if (step === 'pick') {
    return (
      <SubjectPicker
        title="add a limit"
        entries={blockableApps(launcher).filter(({ app }) => hasScreenTime(launcher, app))}
        onChosen={(subject) => setStep({ subjects: splitSubject(subject), budget: '30m' })}
        onBack={showList}
      />
    );
  }
  if (step !== 'list') {
    return (
      <FieldPage
        title={titleOfSubject(launcher, ...step.subjects)}
        label="each day"
        note="A time, a number of opens or both, such as 1h and 5 opens."
        initial={step.budget}
        selectTextOnFocus
        onSubmit={(typed) => save(step, typed)}
        onClose={showList}
      />
    );
  }
  const members = visible(launcher, limitsOf(launcher)).map((limit) => ({
    id: limit.id,
    label: titleOfSubject(launcher, limit.subject),
    detail: compact([`${formatBudget(limit)} a day`, leftNote(launcher, [limit])]).join(',\n'),
    edit: () => setStep({ subjects: [limit.subject], budget: formatBudget(limit) }),
    remove() {
      removeLimits(launcher, [limit], limit.subject, toastIfRefused);
      return DONE;
    },
  }));
  return (
    <RulesPage
      title="daily limits"
      hint="An app that has had its time or its opens stays closed until midnight. A group shares one limit."
      members={members}
      addLabel="add a limit"
      onAdd={() => setStep('pick')}
    />
  );
}
