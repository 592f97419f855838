import type { Command } from '../command';

export const digestCommands: readonly Command[] = [];
