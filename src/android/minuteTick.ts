import type { AppState } from 'react-native';
import { MINUTE_MS } from '../domain/time/units';
import type { ClockPort } from '../ports/clock';

/** Timers stand still while the phone sleeps, so every return to the screen starts afresh. */
export function onMinute(
  appState: Pick<AppState, 'addEventListener'>,
  clock: Pick<ClockPort, 'read'>,
  listener: () => void,
): () => void {
  let timer = awaitNextMinute();

  function awaitNextMinute(): ReturnType<typeof setTimeout> {
    return setTimeout(tick, MINUTE_MS - (clock.read().wallMs % MINUTE_MS));
  }

  function tick(): void {
    timer = awaitNextMinute();
    listener();
  }

  const subscription = appState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state === 'active') tick();
  });

  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
