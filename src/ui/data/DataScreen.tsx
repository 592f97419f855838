import type { ReactNode } from 'react';
import { Page } from '../kit/Page';

export function DataScreen(): ReactNode {
  return <Page title="your data" />;
}
