import { DAY_MS } from '../../../src/domain/time/units';
import { clearHeld, openHeld, undoClear } from '../../../src/runtime/digest/answers';
import { heldItems } from '../../../src/runtime/digest/items';
import { alertCount, CHAT, chat, held, startHolding, summaries } from './support';

const openNewest = (launcher) => openHeld(launcher, heldItems(launcher)[0]);
const clearAll = (launcher) => clearHeld(launcher, heldItems(launcher));
const ranAction = (user) => user.phone.inspect.task().className.endsWith('NotificationActivity');

async function withOneHeld(options) {
  const user = await startHolding(options);
  await user.phone.notify(chat('hi', { key: 'k' }));
  return user;
}

test('a tap runs the original action, without a pause, and the item goes', async () => {
  const user = await withOneHeld();
  await user.run('pause whatsapp 5');
  await user.act(openNewest);
  expect([user.front(), ranAction(user), held(user)]).toEqual([CHAT, true, []]);
});

test.each([
  ['the process died', (phone) => phone.kill()],
  ['its sender cancelled the action', (phone) => phone.shade.cancelTapActions(CHAT)],
])('a tap opens the app after %s', async (_, loseAction) => {
  const user = await withOneHeld();
  await loseAction(user.phone);
  await user.phone.home();
  await user.act(openNewest);
  expect([user.front(), ranAction(user), held(user)]).toEqual([CHAT, false, []]);
});

test('an item whose app is gone says so, and can still be read', async () => {
  const user = await withOneHeld();
  await user.phone.uninstall(CHAT);
  expect((await user.act(openNewest)).reason).toBe('could not open com.whatsapp');
  expect(held(user)).toEqual([['hi']]);
});

test('clearing withdraws the summary, and undo brings back the items as they were', async () => {
  const user = await withOneHeld();
  await user.phone.advance(DAY_MS);
  await user.act(clearAll);
  expect([held(user), summaries(user)]).toEqual([[], []]);
  await user.act(undoClear);
  await user.phone.advance(DAY_MS);
  expect([held(user), alertCount(user)]).toEqual([[['hi']], 1]);
  await user.act(openNewest);
  expect(ranAction(user)).toBe(true);
});

test('clearing spares what arrived after the list was drawn', async () => {
  const user = await withOneHeld();
  const drawn = heldItems(user.launcher);
  await user.phone.shade.notifyAll([chat('update', { key: 'k' }), chat('new')]);
  await user.act((launcher) => clearHeld(launcher, drawn));
  expect(held(user)).toEqual([['hi', 'update'], ['new']]);
});

test('a clear that cannot be saved is refused, and clears nothing', async () => {
  const user = await withOneHeld({ expectFaults: true });
  await user.phone.notify(chat('more'));
  user.phone.faults.failWrite(2);
  expect((await user.act(clearAll)).reason).toMatch(/^not saved/);
  expect(held(user)).toEqual([['hi'], ['more']]);
});
