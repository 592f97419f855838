import type { ReactNode } from 'react';
import { isWorking, PERMISSION_NAMES } from '../../runtime/permissions';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { LinkRow } from '../navigation/LinkRow';
import { useLauncher } from '../useLauncher';
import { PermissionRow } from './PermissionRow';

export function PermissionsScreen(): ReactNode {
  const launcher = useLauncher();

  function switchOffAccessibility(): void {
    launcher.ports.permissions.disableAccessibility();
    launcher.reconcile();
  }

  return (
    <Page title="permissions">
      <Note>Each one is optional, and nothing that is read leaves this phone.</Note>
      {PERMISSION_NAMES.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
      <Section title="trouble">
        <LinkRow
          label="restricted settings"
          detail="If Android greys a switch out, or says that access is denied."
          to="RestrictedSettings"
        />
        {isWorking(launcher, 'accessibility') ? (
          <Row
            label="switch the service off"
            detail="Some bank apps refuse to run beside any accessibility service."
            onPress={switchOffAccessibility}
          />
        ) : null}
      </Section>
    </Page>
  );
}
