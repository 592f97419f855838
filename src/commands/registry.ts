import { appCommands } from './apps/apps';
import { namingCommands } from './apps/naming';
import { profileCommands } from './apps/profiles';
import { sessionCommands } from './apps/sessions';
import type { Command } from './command';
import { digestCommands } from './digest/digest';
import { dataCommands } from './launcher/data';
import { helpCommand, type Topic } from './launcher/help';
import { launcherCommands } from './launcher/launcher';
import { upgradeCommands } from './launcher/upgrade';
import { restrictionCommands } from './restrictions/restrictions';
import { statsCommands } from './usage/stats';
import { utilityCommands } from './utilities/utilities';

export const TOPICS: readonly Topic[] = [
  {
    title: 'apps',
    commands: [...appCommands, ...namingCommands(() => COMMANDS), ...profileCommands],
  },
  { title: 'time', commands: [...sessionCommands, ...statsCommands] },
  { title: 'notifications', commands: digestCommands },
  { title: 'blocking', commands: restrictionCommands },
  { title: 'utilities', commands: utilityCommands },
  {
    title: 'launcher',
    commands: [helpCommand(() => TOPICS), ...launcherCommands, ...upgradeCommands, ...dataCommands],
  },
];

export const COMMANDS: readonly Command[] = TOPICS.flatMap((topic) => topic.commands);
