import type { ReactNode } from 'react';
import { formatTime } from '../../domain/time/format';
import { SUMMARY_MINUTE_OF_DAY } from '../../domain/usage/week';
import { changeSetting, settingOf } from '../../runtime/settings';
import { weeklySummaryProblem } from '../../runtime/usage/weeklySummary';
import { SwitchRow } from '../kit/Choices';
import { Row } from '../kit/Row';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';

export function WeeklySummaryRow(): ReactNode {
  const launcher = useLauncher();
  const isOn = settingOf(launcher, 'weeklySummaryEnabled');
  const problem = isOn ? weeklySummaryProblem(launcher) : null;
  return (
    <>
      <SwitchRow
        label="weekly summary"
        detail={`sundays at ${formatTime(SUMMARY_MINUTE_OF_DAY, launcher.ports.clock.formats())}`}
        value={isOn}
        onChange={(value) => toastIfRefused(changeSetting(launcher, 'weeklySummaryEnabled', value))}
      />
      {problem ? (
        <Row
          label={problem.text}
          detail={`${problem.hint ?? 'needed'} for the summary`}
          onPress={problem.onTap}
        />
      ) : null}
    </>
  );
}
