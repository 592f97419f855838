import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { attempt } from '../../commands/line/attempt';
import { spoken } from '../../domain/apps/entries';
import { plural } from '../../domain/plural';
import { QUICK_SESSIONS_MS } from '../../domain/sessions/lengths';
import { formatDuration } from '../../domain/time/format';
import { formatUsage } from '../../domain/usage/figures';
import { openAfterPause } from '../../runtime/apps/launch';
import { limitNote } from '../../runtime/restrictions/limitNote';
import type { Overlay as OverlayState } from '../../runtime/screen/overlay';
import { usageToday } from '../../runtime/usage/today';
import { Button, ButtonRow } from '../kit/Button';
import { Overlay } from '../kit/Overlay';
import { useLauncher } from '../useLauncher';
import { WayOut } from './WayOut';

interface Props {
  readonly pause: Extract<OverlayState, { kind: 'pause' }>;
}

export function PauseOverlay({ pause: { entry, secondsLeft, durationMs } }: Props): ReactNode {
  const launcher = useLauncher();
  const today = usageToday(launcher, [entry.app]);
  const isWaiting = secondsLeft > 0;
  const open = (forMs?: number): void => attempt(launcher, () => openAfterPause(launcher, forMs));
  // Someone who typed a length has already chosen one.
  const lengthsMs = durationMs === null ? QUICK_SESSIONS_MS : [];

  return (
    <Overlay
      testID="pause"
      numeral={String(secondsLeft)}
      spokenNumeral={plural(secondsLeft, 'second')}
      title={entry.title}
      spokenTitle={spoken(entry.title)}
      details={compact([
        durationMs !== null && `for ${formatDuration(durationMs)}`,
        today && `today: ${formatUsage(today)}`,
        limitNote(launcher, entry.app),
      ])}
    >
      <ButtonRow>
        <Button label="Open anyway" disabled={isWaiting} onPress={() => open()} />
        {lengthsMs.map((lengthMs) => (
          <Button
            key={lengthMs}
            label={formatDuration(lengthMs)}
            spoken={`open for ${formatDuration(lengthMs)}`}
            disabled={isWaiting}
            onPress={() => open(lengthMs)}
          />
        ))}
      </ButtonRow>
      <WayOut label="Cancel" />
    </Overlay>
  );
}
