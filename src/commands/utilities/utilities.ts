import type { Command } from '../command';
import { calcCommand } from './calc';
import { clockCommands } from './clock';
import { deviceCommands } from './device';
import { callCommand, msgCommand } from './telephone';

export const utilityCommands: readonly Command[] = [
  calcCommand,
  callCommand,
  msgCommand,
  ...clockCommands,
  ...deviceCommands,
];
