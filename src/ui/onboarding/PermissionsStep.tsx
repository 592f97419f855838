import type { ReactNode } from 'react';
import { PERMISSION_NAMES } from '../../runtime/permissions';
import { Button } from '../kit/Button';
import { Note } from '../kit/Note';
import { LinkRow } from '../navigation/LinkRow';
import { PermissionRow } from '../settings/PermissionRow';
import { Step, type StepProps } from './Step';

export function PermissionsStep({ onDone }: StepProps): ReactNode {
  return (
    <Step
      title="allow what you want"
      buttons={<Button kind="primary" label="next" onPress={onDone} />}
    >
      <Note>Tap one to turn it on. Skip any: a feature that needs it will ask.</Note>
      {PERMISSION_NAMES.filter((name) => name !== 'home').map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
      <LinkRow
        label="a switch is greyed out?"
        detail="Help with restricted settings."
        to="RestrictedSettings"
      />
    </Step>
  );
}
