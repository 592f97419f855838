import type { Command } from '../command';

export const utilityCommands: readonly Command[] = [];
