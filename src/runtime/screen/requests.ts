import type { Launcher } from '../core/context';
import { memory } from '../core/memory';

/** The screens that a command, a reply or a notice can lead to. */
export type ScreenName =
  | 'Settings'
  | 'Permissions'
  | 'AccessibilityDisclosure'
  | 'SwipeUpApp'
  | 'Paywall'
  | 'Digest'
  | 'DigestSettings'
  | 'DetoxApps';

export type ScreenRequest =
  | { readonly kind: 'show'; readonly screen: ScreenName }
  /** Return to the prompt and clear its line. */
  | { readonly kind: 'home' }
  | { readonly kind: 'fill'; readonly text: string }
  | { readonly kind: 'toast'; readonly text: string };

// Requests wait here because a notice can be tapped before any screen is mounted.
const queue = memory((): { requests: ScreenRequest[] } => ({ requests: [] }));

export function takeScreenRequests(launcher: Launcher): ScreenRequest[] {
  return queue(launcher).requests.splice(0);
}

export function showScreen(launcher: Launcher, screen: ScreenName): void {
  request(launcher, { kind: 'show', screen });
}

export function returnToPrompt(launcher: Launcher): void {
  queue(launcher).requests = [];
  request(launcher, { kind: 'home' });
}

export function fillPrompt(launcher: Launcher, text: string): void {
  request(launcher, { kind: 'fill', text });
}

export function toast(launcher: Launcher, text: string): void {
  request(launcher, { kind: 'toast', text });
}

function request(launcher: Launcher, latest: ScreenRequest): void {
  const state = queue(launcher);
  state.requests = [...state.requests.filter(({ kind }) => kind !== latest.kind), latest];
  launcher.changed();
}
