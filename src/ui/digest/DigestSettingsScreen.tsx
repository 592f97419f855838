import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { isAllowed, setAllowed, whyNeverHeld } from '../../runtime/digest/allowed';
import { heldItems } from '../../runtime/digest/items';
import { openNotificationSettings } from '../../runtime/digest/sounds';
import { AppPicker } from '../apps/AppPicker';
import { eachApp } from '../apps/candidates';
import { Page } from '../kit/Page';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { DigestTimes, NewTimePage } from './DigestTimes';
import { MissingGrants } from './MissingGrants';
import { NewWordsPage, PassingWords } from './PassingWords';

const SUB_PAGES = {
  time: NewTimePage,
  words: NewWordsPage,
  allowed: AllowedAppsPage,
  sounds: SoundsPage,
};

export function DigestSettingsScreen(): ReactNode {
  const launcher = useLauncher();
  const navigation = useNavigation();
  const [subPage, setSubPage] = useState<keyof typeof SUB_PAGES | null>(null);
  if (subPage) {
    const SubPage = SUB_PAGES[subPage];
    return <SubPage onBack={() => setSubPage(null)} />;
  }
  const allowed = eachApp(launcher).filter(({ app }) => isAllowed(launcher, app));
  return (
    <Page title="notification digest">
      <MissingGrants />
      <Row
        label="held now"
        value={String(heldItems(launcher).length)}
        onPress={() => navigation.navigate('Digest', undefined, { pop: true })}
      />
      <DigestTimes onAdd={() => setSubPage('time')} />
      <Section title="apps">
        <Row
          label="allowed apps"
          value={String(allowed.length)}
          detail="These are never held. Nor are calls, alarms and one-time codes."
          onPress={() => setSubPage('allowed')}
        />
        <Row
          label="silence an app"
          detail="A held notification can still make its sound first."
          onPress={() => setSubPage('sounds')}
        />
      </Section>
      <PassingWords onAdd={() => setSubPage('words')} />
    </Page>
  );
}

function AllowedAppsPage({ onBack }: { readonly onBack: () => void }): ReactNode {
  const launcher = useLauncher();
  return (
    <AppPicker
      title="allowed apps"
      note="Their notifications come at once, and they stay open during a focus."
      isChosen={({ app }) => isAllowed(launcher, app)}
      detailOf={({ app }) => whyNeverHeld(launcher, app) ?? undefined}
      onPick={({ app }, chosen) => toastIfRefused(setAllowed(launcher, [app], chosen))}
      onBack={onBack}
    />
  );
}

function SoundsPage({ onBack }: { readonly onBack: () => void }): ReactNode {
  const launcher = useLauncher();
  return (
    <AppPicker
      title="silence an app"
      note="This opens the app's notification settings. Choose Silent: what is turned off never reaches the digest."
      entries={eachApp(launcher).filter(
        ({ app }) => !isAllowed(launcher, app) && whyNeverHeld(launcher, app) === null,
      )}
      onPick={(entry) => toastIfRefused(openNotificationSettings(launcher, entry))}
      onBack={onBack}
    />
  );
}
