import type { ReactNode } from 'react';
import { Page } from '../kit/Page';

export function PaywallScreen(): ReactNode {
  return <Page title="Pro" />;
}
