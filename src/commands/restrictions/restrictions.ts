import type { Command } from '../command';

export const restrictionCommands: readonly Command[] = [];
