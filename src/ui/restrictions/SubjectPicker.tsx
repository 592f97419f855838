import { xor } from 'es-toolkit/array/xor';
import { type ReactNode, useState } from 'react';
import { type Entry, spoken } from '../../domain/apps/entries';
import { titlesOf } from '../../runtime/apps/catalog';
import { groupsOf } from '../../runtime/apps/groups';
import type { Subject } from '../../store/schema/restrictions';
import { AppPicker } from '../apps/AppPicker';
import { Button, ButtonRow } from '../kit/Button';
import { Page } from '../kit/Page';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { useLauncher } from '../useLauncher';

interface Props {
  readonly title: string;
  readonly entries: readonly Entry[];
  /** What was chosen before the user came back a step. */
  readonly initial?: Subject;
  readonly onChosen: (subject: Subject) => void;
  readonly onBack: () => void;
}

/** Asks what a rule is about: some apps or, if the user has any, a group. */
export function SubjectPicker({ title, entries, initial, onChosen, onBack }: Props): ReactNode {
  const launcher = useLauncher();
  const groups = [...groupsOf(launcher)];
  const [wantsApps, setWantsApps] = useState(false);
  const [apps, setApps] = useState(initial?.apps ?? []);

  if (groups.length > 0 && !wantsApps) {
    return (
      <Page title={title} onBack={onBack}>
        <Row label="choose apps" onPress={() => setWantsApps(true)} />
        <Section title="or a group">
          {groups.map(([name, members]) => (
            <Row
              key={name}
              label={name}
              detail={titlesOf(launcher, members)}
              spoken={spoken(`${name}, ${titlesOf(launcher, members)}`)}
              onPress={() => onChosen({ apps: [], groups: [name] })}
            />
          ))}
        </Section>
      </Page>
    );
  }
  return (
    <AppPicker
      title={title}
      entries={entries}
      isChosen={({ app }) => apps.includes(app)}
      onPick={({ app }) => setApps(xor(apps, [app]))}
      onBack={wantsApps ? () => setWantsApps(false) : onBack}
      footer={
        <ButtonRow>
          <Button
            kind="primary"
            label="next"
            disabled={apps.length === 0}
            onPress={() => onChosen({ apps, groups: [] })}
          />
        </ButtonRow>
      }
    />
  );
}
