import type { Launcher } from '../core/context';
import { isWorking, permissionLine } from '../permissions';
import { print } from '../prompt/output';

export function lockScreen(launcher: Launcher): void {
  if (!launcher.ports.screen.lock()) explain(launcher, 'cannot lock');
}

export function openShade(launcher: Launcher): void {
  if (!launcher.ports.screen.openShade()) explain(launcher, 'cannot open the shade');
}

function explain(launcher: Launcher, refusal: string): void {
  const hasService = isWorking(launcher, 'accessibility');
  print(launcher, hasService ? refusal : permissionLine(launcher, 'accessibility'));
}
