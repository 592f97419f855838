import { showScreen } from '../../runtime/screen/requests';
import { type Command, form } from '../command';

export const upgradeCommands: readonly Command[] = [
  {
    name: 'upgrade',
    summary: 'see, buy or restore Pro',
    forms: [form([], (launcher) => showScreen(launcher, 'Paywall'))],
    examples: ['upgrade'],
  },
];
