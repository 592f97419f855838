import type { ReactNode } from 'react';
import { finishOnboarding } from '../../runtime/onboarding';
import { Button, ButtonRow } from '../kit/Button';
import { Screen } from '../kit/Screen';
import { useLauncher } from '../useLauncher';

export function Onboarding(): ReactNode {
  const launcher = useLauncher();
  return (
    <Screen>
      <ButtonRow>
        <Button label="skip" onPress={() => finishOnboarding(launcher)} />
      </ButtonRow>
    </Screen>
  );
}
