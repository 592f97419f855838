import { type ReactNode, useEffect, useState } from 'react';
import { askPermission, isWorking } from '../../runtime/permissions';
import { Button } from '../kit/Button';
import { Note } from '../kit/Note';
import { Row } from '../kit/Row';
import { useLauncher } from '../useLauncher';
import { Step, type StepProps } from './Step';

export function HomeStep({ onDone }: StepProps): ReactNode {
  const launcher = useLauncher();
  const isHome = isWorking(launcher, 'home');
  const [hasAsked, setHasAsked] = useState(false);
  useEffect(() => {
    if (hasAsked && isHome) onDone();
  }, [hasAsked, isHome, onDone]);

  function ask(): void {
    setHasAsked(true);
    askPermission(launcher, 'home');
  }

  const buttons = isHome ? (
    <Button kind="primary" label="next" onPress={onDone} />
  ) : (
    <>
      <Button label="not now" onPress={onDone} />
      <Button kind="primary" label="set as home" onPress={ask} />
    </>
  );
  return (
    <Step title="open apps on purpose" buttons={buttons}>
      <Note size="body" tone="ink">
        Your home screen becomes one prompt. Type a few letters, then Enter.
      </Note>
      <Row mark=">" label="cal" detail="opens Calendar" />
      <Row mark=">" label="insta 10m" detail="reminds you after 10 minutes" />
      <Row mark=">" label="help" detail="lists everything else" />
      <Note>
        There is no account, and nothing leaves this phone. You can switch back in settings.
      </Note>
    </Step>
  );
}
