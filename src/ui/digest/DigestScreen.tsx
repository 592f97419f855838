import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useMemo } from 'react';
import { attempt } from '../../commands/line/attempt';
import { spoken } from '../../domain/apps/entries';
import { byApp, type HeldApp, type HeldItem } from '../../domain/digest/held';
import { droppedNote } from '../../domain/digest/summary';
import { formatWhen } from '../../domain/time/format';
import { clearHeld, openHeld, undoClear } from '../../runtime/digest/answers';
import { nextDigestAtMs } from '../../runtime/digest/delivery';
import { droppedCountOf, heldItems, senderTitle } from '../../runtime/digest/items';
import { Button, ButtonRow } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Note } from '../kit/Note';
import { ListPage } from '../kit/Page';
import { Section } from '../kit/Section';
import { showToast, toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { HeldRow } from './HeldRow';
import { MissingGrants } from './MissingGrants';

/** In screens. The default of 21 would draw half of a full digest on opening it. */
const DRAWN_WINDOW = 5;

export function DigestScreen(): ReactNode {
  const launcher = useLauncher();
  const navigation = useNavigation();
  const items = heldItems(launcher);
  const rows = useMemo(() => byApp(items).flatMap((group) => [group, ...group.items]), [items]);
  const now = launcher.now();
  const formats = launcher.ports.clock.formats();
  const nextAtMs = nextDigestAtMs(launcher);
  const droppedCount = droppedCountOf(launcher);

  const open = useCallback(
    (item: HeldItem) => attempt(launcher, () => void toastIfRefused(openHeld(launcher, item))),
    [launcher],
  );

  function clearAll(): void {
    if (!toastIfRefused(clearHeld(launcher, items))) return;
    const run = (): void => void toastIfRefused(undoClear(launcher));
    showToast(`cleared ${items.length}`, { label: 'undo', run });
  }

  function renderRow({ item: row }: { readonly item: HeldApp | HeldItem }): ReactElement {
    if ('id' in row) {
      return <HeldRow item={row} time={formatWhen(row.postedAtMs, now, formats)} onOpen={open} />;
    }
    const count = row.items.length > 1 ? ` (${row.items.length})` : '';
    const title = senderTitle(launcher, row.app) + count;
    return <Section title={title} spoken={spoken(title)} />;
  }

  return (
    <ListPage
      title="digest"
      testID="digest"
      action={
        <Button
          kind="plain"
          label="settings"
          onPress={() => navigation.navigate('DigestSettings', undefined, { pop: true })}
        />
      }
      data={rows}
      keyExtractor={(row) => ('id' in row ? String(row.id) : row.app)}
      renderItem={renderRow}
      windowSize={DRAWN_WINDOW}
      ListHeaderComponent={
        <>
          <MissingGrants />
          {droppedCount > 0 ? <Note>{droppedNote(droppedCount)}</Note> : null}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          title="nothing held"
          hint={
            Number.isFinite(nextAtMs)
              ? `next digest: ${formatWhen(nextAtMs, now, formats)}`
              : 'add a digest time in settings to start holding notifications'
          }
        />
      }
      footer={
        items.length > 0 && (
          <ButtonRow>
            <Button label="Clear all" onPress={clearAll} />
          </ButtonRow>
        )
      }
    />
  );
}
