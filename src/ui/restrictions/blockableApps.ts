import type { Entry } from '../../domain/apps/entries';
import { whyVital } from '../../domain/restrictions/vital';
import { rolesOf } from '../../runtime/apps/roles';
import type { Launcher } from '../../runtime/core/context';
import { eachApp } from '../apps/candidates';

export function blockableApps(launcher: Launcher): Entry[] {
  return eachApp(launcher).filter(({ packageName }) => !whyVital(packageName, rolesOf(launcher)));
}
