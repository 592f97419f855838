import { DateTime, IANAZone } from 'luxon';
import { readLog, unreadRange } from '../../../src/domain/usage/reading';

export const EMPTY = { cursor: null, days: {} };
export const BERLIN = 'Europe/Berlin';

const kindOf = (packageName) => ({ home: 'home', android: 'system' })[packageName] ?? 'app';

export const at = (iso, zone = BERLIN) => DateTime.fromISO(iso, { zone }).toMillis();

export const event = (type, wallMs, packageName = 'android', className = null) => ({
  type,
  wallMs,
  packageName,
  className,
});

/** From the home screen to an app and back. */
export const visit = (packageName, wallMs, durationMs) => [
  event('paused', wallMs, 'home'),
  event('resumed', wallMs, packageName),
  event('paused', wallMs + durationMs, packageName),
  event('resumed', wallMs + durationMs, 'home'),
  event('stopped', wallMs + durationMs, packageName),
];

/** Reads on from `ledger` as the launcher would. `movedMs` is how far the clock has been moved. */
export function read(ledger, log, wallMs, { zone = BERLIN, movedMs = 0 } = {}) {
  const now = { wallMs: wallMs + movedMs, steadyMs: wallMs, zone: IANAZone.create(zone) };
  const [from, to] = unreadRange(ledger.cursor, now);
  const events = log
    .map((logged) => ({ ...logged, wallMs: logged.wallMs + movedMs }))
    .filter((logged) => logged.wallMs >= from && logged.wallMs < to);
  const { settled, current } = readLog(ledger, events, kindOf, now);
  return { ledger: JSON.parse(JSON.stringify(settled)), days: current.days, events };
}
