import { useState } from 'react';
import { useReading } from '../hooks';

interface AppChoice {
  /** Empty on a phone without apps. */
  readonly value: string;
  readonly options: Record<string, string>;
  readonly onChange: (packageName: string) => void;
}

/** The props of a `Select` of the installed packages. */
export function useAppChoice(): AppChoice {
  const [chosen, onChange] = useState('com.instagram.android');
  const icons = useReading((inspect) =>
    [...inspect.raw().apps.values()].flatMap(({ activities }) => activities.slice(0, 1)),
  );
  const sorted = [...icons].sort((a, b) => a.label.localeCompare(b.label));
  const options = Object.fromEntries(sorted.map(({ packageName, label }) => [packageName, label]));
  return { value: chosen in options ? chosen : (sorted[0]?.packageName ?? ''), options, onChange };
}
