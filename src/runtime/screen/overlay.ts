import type { Entry } from '../../domain/apps/entries';
import type { AppKey } from '../../domain/apps/keys';
import { SECOND_MS } from '../../domain/time/units';
import type { Launcher, Pass } from '../core/context';
import { recordFault } from '../core/faults';
import { memory } from '../core/memory';
import { dropQuestion } from '../prompt/questions';
import { arrivalCount, frontOf } from './front';
import { returnToPrompt } from './requests';

/** Android refuses a background start silently. This long without one counts as a refusal. */
const COME_FORWARD_MS = 700;
const OWN_HOME_PRESS_MS = SECOND_MS;
const UNSEEN_LIFE_MS = 10 * SECOND_MS;

/** What covers the launcher's screens. There is one at a time. */
export type Overlay = (
  | {
      readonly kind: 'pause';
      readonly entry: Entry;
      /** The timed session that the user typed, if any. */
      readonly durationMs: number | null;
      readonly secondsLeft: number;
    }
  | {
      /** A wait before loosening a restriction. */
      readonly kind: 'countdown';
      readonly title: string;
      readonly confirmLabel: string;
      readonly secondsLeft: number;
      readonly onConfirm: () => void;
    }
  | { readonly kind: 'block'; readonly app: AppKey }
  | { readonly kind: 'sessionEnd'; readonly app: AppKey; readonly durationMs: number }
) & {
  /** Runs when the user backs out: Cancel, Back or Home. */
  readonly onDismiss?: () => void;
};

type Countdown = Extract<Overlay, { secondsLeft: number }>;

interface OverlayState {
  overlay: Overlay | null;
  raisedAtSteadyMs: number;
  isSeen: boolean;
  interruptedArrival: number | null;
  pressedHomeAtSteadyMs: number;
}

const state = memory(
  (): OverlayState => ({
    overlay: null,
    raisedAtSteadyMs: 0,
    isSeen: false,
    interruptedArrival: null,
    pressedHomeAtSteadyMs: -Infinity,
  }),
);

export function overlayOf(launcher: Launcher): Overlay | null {
  return state(launcher).overlay;
}

/** An overlay with `secondsLeft` counts down by itself, and does nothing at zero. */
export function showOverlay(launcher: Launcher, overlay: Overlay): void {
  const current = state(launcher);
  current.overlay = overlay;
  current.raisedAtSteadyMs = launcher.now().steadyMs;
  current.isSeen = frontOf(launcher).kind === 'launcher';
  launcher.changed();
  if ('secondsLeft' in overlay) {
    countDown(launcher, overlay).catch((error: unknown) =>
      recordFault(launcher, 'countdown', error),
    );
  }
}

/** Takes the overlay away because its work is done or its reason has gone. */
export function closeOverlay(launcher: Launcher): void {
  state(launcher).overlay = null;
  launcher.changed();
}

/** The user backs out. */
export function dismissOverlay(launcher: Launcher): void {
  const overlay = overlayOf(launcher);
  closeOverlay(launcher);
  overlay?.onDismiss?.();
}

export function confirmCountdown(launcher: Launcher): void {
  const overlay = overlayOf(launcher);
  if (overlay?.kind !== 'countdown' || overlay.secondsLeft > 0) return;
  closeOverlay(launcher);
  overlay.onConfirm();
}

/**
 * Brings the launcher forward with an overlay, over the app in front. A step may call it on every
 * pass: it acts once each time the app arrives, and never on a locked phone.
 */
export function interrupt(launcher: Launcher, overlay: Overlay): void {
  const current = state(launcher);
  const arrival = arrivalCount(launcher);
  const isNews = current.interruptedArrival !== arrival || current.overlay?.kind !== overlay.kind;
  if (!isNews || !launcher.ports.screen.isUnlocked()) return;
  current.interruptedArrival = arrival;
  showOverlay(launcher, overlay);
  launcher.ports.screen.comeForward(`${overlay.kind} ${arrival}`);
  if (overlay.kind === 'block')
    launcher.spawn('blocking', () => insist(launcher, overlay, arrival));
}

async function insist(launcher: Launcher, overlay: Overlay, arrival: number): Promise<void> {
  // The phone stays awake for this wait, so it ends as soon as anything has come in front.
  await new Promise<void>((resolve, reject) => {
    const stop = launcher.subscribe(() => arrivalCount(launcher) !== arrival && resolve());
    launcher.ports.clock.delay(COME_FORWARD_MS).finally(stop).then(resolve, reject);
  });
  launcher.reconcile();
  if (overlayOf(launcher) !== overlay || arrivalCount(launcher) !== arrival) return;
  if (launcher.ports.screen.pressHome()) {
    state(launcher).pressedHomeAtSteadyMs = launcher.now().steadyMs;
  }
}

async function countDown(launcher: Launcher, start: Countdown): Promise<void> {
  let shown = start;
  while (shown.secondsLeft > 0) {
    await launcher.ports.clock.delay(SECOND_MS);
    if (overlayOf(launcher) !== shown) return;
    shown = { ...shown, secondsLeft: shown.secondsLeft - 1 };
    state(launcher).overlay = shown;
    launcher.changed();
  }
}

export function reconcileOverlay(launcher: Launcher, pass: Pass): void {
  const current = state(launcher);
  const { steadyMs } = pass.now;
  if (current.overlay) {
    const wasNeverSeen = !current.isSeen && steadyMs - current.raisedAtSteadyMs > UNSEEN_LIFE_MS;
    // A countdown cannot be waited out in another app.
    const wasLeft = 'secondsLeft' in current.overlay && pass.saw('launcherPaused');
    if (wasLeft) dismissOverlay(launcher);
    else if (wasNeverSeen) closeOverlay(launcher);
  }
  for (const signal of pass.signals) {
    if (signal.kind !== 'home' || signal.token !== null) continue;
    const isOurs = steadyMs - current.pressedHomeAtSteadyMs <= OWN_HOME_PRESS_MS;
    current.pressedHomeAtSteadyMs = -Infinity;
    if (isOurs) continue;
    if (current.isSeen) dismissOverlay(launcher);
    dropQuestion(launcher);
    returnToPrompt(launcher);
  }
  if (frontOf(launcher).kind === 'launcher') current.isSeen = true;
  // Home from another app is a return to an unanswered reminder, and no answer to it.
  else if (current.overlay?.kind === 'sessionEnd') current.isSeen = false;
}
