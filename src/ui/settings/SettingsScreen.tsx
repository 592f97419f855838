import type { ReactNode } from 'react';
import { aliasesOf } from '../../runtime/apps/aliases';
import { choicesOf } from '../../runtime/apps/choices';
import { groupsOf } from '../../runtime/apps/groups';
import { MAX_PINS, pinsOf } from '../../runtime/apps/pins';
import { addedShortcuts } from '../../runtime/apps/shortcuts';
import { swipeUpEntryOf } from '../../runtime/apps/swipeUp';
import { isWorking, PERMISSION_NAMES } from '../../runtime/permissions';
import { changeSetting, settingOf } from '../../runtime/settings';
import { eachApp } from '../apps/candidates';
import { SwitchRow } from '../kit/Choices';
import { Page } from '../kit/Page';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { toastIfRefused } from '../kit/Toasts';
import { LinkRow } from '../navigation/LinkRow';
import { ProRow } from '../pro/ProRow';
import { WeeklySummaryRow } from '../usage/WeeklySummaryRow';
import { useLauncher } from '../useLauncher';
import { openAndroidSettings } from './openAndroidSettings';
import { engineNameOf } from './SearchEngineScreen';

export function SettingsScreen(): ReactNode {
  const launcher = useLauncher();
  const choices = eachApp(launcher).map(({ app }) => choicesOf(launcher, app));
  const hidden = choices.filter((choice) => choice.hidden);
  const paused = choices.filter((choice) => choice.pauseSeconds > 0);
  const granted = PERMISSION_NAMES.filter((name) => isWorking(launcher, name));
  const theme = `${settingOf(launcher, 'scheme')}, ${settingOf(launcher, 'theme')}`;
  const engine = engineNameOf(settingOf(launcher, 'searchTemplate'));

  return (
    <Page title="settings">
      <Section title="home screen">
        <LinkRow
          to="Pins"
          label="pinned apps"
          value={`${pinsOf(launcher).length} of ${MAX_PINS}`}
        />
        <LinkRow
          to="SwipeUpApp"
          label="swipe-up app"
          value={swipeUpEntryOf(launcher)?.title ?? 'none'}
        />
        <LinkRow to="Theme" label="theme" value={theme} />
        <LinkRow to="TextSize" label="text size" value={settingOf(launcher, 'textSize')} />
        <SwitchRow
          label="keyboard on arrival"
          value={settingOf(launcher, 'keyboardOnArrival')}
          onChange={(isOn) => toastIfRefused(changeSetting(launcher, 'keyboardOnArrival', isOn))}
        />
      </Section>
      <Section title="typing">
        <LinkRow to="Aliases" label="aliases" value={countOf(aliasesOf(launcher).size)} />
        <LinkRow to="Groups" label="groups" value={countOf(groupsOf(launcher).size)} />
        <LinkRow to="HiddenApps" label="hidden apps" value={countOf(hidden.length)} />
        <LinkRow
          to="Shortcuts"
          label="added shortcuts"
          value={countOf(addedShortcuts(launcher).length)}
        />
        <LinkRow to="SearchEngine" label="search engine" value={engine} />
      </Section>
      <Section title="attention">
        <LinkRow to="Pauses" label="launch pauses" value={countOf(paused.length)} />
        <LinkRow to="DigestSettings" label="notification digest" />
        <WeeklySummaryRow />
      </Section>
      <Section title="blocking">
        <ProRow />
        <LinkRow to="Schedules" label="schedules" />
        <LinkRow to="Limits" label="daily limits" />
        <LinkRow to="DetoxApps" label="detox apps" />
      </Section>
      <Section title="this phone">
        <LinkRow
          to="Permissions"
          label="permissions"
          value={`${granted.length} of ${PERMISSION_NAMES.length}`}
        />
        <LinkRow to="Data" label="your data" detail="Export, import or reset." />
        <Row
          label="use another launcher"
          detail="Opens Android's choice of home app."
          onPress={() =>
            openAndroidSettings(launcher, { action: 'android.settings.HOME_SETTINGS' })
          }
        />
      </Section>
    </Page>
  );
}

function countOf(count: number): string {
  return count === 0 ? 'none' : String(count);
}
