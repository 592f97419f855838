import { type ReactNode, useState } from 'react';
import { DONE } from '../../domain/result';
import { schedulesOf, titleOfSubject, visible } from '../../runtime/restrictions/rules';
import { describeHours, removeSchedule } from '../../runtime/restrictions/schedules';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { NewSchedule } from './NewSchedule';
import { RulesPage } from './RulesPage';

export function SchedulesScreen(): ReactNode {
  const launcher = useLauncher();
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) return <NewSchedule onClose={() => setIsAdding(false)} />;

  const members = visible(launcher, schedulesOf(launcher)).map((schedule) => ({
    id: schedule.id,
    label: titleOfSubject(launcher, schedule.subject),
    detail: describeHours(launcher, schedule),
    remove() {
      removeSchedule(launcher, schedule, toastIfRefused);
      return DONE;
    },
  }));
  return (
    <RulesPage
      title="schedules"
      hint="A schedule keeps apps closed at the same hours each week."
      members={members}
      addLabel="add a schedule"
      onAdd={() => setIsAdding(true)}
    />
  );
}
