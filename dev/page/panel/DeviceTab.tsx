import { type ReactElement, useState } from 'react';
import { GERMAN_LABELS, SAMPLE_APPS } from '../../phone/sample/apps';
import { useReading, useSimulator } from '../hooks';
import { phoneTime } from '../readings';
import { Action, ConditionSwitch, Facts, Group, Input, Row, Select, Switch } from './fields';

const TORCH = { off: 'Off', on: 'On', none: 'No flash' };
const SPEECH = { heard: 'Hears', cancelled: 'Is cancelled', noSpeechApp: 'Is missing' };
const ENGLISH_LABELS = Object.fromEntries(SAMPLE_APPS.map((app) => [app.packageName, app]));

function ClockAndLanguage(): ReactElement {
  const { phone } = useSimulator();
  const zone = useReading((inspect) => inspect.raw().clock.zone);
  const zones = Object.fromEntries(
    [...Intl.supportedValuesOf('timeZone'), zone].map((name) => [name, name]),
  );
  const [time, setTime] = useState(() => phoneTime(phone.inspect).toFormat("yyyy-MM-dd'T'HH:mm"));
  return (
    <Group title="Clock and language" hint="These change the phone’s settings: no time passes.">
      <Row>
        <Input label="Date and time" type="datetime-local" value={time} onChange={setTime} />
        <Action
          label="Set the clock"
          disabled={!/^\d{4}-/.test(time)}
          run={() => phone.setClock(time)}
        />
      </Row>
      <Row>
        <Select
          label="Time zone"
          value={zone}
          options={zones}
          onChange={(name) => phone.setZone(name)}
        />
        <ConditionSwitch label="24-hour clock" name="uses24HourClock" />
      </Row>
      <Row>
        <Action
          label="Switch to German"
          run={() => phone.system.setLocale('de-DE', GERMAN_LABELS)}
        />
        <Action
          label="Switch to English"
          run={() => phone.system.setLocale('en-GB', ENGLISH_LABELS)}
        />
      </Row>
    </Group>
  );
}

export function DeviceTab(): ReactElement {
  const { phone } = useSimulator();
  const { battery, contacts, speech, torch } = useReading((inspect) => inspect.raw().conditions);
  const clipboard = useReading((inspect) => inspect.clipboard());
  const { percent, charging } = battery ?? { percent: 0, charging: false };
  return (
    <>
      <ClockAndLanguage />
      <Group title="Hardware">
        <Row>
          <Input
            label={`Battery ${percent}%`}
            type="range"
            value={String(percent)}
            onChange={(level) => phone.set({ battery: { percent: Number(level), charging } })}
          />
          <Switch
            label="Charging"
            value={charging}
            onChange={(on) => phone.set({ battery: { percent, charging: on } })}
          />
        </Row>
        <Row>
          <Select
            label="Torch"
            value={torch}
            options={TORCH}
            onChange={(state) => phone.set({ torch: state })}
          />
          <ConditionSwitch label="Camera in use" name="cameraBusy" />
        </Row>
      </Group>
      <Group title="Voice">
        <Row>
          <Select
            label="The speech app"
            value={speech.kind}
            options={SPEECH}
            onChange={(kind) =>
              phone.set({ speech: kind === 'heard' ? { kind, text: 'calendar' } : { kind } })
            }
          />
          {speech.kind === 'heard' && (
            <Input
              label="Words"
              value={speech.text}
              onChange={(text) => phone.set({ speech: { kind: 'heard', text } })}
            />
          )}
        </Row>
      </Group>
      <Group title="Contents">
        <Facts
          facts={{
            Contacts: contacts.map(({ name }) => name).join(', '),
            Clipboard: clipboard ?? 'empty',
          }}
        />
      </Group>
    </>
  );
}
