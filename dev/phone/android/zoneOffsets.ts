import { memoize } from 'es-toolkit/function';
import { IANAZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';

const offsetsOf = memoize((name: string) => {
  const zone = IANAZone.create(name);
  return memoize((wallMs: number) => zone.offset(wallMs));
});

/** Looking up an offset formats a date, so it is done once a day unless the clocks change in it. */
export function zoneOffsetMinutes(zone: string, wallMs: number): number {
  const offsetAt = offsetsOf(zone);
  const dayStartMs = Math.floor(wallMs / DAY_MS) * DAY_MS;
  const offset = offsetAt(dayStartMs);
  if (offset === offsetAt(dayStartMs + DAY_MS)) return offset;
  return offsetAt(Math.floor(wallMs / MINUTE_MS) * MINUTE_MS);
}
