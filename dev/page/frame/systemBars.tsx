import type { ReactElement } from 'react';
import { useReading, useSimulator } from '../hooks';

export function StatusBar(): ReactElement {
  const { phone } = useSimulator();
  const { count, shadeOpen, flags } = useReading((inspect) => {
    const { conditions, screen } = inspect.raw();
    return {
      count: inspect.notifications().length + inspect.notices().length,
      shadeOpen: screen.shadeOpen,
      flags: [conditions.torch === 'on' && 'flash lit', conditions.airplaneMode && 'airplane'],
    };
  });
  return (
    <button
      type="button"
      className="system status-bar"
      aria-expanded={shadeOpen}
      onClick={() => void (shadeOpen ? phone.back() : phone.shade.open())}
      data-testid="status-bar"
    >
      <span>Simulated phone</span>
      <span>{[...flags, `${count} in the shade`].filter(Boolean).join(' · ')}</span>
    </button>
  );
}

function Key({
  label,
  path,
  onClick,
}: {
  label: string;
  path: string;
  onClick: () => void;
}): ReactElement {
  return (
    <button type="button" aria-label={label} title={label} onClick={onClick}>
      <svg viewBox="0 0 16 16" aria-hidden="true">
        <path d={path} />
      </svg>
    </button>
  );
}

interface NavigationBarProps {
  readonly onBack: () => void;
  readonly onHome: () => void;
  /** Null while the keyboard is down. */
  readonly onPutAway: (() => void) | null;
}

export function NavigationBar({ onBack, onHome, onPutAway }: NavigationBarProps): ReactElement {
  return (
    <div className="system navigation-bar">
      <Key label="System Back" path="M13 2v12L3 8z" onClick={onBack} />
      <Key label="System Home" path="M8 2a6 6 0 0 0 0 12A6 6 0 0 0 8 2z" onClick={onHome} />
      {onPutAway && <Key label="Put the keyboard away" path="m2 5 6 6 6-6" onClick={onPutAway} />}
    </div>
  );
}
