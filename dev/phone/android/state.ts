import type { AlarmState } from './alarm';
import type { ClockState } from './clock';
import type { Conditions } from './conditions';
import type { DeviceState } from './device';
import type { NoticesState } from './notices';
import type { InstalledApp } from './packages';
import type { PermissionsState } from './permissions';
import { newStore, type StoreState } from './playStore';
import { newProfiles, type ProfilesState } from './profiles';
import { newScreen, type ScreenState } from './screen';
import type { ShadeState } from './shade';
import { newUsage, type UsageState } from './usage';

/** All that the phone knows outside the launcher's process and database, as plain data. */
export interface AndroidState {
  alarm: AlarmState | null;
  wakes: number;
  readonly apps: Map<string, InstalledApp>;
  readonly clock: ClockState;
  readonly conditions: Conditions;
  readonly device: DeviceState;
  readonly notices: NoticesState;
  readonly permissions: PermissionsState;
  readonly profiles: ProfilesState;
  readonly screen: ScreenState;
  readonly shade: ShadeState;
  readonly store: StoreState;
  readonly usage: UsageState;
}

export function newState(clock: ClockState, conditions: Conditions): AndroidState {
  return {
    alarm: null,
    wakes: 0,
    apps: new Map(),
    clock,
    conditions,
    device: { intents: [], savedFiles: [], clipboard: null },
    notices: { shown: new Map(), alerts: new Map() },
    permissions: { granted: {}, connected: { listener: false, accessibility: false } },
    profiles: newProfiles(),
    screen: newScreen(),
    shade: { entries: new Map(), nextId: 1 },
    store: newStore(),
    usage: newUsage(),
  };
}
