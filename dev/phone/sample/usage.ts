import { sortBy } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { DateTime } from 'luxon';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import type { UsageEvent } from '../../../src/domain/usage/facts';
import { draw } from '../random';

const DAYS = 10;
const WAKING_MS = 16 * HOUR_MS;
/** Left unopened today, so that its figures can be checked from zero. */
const UNUSED_TODAY = 'com.instagram.android';

const HABITS = [
  { packageName: 'com.whatsapp', opens: 9, minutes: 3 },
  { packageName: UNUSED_TODAY, opens: 6, minutes: 8 },
  { packageName: 'com.android.chrome', opens: 5, minutes: 5 },
  { packageName: 'com.reddit.frontpage', opens: 3, minutes: 9 },
  { packageName: 'com.google.android.gm', opens: 3, minutes: 2 },
  { packageName: 'com.google.android.calendar', opens: 3, minutes: 1 },
  { packageName: 'com.zhiliaoapp.musically', opens: 2, minutes: 11 },
  { packageName: 'com.google.android.youtube', opens: 2, minutes: 14 },
  { packageName: 'com.spotify.music', opens: 2, minutes: 1 },
  { packageName: 'com.google.android.apps.maps', opens: 0.8, minutes: 6 },
  { packageName: 'com.duolingo', opens: 0.8, minutes: 5 },
  { packageName: 'com.pinterest', opens: 0.5, minutes: 7 },
  { packageName: 'com.google.android.calculator', opens: 0.4, minutes: 1 },
];

function visit(packageName: string, fromMs: number, toMs: number): UsageEvent[] {
  const system = { packageName: 'android', className: null };
  const app = { packageName, className: `${packageName}.MainActivity` };
  return [
    { type: 'screenOn', wallMs: fromMs, ...system },
    { type: 'resumed', wallMs: fromMs, ...app },
    { type: 'paused', wallMs: toMs, ...app },
    { type: 'stopped', wallMs: toMs, ...app },
    { type: 'screenOff', wallMs: toMs, ...system },
  ];
}

/** Ten days of the usage log, up to a moment at which the screen has just come on. */
export function sampleUsage(nowMs: number, zone: string): UsageEvent[] {
  const source = { seed: 1 };
  const around = (mean: number): number => mean * (0.5 + draw(source));
  const thisMorning = DateTime.fromMillis(nowMs, { zone }).startOf('day').set({ hour: 7 });

  const history = range(1 - DAYS, 1).flatMap((days) => {
    const morningMs = thisMorning.plus({ days }).toMillis();
    const visits = HABITS.filter(
      ({ packageName }) => days < 0 || packageName !== UNUSED_TODAY,
    ).flatMap((habit) =>
      range(Math.round(around(habit.opens))).map(() => ({ ...habit, order: draw(source) })),
    );
    const slotMs = WAKING_MS / visits.length;
    return sortBy(visits, ['order']).flatMap(({ packageName, minutes }, slot) => {
      const lengthMs = Math.floor(Math.min(around(minutes) * MINUTE_MS, slotMs - MINUTE_MS));
      const fromMs = Math.floor(morningMs + slot * slotMs + draw(source) * (slotMs - lengthMs));
      return fromMs + lengthMs < nowMs ? visit(packageName, fromMs, fromMs + lengthMs) : [];
    });
  });
  return [...history, { type: 'screenOn', wallMs: nowMs, packageName: 'android', className: null }];
}
