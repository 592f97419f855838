import type { DateObjectUnits } from 'luxon';
import type { ReactElement } from 'react';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { PermissionName } from '../../../src/ports/permissions';
import { useReading, useSimulator } from '../hooks';
import { phoneTime } from '../readings';
import { Action, ConditionSwitch, Group, Row, Switch } from './fields';

const STEPS_MS = {
  '1 minute': MINUTE_MS,
  '5 minutes': 5 * MINUTE_MS,
  '10 minutes': 10 * MINUTE_MS,
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
};

const PERMISSIONS: readonly (readonly [PermissionName, string])[] = [
  ['home', 'Home role'],
  ['usage', 'Usage access'],
  ['listener', 'Notification access'],
  ['accessibility', 'Accessibility'],
  ['post', 'Post notifications'],
  ['alarms', 'Exact alarms'],
  ['contacts', 'Read contacts'],
  ['call', 'Place calls'],
];

export function BasicsTab(): ReactElement {
  const simulator = useSimulator();
  const { phone } = simulator;
  const granted = useReading((inspect) => inspect.raw().permissions.granted);
  const screenOn = useReading((inspect) => inspect.raw().screen.on);

  function advanceToNext(period: 'day' | 'week', time: DateObjectUnits): Promise<void> {
    const now = phoneTime(phone.inspect);
    const target = now.startOf('day').set(time);
    return phone.advance(
      (target > now ? target : target.plus({ [period]: 1 })).diff(now).toMillis(),
    );
  }

  return (
    <>
      <Group
        title="Let time pass"
        hint="Alarms ring on the way, and the app in front gains screen time."
      >
        <Row>
          {Object.entries(STEPS_MS).map(([label, stepMs]) => (
            <Action key={label} label={label} run={() => phone.advance(stepMs)} />
          ))}
        </Row>
        <Row>
          <Action label="Until 6 pm" run={() => advanceToNext('day', { hour: 18 })} />
          <Action label="Until midnight" run={() => advanceToNext('day', { hour: 0 })} />
          <Action
            label="Until Sunday 7 pm"
            run={() => advanceToNext('week', { weekday: 7, hour: 19 })}
          />
        </Row>
      </Group>
      <Group title="The launcher holds">
        <Row>
          {PERMISSIONS.map(([name, label]) => (
            <Switch
              key={name}
              label={label}
              value={granted[name] ?? false}
              onChange={(on) => (on ? phone.grant(name) : phone.revoke(name))}
            />
          ))}
        </Row>
      </Group>
      <Group title="Power and radio">
        <Row>
          <Switch
            label="Screen on"
            value={screenOn}
            onChange={(on) => (on ? phone.unlock() : phone.screenOff())}
          />
          <ConditionSwitch label="Airplane mode" name="airplaneMode" />
        </Row>
        <Row>
          <Action label="Kill the process" run={() => phone.kill()} />
          <Action label="Reboot" run={() => phone.reboot({ offMs: MINUTE_MS })} />
          <Action
            label="Go flat for an hour"
            run={() => phone.reboot({ offMs: HOUR_MS, clean: false })}
          />
        </Row>
      </Group>
      <Group title="Start over" hint="Both erase the launcher’s data. A reload keeps everything.">
        <Row>
          <Action label="Reinstall the launcher" run={() => phone.system.reinstall()} />
          <Action label="New phone" run={() => simulator.startOver()} />
        </Row>
      </Group>
    </>
  );
}
