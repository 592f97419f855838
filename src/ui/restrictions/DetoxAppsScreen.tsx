import type { ReactNode } from 'react';
import { Page } from '../kit/Page';

export function DetoxAppsScreen(): ReactNode {
  return <Page title="detox apps" />;
}
