import type { Launcher } from './context';
import { memory } from './memory';

const MAX_FAULTS = 20;

export interface Fault {
  readonly where: string;
  readonly error: unknown;
}

const log = memory((): Fault[] => []);

/** Oldest first. */
export function faultsOf(launcher: Launcher): readonly Fault[] {
  return log(launcher);
}

export function recordFault(launcher: Launcher, where: string, error: unknown): void {
  const faults = log(launcher);
  if (faults.push({ where, error }) > MAX_FAULTS) faults.shift();
}

/** An uncaught error kills the process and both services, so a fault costs only the work it hit. */
export function contain<T>(launcher: Launcher, where: string, work: () => T): T | undefined {
  try {
    return work();
  } catch (error) {
    recordFault(launcher, where, error);
    return undefined;
  }
}
