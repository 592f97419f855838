import type { ReactNode } from 'react';
import { attempt } from '../../commands/line/attempt';
import { spoken } from '../../domain/apps/entries';
import { plural } from '../../domain/plural';
import { confirmCountdown, type Overlay as OverlayState } from '../../runtime/screen/overlay';
import { Button, ButtonRow } from '../kit/Button';
import { Overlay } from '../kit/Overlay';
import { useLauncher } from '../useLauncher';
import { WayOut } from './WayOut';

interface Props {
  readonly countdown: Extract<OverlayState, { kind: 'countdown' }>;
}

export function CountdownOverlay({ countdown }: Props): ReactNode {
  const launcher = useLauncher();
  const { title, confirmLabel, secondsLeft } = countdown;
  return (
    <Overlay
      testID="countdown"
      numeral={String(secondsLeft)}
      spokenNumeral={plural(secondsLeft, 'second')}
      title={title}
      spokenTitle={spoken(title)}
    >
      <ButtonRow>
        <Button
          label={confirmLabel}
          disabled={secondsLeft > 0}
          onPress={() => attempt(launcher, () => confirmCountdown(launcher))}
        />
      </ButtonRow>
      <WayOut label="Cancel" />
    </Overlay>
  );
}
