import type { ReactElement, ReactNode } from 'react';
import { useReading, useSimulator } from '../hooks';
import { labelOf } from '../readings';

const SHOWN_LIMIT = 50;

interface RowProps {
  readonly sender: string;
  readonly title: string | null;
  readonly text: string | null;
  readonly onTap: () => unknown;
  readonly onRemove: () => unknown;
  readonly children?: ReactNode;
}

function Row({ sender, title, text, onTap, onRemove, children }: RowProps): ReactElement {
  return (
    <li>
      <button type="button" className="shade-body" onClick={onTap}>
        <small>{sender}</small>
        <strong>{title}</strong>
        <span>{text}</span>
      </button>
      <div className="shade-actions">
        {children}
        <button type="button" className="shade-remove" onClick={onRemove}>
          Swipe away
        </button>
      </div>
    </li>
  );
}

export function Shade(): ReactElement {
  const { shade } = useSimulator().phone;
  const notices = useReading((inspect) => inspect.notices());
  const notifications = useReading((inspect) =>
    inspect
      .notifications()
      .slice(-SHOWN_LIMIT)
      .reverse()
      .map(({ key, packageName, title, text }) => ({
        key,
        sender: labelOf(inspect, packageName),
        title,
        text,
      })),
  );
  return (
    <section className="system shade" aria-label="Shade" data-testid="shade">
      {notices.length + notifications.length === 0 && <p>No notifications</p>}
      <ul>
        {notices.map(({ id, title, text, buttons }) => (
          <Row
            key={id}
            sender="Text Launcher"
            title={title}
            text={text}
            onTap={() => shade.tapNotice(id)}
            onRemove={() => shade.remove(id)}
          >
            {buttons.map(({ label }) => (
              <button key={label} type="button" onClick={() => void shade.tapNotice(id, label)}>
                {label}
              </button>
            ))}
          </Row>
        ))}
        {notifications.map(({ key, ...shown }) => (
          <Row
            key={key}
            {...shown}
            onTap={() => shade.tap(key)}
            onRemove={() => shade.remove(key)}
          />
        ))}
      </ul>
    </section>
  );
}
