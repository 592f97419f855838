import type { ReactNode } from 'react';
import type { AppKey } from '../../domain/apps/keys';
import { titlesOf } from '../../runtime/apps/catalog';
import { Overlay } from '../kit/Overlay';
import { WayOut } from '../overlays/WayOut';
import { useLauncher } from '../useLauncher';

export function BlockOverlay({ app }: { readonly app: AppKey }): ReactNode {
  return (
    <Overlay testID="block" title={titlesOf(useLauncher(), [app])}>
      <WayOut label="Home" />
    </Overlay>
  );
}
