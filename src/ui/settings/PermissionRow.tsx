import type { ReactNode } from 'react';
import type { PermissionName } from '../../ports/permissions';
import {
  askPermission,
  PERMISSIONS,
  type PermissionState,
  permissionState,
} from '../../runtime/permissions';
import { Row } from '../kit/Row';
import { useLauncher } from '../useLauncher';

const STATE_WORDS: Readonly<Record<PermissionState, string>> = {
  granted: 'on',
  denied: 'off',
  disconnected: 'not connected',
};

export function PermissionRow({ name }: { readonly name: PermissionName }): ReactNode {
  const launcher = useLauncher();
  const { title, purpose } = PERMISSIONS[name];
  const state = permissionState(launcher, name);
  return (
    <Row
      label={title}
      value={STATE_WORDS[state]}
      detail={state === 'disconnected' ? 'Android has stopped it. Turn it off and on.' : purpose}
      onPress={() => askPermission(launcher, name)}
    />
  );
}
