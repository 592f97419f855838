import type { Command } from '../command';
import { blockCommands } from './block';
import { detoxCommand } from './detox';
import { focusCommand } from './focus';
import { limitCommand } from './limit';
import { scheduleCommand } from './schedule';

export const restrictionCommands: readonly Command[] = [
  focusCommand,
  ...blockCommands,
  detoxCommand,
  scheduleCommand,
  limitCommand,
];
