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
