import type { SignalsPort } from '../ports/signals';

export interface WakeTask extends Pick<SignalsPort, 'onWake'> {
  /** Never rejects: a rejected task would keep the phone awake until its timeout. */
  readonly run: () => Promise<void>;
}

/** The body of the headless task. It can be registered before there is a launcher to wake. */
export function createWakeTask(onFault: (error: unknown) => void): WakeTask {
  let handler: (() => Promise<void>) | undefined;
  return {
    onWake(next) {
      handler = next;
    },
    async run() {
      try {
        await handler?.();
      } catch (error) {
        onFault(error);
      }
    },
  };
}
