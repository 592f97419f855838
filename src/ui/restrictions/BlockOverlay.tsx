import type { ReactNode } from 'react';
import { spoken } from '../../domain/apps/entries';
import { type AppKey, refOf } from '../../domain/apps/keys';
import { formatWait, WAYS_OUT } from '../../domain/restrictions/wording';
import { allApps, entryOfApp } from '../../runtime/apps/catalog';
import type { Launcher } from '../../runtime/core/context';
import { verdictOn, waitOf, whenOf } from '../../runtime/restrictions/gate';
import { Overlay } from '../kit/Overlay';
import { WayOut } from '../overlays/WayOut';
import { useLauncher } from '../useLauncher';

/** It is met by reflex, so it offers nothing to tap but Home. */
export function BlockOverlay({ app }: { readonly app: AppKey }): ReactNode {
  const launcher = useLauncher();
  const title = titleFor(launcher, app);
  return (
    <Overlay testID="block" title={title} spokenTitle={spoken(title)} {...explain(launcher, app)}>
      <WayOut label="Home" />
    </Overlay>
  );
}

/** The copy that is restricted may be locked away in private space, while its twin was opened. */
function titleFor(launcher: Launcher, app: AppKey): string {
  const { packageName } = refOf(app);
  const twin = allApps(launcher).find((entry) => entry.packageName === packageName);
  return (entryOfApp(launcher, app) ?? twin)?.title ?? 'this app';
}

function explain(launcher: Launcher, app: AppKey): { numeral?: string; details: string[] } {
  const verdict = verdictOn(launcher, app);
  // An inexact alarm may take the screen away a little late.
  if (!verdict) return { details: ['no longer blocked'] };
  const { reason, opensAtSteadyMs } = verdict;
  const why =
    reason === 'limit' ? 'daily limit reached' : `${reason}, ${waitOf(launcher, verdict)}`;
  if (opensAtSteadyMs === null) return { numeral: '24/7', details: [why, WAYS_OUT[reason]] };
  return {
    numeral: formatWait(reason, opensAtSteadyMs - launcher.now().steadyMs),
    details: [why, `closed until ${whenOf(launcher, opensAtSteadyMs)}`, WAYS_OUT[reason]],
  };
}
