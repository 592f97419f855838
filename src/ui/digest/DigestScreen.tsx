import type { ReactNode } from 'react';
import { Page } from '../kit/Page';

export function DigestScreen(): ReactNode {
  return <Page title="digest" testID="digest" />;
}
