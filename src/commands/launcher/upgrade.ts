import type { Command } from '../command';

export const upgradeCommands: readonly Command[] = [];
