import type { Now } from '../../domain/time/now';
import { type Anchor, advanceAnchor } from '../../domain/time/steady';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { PhoneZone } from '../../domain/time/zone';
import type { Launcher, Pass } from './context';
import { derived, memory } from './memory';

const known = memory((): { zoneName: string | null } => ({ zoneName: null }));

const zoneOf = derived(
  (launcher) => [(known(launcher).zoneName ??= launcher.ports.clock.zoneName())],
  ([name], { ports }) => new PhoneZone(name, (wallMs) => ports.clock.offsetMinutesAt(wallMs)),
);

/** Android announces a change of zone, so asking once in each pass is enough. */
export function forgetZone(launcher: Launcher): void {
  known(launcher).zoneName = null;
}

function readAnchor({ ports, store }: Launcher): Anchor {
  return advanceAnchor(store.values.clockAnchor.get(), ports.clock.read());
}

export function readNow(launcher: Launcher): Now {
  const { wallMs, steadyMs } = readAnchor(launcher);
  return { wallMs, steadyMs, zone: zoneOf(launcher) };
}

/** Keeps the stored anchor fresh, since the next boot will have nothing else to count from. */
export function reconcileClock(launcher: Launcher, pass: Pass): void {
  const { clockAnchor } = launcher.store.values;
  const stored = clockAnchor.get();
  const current = readAnchor(launcher);
  if (!stored || pass.saw('shutdown') || isStale(stored, current)) {
    launcher.store.record(() => clockAnchor.set(current));
  }
}

function isStale(stored: Anchor, current: Anchor): boolean {
  const passedMs = current.steadyMs - stored.steadyMs;
  const movedMs = Math.abs(current.wallMs - stored.wallMs - passedMs);
  return stored.bootCount !== current.bootCount || passedMs >= MINUTE_MS || movedMs >= SECOND_MS;
}
