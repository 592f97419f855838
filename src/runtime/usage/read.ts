import type { Launcher } from '../core/context';

/** Folds what is new in the usage log, and notes the app that it shows in front. */
export async function readUsage(_launcher: Launcher): Promise<void> {}
