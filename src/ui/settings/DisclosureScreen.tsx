import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { requestFromAndroid } from '../../runtime/permissions';
import { Button, ButtonRow } from '../kit/Button';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Section } from '../kit/Section';
import { LinkRow } from '../navigation/LinkRow';
import { useLauncher } from '../useLauncher';

/** Play requires this consent before Android's own switch is shown. */
export function DisclosureScreen(): ReactNode {
  const launcher = useLauncher();
  const navigation = useNavigation();

  function accept(): void {
    navigation.goBack();
    void requestFromAndroid(launcher, 'accessibility');
  }

  return (
    <Page
      title="accessibility"
      testID="disclosure"
      footer={
        <ButtonRow>
          <Button label="decline" onPress={() => navigation.goBack()} />
          <Button kind="primary" label="accept" onPress={accept} />
        </ButtonRow>
      }
    >
      {launcher.ports.permissions.isAdvancedProtectionOn() ? (
        <Note tone="ink">
          ! Advanced Protection is on, so Android may refuse this service. Blocks still hold for
          apps opened from the launcher.
        </Note>
      ) : null}
      <Section title="what is read">
        <Note tone="ink">
          Text Launcher's accessibility service sees which app comes to the front, also while you
          are in other apps. It cannot read the screen or what you type.
        </Note>
      </Section>
      <Section title="why">
        <Note tone="ink">
          To keep the apps that you block closed, to tell you when a timed session is up, and to
          lock the screen or open notifications when you ask.
        </Note>
      </Section>
      <Section title="where it goes">
        <Note tone="ink">
          Nowhere. It stays on this phone, and you can switch the service off at any time.
        </Note>
      </Section>
      <Section title="next">
        <Note tone="ink">If you accept, turn on Text Launcher in the list that Android opens.</Note>
        <LinkRow label="switch greyed out?" value="help" to="RestrictedSettings" />
      </Section>
    </Page>
  );
}
