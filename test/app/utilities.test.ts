import { outputLines } from '../../src/runtime/prompt/output';
import { takeScreenRequests } from '../../src/runtime/screen/requests';
import { listen } from '../../src/runtime/utilities/voice';
import { start } from '../support/start';

const lastHint = (user) => outputLines(user.launcher).at(-1).hint;

test('bat gives the level and whether it is charging', async () => {
  const user = await start();
  expect(await user.run('bat')).toEqual(['82%, not charging']);
  await user.phone.set({ battery: { percent: 5, charging: true } });
  expect(await user.run('Bat.')).toEqual(['5%, charging']);
});

test('torch toggles from its real state, whoever switched it', async () => {
  const user = await start();
  const torch = () => user.phone.inspect.raw().conditions.torch;
  expect([await user.run('torch'), torch()]).toEqual([['torch on'], 'on']);
  expect([await user.run('torch on'), torch()]).toEqual([['torch on'], 'on']);
  expect([await user.run('torch off'), torch()]).toEqual([['torch off'], 'off']);
  await user.phone.set({ torch: 'on' });
  expect([await user.run('torch'), torch()]).toEqual([['torch off'], 'off']);
});

test('wifi opens the panel, or Settings on a phone without one', async () => {
  const user = await start();
  await user.run('Wi-Fi');
  await user.phone.set({ unhandledActions: ['android.settings.panel.action.WIFI'] });
  await user.runAll('wifi', 'bluetooth');
  expect(user.phone.inspect.intents().map(({ action }) => action)).toEqual([
    'android.settings.panel.action.WIFI',
    'android.settings.WIFI_SETTINGS',
    'android.settings.BLUETOOTH_SETTINGS',
  ]);
});

test.each([
  ['bat', 'no battery', { battery: null }],
  ['torch', 'no torch', { torch: 'none' }],
  ['torch off', 'no torch', { torch: 'none' }],
  ['torch', 'camera in use', { cameraBusy: true }],
  [
    'wifi',
    'no wi-fi settings',
    { unhandledActions: ['android.settings.panel.action.WIFI', 'android.settings.WIFI_SETTINGS'] },
  ],
  [
    'bluetooth',
    'no bluetooth settings',
    { unhandledActions: ['android.settings.BLUETOOTH_SETTINGS'] },
  ],
  ['alarm 7', 'no clock app', { unhandledActions: ['android.intent.action.SET_ALARM'] }],
  ['timer 5', 'no clock app', { unhandledActions: ['android.intent.action.SET_TIMER'] }],
  ['call 555-0142', 'no phone app', { unhandledActions: ['android.intent.action.DIAL'] }],
  ['555-0142', 'no phone app', { unhandledActions: ['android.intent.action.DIAL'] }],
  ['msg 555-0142', 'no messaging app', { unhandledActions: ['android.intent.action.SENDTO'] }],
  ['example.net', 'no browser', { unhandledActions: ['android.intent.action.VIEW'] }],
  ['shade', 'permission needed', { shadeNeedsAccessibility: true }],
])('%s says "%s" on a phone that cannot do it', async (line, reply, conditions) => {
  const user = await start({ conditions });
  expect(await user.run(line)).toEqual([reply]);
  expect(user.front()).toBe('launcher');
});

describe('the clock app', () => {
  test('an alarm is set without leaving the prompt', async () => {
    const user = await start({ locale: 'en-US' });
    expect(await user.run('Alarm 6:30 p.m.')).toEqual(['alarm set for 6:30 PM']);
    expect([lastHint(user), user.front()]).toEqual(['in 9h 30m', 'launcher']);
    expect(user.phone.inspect.intents()).toMatchObject([
      {
        action: 'android.intent.action.SET_ALARM',
        extras: { 'android.intent.extra.alarm.HOUR': 18, 'android.intent.extra.alarm.MINUTES': 30 },
      },
    ]);
  });

  test('the wait for an alarm allows for a short night', async () => {
    const user = await start({ now: '2027-03-27T23:00', zone: 'Europe/Berlin' });
    await user.run('alarm 7');
    expect(lastHint(user)).toBe('in 7h');
  });

  test.each([
    ['timer 10', '10m', 600],
    ['timer 90s', '1m 30s', 90],
    ['Timer half an hour.', '30m', 1800],
    ['timer 24h', '1d', 86_400],
  ])('%s runs for %s', async (line, said, seconds) => {
    const user = await start();
    expect(await user.run(line)).toEqual([`timer set for ${said}`]);
    expect(user.phone.inspect.intents()).toMatchObject([
      { extras: { 'android.intent.extra.alarm.LENGTH': seconds } },
    ]);
  });

  test.each([
    ['timer 0', 'min 1s'],
    ['timer 25h', 'max 1d'],
    ['timer soon', 'usage: timer <duration>'],
    ['alarm 25:00', 'usage: alarm <time>'],
  ])('%s says "%s" and sets nothing', async (line, reply) => {
    const user = await start();
    expect(await user.run(line)).toEqual([reply]);
    expect(user.phone.inspect.intents()).toEqual([]);
  });
});

test('lock needs accessibility, and leads to the screen that explains it', async () => {
  const user = await start();
  expect(await user.run('lock')).toEqual(['permission needed']);
  await user.tap('permission needed');
  expect(takeScreenRequests(user.launcher)).toContainEqual({
    kind: 'show',
    screen: 'AccessibilityDisclosure',
  });
  await user.phone.grant('accessibility');
  expect([await user.run('lock'), user.front()]).toEqual([[], null]);
});

test('lock says when the service is granted but dead', async () => {
  const user = await start({ granted: ['accessibility'] });
  await user.phone.system.disconnect('accessibility');
  expect(await user.run('lock')).toEqual(['permission needed']);
  expect(lastHint(user)).toContain('not connected');
});

test('shade needs no permission on most phones', async () => {
  const user = await start();
  expect(await user.run('shade')).toEqual([]);
  expect(user.phone.inspect.raw().screen.shadeOpen).toBe(true);
});

describe('voice', () => {
  test('fills the prompt and submits nothing, once for a double press', async () => {
    const user = await start({ conditions: { speech: { kind: 'heard', text: 'Calendar ' } } });
    await user.act((launcher) => {
      listen(launcher);
      listen(launcher);
    });
    expect(takeScreenRequests(user.launcher)).toEqual([{ kind: 'fill', text: 'Calendar' }]);
    expect([user.front(), user.phone.inspect.callCount('device.listen')]).toEqual(['launcher', 1]);
  });

  test.each([
    [{ kind: 'cancelled' }, []],
    [{ kind: 'heard', text: ' ' }, []],
    [{ kind: 'noSpeechApp' }, ['no voice input']],
  ])('%j leaves the line alone', async (speech, output) => {
    const user = await start({ conditions: { speech } });
    await user.act(listen);
    expect([takeScreenRequests(user.launcher), user.output()]).toEqual([[], output]);
  });

  test('works again after a failure', async () => {
    const user = await start({ expectFaults: true });
    user.phone.faults.failCalls(['device.listen']);
    await user.act(listen);
    expect(user.output()).toEqual(['no voice input']);
    user.phone.faults.clear();
    await user.act(listen);
    expect(takeScreenRequests(user.launcher)).toEqual([{ kind: 'fill', text: 'calendar' }]);
  });
});
