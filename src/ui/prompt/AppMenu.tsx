import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { attempt } from '../../commands/line/attempt';
import { type Entry, isShortcut, spoken } from '../../domain/apps/entries';
import type { Result } from '../../domain/result';
import { changeChoices, choicesOf } from '../../runtime/apps/choices';
import { showInfo, uninstall } from '../../runtime/apps/manage';
import { isPinned, pin, unpin } from '../../runtime/apps/pins';
import type { Launcher } from '../../runtime/core/context';
import { report } from '../../runtime/prompt/output';
import { AppTitle } from '../apps/AppTitle';
import { Button, ButtonRow } from '../kit/Button';
import { useBack } from '../kit/useBack';
import { SPACE } from '../theme/metrics';
import { useLauncher } from '../useLauncher';

interface Offer {
  readonly label: string;
  readonly run: () => Result;
  /** The reply's verb. Android reports on what it does itself. */
  readonly done?: string;
}

interface Props {
  readonly entry: Entry;
  readonly maxHeightDp: number;
  readonly onClose: () => void;
}

/** What a long press on an app offers. It takes the pins' place. */
export function AppMenu({ entry, maxHeightDp, onClose }: Props): ReactNode {
  const launcher = useLauncher();
  useBack(onClose);

  function take({ run, done }: Offer): void {
    onClose();
    attempt(launcher, () => report(launcher, run(), ...(done ? [`${done} ${entry.title}`] : [])));
  }

  return (
    <ScrollView
      testID="app-menu"
      keyboardShouldPersistTaps="always"
      style={styles.menu(maxHeightDp)}
    >
      <View style={styles.heading}>
        <View accessible role="heading" aria-label={spoken(entry.title)} style={styles.title}>
          <AppTitle entry={entry} size="body" />
        </View>
        <Button kind="plain" label="✕" spoken="close" onPress={onClose} />
      </View>
      <ButtonRow>
        {offersFor(launcher, entry).map((offer) => (
          <Button key={offer.label} label={offer.label} onPress={() => take(offer)} />
        ))}
      </ButtonRow>
    </ScrollView>
  );
}

function offersFor(launcher: Launcher, entry: Entry): Offer[] {
  const pinning = isPinned(launcher, entry)
    ? { label: 'unpin', run: () => unpin(launcher, [entry]), done: 'unpinned' }
    : { label: 'pin', run: () => pin(launcher, [entry]), done: 'pinned' };
  const remove = (): Result => uninstall(launcher, entry);
  if (isShortcut(entry.target)) {
    return compact([
      pinning,
      entry.target.added && { label: 'remove', run: remove, done: 'removed' },
    ]);
  }
  const { hidden } = choicesOf(launcher, entry.app);
  return [
    pinning,
    {
      label: hidden ? 'unhide' : 'hide',
      run: () => changeChoices(launcher, [entry.app], { hidden: !hidden }),
      done: hidden ? 'unhid' : 'hid',
    },
    { label: 'info', run: () => showInfo(launcher, entry) },
    { label: 'uninstall', run: remove },
  ];
}

const styles = StyleSheet.create({
  menu: (maxHeight: number) => ({ flexGrow: 0, maxHeight, marginBottom: SPACE.medium }),
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.gutter },
  title: { flex: 1 },
});
