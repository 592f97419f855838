import { start } from '../support/start';

const sent = (user) =>
  user.phone.inspect
    .intents()
    .map(({ action, uri, extras }) =>
      [action.split('.').at(-1), uri, ...Object.values(extras ?? {})].join(' '),
    );

/** The rows once the contacts, which the first key asks for, have arrived. */
async function settledRows(user, line) {
  await user.act(() => user.rows(line));
  return user.rows(line);
}

test('a number needs no permission, and a name leads to the one it needs', async () => {
  const user = await start();
  await user.runAll('call (202) 555-0142', 'msg 202 555 0142 10 minutes late');
  expect(await user.run('msg mum hi')).toEqual(['permission needed']);
  expect(await user.run('call mum')).toEqual(['permission needed']);
  await user.tap('permission needed');
  await user.run('call mum');
  expect(sent(user)).toEqual([
    'DIAL tel:2025550142',
    'SENDTO smsto:2025550142 10 minutes late',
    'DIAL tel:+12025550108',
  ]);
});

test('with permission it dials, but emergency numbers and service codes go to the dialler', async () => {
  const user = await start({ granted: ['contacts', 'call'] });
  await user.runAll('Call Jose.', 'call 9-1-1', 'call ١١٢', 'call *#06#');
  expect(sent(user)).toEqual([
    'CALL tel:+12025550106',
    'DIAL tel:911',
    'DIAL tel:112',
    'DIAL tel:*%2306%23',
  ]);
});

test('several people or numbers are listed, and take a number or a tap', async () => {
  const user = await start({ granted: ['contacts', 'call'] });
  expect(await user.run('call sam')).toEqual([
    '1. Sam Gym mobile 202-555-0109',
    '2. Sam Office work 202-555-0110',
  ]);
  expect(sent(user)).toEqual([]);
  await user.runAll('2', 'msg alex See you  at 8?');
  await user.tap('1. Alex mobile (202) 555-0101');
  expect(sent(user)).toEqual(['CALL tel:2025550110', 'SENDTO smsto:2025550101 See you  at 8?']);
});

test.each([
  ['call dentsit', 'dentsit'],
  ['call dnt', 'dnt'],
  ['call mum work', 'mum work'],
  ['call 2', '2'],
  ['msg xyz a secret', 'xyz'],
])('%s rings nobody', async (line, name) => {
  const user = await start({ granted: ['contacts', 'call'] });
  expect(await user.run(line)).toEqual([`no contact: ${name}`]);
  expect(sent(user)).toEqual([]);
});

test('the top row names who will be reached, and the others complete the name', async () => {
  const user = await start({ granted: ['contacts'] });
  expect(await settledRows(user, 'call mu')).toEqual(['call Mum', 'search: call mu']);
  expect(user.rows('msg zo on my way')).toEqual(['msg Zoë: on my way', 'search: msg zo on my way']);
  await user.tapRow('call al', 'call Alex work');
  await user.phone.home();
  await settledRows(user, 'msg sam hi');
  await user.tapRow('msg sam hi', 'msg Sam Office: hi');
  expect(sent(user)).toEqual(['DIAL tel:2025550102', 'SENDTO smsto:2025550110 hi']);
});

test('contacts are read once a visit, and only for call and msg', async () => {
  const user = await start({ granted: ['contacts'] });
  const reads = () => user.phone.inspect.callCount('device.contacts');
  await settledRows(user, 'cal');
  expect(reads()).toBe(0);
  for (const line of ['call ', 'call m', 'msg d']) await settledRows(user, line);
  expect(reads()).toBe(1);

  await user.run('contacts');
  await user.phone.set({
    contacts: [{ id: '1', name: 'Mum', numbers: [{ label: null, number: '555-0199' }] }],
  });
  await user.run('call mum');
  expect(sent(user)).toEqual(['DIAL tel:5550199']);
});

test('no name is shown once the permission has gone', async () => {
  const user = await start({ granted: ['contacts'] });
  await settledRows(user, 'call m');
  await user.phone.revoke('contacts');
  await user.phone.home();
  expect(user.rows('call m')).toEqual(['permission needed', 'search: call m']);
});

test('unreadable contacts are not mistaken for no contact', async () => {
  const user = await start({ granted: ['contacts'], expectFaults: true });
  user.phone.faults.failCalls(['device.contacts']);
  expect(await user.run('call mum')).toEqual(['cannot read contacts']);
  user.phone.faults.clear();
  await user.phone.home();
  await user.run('call mum');
  expect(sent(user)).toEqual(['DIAL tel:+12025550108']);
});

test('msg is no way round a block on the SMS app, and calls still go out', async () => {
  const user = await start({ pro: true });
  await user.runAll('block messages 1h', 'msg 555-0142 hi');
  expect([user.overlay()?.kind, sent(user)]).toEqual(['block', []]);
  await user.phone.home();
  await user.run('call 555-0142');
  await user.phone.advance(3_600_000);
  await user.run('msg 555-0142 hi');
  expect(sent(user)).toEqual(['DIAL tel:5550142', 'SENDTO smsto:5550142 hi']);
});
