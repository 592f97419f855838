import { type ReactNode, useState } from 'react';
import { formatHours } from '../../domain/restrictions/wording';
import { DONE } from '../../domain/result';
import { isRunning } from '../../runtime/restrictions/inForce';
import { schedulesOf, titleOfSubject, visible } from '../../runtime/restrictions/rules';
import { removeSchedule } from '../../runtime/restrictions/schedules';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { NewSchedule } from './NewSchedule';
import { RulesPage } from './RulesPage';

export function SchedulesScreen(): ReactNode {
  const launcher = useLauncher();
  const [isAdding, setIsAdding] = useState(false);
  if (isAdding) return <NewSchedule onClose={() => setIsAdding(false)} />;

  const members = visible(launcher, schedulesOf(launcher)).map((schedule) => {
    const hours = formatHours(schedule, launcher.ports.clock.formats());
    return {
      id: schedule.id,
      label: titleOfSubject(launcher, schedule.subject),
      detail: isRunning(launcher, 'schedule', schedule.id) ? `${hours}, running` : hours,
      remove() {
        removeSchedule(launcher, schedule, toastIfRefused);
        return DONE;
      },
    };
  });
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
