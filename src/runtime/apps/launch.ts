import { type Entry, isShortcut } from '../../domain/apps/entries';
import type { Launcher } from '../core/context';
import { print, report } from '../prompt/output';
import { isBlocked } from '../restrictions/gate';
import { noteLaunched } from '../screen/front';
import { closeOverlay, overlayOf, showOverlay } from '../screen/overlay';
import { startSession } from '../sessions/sessions';
import { entryById } from './catalog';
import { choicesOf } from './choices';
import { countLaunch } from './launchCounts';
import { isPaused, setQuiet } from './profiles';

interface LaunchOptions {
  /** Starts a timed session once the app is open. */
  readonly durationMs?: number | null;
  /** For going back to an app, or answering its notification: neither is a reflex. */
  readonly skipPause?: boolean;
  /** Tried in place of the icon, which opens if this returns false. */
  readonly openWith?: () => boolean;
}

/** The one way from the launcher into an app: restriction, pause, restriction, open, timer. */
export function launch(launcher: Launcher, wanted: Entry, options: LaunchOptions = {}): void {
  // A row may have been on screen since before the app changed, or its profile was locked.
  const entry = entryById(launcher, wanted.id);
  const { durationMs = null, skipPause = false, openWith } = options;
  if (!entry) return print(launcher, 'that app is not available');

  const { app } = entry;
  if (isBlocked(launcher, app)) return showOverlay(launcher, { kind: 'block', app });
  if (isPaused(launcher, entry)) {
    const onTap = (): void => report(launcher, setQuiet(launcher, entry.profileKind, false));
    return print(launcher, { text: 'work apps are paused', hint: 'turn them on', onTap });
  }

  const secondsLeft = skipPause ? 0 : choicesOf(launcher, app).pauseSeconds;
  if (secondsLeft > 0) {
    const onDismiss = (): void => countLaunch(launcher, app, 'backedOut');
    return showOverlay(launcher, { kind: 'pause', entry, durationMs, secondsLeft, onDismiss });
  }

  if (!openWith?.() && !open(launcher, entry))
    return print(launcher, `could not open ${entry.title}`);
  noteLaunched(launcher, entry);
  launcher.store.record(() => launcher.store.values.lastLaunchedApp.set(app));
  if (durationMs !== null) startSession(launcher, entry, durationMs);
  countLaunch(launcher, app, 'opened');
  launcher.reconcile();
}

/** "Open anyway", or one of the session lengths beside it. Does nothing before zero. */
export function openAfterPause(launcher: Launcher, durationMs?: number): void {
  const pause = overlayOf(launcher);
  if (pause?.kind !== 'pause' || pause.secondsLeft > 0) return;
  closeOverlay(launcher);
  launch(launcher, pause.entry, { durationMs: durationMs ?? pause.durationMs, skipPause: true });
}

function open({ ports }: Launcher, { profileId, packageName, target }: Entry): boolean {
  const app = { profileId, packageName };
  return isShortcut(target)
    ? ports.apps.launchShortcut(app, target.shortcutId)
    : ports.apps.launch(app, target.className);
}
