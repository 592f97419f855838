import { showApps, showToday, showWeek } from '../../runtime/usage/stats';
import { type Command, form } from '../command';
import { target } from '../params/targets';

const NEEDS_ACCESS = { needs: 'usage' } as const;

export const statsCommands: readonly Command[] = [
  {
    name: 'stats',
    summary: 'screen time today, or 7 days of one app',
    forms: [
      form([], showToday, NEEDS_ACCESS),
      form(
        [target()],
        (launcher, { title, apps }) => showApps(launcher, title, apps),
        NEEDS_ACCESS,
      ),
    ],
    examples: ['stats', 'stats instagram'],
  },
  {
    name: 'week',
    summary: 'screen time this week and last',
    forms: [form([], showWeek, NEEDS_ACCESS)],
    examples: ['week'],
  },
];
