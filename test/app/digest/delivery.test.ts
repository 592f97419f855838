import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import { allApps } from '../../../src/runtime/apps/catalog';
import { takeScreenRequests } from '../../../src/runtime/screen/requests';
import {
  alertCount,
  CHAT,
  chat,
  FEED,
  held,
  startHolding,
  summaries,
  UNTIL_DIGEST_MS,
} from './support';

const liked = { packageName: FEED, title: 'Bob', text: 'liked your photo' };

test('one summary lists what was held, on the minute, with counts only for the lock screen', async () => {
  const user = await startHolding();
  await user.phone.shade.notifyAll([chat('lunch?'), liked]);
  await user.phone.advance(UNTIL_DIGEST_MS - 1);
  expect(summaries(user)).toEqual([]);
  await user.phone.kill();
  await user.phone.advance(1);
  expect(summaries(user)).toMatchObject([
    {
      title: '2 notifications held',
      text: 'Instagram · Bob: liked your photo\nWhatsApp · Ann: lunch?',
      lockScreenTitle: '2 notifications held',
    },
  ]);
});

test('a tap on the summary opens the digest, even from a dead process', async () => {
  const user = await startHolding();
  await user.phone.notify(liked);
  await user.phone.advance(UNTIL_DIGEST_MS);
  await user.phone.kill();
  await user.phone.shade.tapNotice('digest');
  expect(takeScreenRequests(user.launcher).at(-1)).toEqual({ kind: 'show', screen: 'Digest' });
});

test('items stay once announced, and only new lines are announced again', async () => {
  const user = await startHolding();
  await user.phone.shade.notifyAll([chat('lunch?', { key: 'k' }), liked]);
  await user.phone.advance(UNTIL_DIGEST_MS);
  await user.phone.notify(chat('lunch?', { key: 'k' }));
  await user.phone.advance(DAY_MS);
  expect(alertCount(user)).toBe(1);
  await user.phone.shade.notifyAll([chat('tea?', { key: 'k' }), chat('at 5', { key: 'k' })]);
  await user.phone.advance(DAY_MS);
  expect(alertCount(user)).toBe(2);
  expect(summaries(user)).toMatchObject([
    { text: 'WhatsApp · Ann: tea? / at 5\n1 more from earlier' },
  ]);
  expect(held(user)).toEqual([['liked your photo'], ['lunch?', 'tea?', 'at 5']]);
});

test('digests missed while the phone was off arrive as one', async () => {
  const user = await startHolding();
  await user.runAll('digest add 12', 'digest add 15');
  await user.phone.notify(liked);
  await user.phone.reboot({ offMs: DAY_MS, clean: false });
  expect(alertCount(user)).toBe(1);
  await user.phone.notify(chat('later'));
  expect(alertCount(user)).toBe(1);
});

test('a clock moved back does not repeat a digest, nor one moved forward and back stop them', async () => {
  const user = await startHolding();
  const alertsAfter = async (ms) => {
    await user.phone.notify(liked);
    await user.phone.advance(ms);
    return alertCount(user);
  };
  expect(await alertsAfter(UNTIL_DIGEST_MS)).toBe(1);
  await user.phone.setClock('2027-03-01T17:00');
  expect(await alertsAfter(2 * HOUR_MS)).toBe(1);
  await user.phone.setClock('2027-03-02T19:00');
  expect(alertCount(user)).toBe(2);
  await user.phone.setClock('2027-03-01T19:00');
  expect(await alertsAfter(DAY_MS)).toBe(3);
});

test('digests follow the local time into another zone', async () => {
  const user = await startHolding();
  await user.phone.notify(liked);
  await user.phone.setZone('Asia/Kolkata');
  await user.phone.advance(3.5 * HOUR_MS - 1);
  expect(alertCount(user)).toBe(0);
  await user.phone.advance(1);
  expect(alertCount(user)).toBe(1);
});

test('turning off the last time delivers what is held, and other changes do not', async () => {
  const user = await startHolding();
  await user.phone.notify(liked);
  await user.runAll('digest add 8', 'digest remove 18');
  expect(alertCount(user)).toBe(0);
  await user.run('digest remove 8');
  expect(alertCount(user)).toBe(1);
});

test('a digest that cannot be posted is owed, and the home screen says so', async () => {
  const user = await startHolding();
  await user.phone.notify(liked);
  await user.phone.revoke('post');
  await user.phone.advance(UNTIL_DIGEST_MS);
  expect(await user.run('status')).toContain('a digest is waiting');
  await user.phone.grant('post');
  expect(summaries(user)).toHaveLength(1);
});

test('a full disk neither delays a digest nor repeats it', async () => {
  const user = await startHolding({ expectFaults: true });
  await user.phone.notify(liked);
  await user.phone.set({ diskFull: true });
  await user.phone.advance(UNTIL_DIGEST_MS);
  await user.phone.shade.tapNotice('digest');
  await user.phone.advance(2 * DAY_MS);
  expect(alertCount(user)).toBe(1);
});

test('an uninstalled app costs nothing: its item and the rest are delivered', async () => {
  const user = await startHolding();
  await user.phone.shade.notifyAll([chat('lunch?'), liked]);
  await user.phone.uninstall(CHAT);
  await user.phone.advance(UNTIL_DIGEST_MS);
  expect(summaries(user)[0].text).toBe(
    'Instagram · Bob: liked your photo\ncom.whatsapp · Ann: lunch?',
  );
});

test('past 500 the oldest go, and the next summary alone says how many', async () => {
  const user = await startHolding();
  await user.phone.shade.notifyAll(Array.from({ length: 512 }, (_, n) => chat(`n${n}`)));
  expect(held(user)).toHaveLength(500);
  expect(held(user)[0]).toEqual(['n12']);
  await user.phone.advance(UNTIL_DIGEST_MS);
  expect(summaries(user)[0].text).toMatch(/^12 went unseen: only 500 are kept\nWhatsApp \(500\)/);
  await user.phone.notify(liked);
  await user.phone.advance(DAY_MS);
  expect(summaries(user)[0].text).toMatch(/^1 went unseen/);
});

test('a summary of many apps fits in a notification', async () => {
  const user = await startHolding();
  const apps = allApps(user.launcher).filter(({ profileKind }) => profileKind === 'personal');
  await user.phone.shade.notifyAll(
    apps.map(({ packageName }) => chat('word '.repeat(99), { packageName })),
  );
  await user.phone.advance(UNTIL_DIGEST_MS);
  const [{ text }] = summaries(user);
  expect(text.length).toBeLessThan(1024);
  expect(text.split('\n').at(-1)).toMatch(/^and \w+/);
});
