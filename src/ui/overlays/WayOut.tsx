import type { ReactNode } from 'react';
import { attempt } from '../../commands/line/attempt';
import { dismissOverlay } from '../../runtime/screen/overlay';
import { Button, ButtonRow } from '../kit/Button';
import { useLauncher } from '../useLauncher';

/** An overlay's main button, which does what Back does. */
export function WayOut({ label }: { readonly label: string }): ReactNode {
  const launcher = useLauncher();
  const dismiss = (): void => attempt(launcher, () => dismissOverlay(launcher));
  return (
    <ButtonRow>
      <Button kind="primary" autoFocus label={label} onPress={dismiss} />
    </ButtonRow>
  );
}
