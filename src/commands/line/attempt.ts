import type { Launcher } from '../../runtime/core/context';
import { recordFault } from '../../runtime/core/faults';
import { print } from '../../runtime/prompt/output';

/** Runs what the user asked for. A fault is recorded and admitted, and the prompt carries on. */
export function attempt(launcher: Launcher, work: () => void | Promise<void>): void {
  const admit = (error: unknown): void => {
    recordFault(launcher, 'a command', error);
    print(launcher, 'something went wrong');
  };
  try {
    const slow = work()?.catch(admit);
    if (slow) launcher.spawn('a command', () => slow);
  } catch (error) {
    admit(error);
  }
}
