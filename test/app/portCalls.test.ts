import { MINUTE_MS } from '../../src/domain/time/units';
import { start } from '../support/start';

async function callsDuring({ phone }, prefix, work) {
  const before = phone.inspect.callCount(prefix);
  await work();
  return phone.inspect.callCount(prefix) - before;
}

test('the first key after a launch finds the new ranking ready', async () => {
  const user = await start();
  expect(user.rows('ca')[0]).not.toBe('Calculator');
  await user.run('calculator');
  await user.phone.home();
  const type = () => expect(user.rows('ca')[0]).toBe('Calculator');
  expect(await callsDuring(user, 'database.', type)).toBe(0);
});

test('a list of blocked apps reads the shade once', async () => {
  const user = await start({ pro: true, granted: ['listener', 'accessibility'] });
  await user.run('block camera, calendar, calculator 1h');
  expect(await callsDuring(user, 'shade.list', () => user.rows('ca'))).toBe(1);
});

test('more limits do not ask Android about access more often', async () => {
  const user = await start({ pro: true, granted: ['usage', 'accessibility'] });
  async function visit() {
    await user.phone.open('com.whatsapp');
    await user.phone.advance(MINUTE_MS);
    await user.phone.home();
  }
  await user.run('limit reddit 1h');
  const withOne = await callsDuring(user, 'permissions.', visit);
  await user.run('limit tiktok, netflix, pinterest 1h');
  expect(await callsDuring(user, 'permissions.', visit)).toBe(withOne);
});
