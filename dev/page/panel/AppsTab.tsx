import { snakeCase } from 'es-toolkit/string';
import { type ReactElement, useState } from 'react';
import type { ProfileKind } from '../../../src/domain/apps/facts';
import { useReading, useSimulator } from '../hooks';
import { Action, Group, Input, Row, Select, Switch } from './fields';
import { useAppChoice } from './useAppChoice';

const PROFILES = { personal: 'Personal', work: 'Work', private: 'Private space', clone: 'Clone' };

function InstalledApp(): ReactElement | null {
  const { phone } = useSimulator();
  const choice = useAppChoice();
  const packageName = choice.value;
  const [shortcut, setShortcut] = useState('Recipes');
  const available = useReading((inspect) =>
    [...inspect.raw().apps.values()].some(
      (app) => app.packageName === packageName && app.available,
    ),
  );
  if (!packageName) return null;
  return (
    <Group
      title="An installed app"
      hint="Opening it here goes round the launcher, as Recents or a link would. Only the home app is asked to add a shortcut."
    >
      <Row>
        <Select label="App" {...choice} />
        <Action label="Open from outside" run={() => phone.open(packageName)} />
      </Row>
      <Row>
        <Action label="Swap its activity" run={() => phone.apps.swapActivity(packageName)} />
        <Action
          label="Add a second icon"
          run={() => phone.apps.addIcon(packageName, `${choice.options[packageName]} Extra`)}
        />
        <Action label="Uninstall" run={() => phone.uninstall(packageName)} />
      </Row>
      <Switch
        label="Its storage is available"
        value={available}
        onChange={(on) => phone.apps.setAvailable(packageName, on)}
      />
      <Row>
        <Input label="Shortcut" value={shortcut} onChange={setShortcut} />
        <Action
          label="Add to home screen"
          disabled={!shortcut.trim()}
          run={() =>
            phone.apps.requestShortcut(packageName, { shortcutId: shortcut, label: shortcut })
          }
        />
      </Row>
    </Group>
  );
}

function NewApp(): ReactElement {
  const { phone } = useSimulator();
  const [label, setLabel] = useState('Chess');
  const [profile, setProfile] = useState<ProfileKind>('personal');
  const packageName = `com.example.${snakeCase(label)}`;
  return (
    <Group title="A new app">
      <Row>
        <Input label="Name" value={label} onChange={setLabel} />
        <Select label="Profile" value={profile} options={PROFILES} onChange={setProfile} />
        <Action
          label="Install"
          disabled={!label.trim()}
          run={() => phone.install({ packageName, label, profile })}
        />
      </Row>
    </Group>
  );
}

export function AppsTab(): ReactElement {
  const { phone } = useSimulator();
  const profiles = useReading((inspect) => inspect.raw().profiles.all);
  const work = profiles.find(({ kind }) => kind === 'work');
  const space = profiles.find(({ kind }) => kind === 'private');
  return (
    <>
      <InstalledApp />
      <NewApp />
      <Group title="Profiles">
        <Row>
          <Switch
            label="Work apps paused"
            value={work?.quiet ?? false}
            onChange={(on) => phone.setProfile('work', on ? 'locked' : 'open')}
          />
          <Switch
            label="Work apps unreadable"
            value={work?.listingThrows ?? false}
            onChange={(listingThrows) => phone.apps.setProfileQuirks('work', { listingThrows })}
          />
          <Switch
            label="Private space locked"
            value={space?.quiet ?? false}
            onChange={(on) => phone.setProfile('private', on ? 'locked' : 'open')}
          />
          <Switch
            label="Hidden when locked"
            value={space?.entryHidden ?? false}
            onChange={(entryHidden) => phone.apps.setProfileQuirks('private', { entryHidden })}
          />
        </Row>
      </Group>
    </>
  );
}
