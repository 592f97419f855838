import type { ComponentType } from 'react';
import { DataScreen } from '../data/DataScreen';
import { DigestScreen } from '../digest/DigestScreen';
import { DigestSettingsScreen } from '../digest/DigestSettingsScreen';
import { PaywallScreen } from '../pro/PaywallScreen';
import { DetoxAppsScreen } from '../restrictions/DetoxAppsScreen';
import { LimitsScreen } from '../restrictions/LimitsScreen';
import { SchedulesScreen } from '../restrictions/SchedulesScreen';
import { AliasesScreen } from '../settings/AliasesScreen';
import { DisclosureScreen } from '../settings/DisclosureScreen';
import { GroupsScreen } from '../settings/GroupsScreen';
import { HiddenAppsScreen } from '../settings/HiddenAppsScreen';
import { TextSizeScreen, ThemeScreen } from '../settings/LookScreens';
import { PausesScreen } from '../settings/PausesScreen';
import { PermissionsScreen } from '../settings/PermissionsScreen';
import { PinsScreen } from '../settings/PinsScreen';
import { RestrictedSettingsScreen } from '../settings/RestrictedSettingsScreen';
import { SearchEngineScreen } from '../settings/SearchEngineScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ShortcutsScreen } from '../settings/ShortcutsScreen';
import { SwipeUpScreen } from '../settings/SwipeUpScreen';
import type { PageName } from './routes';

export const SCREENS: Readonly<Record<PageName, ComponentType>> = {
  Settings: SettingsScreen,
  Pins: PinsScreen,
  Aliases: AliasesScreen,
  Groups: GroupsScreen,
  HiddenApps: HiddenAppsScreen,
  Shortcuts: ShortcutsScreen,
  SearchEngine: SearchEngineScreen,
  Pauses: PausesScreen,
  Theme: ThemeScreen,
  TextSize: TextSizeScreen,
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
