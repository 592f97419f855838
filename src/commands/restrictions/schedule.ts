import { plainPhrase } from '../../domain/plainText';
import { EVERY_DAY } from '../../domain/restrictions/rules';
import { formatHours } from '../../domain/restrictions/wording';
import type { TimeRange } from '../../domain/time/parseTime';
import type { Launcher } from '../../runtime/core/context';
import { print, report } from '../../runtime/prompt/output';
import { type Rule, schedulesOf, titleOfSubject, visible } from '../../runtime/restrictions/rules';
import { addSchedule, describeHours, removeSchedule } from '../../runtime/restrictions/schedules';
import { coverageLines, ruleProblems } from '../../runtime/restrictions/status';
import { fillPrompt } from '../../runtime/screen/requests';
import { type Command, form } from '../command';
import { MISMATCH, type Param, refused, startingWith, value, word } from '../params/param';
import { namesOf, type Target, targets } from '../params/targets';
import { subjectOf, timeRange, weekdays } from './params';

/** A schedule, by its number in the list. */
const listed: Param<Rule> = {
  usage: '<n>',
  maxWords: 1,
  read(launcher, text) {
    const number = plainPhrase(text);
    if (!/^\d+$/.test(number)) return MISMATCH;
    const schedule = visible(launcher, schedulesOf(launcher))[Number(number) - 1];
    if (!schedule) return refused(`no schedule: ${number}`);
    return value(schedule, `${number} (${titleOfSubject(launcher, schedule.subject)})`);
  },
  complete(launcher, text) {
    const numbers = visible(launcher, schedulesOf(launcher)).map((_, index) => String(index + 1));
    return startingWith(text, numbers);
  },
};

function add(
  launcher: Launcher,
  chosen: readonly Target[],
  range: TimeRange,
  days = EVERY_DAY,
): void {
  const hours = { ...range, days };
  const added = addSchedule(launcher, subjectOf(chosen), hours);
  const text = `${namesOf(chosen)} blocked ${formatHours(hours, launcher.ports.clock.formats())}`;
  report(launcher, added, text, ...coverageLines(launcher));
}

function list(launcher: Launcher): void {
  const lines = visible(launcher, schedulesOf(launcher)).map((schedule, index) => ({
    text: `${index + 1}. ${titleOfSubject(launcher, schedule.subject)} ${describeHours(launcher, schedule)}`,
    onTap: () => fillPrompt(launcher, `schedule remove ${index + 1}`),
  }));
  if (lines.length > 0) print(launcher, ...lines, ...ruleProblems(launcher));
  else print(launcher, { text: 'no schedules', hint: 'schedule <apps> 22:00-07:00' });
}

function remove(launcher: Launcher, schedule: Rule): void {
  const text = `removed the schedule for ${titleOfSubject(launcher, schedule.subject)}`;
  removeSchedule(launcher, schedule, (saved) => report(launcher, saved, text));
}

export const scheduleCommand: Command = {
  name: 'schedule',
  summary: 'close apps at set hours',
  forms: [
    form([targets(), timeRange], add, { paid: true }),
    form([targets(), timeRange, weekdays], add, { paid: true }),
    form(
      [targets(), weekdays, timeRange],
      (launcher, chosen, days, range) => add(launcher, chosen, range, days),
      { paid: true },
    ),
    form([], list),
    form([word('remove'), listed], (launcher, _, schedule) => remove(launcher, schedule)),
  ],
  examples: [
    'schedule youtube 22:00-07:00',
    'schedule reddit, tiktok 9am-5pm weekdays',
    'schedule',
    'schedule remove 1',
  ],
};
