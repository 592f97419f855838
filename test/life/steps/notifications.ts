import type { NotificationSpec } from '../../../dev/phone/android/shade';
import { clearHeld, openHeld, undoClear } from '../../../src/runtime/digest/answers';
import { heldItems } from '../../../src/runtime/digest/items';
import { APPS, isPrivate, ORDINARY } from '../apps';
import { marksIn } from '../model/digest';
import { outcomeOf, type World } from '../world';
import { type Actions, anyMinuteOfDay, asTyped } from './step';

type Post = Omit<NotificationSpec, 'packageName'>;

const summary = { key: 'summary', groupKey: 'chats', isGroupSummary: true, text: 'new messages' };

/** What an app posts at once. Posting under a key again is an update. */
const STYLES: Record<string, (line: (mustPass?: boolean) => string, key: string) => Post[]> = {
  plain: (line) => [{ text: line() }],
  update: (line, key) => [{ key, text: line() }],
  inbox: (line, key) => [{ key: `inbox ${key}`, textLines: [line(), line()] }],
  conversation: (line, key) => [
    { key: `chat ${key}`, messages: [{ sender: 'Bo', text: line(), sentAtMs: 0 }] },
  ],
  summaryFirst: (line, key) => [summary, { key: `child ${key}`, groupKey: 'chats', text: line() }],
  summaryLast: (line, key) => [{ key: `child ${key}`, groupKey: 'chats', text: line() }, summary],
  summaryAlone: (line, key) => [{ ...summary, key: `lone ${key}`, groupKey: key, text: line() }],
  codeInGroup: (line) => [summary, { groupKey: 'chats', text: `${line(true)} code 4829` }],
  code: (line) => [{ text: `${line(true)} Your verification code is 482913` }],
  redacted: (line) => [{ text: line(true), redacted: true }],
  playing: (line) => [{ key: 'player', text: line(true), hasMediaSession: true }],
};

const flood = (line) => Array.from({ length: 270 }, () => ({ text: line() }));

async function post(world: World, app: string, postsOf, key?: string) {
  if (!world.canRun(app)) return;
  const { digest, phone } = world;
  const { packageName, profile } = APPS[app];
  const posts: Post[] = postsOf(
    (mustPass = false) => digest.newLine(mustPass || isPrivate(app)),
    key,
  );
  const specs = posts.map((each) => {
    const fullKey = `${world.keyOf(app).replace(':', '|')}|${each.key}`;
    // What is still in the shade is its sender's to replace.
    digest.note(
      world.marksInShade((shown) => shown.key === fullKey),
      { mayGo: true },
    );
    // A conversation repeats its latest messages.
    const messages = [...(digest.chats.get(fullKey) ?? []), ...(each.messages ?? [])].slice(-3);
    digest.chats.set(fullKey, messages);
    return { packageName, profile, title: 'Ann', ...each, messages };
  });
  await phone.shade.notifyAll(specs);
}

/** After a kill, the user looks in Settings. */
export function noteDigestTimes({ digest, disk }: World, outcome: string, minutes: number[]) {
  if (outcome === 'done') digest.setTimes(minutes);
  if (outcome === 'unknown') {
    digest.setTimes((disk.value('digestTimes') ?? []).map(({ minuteOfDay }) => minuteOfDay));
  }
}

function noteRead({ digest }: World, items: unknown, { mayGo }: { mayGo: boolean }) {
  digest.note(marksIn(JSON.stringify(items)), { mayGo, isKnown: true });
}

export const notificationActions: Actions = {
  notify: {
    weight: 80,
    draw: (dice) => [dice.pick(ORDINARY), dice.pick(Object.keys(STYLES)), dice.pick(['a', 'b'])],
    run: (world, app, style, key) => post(world, app, STYLES[style], key),
  },
  flood: {
    weight: 1,
    draw: (dice) => [dice.pick(['Reddit', 'WhatsApp'])],
    run: (world, app) => post(world, app, flood),
  },
  ring: {
    weight: 15,
    draw: (dice) => [dice.pick(['Phone', 'WhatsApp'])],
    endedBy: () => ['hangUp'],
    async run(world, app) {
      const { packageName } = APPS[app];
      if (!world.canRun(app)) return;
      await world.phone.notify({ packageName, key: 'call', category: 'call', ongoing: true });
      await world.phone.open(packageName);
    },
  },
  hangUp: { weight: 0, run: ({ phone }) => phone.shade.remove('call') },
  clearShade: {
    weight: 15,
    async run(world) {
      world.digest.note(world.marksInShade(), { mayGo: true });
      await Promise.all(world.shade().map(({ key }) => world.phone.shade.remove(key)));
    },
  },
  digestAdd: {
    weight: 6,
    atPrompt: true,
    draw: (dice) => [anyMinuteOfDay(dice)],
    async run(world, minute) {
      const outcome = outcomeOf(await world.type(`digest add ${asTyped(minute)}`), /^digest at/);
      noteDigestTimes(world, outcome, [...world.digest.slots.keys(), minute]);
    },
  },
  digestRemove: {
    weight: 3,
    atPrompt: true,
    async run(world) {
      const [minute = 0, ...others] = world.digest.slots.keys();
      const replies = await world.type(`digest remove ${asTyped(minute)}`);
      noteDigestTimes(world, outcomeOf(replies, /^digest (at|off)/), others);
    },
  },
  digestTap: {
    weight: 12,
    atPrompt: true,
    draw: (dice) => [dice.between(0, 3)],
    run: (world, index) =>
      world.tap((launcher) => {
        const item = heldItems(launcher)[index];
        if (!item) return;
        noteRead(world, item, { mayGo: true });
        openHeld(launcher, item);
      }),
  },
  digestClear: {
    weight: 3,
    atPrompt: true,
    draw: (dice) => [dice.pick(['undo', 'keep'])],
    async run(world, answer) {
      let items = [];
      let isRestored = false;
      const shownBy = world.phone.app;
      await world.tap((launcher) => {
        items = [...heldItems(launcher)];
        clearHeld(launcher, items);
      });
      if (answer === 'undo' && world.phone.app === shownBy) {
        await world.tap((launcher) => (isRestored = undoClear(launcher).ok));
      }
      noteRead(world, items, { mayGo: !isRestored });
    },
  },
};
