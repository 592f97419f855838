import { sortBy } from 'es-toolkit/array/sortBy';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { type Entry, isLocked, toEntries } from '../../domain/apps/entries';
import type { Profile } from '../../domain/apps/facts';
import { fold } from '../../domain/matching/fold';
import type { AppsPort } from '../../ports/apps';

/** The phone's icons from A to Z, read straight from Android at the start and on every return. */
export function useIcons(apps: AppsPort): readonly Entry[] {
  const [icons, setIcons] = useState<readonly Entry[]>([]);

  useEffect(() => {
    const read = (): void => void listIcons(apps).then(setIcons);
    read();
    const returns = AppState.addEventListener('change', read);
    return () => returns.remove();
  }, [apps]);

  // No signal reaches this screen, so each render asks whether private space has been locked since.
  const open = new Set(openProfiles(apps).map(({ id }) => id));
  return icons.filter(({ profileId }) => open.has(profileId));
}

function openProfiles(apps: AppsPort): Profile[] {
  try {
    return apps.profiles().filter((profile) => !isLocked(profile));
  } catch {
    return [];
  }
}

async function listIcons(apps: AppsPort): Promise<Entry[]> {
  const answers = await Promise.allSettled(
    openProfiles(apps).map(
      async (profile) => [profile, { ...(await apps.list(profile.id)), shortcuts: [] }] as const,
    ),
  );
  const listings = answers.flatMap((answer) =>
    answer.status === 'fulfilled' ? [answer.value] : [],
  );
  return sortBy(toEntries(listings), [({ title }) => fold(title)]);
}
