import { xor } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import type { NoticeChannel } from '../../../src/ports/notices';
import type { ServiceName } from '../../../src/ports/permissions';
import { useReading, useSimulator } from '../hooks';
import { ConditionSwitch, Group, Row, Switch } from './fields';

const SERVICES: readonly (readonly [ServiceName, string])[] = [
  ['listener', 'Listener bound'],
  ['accessibility', 'Accessibility bound'],
];
const CHANNELS: readonly (readonly [NoticeChannel, string])[] = [
  ['sessions', 'Session reminders'],
  ['digest', 'Digest'],
  ['weekly', 'Weekly summary'],
];
const HANDLERS = {
  'A browser': ['android.intent.action.VIEW'],
  'A dialler': ['android.intent.action.DIAL', 'android.intent.action.CALL'],
  'An SMS app': ['android.intent.action.SENDTO'],
  'A clock app': ['android.intent.action.SET_ALARM', 'android.intent.action.SET_TIMER'],
};

export function FaultsTab(): ReactElement {
  const { phone } = useSimulator();
  const connected = useReading((inspect) => inspect.raw().permissions.connected);
  const channelsOff = useReading((inspect) => inspect.raw().conditions.channelsOff);
  const unhandled = useReading((inspect) => inspect.raw().conditions.unhandledActions);
  return (
    <>
      <Group title="Services" hint="A service can be bound only while it is granted.">
        <Row>
          {SERVICES.map(([service, label]) => (
            <Switch
              key={service}
              label={label}
              value={connected[service]}
              onChange={(on) =>
                on ? phone.system.connect(service) : phone.system.disconnect(service)
              }
            />
          ))}
          <ConditionSwitch label="Listener stays dead" name="listenerStaysDead" />
          <ConditionSwitch label="Advanced Protection" name="advancedProtection" />
        </Row>
      </Group>
      <Group title="Refused">
        <Row>
          <ConditionSwitch label="Permission requests" name="userRefusesPermissions" />
          <ConditionSwitch label="Background starts" name="refusesBackgroundStarts" />
        </Row>
      </Group>
      <Group title="Notice channels">
        <Row>
          {CHANNELS.map(([channel, label]) => (
            <Switch
              key={channel}
              label={label}
              value={!channelsOff.includes(channel)}
              onChange={() => phone.set({ channelsOff: xor(channelsOff, [channel]) })}
            />
          ))}
        </Row>
      </Group>
      <Group title="The phone has">
        <Row>
          {Object.entries(HANDLERS).map(([label, actions]) => (
            <Switch
              key={label}
              label={label}
              value={!actions.some((action) => unhandled.includes(action))}
              onChange={() => phone.set({ unhandledActions: xor(unhandled, actions) })}
            />
          ))}
        </Row>
      </Group>
      <Group title="Storage" hint="Reboot to see the launcher start without its database.">
        <Row>
          <ConditionSwitch label="Disk full" name="diskFull" />
          <ConditionSwitch label="Database unreadable" name="databaseUnreadable" />
        </Row>
      </Group>
    </>
  );
}
