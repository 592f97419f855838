import type { Result } from '../domain/result';
import type { ValueTypes } from '../store/schema/schema';
import type { settingValues } from '../store/schema/settings';
import type { Launcher } from './core/context';
import { save } from './core/save';

export type Settings = Pick<ValueTypes, keyof typeof settingValues>;

export function settingOf<Name extends keyof Settings>(
  launcher: Launcher,
  name: Name,
): ValueTypes[Name] {
  return launcher.store.values[name].get();
}

export function changeSetting<Name extends keyof Settings>(
  launcher: Launcher,
  name: Name,
  value: ValueTypes[Name],
): Result {
  return save(launcher, () => launcher.store.values[name].set(value));
}
