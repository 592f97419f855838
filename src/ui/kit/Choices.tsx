import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, type RowProps } from './Row';

type Words = Pick<RowProps, 'label' | 'detail' | 'spoken'>;

interface ToggleProps extends Words, Pick<RowProps, 'disabled' | 'testID'> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: ToggleProps): ReactNode {
  return (
    <Row
      role="switch"
      aria-checked={value}
      spoken={[row.label, row.detail].filter(Boolean).join(', ')}
      value={value ? '[on]' : '[off]'}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}

export function CheckRow({ value, onChange, ...row }: ToggleProps): ReactNode {
  return (
    <Row
      role="checkbox"
      aria-checked={value}
      mark={value ? '[x]' : '[ ]'}
      onPress={() => onChange(!value)}
      {...row}
    />
  );
}

interface RadioProps<T> {
  /** Spoken only: a `Section` shows the heading. */
  readonly label: string;
  readonly options: readonly (Words & { readonly value: T })[];
  readonly value: T | null;
  readonly onChange: (value: T) => void;
}

export function RadioRows<T extends string | number>(props: RadioProps<T>): ReactNode {
  return (
    <View role="radiogroup" aria-label={props.label}>
      {props.options.map(({ value, ...words }) => (
        <Row
          key={value}
          role="radio"
          aria-checked={value === props.value}
          mark={value === props.value ? '(•)' : '( )'}
          onPress={() => props.onChange(value)}
          {...words}
        />
      ))}
    </View>
  );
}
