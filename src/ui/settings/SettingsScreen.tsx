import type { ReactNode } from 'react';
import { Page } from '../kit/Page';
import { LinkRow } from '../navigation/LinkRow';
import { ProRow } from '../pro/ProRow';
import { WeeklySummaryRow } from '../usage/WeeklySummaryRow';

export function SettingsScreen(): ReactNode {
  return (
    <Page title="settings">
      <LinkRow label="swipe-up app" to="SwipeUpApp" />
      <LinkRow label="notification digest" to="DigestSettings" />
      <WeeklySummaryRow />
      <ProRow />
      <LinkRow label="schedules" to="Schedules" />
      <LinkRow label="daily limits" to="Limits" />
      <LinkRow label="detox apps" to="DetoxApps" />
      <LinkRow label="permissions" to="Permissions" />
      <LinkRow label="your data" to="Data" />
    </Page>
  );
}
