import type { ReactElement } from 'react';
import { useReading, useSimulator } from '../hooks';
import { Action, Facts, Group, Row, Select, Switch } from './fields';

const CONNECTIONS = { reachable: 'Reachable', unreachable: 'Unreachable', hanging: 'Hanging' };
const OUTCOMES = {
  purchased: 'Goes through',
  pending: 'Stays pending',
  cancelled: 'Is cancelled',
  failed: 'Fails',
};
const OFFLINE_ANSWERS = { rejects: 'An error', cache: 'Play’s cache', empty: 'No purchases' };

export function StoreTab(): ReactElement {
  const { store } = useSimulator().phone;
  const state = useReading((inspect) => inspect.store());
  const subscription = state.purchase?.purchaseState ?? 'none';
  return (
    <>
      <Group title="Play Billing" hint="This store is a fake, and nothing is charged.">
        <Row>
          <Select
            label="Connection"
            value={state.connection}
            options={CONNECTIONS}
            onChange={(connection) => store.set({ connection })}
          />
          <Select
            label="The next purchase"
            value={state.outcome}
            options={OUTCOMES}
            onChange={(outcome) => store.set({ outcome })}
          />
          <Select
            label="Offline answer"
            value={state.offline}
            options={OFFLINE_ANSWERS}
            onChange={(offline) => store.set({ offline })}
          />
        </Row>
        <Switch
          label="Acknowledging fails"
          value={state.acknowledgeFails}
          onChange={(acknowledgeFails) => store.set({ acknowledgeFails })}
        />
      </Group>
      <Group
        title="The account"
        hint="The launcher hears of a completed payment at once, and of the rest when it next asks the store."
      >
        <Facts
          facts={{
            Subscription: subscription,
            Acknowledged: state.purchase?.acknowledged ? 'yes' : 'no',
          }}
        />
        <Row>
          <Action
            label="Subscribe elsewhere"
            disabled={subscription === 'purchased'}
            run={() => store.setPurchase('purchased')}
          />
          <Action
            label="Complete the payment"
            disabled={subscription !== 'pending'}
            run={() => store.completePending()}
          />
          <Action
            label="Suspend"
            disabled={subscription !== 'purchased'}
            run={() => store.setPurchase('suspended')}
          />
          <Action
            label="Let it lapse"
            disabled={subscription === 'none'}
            run={() => store.lapse()}
          />
        </Row>
      </Group>
    </>
  );
}
