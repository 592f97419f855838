import { HOUR_MS, MINUTE_MS } from '../domain/time/units';
import { reconcileApps } from './apps/reconcile';
import { reconcileRanking } from './apps/search';
import { reconcileShortcutRequests } from './apps/shortcuts';
import { forgetZone, reconcileClock } from './core/clock';
import {
  FREQUENT_SIGNALS,
  type Launcher,
  type Outlook,
  type Pass,
  type Step,
} from './core/context';
import { contain } from './core/faults';
import { reconcileImport } from './data/import';
import { reconcileDigest } from './digest/reconcile';
import { reconcileEntitlement } from './entitlement/reconcile';
import { reconcileRestrictions } from './restrictions/reconcile';
import { reconcileFront } from './screen/front';
import { reconcileOverlay } from './screen/overlay';
import { reconcileSessions } from './sessions/reconcile';
import { reconcileUsage } from './usage/reconcile';

/** In order: learn what is in front, enforce, and only then do what can wait. */
const STEPS: readonly (readonly [name: string, step: Step])[] = [
  ['apps', reconcileApps],
  ['front app', reconcileFront],
  ['overlay', reconcileOverlay],
  ['blocking', reconcileRestrictions],
  ['sessions', reconcileSessions],
  ['digest', reconcileDigest],
  ['shortcuts', reconcileShortcutRequests],
  ['import', reconcileImport],
  ['screen time', reconcileUsage],
  ['Pro', reconcileEntitlement],
  ['clock', reconcileClock],
  ['ranking', reconcileRanking],
];

/** A step that failed cannot say what it waits for, so it gets every chance to run again. */
const AFTER_FAULT_MS = 5 * MINUTE_MS;

export function runPass(launcher: Launcher, isFirst: boolean): void {
  const signals = launcher.ports.signals.take();
  const kinds = new Set(signals.map((signal) => signal.kind));
  forgetZone(launcher);
  const now = launcher.now();
  const pass: Pass = {
    now,
    signals,
    isFirst,
    saw: (...any) => any.some((kind) => kinds.has(kind)),
  };
  const retry: Outlook = {
    dueAtSteadyMs: now.steadyMs + AFTER_FAULT_MS,
    wakeFor: FREQUENT_SIGNALS,
  };
  const outlooks = STEPS.map(
    ([name, step]) => contain(launcher, name, (): Outlook => step(launcher, pass) ?? {}) ?? retry,
  );
  awaitNext(launcher, outlooks);
}

/** The alarm is set even when its time is unchanged, because that replaces Kotlin's retry alarm. */
function awaitNext(launcher: Launcher, outlooks: readonly Outlook[]): void {
  const { clock, signals } = launcher.ports;
  const { steadyMs } = launcher.now();
  const dueAtSteadyMs = Math.min(
    // An hourly pass bounds what a flat battery and a wrong clock can take from steady time.
    steadyMs + HOUR_MS,
    ...outlooks.map((outlook) => outlook.dueAtSteadyMs ?? Infinity),
  );
  clock.setAlarm(clock.read().elapsedMs + Math.max(1, Math.ceil(dueAtSteadyMs - steadyMs)));
  const wanted = outlooks.flatMap((outlook) => outlook.wakeFor ?? []);
  signals.mute(FREQUENT_SIGNALS.filter((kind) => !wanted.includes(kind)));
}
