import fc from 'fast-check';
import { DAY_MS, SECOND_MS } from '../../../src/domain/time/units';
import { listHeld } from '../../../src/store/held';
import { chat, child, groupSummary, held, startHolding, summaries } from './support';

const key = fc.constantFrom('a', 'b');
const step = fc.oneof(
  fc.record({
    kind: fc.constantFrom('plain', 'conversation', 'child', 'code', 'loneSummary'),
    key,
  }),
  fc.record({ kind: fc.constant('digest') }),
);

const FAULTS = ['killAtCall', 'failWrite'];
const linesIn = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];

/** Each step posts one line, which no other text contains. */
function postsOf({ kind, key: name }, line, conversations) {
  switch (kind) {
    case 'conversation':
      conversations[name].push({ sender: 'Ann', text: line, sentAtMs: conversations[name].length });
      return [chat(line, { key: `chat ${name}`, messages: conversations[name].slice(-2) })];
    case 'child':
      return [groupSummary('chats'), child(`child ${name}`, line)];
    case 'code':
      return [groupSummary('chats'), child(`code ${line.slice(1)}`, `${line} code 4829`)];
    case 'loneSummary':
      return [chat(line, { key: `lone ${name}`, groupKey: name, isGroupSummary: true })];
    case 'plain':
      return [chat(line, { key: name })];
    default:
      return [];
  }
}

/** Runs the action from the same start with the fault at its first call, its second, and so on. */
async function atEveryStep({ phone }, action, check) {
  const before = phone.inspect.snapshot();
  for (const fault of FAULTS) {
    for (let nth = 1, struck = true; struck; nth += 1) {
      await phone.restore(before);
      phone.faults[fault](nth);
      await action();
      struck = phone.faults.clear();
      await phone.home();
      await check();
    }
  }
}

function toDigest({ phone }) {
  const sinceMs = (phone.inspect.wallMs() - Date.UTC(2027, 0, 1, 18)) % DAY_MS;
  return DAY_MS - sinceMs;
}

async function live(steps) {
  const user = await startHolding({
    expectFaults: true,
    apps: [{ packageName: 'com.whatsapp', label: 'W' }],
  });
  const { phone } = user;
  const conversations = { a: [], b: [] };
  const posted = [];
  const earlierSummaries = new Map();
  const withShown = () =>
    new Map([...earlierSummaries, ...summaries(user).map((each) => [each.id, each.text])]);

  for (const each of [...steps, { kind: 'digest' }]) {
    const line = `<${posted.length}>`;
    const posts = postsOf(each, line, conversations);
    if (posts.length > 0) {
      posted.push(line);
      const action = async () => {
        await phone.shade.notifyAll(posts);
        await phone.advance(10 * SECOND_MS);
      };
      await atEveryStep(user, action, () => {
        const stored = linesIn(held(user));
        const shown = linesIn(phone.inspect.notifications());
        expect(new Set([...stored, ...shown])).toEqual(new Set(posted));
        expect(stored).toEqual([...new Set(stored)]);
      });
    } else {
      await phone.advance(toDigest(user) - 1);
      await atEveryStep(
        user,
        () => phone.advance(1),
        () => {
          expect(linesIn([...withShown().values()]).sort()).toEqual(linesIn(held(user)).sort());
          expect(Object.values(phone.inspect.alerts()).filter((count) => count > 1)).toEqual([]);
          // Announced, so that no later digest names these lines again.
          const { lastAnnouncedId } = user.launcher.store.values;
          expect(listHeld(user.launcher.store.database, lastAnnouncedId.get())).toEqual([]);
        },
      );
      for (const [id, text] of withShown()) earlierSummaries.set(id, text);
    }
  }
}

test('wherever a kill or a failed write strikes, no line is lost, and each is announced once', async () => {
  const everyKind = [
    'plain',
    'conversation',
    'child',
    'digest',
    'plain',
    'conversation',
    'code',
    'loneSummary',
  ];
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 3, maxLength: 6 }), live), {
    seed: 4,
    numRuns: 4,
    examples: [[everyKind.map((kind) => ({ kind, key: 'a' }))]],
  });
}, 120_000);

test('wherever one strikes at the limit, what is dropped is counted', async () => {
  const user = await startHolding({ expectFaults: true });
  await user.phone.shade.notifyAll(Array.from({ length: 499 }, () => chat('old')));
  await atEveryStep(
    user,
    () => user.phone.shade.notifyAll([chat('a'), chat('b'), chat('c')]),
    () => {
      expect(held(user)).toHaveLength(500);
      expect(held(user).slice(-3)).toEqual([['a'], ['b'], ['c']]);
      expect(user.launcher.store.values.droppedCount.get()).toBe(2);
    },
  );
}, 60_000);
