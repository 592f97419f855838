import './panel.css';
import { type ReactElement, useState } from 'react';
import type { Inspector } from '../../phone/controls/inspector';
import { useReading } from '../hooks';
import { phoneTime } from '../readings';
import { AppsTab } from './AppsTab';
import { BasicsTab } from './BasicsTab';
import { DeviceTab } from './DeviceTab';
import { FaultsTab } from './FaultsTab';
import { Facts } from './fields';
import { NotifyTab } from './NotifyTab';
import { StoreTab } from './StoreTab';

const BASICS = { name: 'Basics', Tab: BasicsTab };
const TABS = [
  BASICS,
  { name: 'Apps', Tab: AppsTab },
  { name: 'Notify', Tab: NotifyTab },
  { name: 'Store', Tab: StoreTab },
  { name: 'Device', Tab: DeviceTab },
  { name: 'Faults', Tab: FaultsTab },
];

function readVitals(inspect: Inspector): Record<string, string | number> {
  const alarm = inspect.alarm();
  return {
    'Phone time': phoneTime(inspect).toFormat('ccc d LLL HH:mm'),
    'Next wake-up': alarm
      ? phoneTime(inspect, alarm.wallMs + alarm.lateMs).toFormat('ccc HH:mm')
      : 'not set',
    Wakes: inspect.raw().wakes,
  };
}

function Vitals(): ReactElement {
  return <Facts facts={useReading(readVitals)} />;
}

export function Panel(): ReactElement {
  const [shown, show] = useState(BASICS);
  return (
    <aside className="panel" aria-label="Control panel" data-testid="panel">
      <h1>Text Launcher</h1>
      <p>
        This phone is simulated: the launcher’s real code runs on a model of Android. These controls
        play the rest of the world.
      </p>
      <Vitals />
      <nav className="tabs" aria-label="Kinds of control">
        {TABS.map((tab) => (
          <button
            key={tab.name}
            type="button"
            aria-current={tab === shown}
            onClick={() => show(tab)}
          >
            {tab.name}
          </button>
        ))}
      </nav>
      <shown.Tab />
    </aside>
  );
}
