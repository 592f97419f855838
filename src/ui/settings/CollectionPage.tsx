import { compact } from 'es-toolkit/array/compact';
import type { ReactNode } from 'react';
import { spoken } from '../../domain/apps/entries';
import type { Result } from '../../domain/result';
import { Button, ButtonRow } from '../kit/Button';
import { EmptyState } from '../kit/EmptyState';
import { Note } from '../kit/Note';
import { ListPage } from '../kit/Page';
import { Row } from '../kit/Row';
import { showToast, toastIfRefused } from '../kit/Toasts';

export interface Member {
  /** Needed only where two labels can be alike. */
  readonly id?: string;
  readonly label: string;
  readonly detail?: string;
  /** Before the button that removes it. */
  readonly buttons?: ReactNode;
  readonly edit?: () => void;
  readonly remove: () => Result;
  /** Offered as "undo" after a removal. */
  readonly restore?: () => Result;
}

interface Props {
  readonly title: string;
  /** What these are for. */
  readonly hint: string;
  readonly members: readonly Member[];
  readonly add?: { readonly label: string; readonly onPress: () => void };
  /** Stands under the hint, also when the list is empty. */
  readonly children?: ReactNode;
}

/** A list of the user's choices, each of which can be removed. */
export function CollectionPage({ title, hint, members, add, children }: Props): ReactNode {
  return (
    <ListPage
      title={title}
      data={members}
      keyExtractor={({ id, label }) => id ?? label}
      renderItem={({ item }) => (
        <Row
          label={item.label}
          detail={item.detail}
          spoken={spoken(compact([item.label, item.detail]).join(', '))}
          onPress={item.edit}
        >
          {item.buttons}
          <Button
            kind="plain"
            label="✕"
            spoken={`remove ${spoken(item.label)}`}
            onPress={() => drop(item)}
          />
        </Row>
      )}
      ListHeaderComponent={
        <>
          {members.length > 0 ? (
            <Note>{hint}</Note>
          ) : (
            <EmptyState title={`no ${title}`} hint={hint} />
          )}
          {children}
        </>
      }
      footer={
        add && (
          <ButtonRow>
            <Button kind="primary" {...add} />
          </ButtonRow>
        )
      }
    />
  );
}

function drop({ remove, restore }: Member): void {
  if (toastIfRefused(remove()) && restore) {
    showToast('removed', { label: 'undo', run: () => toastIfRefused(restore()) });
  }
}
