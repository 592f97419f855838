import type { Launcher } from '../core/context';
import type { Status } from '../prompt/output';

export function restrictionStatus(_launcher: Launcher): Status {
  return { running: [], problems: [] };
}
