import type { Command } from '../command';

export const statsCommands: readonly Command[] = [];
