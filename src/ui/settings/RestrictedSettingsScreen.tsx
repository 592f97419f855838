import type { ReactNode } from 'react';
import { appInfoPage } from '../../domain/apps/appInfoPage';
import { rolesOf } from '../../runtime/apps/roles';
import { Button, ButtonRow } from '../kit/Button';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Row } from '../kit/Row';
import { useLauncher } from '../useLauncher';
import { openAndroidSettings } from './openAndroidSettings';

const STEPS = [
  'Try the switch once, and close the warning.',
  'Open app info, then the menu at the top right.',
  'Choose "Allow restricted settings".',
  'Come back and try the switch again.',
];

export function RestrictedSettingsScreen(): ReactNode {
  const launcher = useLauncher();
  const openAppInfo = (): void =>
    openAndroidSettings(launcher, appInfoPage(rolesOf(launcher).self));

  return (
    <Page
      title="restricted settings"
      footer={
        <ButtonRow>
          <Button kind="primary" label="open app info" onPress={openAppInfo} />
        </ButtonRow>
      }
    >
      <Note>
        For an app installed from outside a store, Android locks accessibility, notification access
        and usage access until you allow them.
      </Note>
      {STEPS.map((step, index) => (
        <Row key={step} mark={`${index + 1}.`} label={step} />
      ))}
    </Page>
  );
}
