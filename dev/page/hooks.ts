import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import type { Inspector } from '../phone/controls/inspector';
import type { Simulator } from './simulator';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = use(SimulatorContext);
  if (!simulator) throw new Error('No simulator is provided');
  return simulator;
}

/** Plain data from the phone. The model changes in place, so readings are compared as JSON. */
export function useReading<Value>(read: (inspect: Inspector) => Value): Value {
  const { phone, subscribe } = useSimulator();
  const json = useSyncExternalStore(subscribe, () => JSON.stringify(read(phone.inspect)));
  return useMemo(() => JSON.parse(json), [json]);
}
