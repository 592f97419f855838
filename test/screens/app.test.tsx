import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';
import { App } from '../../src/ui/App';
import { Fallback } from '../../src/ui/fallback/Fallback';
import { start } from '../support/start';

// The first render has to load React Native itself.
jest.setTimeout(120_000);

const INSTAGRAM = 'com.instagram.android';

async function showApp(options) {
  const user = await start(options);
  render(<App launcher={user.launcher} />);
  const settle = () => act(() => user.phone.settle());
  await settle();
  return {
    user,
    run: async (line) => {
      fireEvent.changeText(screen.getByTestId('prompt'), line);
      fireEvent(screen.getByTestId('prompt'), 'submitEditing', { nativeEvent: { text: line } });
      await settle();
    },
    press: async (name) => {
      fireEvent.press(screen.getByRole('button', { name }));
      await settle();
    },
    settle,
    back: () => act(() => user.phone.back()),
  };
}

test('a keystroke renders neither the output, the pins nor the status line', async () => {
  const { run } = await showApp({ pro: true });
  await run('pin calendar');
  await run('block reddit 1h');
  // A render gives a view new props, even where they are equal.
  const propsOf = (testID) => screen.getByTestId(testID, { includeHiddenElements: true }).props;
  const before = ['output', 'pin-0', 'status', 'prompt'].map((id) => [id, propsOf(id)]);

  for (const line of ['c', 'ca', '']) fireEvent.changeText(screen.getByTestId('prompt'), line);
  const rendered = before.filter(([id, props]) => propsOf(id) !== props).map(([id]) => id);
  expect(rendered).toEqual(['prompt']);
});

test('onboarding leads through its steps to the prompt', async () => {
  const { user, press } = await showApp({});
  const { store } = user.launcher;
  await act(async () => store.record(() => store.values.onboarded.set(false)));
  await press('next');
  await press('not now');
  expect(screen.getByTestId('prompt')).toBeOnTheScreen();
});

test("a field's error is announced to TalkBack", async () => {
  const { run, press } = await showApp({ granted: ['listener', 'post'] });
  await run('settings');
  for (const name of [/^notification digest/, /^add a time/, 'save']) await press(name);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringContaining('not a time of day'),
  );
});

test('a right-to-left name leaves the words after it in order', async () => {
  const { run } = await showApp({
    apps: [{ packageName: 'org.example.bank', label: 'בנק הפועלים' }],
  });
  await run('בנק 10m');
  expect(screen.getByText('\u200eבנק הפועלים\u200e for 10m')).toBeOnTheScreen();
});

test('every page of Settings opens, and Back returns from it', async () => {
  const { run, press, back } = await showApp({ pro: true, granted: ['listener', 'post'] });
  await run('settings');
  for (const row of [
    'pinned apps',
    'swipe-up app',
    'theme',
    'text size',
    'aliases',
    'groups',
    'hidden apps',
    'added shortcuts',
    'search engine',
    'launch pauses',
    'notification digest',
    'Pro',
    'schedules',
    'daily limits',
    'detox apps',
    'permissions',
    'your data',
  ]) {
    await press(new RegExp(`^${row}`));
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(new RegExp(row));
    await back();
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent('settings');
  }
  await back();
  await run('digest add 18:00');
  await run('digest');
  expect(screen.getByTestId('digest')).toBeOnTheScreen();
});

test('each gesture is an action for TalkBack, and accessibility is asked for after a disclosure', async () => {
  const { user, press, settle } = await showApp();
  const area = screen.getByTestId('empty-area');
  expect(area.props.accessibilityActions.map(({ label }) => label)).toEqual([
    'open notifications',
    'open the swipe-up app',
    'lock the screen',
  ]);
  for (const actionName of ['swipeUp', 'lock']) {
    fireEvent(area, 'accessibilityAction', { nativeEvent: { actionName } });
    await settle();
  }
  expect(user.output()).toEqual(['no swipe-up app', 'permission needed']);

  await press(/^permission needed/);
  expect(screen.getByTestId('disclosure')).toBeOnTheScreen();
  await press(/^switch greyed out/);
  expect(screen.getByRole('heading', { name: 'restricted settings' })).toBeOnTheScreen();
});

test('a pause leads to a session, its end, a block and the countdown that lifts it', async () => {
  const { user, run, press } = await showApp({
    pro: true,
    granted: ['accessibility', 'post', 'alarms'],
  });
  await run('pause instagram 3');
  await run('instagram');
  expect(screen.getByRole('button', { name: 'Open anyway' })).toBeDisabled();
  expect(screen.queryByTestId('prompt')).toBeNull();
  await act(() => user.waitSeconds(3));
  await press('open for 5m');
  expect(user.front()).toBe(INSTAGRAM);

  await act(() => user.phone.advance(5 * 60_000));
  expect(screen.getByTestId('session-end')).toHaveTextContent(/5m up/);
  await press('Close');

  await run('block instagram 1h');
  await run('instagram');
  expect(screen.getByTestId('block')).toBeOnTheScreen();
  await press('Home');
  await run('unblock instagram');
  expect(screen.getByTestId('countdown')).toHaveTextContent(/^10/);
});

test('the screens make room for the keyboard at whatever height it has', async () => {
  await showApp();
  const room = screen.getByTestId('above-keyboard');
  for (const height of [300, 360]) {
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }),
    );
    expect(room).toHaveStyle({ paddingBottom: height });
  }
  await act(async () => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(room).toHaveStyle({ paddingBottom: 0 });
});

describe('the fallback', () => {
  test('opens apps and Settings after a crash, and can try again', async () => {
    const { user, run, press } = await showApp({ expectFaults: true });
    // React reports the crash that this test causes.
    const log = jest.spyOn(console, 'error').mockImplementation();
    user.phone.faults.failCalls(['clock.formats']);
    await run('pin calendar');
    log.mockRestore();
    expect(screen.getByText('a screen crashed')).toBeOnTheScreen();

    await screen.findByText('Calendar');
    await run('insta');
    expect(user.front()).toBe(INSTAGRAM);
    await press("Android's Settings");
    expect(user.phone.inspect.intents().at(-1).action).toBe('android.settings.SETTINGS');

    user.phone.faults.clear();
    await press('try again');
    expect(screen.getByTestId('pin-0')).toHaveTextContent('Calendar');
  });

  test('drops private apps once their space is locked', async () => {
    const user = await start();
    render(<Fallback ports={user.launcher.ports} reason="the launcher could not start" />);
    fireEvent.changeText(screen.getByTestId('prompt'), 'tind');
    expect(await screen.findByText('Tinder [p]')).toBeOnTheScreen();

    await user.phone.setProfile('private', 'locked');
    fireEvent.changeText(screen.getByTestId('prompt'), 'tinder');
    expect(screen.queryByText('Tinder [p]')).toBeNull();
  });
});
