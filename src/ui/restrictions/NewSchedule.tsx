import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';
import { type ReactNode, useState } from 'react';
import { EVERY_DAY } from '../../domain/restrictions/rules';
import { formatRange } from '../../domain/restrictions/wording';
import { type Result, refuse } from '../../domain/result';
import { MONDAY_FIRST } from '../../domain/time/format';
import { DAY_NAMES } from '../../domain/time/parseDays';
import { parseTimeRange } from '../../domain/time/parseTime';
import { titleOfSubject } from '../../runtime/restrictions/rules';
import { addSchedule } from '../../runtime/restrictions/schedules';
import type { Subject } from '../../store/schema/restrictions';
import { Button, ButtonRow } from '../kit/Button';
import { CheckRow } from '../kit/Choices';
import { FieldPage } from '../kit/FieldPage';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { useLauncher } from '../useLauncher';
import { blockableApps } from './blockableApps';
import { SubjectPicker } from './SubjectPicker';

const NIGHT = { startMinute: 22 * 60, endMinute: 7 * 60 };

export function NewSchedule({ onClose }: { readonly onClose: () => void }): ReactNode {
  const launcher = useLauncher();
  const [step, setStep] = useState<'apps' | 'days' | 'hours'>('apps');
  const [subject, setSubject] = useState<Subject>({ apps: [], groups: [] });
  const [days, setDays] = useState(EVERY_DAY);
  const title = titleOfSubject(launcher, subject);

  function choose(chosen: Subject): void {
    setSubject(chosen);
    setStep('days');
  }

  function add(typed: string): Result {
    const range = parseTimeRange(typed);
    if (!range) return refuse('give a start and an end, such as 22:00-07:00');
    const added = addSchedule(launcher, subject, { ...range, days });
    if (added.ok) onClose();
    return added;
  }

  switch (step) {
    case 'apps':
      return (
        <SubjectPicker
          title="add a schedule"
          entries={blockableApps(launcher)}
          initial={subject}
          onChosen={choose}
          onBack={onClose}
        />
      );
    case 'days':
      return (
        <Page
          title={title}
          onBack={() => setStep('apps')}
          footer={
            <ButtonRow>
              <Button
                kind="primary"
                label="next"
                disabled={days.length === 0}
                onPress={() => setStep('hours')}
              />
            </ButtonRow>
          }
        >
          <Note>Hours that pass midnight belong to the day on which they start.</Note>
          {MONDAY_FIRST.map((day) => (
            <CheckRow
              key={day}
              label={DAY_NAMES[day] ?? ''}
              value={days.includes(day)}
              onChange={() => setDays(intersection(EVERY_DAY, xor(days, [day])))}
            />
          ))}
        </Page>
      );
    case 'hours':
      return (
        <FieldPage
          title={title}
          label="hours"
          note="The hours to block, such as 9-17 or 10:30pm-6am."
          initial={formatRange(NIGHT, launcher.ports.clock.formats())}
          selectTextOnFocus
          onSubmit={add}
          onClose={() => setStep('days')}
        />
      );
  }
}
