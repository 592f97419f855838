import { suggest } from '../../../src/commands/line/suggest';
import { confirmCountdown } from '../../../src/runtime/screen/overlay';
import { statusOf } from '../../../src/runtime/status';
import { start } from '../../support/start';

export const INSTAGRAM = 'com.instagram.android';
export const TIKTOK = 'com.zhiliaoapp.musically';
export const REDDIT = 'com.reddit.frontpage';
export const OUTLOOK = 'com.microsoft.office.outlook';
export const MAPS = 'com.google.android.apps.maps';

export function startPro(options = {}) {
  const granted = ['usage', 'listener', 'accessibility', 'post', 'alarms'];
  return start({ pro: true, granted, ...options });
}

/** Opens the app from outside the launcher, and tells whether it stayed open. */
export async function opens(user, packageName) {
  await user.phone.open(packageName);
  return user.front() === packageName;
}

/** What the app's suggestion row says before Enter. */
export function noteOn(user, typed) {
  return suggest(user.launcher, typed)[0].note;
}

export function status(user) {
  const { running, problems } = statusOf(user.launcher);
  return [...running, ...problems].map(({ text, hint }) => (hint ? `${text} (${hint})` : text));
}

/** Fails unless there is a countdown that ignores a tap at nine seconds. */
export async function sitOutCountdown(user) {
  await user.waitSeconds(9);
  await user.act(confirmCountdown);
  expect(user.overlay()).toMatchObject({ kind: 'countdown', secondsLeft: 1 });
  await user.waitSeconds(1);
  await user.act(confirmCountdown);
}
