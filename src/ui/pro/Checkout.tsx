import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ProState } from '../../domain/entitlement/entitlement';
import { formatPrice } from '../../domain/entitlement/price';
import {
  buyPro,
  PRO_STATE_TEXTS,
  paywallOf,
  refreshPaywall,
  restorePro,
} from '../../runtime/entitlement/paywall';
import { proStateOf } from '../../runtime/entitlement/pro';
import { Button, ButtonRow } from '../kit/Button';
import { Note } from '../kit/Note';
import { Text } from '../kit/Text';
import { useAnnouncement } from '../kit/useAnnouncement';
import { useLauncher } from '../useLauncher';

type Subscribed = Exclude<ProState, 'none'>;

const EXPLANATIONS: Readonly<Record<Subscribed, string>> = {
  active: 'try "focus 25" at the prompt',
  unconfirmed: 'go online, then restore',
  pending: 'Pro starts once it is paid',
  suspended: 'resume it in Google Play',
};

/** The foot of the paywall: where things stand, and what to do next. */
export function Checkout(): ReactNode {
  const state = proStateOf(useLauncher());
  return state === 'none' ? <Sale /> : <Subscription state={state} />;
}

function Sale(): ReactNode {
  const launcher = useLauncher();
  const { offer, isBuying } = paywallOf(launcher);
  if (offer && !offer.ok) {
    return (
      <Standing headline={offer.reason} detail="the price comes from Google Play">
        <Button kind="primary" label="try again" onPress={() => refreshPaywall(launcher)} />
      </Standing>
    );
  }
  return (
    <Standing
      headline={offer ? formatPrice(offer.value) : 'asking for the price…'}
      detail="renews by itself until you cancel"
    >
      <Button
        kind="primary"
        label="buy Pro"
        disabled={!offer || isBuying}
        onPress={() => offer && buyPro(launcher, offer.value)}
      />
    </Standing>
  );
}

function Subscription({ state }: { readonly state: Subscribed }): ReactNode {
  const navigation = useNavigation();
  return (
    <Standing headline={PRO_STATE_TEXTS[state]} detail={EXPLANATIONS[state]}>
      <Button kind="primary" label="done" onPress={() => navigation.goBack()} />
    </Standing>
  );
}

interface StandingProps {
  readonly headline: string;
  readonly detail: string;
  /** The main button. */
  readonly children: ReactNode;
}

function Standing({ headline, detail, children }: StandingProps): ReactNode {
  const launcher = useLauncher();
  useAnnouncement(headline);
  return (
    <>
      <Note role="status">
        <Text>{headline}</Text>
        {`\n${detail}`}
      </Note>
      <ButtonRow>
        <Button label="restore" onPress={() => restorePro(launcher)} />
        {children}
      </ButtonRow>
    </>
  );
}
