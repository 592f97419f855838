import type { ReactNode } from 'react';
import { missingGrants } from '../../runtime/digest/status';
import { Row } from '../kit/Row';
import { useLauncher } from '../useLauncher';

export function MissingGrants(): ReactNode {
  return missingGrants(useLauncher()).map(({ text, hint, onTap }) => (
    <Row key={hint} label={text} detail={hint} onPress={onTap} />
  ));
}
