import { sortBy } from 'es-toolkit/array/sortBy';
import { xor } from 'es-toolkit/array/xor';
import { type ReactNode, useState } from 'react';
import { checkName } from '../../commands/names';
import { COMMANDS } from '../../commands/registry';
import type { Result } from '../../domain/result';
import { titlesOf } from '../../runtime/apps/catalog';
import { groupsOf, setGroup } from '../../runtime/apps/groups';
import { AppPicker } from '../apps/AppPicker';
import { Button, ButtonRow } from '../kit/Button';
import { FieldPage } from '../kit/FieldPage';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { CollectionPage } from './CollectionPage';

export function GroupsScreen(): ReactNode {
  const launcher = useLauncher();
  const [isNaming, setIsNaming] = useState(false);
  const [open, setOpen] = useState<string | null>(null);
  const groups = groupsOf(launcher);

  function begin(typed: string): Result<string> {
    const name = checkName(launcher, COMMANDS, typed, 'group');
    if (name.ok) setOpen(name.value);
    return name;
  }

  if (open !== null) {
    const apps = groups.get(open) ?? [];
    return (
      <AppPicker
        title={open}
        note="A group is kept for as long as it has an app."
        isChosen={({ app }) => apps.includes(app)}
        onPick={({ app }) => toastIfRefused(setGroup(launcher, open, xor(apps, [app])))}
        onBack={() => setOpen(null)}
        footer={
          <ButtonRow>
            <Button kind="primary" label="done" onPress={() => setOpen(null)} />
          </ButtonRow>
        }
      />
    );
  }
  if (isNaming) {
    return (
      <FieldPage
        title="add a group"
        label="name"
        note="One word, such as social. You choose its apps next."
        submitLabel="next"
        onSubmit={begin}
        onClose={() => setIsNaming(false)}
      />
    );
  }
  const members = [...groups].map(([name, apps]) => ({
    label: name,
    detail: titlesOf(launcher, apps),
    edit: () => setOpen(name),
    remove: () => setGroup(launcher, name, []),
    restore: () => setGroup(launcher, name, apps),
  }));
  return (
    <CollectionPage
      title="groups"
      hint={'A group names several apps at once, as in "pause social 10".'}
      members={sortBy(members, ['label'])}
      add={{ label: 'add a group', onPress: () => setIsNaming(true) }}
    />
  );
}
