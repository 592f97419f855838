import type { Launcher } from '../core/context';
import type { Status } from '../prompt/output';

export function digestStatus(_launcher: Launcher): Status {
  return { running: [], problems: [] };
}
