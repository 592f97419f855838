import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import initSqlJs from 'sql.js';
import { SimulatedPhone } from '../../dev/phone/phone';
import { WAKE_TASK } from '../../modules/launcher/nativeModules';
import * as kotlin from './support/kotlin';

const calls = [];
let phone;
let Root;

// The simulated phone takes Kotlin's place, and offers only the functions that Kotlin defines.
beforeAll(async () => {
  phone = new SimulatedPhone({ sql: await initSqlJs(), start: (ports) => ports });
  await phone.reset({ now: '2027-03-01T09:00' });
  for (const [module, functions] of Object.entries(kotlin.modules())) {
    const port = phone.app[module.replace('Launcher', '').toLowerCase()];
    const recorded =
      (name) =>
      (...args) => {
        calls.push(name);
        return port[name](...args);
      };
    globalThis.expo.modules[module] = Object.fromEntries(
      Object.keys(functions).map((name) => [name, recorded(name)]),
    );
  }
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  await new Promise((resolve) => setTimeout(resolve));
}, 60_000);

test('the wake task runs a pass, from taking the signals to setting the alarm', () => {
  calls.length = 0;
  AppRegistry.startHeadlessTask(1, WAKE_TASK, {});
  expect(calls[0]).toBe('take');
  expect(calls).toContain('setAlarm');
});

test('the home screen opens an app, though no database can be opened', async () => {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Root />
    </SafeAreaInsetsContext>,
  );
  fireEvent.changeText(await screen.findByTestId('prompt'), 'calen');
  await screen.findAllByText('Calendar');
  const enter = { nativeEvent: { text: 'calen' } };
  await act(async () => fireEvent(screen.getByTestId('prompt'), 'submitEditing', enter));
  expect(screen.queryByTestId('fallback')).toBeNull();
  expect(phone.inspect.state().front).toMatch(/calendar/);
}, 60_000);
