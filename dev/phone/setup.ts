import type { PermissionName } from '../../src/ports/permissions';
import type { Android } from './android/android';
import { newClock } from './android/clock';
import { type Conditions, newConditions } from './android/conditions';
import type { AppSpec } from './android/packages';
import type { StoreSettings } from './android/playStore';
import { type AndroidState, newState } from './android/state';
import { SAMPLE_APPS } from './sample/apps';
import { SAMPLE_CONTACTS } from './sample/contacts';

export interface ResetOptions {
  /** ISO, read in `zone` if it has no offset. Stops the clock between `advance` calls. */
  readonly now?: string;
  readonly zone?: string;
  readonly locale?: string;
  readonly apps?: readonly AppSpec[];
  readonly granted?: readonly PermissionName[];
  /** The store account already has a subscription. */
  readonly pro?: boolean;
  /** In force before the launcher first starts, as is `store`. */
  readonly conditions?: Partial<Conditions>;
  readonly store?: Partial<StoreSettings>;
}

export function blankState({ now, zone = 'UTC', locale = 'en-GB' }: ResetOptions): AndroidState {
  return newState(newClock(now, zone), newConditions(locale, SAMPLE_CONTACTS));
}

/** Fills a blank phone and opens the newly installed launcher on it. */
export function setUp(android: Android, options: ResetOptions): void {
  for (const app of options.apps ?? SAMPLE_APPS) android.packages.add(app);
  if (options.pro) android.store.record('purchased', true);
  android.store.configure(options.store ?? {});
  Object.assign(android.conditions, options.conditions);
  for (const name of options.granted ?? []) android.permissions.set(name, true);
  android.signals.lose();
  android.screen.resume();
}
