import type { ComponentType } from 'react';
import { DataScreen } from '../data/DataScreen';
import { DigestScreen } from '../digest/DigestScreen';
import { DigestSettingsScreen } from '../digest/DigestSettingsScreen';
import { PaywallScreen } from '../pro/PaywallScreen';
import { DetoxAppsScreen } from '../restrictions/DetoxAppsScreen';
import { LimitsScreen } from '../restrictions/LimitsScreen';
import { SchedulesScreen } from '../restrictions/SchedulesScreen';
import { DisclosureScreen } from '../settings/DisclosureScreen';
import { PermissionsScreen } from '../settings/PermissionsScreen';
import { RestrictedSettingsScreen } from '../settings/RestrictedSettingsScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { SwipeUpScreen } from '../settings/SwipeUpScreen';
import type { PageName } from './routes';

export const SCREENS: Readonly<Record<PageName, ComponentType>> = {
  Settings: SettingsScreen,
  SwipeUpApp: SwipeUpScreen,
  Permissions: PermissionsScreen,
  AccessibilityDisclosure: DisclosureScreen,
  RestrictedSettings: RestrictedSettingsScreen,
  Digest: DigestScreen,
  DigestSettings: DigestSettingsScreen,
  DetoxApps: DetoxAppsScreen,
  Schedules: SchedulesScreen,
  Limits: LimitsScreen,
  Paywall: PaywallScreen,
  Data: DataScreen,
};
