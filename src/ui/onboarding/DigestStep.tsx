import type { ReactNode } from 'react';
import { SUGGESTED_DIGEST_MINUTES } from '../../domain/digest/slots';
import { formatTime } from '../../domain/time/format';
import { setDigestTimes } from '../../runtime/digest/times';
import { isWorking } from '../../runtime/permissions';
import { Button } from '../kit/Button';
import { Note } from '../kit/Note';
import { Section } from '../kit/Section';
import { toastIfRefused } from '../kit/Toasts';
import { PermissionRow } from '../settings/PermissionRow';
import { useLauncher } from '../useLauncher';
import { Step, type StepProps } from './Step';

export function DigestStep({ onDone }: StepProps): ReactNode {
  const launcher = useLauncher();
  const formats = launcher.ports.clock.formats();
  const missing = (['listener', 'post'] as const).filter((name) => !isWorking(launcher, name));

  function turnOn(): void {
    if (toastIfRefused(setDigestTimes(launcher, SUGGESTED_DIGEST_MINUTES))) onDone();
  }

  const buttons = (
    <>
      <Button label="not now" onPress={onDone} />
      <Button kind="primary" label="turn on" disabled={missing.length > 0} onPress={turnOn} />
    </>
  );
  return (
    <Step title="a quieter phone" buttons={buttons}>
      <Note size="body" tone="ink">
        Notifications can wait in a digest, which arrives three times a day:
      </Note>
      <Note size="body" tone="ink">
        {SUGGESTED_DIGEST_MINUTES.map((minute) => formatTime(minute, formats)).join(', ')}
      </Note>
      <Note>
        Calls, alarms, texts, one-time codes, your calendar and work apps still come at once.
      </Note>
      <Note>
        A held notification can still make its sound first. Settings shows how to silence an app,
        and changes the times.
      </Note>
      {missing.length > 0 ? (
        <Section title="it needs">
          {missing.map((name) => (
            <PermissionRow key={name} name={name} />
          ))}
        </Section>
      ) : null}
    </Step>
  );
}
