import type { ReactNode } from 'react';
import { attempt } from '../../commands/line/attempt';
import { spoken } from '../../domain/apps/entries';
import type { AppKey } from '../../domain/apps/keys';
import { EXTENSION_MS } from '../../domain/sessions/lengths';
import { formatDuration } from '../../domain/time/format';
import { formatUsage } from '../../domain/usage/figures';
import { titlesOf } from '../../runtime/apps/catalog';
import { extendSession } from '../../runtime/sessions/answers';
import { usageToday } from '../../runtime/usage/today';
import { Button, ButtonRow } from '../kit/Button';
import { Overlay } from '../kit/Overlay';
import { useLauncher } from '../useLauncher';
import { WayOut } from './WayOut';

interface Props {
  readonly app: AppKey;
  readonly durationMs: number;
}

export function SessionEndOverlay({ app, durationMs }: Props): ReactNode {
  const launcher = useLauncher();
  const title = titlesOf(launcher, [app]);
  const today = usageToday(launcher, [app]);
  return (
    <Overlay
      testID="session-end"
      numeral={`${formatDuration(durationMs)} up`}
      title={title}
      spokenTitle={spoken(title)}
      details={today ? [`today: ${formatUsage(today)}`] : []}
    >
      <ButtonRow>
        <Button
          label={`+${formatDuration(EXTENSION_MS)}`}
          onPress={() => attempt(launcher, () => extendSession(launcher, app))}
        />
      </ButtonRow>
      <WayOut label="Close" />
    </Overlay>
  );
}
