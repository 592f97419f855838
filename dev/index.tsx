import '@expo/metro-runtime';
import { JetBrainsMono_400Regular } from '@expo-google-fonts/jetbrains-mono/400Regular';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import { Page } from './page/Page';
import { invoke, type Remote, remote } from './page/remote';
import { type DevPhone, Simulator } from './page/simulator';

declare global {
  interface Window {
    phone: DevPhone | Remote<DevPhone>;
  }
}

async function start(): Promise<DevPhone> {
  const [sql] = await Promise.all([
    initSqlJs({ locateFile: () => sqlWasmUrl }),
    loadAsync({ JetBrainsMono_400Regular }),
  ]);
  const simulator = new Simulator(sql);
  const switchingOn = simulator.switchOn();
  registerRootComponent(() => <Page simulator={simulator} />);
  await switchingOn;
  window.phone = simulator.phone;
  return simulator.phone;
}

// Scripts may call the phone as soon as the page has loaded: their calls wait for it.
const starting = start();
window.phone = remote<DevPhone>(async (path, args) => invoke(await starting, { path, args }));
