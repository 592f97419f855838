import { type ReactNode, useEffect } from 'react';
import { manageSubscription, refreshPaywall } from '../../runtime/entitlement/paywall';
import { Note } from '../kit/Note';
import { Page } from '../kit/Page';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';
import { Checkout } from './Checkout';

const FEATURES = [
  { label: 'focus', detail: 'only allowed apps, for up to 4 hours' },
  { label: 'blocks', detail: 'close apps for up to 7 days' },
  { label: 'detox', detail: 'up to 90 days, with no way out' },
  { label: 'schedules', detail: 'close apps at the same hours each day' },
  { label: 'daily limits', detail: 'cap minutes or opens a day' },
];

export function PaywallScreen(): ReactNode {
  const launcher = useLauncher();
  useEffect(() => refreshPaywall(launcher), [launcher]);
  return (
    <Page title="Pro" testID="paywall" footer={<Checkout />}>
      <Note>everything but these works without Pro</Note>
      {FEATURES.map((feature) => (
        <Row key={feature.label} {...feature} />
      ))}
      <Section title="subscription">
        <Row
          role="link"
          label="manage or cancel"
          value="Google Play"
          onPress={() => toastIfRefused(manageSubscription(launcher))}
        />
      </Section>
    </Page>
  );
}
