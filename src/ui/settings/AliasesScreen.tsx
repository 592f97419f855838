import { sortBy } from 'es-toolkit/array/sortBy';
import { type ReactNode, useState } from 'react';
import { checkName } from '../../commands/names';
import { COMMANDS } from '../../commands/registry';
import type { Entry } from '../../domain/apps/entries';
import type { Result } from '../../domain/result';
import { aliasesOf, setAlias } from '../../runtime/apps/aliases';
import { AppPicker } from '../apps/AppPicker';
import { appsAndShortcuts } from '../apps/candidates';
import { FieldPage } from '../kit/FieldPage';
import { useLauncher } from '../useLauncher';
import { CollectionPage } from './CollectionPage';

export function AliasesScreen(): ReactNode {
  const launcher = useLauncher();
  const [step, setStep] = useState<'list' | 'pick' | Entry>('list');
  const aliases = aliasesOf(launcher);
  const showList = (): void => setStep('list');

  function name(entry: Entry, typed: string): Result {
    const checked = checkName(launcher, COMMANDS, typed, entry);
    return checked.ok ? setAlias(launcher, entry, checked.value) : checked;
  }

  if (step === 'pick') {
    return (
      <AppPicker
        title="add an alias"
        entries={appsAndShortcuts(launcher)}
        onPick={setStep}
        onBack={showList}
      />
    );
  }
  if (step !== 'list') {
    return (
      <FieldPage
        title={step.title}
        label="alias"
        note="One word. Typing it puts this app first."
        initial={aliases.get(step)}
        onSubmit={(typed) => name(step, typed)}
        onClose={showList}
      />
    );
  }
  const members = [...aliases].map(([entry, alias]) => ({
    label: alias,
    detail: entry.title,
    edit: () => setStep(entry),
    remove: () => setAlias(launcher, entry, null),
    restore: () => name(entry, alias),
  }));
  return (
    <CollectionPage
      title="aliases"
      hint="An alias is your own short name for an app, such as ig."
      members={sortBy(members, ['label'])}
      add={{ label: 'add an alias', onPress: () => setStep('pick') }}
    />
  );
}
