import type { ReactNode } from 'react';
import type { ProState } from '../../domain/entitlement/entitlement';
import { proStateOf } from '../../runtime/entitlement/pro';
import { LinkRow } from '../navigation/LinkRow';
import { useLauncher } from '../useLauncher';

const VALUES: Readonly<Record<ProState, string>> = {
  active: 'on',
  unconfirmed: 'not confirmed',
  pending: 'pending',
  suspended: 'on hold',
  none: 'not subscribed',
};

export function ProRow(): ReactNode {
  return <LinkRow to="Paywall" label="Pro" value={VALUES[proStateOf(useLauncher())]} />;
}
