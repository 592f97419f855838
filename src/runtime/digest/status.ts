import type { Launcher } from '../core/context';
import { permissionLine, permissionState } from '../permissions';
import type { Line, Status } from '../prompt/output';
import { showScreen } from '../screen/requests';
import { isDigestOn } from './times';

/** The grants that a digest lacks. A listener that is granted but dead has a line of its own. */
export function missingGrants(launcher: Launcher): Line[] {
  const lacksListener = permissionState(launcher, 'listener') === 'denied';
  return [
    ...(lacksListener ? [permissionLine(launcher, 'listener')] : []),
    ...(launcher.ports.notices.canPost('digest') ? [] : [permissionLine(launcher, 'post')]),
  ];
}

export function digestStatus(launcher: Launcher): Status {
  const { ports, store } = launcher;
  // With no way to post its summary, the home screen has to announce the digest.
  const isStuck = store.values.isDigestOwed.get() && !ports.notices.canPost('digest');
  const waiting = { text: 'a digest is waiting', onTap: () => showScreen(launcher, 'Digest') };
  return {
    running: [],
    problems: [
      ...(isStuck ? [waiting] : []),
      ...(isDigestOn(launcher) ? missingGrants(launcher) : []),
    ],
  };
}
