import type { ReactNode } from 'react';
import { Page } from '../kit/Page';

export function DigestSettingsScreen(): ReactNode {
  return <Page title="notification digest" />;
}
