import type { AppRef } from './facts';

/** How every record names an app: `profileId:packageName`. */
export type AppKey = `${number}:${string}`;

export function appKeyOf({ profileId, packageName }: AppRef): AppKey {
  return `${profileId}:${packageName}`;
}

export function refOf(key: AppKey): AppRef {
  const colon = key.indexOf(':');
  return { profileId: Number(key.slice(0, colon)), packageName: key.slice(colon + 1) };
}

/** One icon of an app (`app/className`) or one of its shortcuts (`app#shortcutId`). */
export type EntryId = `${AppKey}${'/' | '#'}${string}`;

export function appOfEntry(id: EntryId): AppKey {
  return id.slice(0, id.search(/[/#]/)) as AppKey;
}

export function isShortcutId(id: EntryId): boolean {
  return id[appOfEntry(id).length] === '#';
}

export function isAppKey(text: unknown): text is AppKey {
  return typeof text === 'string' && /^-?\d+:[^\s/#]+$/.test(text);
}

export function isEntryId(text: unknown): text is EntryId {
  return typeof text === 'string' && /^-?\d+:[^\s/#]+[/#]./.test(text);
}
