import type { ReactElement } from 'react';
import { useReading, useSimulator } from '../hooks';
import { labelOf, phoneTime } from '../readings';

export function OtherApp(): ReactElement {
  const { phone } = useSimulator();
  const { packageName, profileId, intent } = useReading((inspect) => inspect.task());
  const label = useReading((inspect) => labelOf(inspect, packageName));
  const profile = useReading(
    (inspect) => inspect.raw().profiles.all.find(({ id }) => id === profileId)?.kind ?? 'personal',
  );
  const holdsHomeRole = useReading((inspect) => inspect.raw().permissions.granted.home ?? false);
  const toUninstall =
    intent?.action === 'android.intent.action.DELETE' && intent.uri?.replace('package:', '');

  async function uninstall(target: string): Promise<void> {
    await phone.uninstall(target, profile);
    await phone.back();
  }

  return (
    <section className="system placeholder" aria-label="Another app" data-testid="other-app">
      <h2>{label}</h2>
      <p>Simulated app{profile !== 'personal' && ` in the ${profile} profile`}</p>
      <code>{intent?.action ?? packageName}</code>
      {intent?.uri && <code>{intent.uri}</code>}
      {Object.entries(intent?.extras ?? {}).map(([name, value]) => (
        <code key={name}>{`${name.split('.').at(-1)} = ${value}`}</code>
      ))}
      {toUninstall && (
        <button type="button" onClick={() => void uninstall(toUninstall)}>
          Uninstall
        </button>
      )}
      {!holdsHomeRole && (
        <button type="button" onClick={() => void phone.open('launcher')}>
          Open Text Launcher
        </button>
      )}
    </section>
  );
}

export function LockScreen(): ReactElement {
  const { phone } = useSimulator();
  const time = useReading((inspect) => phoneTime(inspect).toFormat('HH:mm'));
  return (
    <section
      className="system placeholder lock-screen"
      aria-label="Lock screen"
      data-testid="lock-screen"
    >
      <h2>{time}</h2>
      <p>The screen is locked</p>
      <button type="button" onClick={() => void phone.unlock()}>
        Unlock
      </button>
    </section>
  );
}

export function DeadProcess(): ReactElement {
  return (
    <div className="system placeholder">
      <h2>Process killed</h2>
      <p>Home, or any other signal, starts the launcher again.</p>
    </div>
  );
}
