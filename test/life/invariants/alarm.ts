import { minBy } from 'es-toolkit/array';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { WEEKDAYS } from '../model/blocking';
import { weekdayOf } from '../model/time';
import type { World } from '../world';
import { watchedApp } from './blocking';
import type { Invariant } from './invariant';

/** A launcher that was killed may come back this much later. */
const RETRY_MS = 5 * MINUTE_MS;
const SUMMARY_MINUTE = 19 * 60;

function* deadlinesOf(world: World): Generator<[what: string, inMs: number]> {
  const { android, blocking, digest, history, sessions, time } = world;
  yield ['the hourly pass', HOUR_MS];
  for (const { state, end } of sessions.all) {
    if (state === 'promised') yield ['a reminder', time.mostLeftMs(end)];
  }
  for (const minute of digest.slots.keys()) {
    yield ['a digest', time.untilMs(time.lastDayAt(minute) + 1, minute)];
  }
  // A block or a detox may lie within a longer one that a kill kept the user from hearing of.
  for (const { end, kind } of blocking.running()) {
    if (kind === 'focus') yield ["a focus's end", time.mostLeftMs(end)];
  }
  const evening = time.lastDayAt(SUMMARY_MINUTE) + 1;
  if (history.readsUsage && weekdayOf(evening) === 0) {
    yield ['the weekly summary', time.untilMs(evening, SUMMARY_MINUTE)];
  }
  if (!blocking.isPro()) return;
  for (const { apps, days, startMinute, looseDays } of blocking.choices.schedules) {
    const day = time.lastDayAt(startMinute) + 1;
    if (apps.length > 0 && WEEKDAYS[days].includes(weekdayOf(day)) && !looseDays.has(day)) {
      yield ["a schedule's start", time.untilMs(day, startMinute)];
    }
  }
  const app = watchedApp(world);
  if (app && history.readsUsage && android.screen.top.profileId === 0) {
    yield ['a limit running out', blocking.allowanceMs(app)];
  }
}

export const alarmIsSet: Invariant = (world, check) => {
  const [what, inMs] = minBy([...deadlinesOf(world)], (deadline) => deadline[1]);
  const alarm = world.phone.inspect.alarm();
  const latestMs = world.phone.app ? inMs : Math.max(inMs, 0) + RETRY_MS;
  check(`for ${what}`, alarm !== null && alarm.inMs <= latestMs, { dueInMs: inMs, alarm });
};
