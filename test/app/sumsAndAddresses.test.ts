import { setSearchTemplate } from '../../src/runtime/web';
import { start } from '../support/start';

test.each([
  ['de-DE', '0.1+0.2', '0,3'],
  ['en-GB', '0,1+0,2', '0.3'],
])('in %s, %s is %s, with or without calc', async (locale, sum, result) => {
  const user = await start({ locale });
  expect([await user.run(sum), await user.run(`calc ${sum}`)]).toEqual([[result], [result]]);
});

test.each([
  ['2*.2', '0.4'],
  ['2-2/2', '1'],
  ['1-1', '0'],
  ['1/0.5', '2'],
  ['calc (1+2)/.3', '10'],
  ['11/2', '5.5'],
])('%s, typed key by key, reaches %s with no error on the way', async (line, result) => {
  const user = await start();
  for (let end = 1; end < line.length; end += 1) {
    expect(user.rows(line.slice(0, end)).join()).not.toMatch(/error|missing|not a|unfinished/);
  }
  expect(user.rows(line)[0]).toBe(`${line} = ${result}`);
});

test('a tap copies the result', async () => {
  const user = await start();
  await user.run('6x7');
  await user.tap('42');
  expect(user.phone.inspect.clipboard()).toBe('42');
});

test.each([
  ['calc 1/0', 'error'],
  ['1÷0', 'error'],
  ['9^9^9^9', 'error: out of range'],
  ['1200*', 'unfinished sum'],
  ['calc my rent', 'usage: calc <sum>'],
])('%s says "%s" and goes to no search engine', async (line, reply) => {
  const user = await start();
  expect(await user.run(line)).toEqual([reply]);
  expect(user.phone.inspect.intents()).toEqual([]);
});

test('a bare phone number offers a call ahead of the subtraction', async () => {
  const user = await start();
  expect(user.rows('0800-555-0142')).toEqual([
    'call 0800-555-0142',
    '0800-555-0142 = 103',
    'search: 0800-555-0142',
  ]);
  expect([user.rows('112')[0], user.rows('1984')[0]]).toEqual(['call 112', 'search: 1984']);
  await user.run('0800-555-0142');
  expect(user.phone.inspect.intents()).toEqual([
    { action: 'android.intent.action.DIAL', uri: 'tel:08005550142' },
  ]);
});

test('a bare web address opens over https', async () => {
  const user = await start();
  expect(user.rows('example.net')).toEqual(['open https://example.net', 'search: example.net']);
  await user.run('example.net');
  expect(user.phone.inspect.intents()).toEqual([
    { action: 'android.intent.action.VIEW', uri: 'https://example.net' },
  ]);
});

test.each(['Example.com', '1.1.1.1', '9-1', '2048'])(
  'an app named %s comes first',
  async (label) => {
    const user = await start({ apps: [{ packageName: 'com.example.app', label }] });
    expect(user.rows(label.toLowerCase())[0]).toBe(label);
  },
);

test('a search template keeps its capitals', async () => {
  const user = await start();
  await user.act((launcher) => setSearchTemplate(launcher, 'https://example.net/Find?Q=%s'));
  await user.run('?Rain & sun');
  expect(user.phone.inspect.intents()[0].uri).toBe('https://example.net/Find?Q=Rain%20%26%20sun');
});
