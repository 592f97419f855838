import { type AppKey, appKeyOf } from '../../domain/apps/keys';
import { isCopyOf, strictestOn, type Target } from '../../domain/restrictions/decision';
import type { Restriction } from '../../domain/restrictions/rules';
import { isPurchaseSheet } from '../../domain/restrictions/vital';
import type { Now } from '../../domain/time/now';
import { profilesOf } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { isWorking } from '../permissions';
import { frontOf } from '../screen/front';
import { closeOverlay, interrupt, overlayOf } from '../screen/overlay';
import { isBlocked } from './gate';
import { inForceOf } from './inForce';
import { isNeverBlocked, ringingNow } from './vital';

type Judgement =
  | { readonly kind: 'allowed' }
  /** Spared only until its call or alarm is over. */
  | { readonly kind: 'ringing' }
  | { readonly kind: 'blocked'; readonly app: AppKey };

const ALLOWED: Judgement = { kind: 'allowed' };

/** Covers a restricted app that is in front, and takes away a block screen that has lost its point. */
export function enforce(launcher: Launcher, now: Now): Judgement {
  const judgement = judgeFront(launcher, now);
  const shown = overlayOf(launcher);
  if (judgement.kind === 'blocked') {
    interrupt(launcher, { kind: 'block', app: judgement.app });
  } else if (shown?.kind === 'block') {
    const hasMovedOn = frontOf(launcher).kind === 'app';
    if (hasMovedOn || !isBlocked(launcher, shown.app)) closeOverlay(launcher);
  }
  return judgement;
}

function judgeFront(launcher: Launcher, now: Now): Judgement {
  const front = frontOf(launcher);
  if (front.kind !== 'app') return ALLOWED;
  const restriction = strictestOn(inForceOf(launcher, now), front);
  // Without window signals the app in front is a guess, and the user may have left it long ago.
  if (!restriction || !isWorking(launcher, 'accessibility')) return ALLOWED;

  const { packageName, className } = front;
  if (isNeverBlocked(launcher, packageName) || isPurchaseSheet(packageName, className)) {
    return ALLOWED;
  }
  if (ringingNow(launcher)(packageName)) return { kind: 'ringing' };
  return { kind: 'blocked', app: restrictedCopy(launcher, restriction, front) };
}

/** A focus names no copy of what it closes, and closes them all alike. */
function restrictedCopy(launcher: Launcher, { apps }: Restriction, target: Target): AppKey {
  const profileId = target.profileId ?? profilesOf(launcher, 'personal')[0]?.id ?? 0;
  return apps.find((app) => isCopyOf(app, target)) ?? appKeyOf({ ...target, profileId });
}
