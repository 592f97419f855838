import { appInfoPage } from '../domain/apps/appInfoPage';
import { plural } from '../domain/plural';
import type { Launcher } from './core/context';
import { digestStatus } from './digest/status';
import { askPermission, PERMISSIONS, permissionState } from './permissions';
import type { Line, Status } from './prompt/output';
import { restrictionStatus } from './restrictions/status';
import { sessionStatus } from './sessions/sessions';

export function statusOf(launcher: Launcher): Status {
  const parts = [restrictionStatus(launcher), sessionStatus(launcher), digestStatus(launcher)];
  return {
    running: parts.flatMap((part) => part.running),
    problems: [
      ...(launcher.store.problem ? storageProblems(launcher) : []),
      ...deadServices(launcher),
      ...parts.flatMap((part) => part.problems),
    ],
  };
}

export function storageProblems({ store, ports }: Launcher): Line[] {
  if (store.problem) {
    // Android's page for this app is where to update it or clear its storage.
    const onTap = (): boolean => ports.device.send(appInfoPage(ports.apps.roles().self));
    return [{ text: store.problem, hint: 'it is kept as it is, and apps still open', onTap }];
  }
  if (store.damagedCount === 0) return [];
  return [{ text: `${plural(store.damagedCount, 'damaged record')} set aside` }];
}

function deadServices(launcher: Launcher): Line[] {
  return (['accessibility', 'listener'] as const)
    .filter((service) => permissionState(launcher, service) === 'disconnected')
    .map((service) => ({
      text: `${PERMISSIONS[service].title} is not connected`,
      hint: 'turn it off and on',
      onTap: () => askPermission(launcher, service),
    }));
}
