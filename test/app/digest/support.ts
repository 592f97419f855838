import { HOUR_MS } from '../../../src/domain/time/units';
import { heldItems } from '../../../src/runtime/digest/items';
import { start } from '../../support/start';

export const CHAT = 'com.whatsapp';
export const FEED = 'com.instagram.android';
export const UNTIL_DIGEST_MS = 9 * HOUR_MS;

/** It is 09:00, and the digest comes at 18:00. */
export async function startHolding(options = {}) {
  const user = await start({ granted: ['listener', 'post', 'alarms'], ...options });
  await user.run('digest add 18:00');
  return user;
}

export const chat = (text, fields = {}) => ({ packageName: CHAT, title: 'Ann', text, ...fields });
export const child = (key, text) => chat(text, { key, groupKey: 'chats' });
export const groupSummary = (text) => ({ ...child('summary', text), isGroupSummary: true });

/** The lines of each held item, oldest item first. */
export const held = (user) =>
  heldItems(user.launcher)
    .map((item) => item.lines.map((line) => line.text))
    .reverse();

/** Other apps' notifications. */
export const shade = (user) => user.phone.inspect.notifications().map(({ text }) => text);

export const summaries = (user) =>
  user.phone.inspect.notices().filter(({ channel }) => channel === 'digest');

export const alertCount = (user) =>
  Object.entries(user.phone.inspect.alerts())
    .filter(([id]) => id.startsWith('digest'))
    .reduce((sum, [, count]) => sum + count, 0);
