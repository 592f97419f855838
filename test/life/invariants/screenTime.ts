import { DAY_MS } from '../../../src/domain/time/units';
import { latestUsage } from '../../../src/runtime/usage/ledger';
import type { Invariant } from './invariant';

/** The launcher replaces a day's record whenever its figures change. */
const checkedDays = new WeakSet();

export const noDayExceedsItsTime: Invariant = ({ calendar, phone, time }, check) => {
  const days = phone.app && latestUsage(phone.app)?.days;
  for (const [date, record] of Object.entries(days ?? {})) {
    if (checkedDays.has(record)) continue;
    checkedDays.add(record);
    const appsMs = Object.values(record.packages).map(({ foregroundMs }) => foregroundMs);
    const shownMs = Math.max(record.totalMs, ...appsMs);
    if (shownMs === 0) continue;
    const day = Date.parse(date) / DAY_MS;
    const [elapsedMs, usedMs] = [calendar.elapsedMs(day), calendar.usedMs(day)];
    check('it fits into the day', shownMs <= elapsedMs, { date, shownMs, elapsedMs });
    // After a boot with a wrong clock, Android's log has a gap or overlaps itself.
    if (time.isExact()) check('it was truly used', shownMs <= usedMs, { date, shownMs, usedMs });
  }
};
