import type { ReactNode } from 'react';
import { Page } from '../kit/Page';

export function LimitsScreen(): ReactNode {
  return <Page title="daily limits" />;
}
