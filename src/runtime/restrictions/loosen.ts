import type { Result } from '../../domain/result';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { showOverlay } from '../screen/overlay';

const COUNTDOWN_SECONDS = 10;

/** Hears how a change went. It is never called if the user backs out of the countdown. */
export type OnSaved = (result: Result) => void;

interface Loosening {
  /** Whether it frees an app that is closed right now. */
  readonly freesAnApp: boolean;
  readonly title: string;
  readonly confirmLabel: string;
  readonly change: () => void;
}

/** The one way to loosen anything: freeing an app takes a countdown, and then a tap. */
export function loosen(launcher: Launcher, loosening: Loosening, onSaved: OnSaved): void {
  const { freesAnApp, change, ...words } = loosening;
  const onConfirm = (): void => onSaved(save(launcher, change));
  if (!freesAnApp) return onConfirm();
  showOverlay(launcher, { kind: 'countdown', ...words, secondsLeft: COUNTDOWN_SECONDS, onConfirm });
}
