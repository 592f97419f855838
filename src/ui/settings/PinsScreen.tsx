import { type ReactNode, useState } from 'react';
import { type Entry, spoken } from '../../domain/apps/entries';
import { isPinned, MAX_PINS, movePin, pin, pinsOf, unpin } from '../../runtime/apps/pins';
import { AppPicker } from '../apps/AppPicker';
import { appsAndShortcuts } from '../apps/candidates';
import { Button } from '../kit/Button';
import { showToast, toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { CollectionPage } from './CollectionPage';

const MOVES = [
  { by: -1, arrow: '↑', direction: 'up' },
  { by: 1, arrow: '↓', direction: 'down' },
] as const;

export function PinsScreen(): ReactNode {
  const launcher = useLauncher();
  const [isPicking, setIsPicking] = useState(false);
  const pins = pinsOf(launcher);

  function add(entry: Entry): void {
    if (toastIfRefused(pin(launcher, [entry]))) setIsPicking(false);
  }

  if (isPicking) {
    const unpinned = appsAndShortcuts(launcher).filter((entry) => !isPinned(launcher, entry));
    return (
      <AppPicker
        title="pin an app"
        entries={unpinned}
        onPick={add}
        onBack={() => setIsPicking(false)}
      />
    );
  }
  return (
    <CollectionPage
      title="pinned apps"
      hint={`Up to ${MAX_PINS} apps stay on the home screen, one tap away.`}
      members={pins.map((entry, place) => ({
        label: entry.title,
        remove: () => unpin(launcher, [entry]),
        buttons: MOVES.map(({ by, arrow, direction }) => (
          <Button
            key={direction}
            kind="plain"
            label={arrow}
            spoken={`move ${spoken(entry.title)} ${direction}`}
            disabled={!pins[place + by]}
            onPress={() => toastIfRefused(movePin(launcher, entry, by))}
          />
        )),
      }))}
      add={{
        label: 'pin an app',
        onPress: () =>
          pins.length < MAX_PINS ? setIsPicking(true) : showToast(`max ${MAX_PINS} pins`),
      }}
    />
  );
}
