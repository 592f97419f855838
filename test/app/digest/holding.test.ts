import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import { start } from '../../support/start';
import { CHAT, chat, child, groupSummary, held, shade, startHolding, summaries } from './support';

describe('what is held', () => {
  test('a notification with no title, or no text, is held and listed', async () => {
    const user = await startHolding();
    await user.phone.notify({ packageName: CHAT, text: 'only text' });
    await user.phone.notify({ packageName: CHAT, title: 'only title' });
    expect(shade(user)).toEqual([]);
    await user.phone.advance(DAY_MS);
    expect(summaries(user)[0].text).toBe('WhatsApp (2) · only title · only text');
  });

  test.each([
    ['redacted text', chat('secret', { redacted: true })],
    ['a code', chat('Your code is 482-913')],
    ['a call', chat('calling', { category: 'call' })],
    ['an ongoing item', chat('uploading', { ongoing: true })],
    ['text past the limit', chat('long '.repeat(200_000))],
    ['a text message', chat('hi', { packageName: 'com.google.android.apps.messaging' })],
    ['a work app', chat('hi', { packageName: 'com.Slack', profile: 'work' })],
    [
      'private space',
      chat('hi', { packageName: 'org.thoughtcrime.securesms', profile: 'private' }),
    ],
    ['an unknown profile', chat('hi', { profileId: null })],
  ])('%s stays in the shade', async (_, notification) => {
    const user = await startHolding();
    await user.phone.shade.notifyAll([notification, chat('noise')]);
    expect([held(user), shade(user)]).toEqual([[['noise']], [notification.text]]);
  });

  test.each([
    ['a digest time', (user) => user.run('digest remove 18')],
    ['leave to post', (user) => user.phone.revoke('post')],
    ['its channel', (user) => user.phone.set({ channelsOff: ['digest'] })],
  ])('nothing is held without %s', async (_, takeAway) => {
    const user = await startHolding();
    await takeAway(user);
    await user.phone.notify(chat('hi'));
    expect(shade(user)).toEqual(['hi']);
  });

  test('an update that must pass stays, and the earlier line is kept', async () => {
    const user = await startHolding();
    await user.phone.shade.notifyAll([chat('hi', { key: 'a' }), chat('code 4829', { key: 'a' })]);
    expect(shade(user)).toEqual(['code 4829']);
    expect(held(user)).toEqual([['hi']]);
  });

  test('one damaged row costs that row only', async () => {
    const user = await startHolding();
    await user.phone.shade.notifyAll([chat('a'), chat('b'), chat('c')]);
    const { database } = user.launcher.store;
    database.execSync(`UPDATE held SET body = '{' WHERE id = 1`);
    database.execSync(`UPDATE held SET body = '{"lines":7}' WHERE id = 3`);
    await user.phone.reboot();
    expect(held(user)).toEqual([['b']]);
  });
});

describe('groups', () => {
  const ann = child('ann', 'a');
  const bob = child('bob', 'b');
  const both = groupSummary('2 chats');

  test.each([
    ['first', [both, ann, bob]],
    ['between', [ann, both, bob]],
    ['last', [ann, bob, both]],
  ])('two children and an update make two items, with the summary %s', async (_, posts) => {
    const user = await startHolding();
    for (const post of [...posts, child('ann', 'c'), child('bob', 'b'), both]) {
      await user.phone.notify(post);
    }
    await user.phone.advance(MINUTE_MS);
    expect(held(user)).toEqual([['b'], ['a', 'c']]);
    expect(shade(user)).toEqual([]);
  });

  test('the summary stays while a child passes, since it would take the child along', async () => {
    const user = await startHolding();
    await user.phone.shade.notifyAll([both, ann, child('bank', 'code 4829')]);
    await user.phone.advance(MINUTE_MS);
    expect(shade(user)).toEqual(['2 chats', 'code 4829']);
    expect(held(user)).toEqual([['a']]);
  });

  test('a summary that stays alone is the message', async () => {
    const user = await startHolding();
    await user.phone.notify(ann);
    await user.phone.advance(MINUTE_MS);
    await user.phone.notify(groupSummary('one'));
    await user.phone.notify(groupSummary('two'));
    await user.phone.advance(10 * SECOND_MS);
    expect(held(user)).toEqual([['a'], ['one', 'two']]);
    expect(shade(user)).toEqual([]);
  });
});

describe('store, then dismiss', () => {
  test('a kill between storing and dismissing doubles nothing', async () => {
    const user = await startHolding();
    user.phone.faults.failCalls(['shade.dismiss']);
    await user.phone.notify(chat('hi'));
    expect([held(user), shade(user)]).toEqual([[['hi']], ['hi']]);
    await user.phone.kill();
    user.phone.faults.clear();
    await user.phone.home();
    expect([held(user), shade(user)]).toEqual([[['hi']], []]);
  });

  test('a version that has not been read is not dismissed', async () => {
    const user = await startHolding();
    await user.phone.home();
    await user.phone.system.holdSignals();
    await user.phone.shade.notifyAll([chat('a', { key: 'k' }), chat('b', { key: 'k' })]);
    const [first, second] = user.launcher.ports.signals.take();
    await user.phone.system.releaseSignals();
    await user.phone.system.emit([first]);
    expect([held(user), shade(user)]).toEqual([[['a']], ['b']]);
    await user.phone.system.emit([second]);
    expect([held(user), shade(user)]).toEqual([[['a', 'b']], []]);
  });

  test('on a full disk everything stays in the shade, until there is room', async () => {
    const user = await startHolding({ expectFaults: true });
    await user.phone.set({ diskFull: true });
    await user.phone.shade.notifyAll([child('ann', 'a'), groupSummary('1 chat')]);
    await user.phone.advance(MINUTE_MS);
    expect([held(user), shade(user)]).toEqual([[], ['a', '1 chat']]);
    await user.phone.set({ diskFull: false });
    await user.phone.home();
    expect([held(user), shade(user)]).toEqual([[['a']], []]);
  });
});

describe('sweeps', () => {
  test('what was in the shade before holding began stays, whatever the clock says', async () => {
    const user = await start({ granted: ['listener', 'post'] });
    await user.phone.notify(chat('old'));
    await user.run('digest add 18');
    await user.phone.setClock('2026-01-01T09:00');
    await user.phone.kill();
    await user.phone.notify(chat('new'));
    expect([held(user), shade(user)]).toEqual([[['new']], ['old']]);
  });

  test('granting access does not swallow what is already there', async () => {
    const user = await startHolding({ granted: ['post'] });
    await user.phone.notify(chat('old'));
    await user.phone.grant('listener');
    await user.phone.notify(chat('new'));
    expect(shade(user)).toEqual(['old']);
  });

  test('a dead listener is revived, and what it missed is held', async () => {
    const user = await startHolding();
    await user.phone.set({ listenerStaysDead: true });
    await user.phone.system.disconnect('listener');
    await user.phone.notify(chat('missed'));
    expect(await user.run('status')).toContain('notification access is not connected');
    await user.phone.set({ listenerStaysDead: false });
    await user.phone.advance(60 * MINUTE_MS);
    expect([held(user), shade(user)]).toEqual([[['missed']], []]);
  });

  test('with the digest off, a notification does not wake the launcher', async () => {
    const user = await start({ granted: ['listener', 'post'] });
    const { wakes } = await user.phone.state();
    await user.phone.notify(chat('hi'));
    expect((await user.phone.state()).wakes).toBe(wakes);
  });
});
