import { type ReactElement, type ReactNode, useId } from 'react';
import type { Conditions } from '../../phone/android/conditions';
import { useReading, useSimulator } from '../hooks';

interface FieldProps<Value> {
  readonly label: string;
  readonly value: Value;
  readonly onChange: (value: Value) => unknown;
}

export function Group({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="group">
      <h2>{title}</h2>
      <div className="group-body">
        {children}
        {hint && <p>{hint}</p>}
      </div>
    </section>
  );
}

export function Row({ children }: { children: ReactNode }): ReactElement {
  return <div className="row">{children}</div>;
}

export function Action({
  label,
  run,
  disabled,
}: {
  label: string;
  run: () => unknown;
  disabled?: boolean;
}): ReactElement {
  return (
    <button type="button" className="action" disabled={disabled} onClick={() => run()}>
      {label}
    </button>
  );
}

export function Switch({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <button
      type="button"
      className="switch"
      role="switch"
      aria-checked={value}
      onClick={() => onChange(!value)}
    >
      {label}
    </button>
  );
}

type Flag = {
  [Name in keyof Conditions]: Conditions[Name] extends boolean ? Name : never;
}[keyof Conditions];

export function ConditionSwitch({ label, name }: { label: string; name: Flag }): ReactElement {
  const { phone } = useSimulator();
  const value = useReading((inspect) => inspect.raw().conditions[name]);
  return <Switch label={label} value={value} onChange={(on) => phone.set({ [name]: on })} />;
}

export function Input({
  label,
  value,
  onChange,
  type = 'text',
}: FieldProps<string> & { type?: 'text' | 'time' | 'datetime-local' | 'range' }): ReactElement {
  return (
    <label className="field">
      <span>{label}</span>
      <input type={type} value={value} onChange={({ target }) => onChange(target.value)} />
    </label>
  );
}

/** `options` maps each value to its label. */
export function Select<Value extends string>({
  label,
  value,
  onChange,
  options,
}: FieldProps<Value> & { options: Readonly<Record<Value, string>> }): ReactElement {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select id={id} value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {Object.entries<string>(options).map(([option, text]) => (
          <option key={option} value={option}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}

export function Facts({
  facts,
}: {
  facts: Readonly<Record<string, string | number>>;
}): ReactElement {
  return (
    <dl className="facts">
      {Object.entries(facts).map(([name, value]) => (
        <div key={name}>
          <dt>{name}</dt>
          <dd>{value}</dd>
        </div>
      ))}
    </dl>
  );
}
