import { formatExactDuration, formatTime, formatTimeLeft } from '../../domain/time/format';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import type { Launcher } from '../../runtime/core/context';
import { report } from '../../runtime/prompt/output';
import { msUntil, setClockAlarm, startClockTimer } from '../../runtime/utilities/clockApp';
import { type Command, form } from '../command';
import { duration, timeOfDay } from '../params/time';

const timerLength = duration({
  minMs: SECOND_MS,
  maxMs: DAY_MS,
  bareUnitMs: MINUTE_MS,
  usual: ['5m', '10m', '25m'],
});

function alarm(launcher: Launcher, minuteOfDay: number): void {
  report(launcher, setClockAlarm(launcher, minuteOfDay), {
    text: `alarm set for ${formatTime(minuteOfDay, launcher.ports.clock.formats())}`,
    // Shows up a forgotten "pm".
    hint: `in ${formatTimeLeft(msUntil(launcher, minuteOfDay))}`,
  });
}

function timer(launcher: Launcher, durationMs: number): void {
  const started = startClockTimer(launcher, durationMs);
  report(launcher, started, `timer set for ${formatExactDuration(durationMs)}`);
}

export const clockCommands: readonly Command[] = [
  {
    name: 'alarm',
    summary: 'set an alarm',
    forms: [form([timeOfDay], alarm)],
    examples: ['alarm 7:30', 'alarm 6pm'],
  },
  {
    name: 'timer',
    summary: 'start a timer',
    forms: [form([timerLength], timer)],
    examples: ['timer 10m', 'timer 90s'],
  },
];
