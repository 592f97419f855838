import type { ReactNode } from 'react';
import { Page } from '../kit/Page';

export function SchedulesScreen(): ReactNode {
  return <Page title="schedules" />;
}
