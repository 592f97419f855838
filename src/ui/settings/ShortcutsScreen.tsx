import type { ReactNode } from 'react';
import { titlesOf } from '../../runtime/apps/catalog';
import { addedShortcuts, removeShortcut } from '../../runtime/apps/shortcuts';
import { useLauncher } from '../useLauncher';
import { CollectionPage } from './CollectionPage';

export function ShortcutsScreen(): ReactNode {
  const launcher = useLauncher();
  return (
    <CollectionPage
      title="added shortcuts"
      hint={'Choose "add to home screen" in a browser or another app, then open it by name.'}
      members={addedShortcuts(launcher).map((entry) => ({
        label: entry.title,
        detail: `from ${titlesOf(launcher, [entry.app])}`,
        remove: () => removeShortcut(launcher, entry),
      }))}
    />
  );
}
