import { partition } from 'es-toolkit/array/partition';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type Entry, spoken } from '../../domain/apps/entries';
import { findEntries } from '../../runtime/apps/search';
import { CheckRow } from '../kit/Choices';
import { EmptyState } from '../kit/EmptyState';
import { Field } from '../kit/Field';
import { Note } from '../kit/Note';
import { ListPage } from '../kit/Page';
import { Row } from '../kit/Row';
import { useLauncher } from '../useLauncher';
import { eachApp } from './candidates';

interface Props {
  readonly title: string;
  /** Stands above the list until the user searches. */
  readonly note?: string;
  /** One icon of every app, unless given. */
  readonly entries?: readonly Entry[];
  /** Makes it a multiple choice, with a tick for each app that is chosen. */
  readonly isChosen?: (entry: Entry) => boolean;
  readonly detailOf?: (entry: Entry) => string | undefined;
  /** `chosen` is false when a tick is taken away. */
  readonly onPick: (entry: Entry, chosen: boolean) => void;
  readonly footer?: ReactNode;
  readonly onBack?: () => void;
}

export function AppPicker(props: Props): ReactNode {
  const { note, entries: offered, isChosen, detailOf, onPick, ...page } = props;
  const launcher = useLauncher();
  const entries = offered ?? eachApp(launcher);
  const [query, setQuery] = useState('');
  // Fixed on arrival, so that a row never moves from under the finger that ticked it.
  const [leading] = useState(
    () => new Set(entries.filter((entry) => isChosen?.(entry)).map(({ id }) => id)),
  );

  const isSearching = query.trim() !== '';
  const rows = isSearching
    ? findEntries(launcher, query, entries.length, entries).map(({ entry }) => entry)
    : partition(entries, ({ id }) => leading.has(id)).flat();
  const pick = (entry: Entry): void => onPick(entry, !isChosen?.(entry));

  function renderRow({ item: entry }: { readonly item: Entry }): ReactElement {
    const detail = detailOf?.(entry);
    const words = {
      label: entry.title,
      detail,
      spoken: spoken(detail ? `${entry.title}, ${detail}` : entry.title),
    };
    return isChosen ? (
      <CheckRow {...words} value={isChosen(entry)} onChange={() => pick(entry)} />
    ) : (
      <Row {...words} onPress={() => pick(entry)} />
    );
  }

  function pickBest(): void {
    if (!isSearching || !rows[0]) return;
    setQuery('');
    pick(rows[0]);
  }

  return (
    <ListPage
      {...page}
      toolbar={
        <Field
          label="find an app"
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={pickBest}
        />
      }
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      ListHeaderComponent={note && !isSearching ? <Note>{note}</Note> : null}
      ListEmptyComponent={
        <EmptyState
          title={isSearching ? 'no such app' : 'no apps'}
          hint="try its first few letters"
        />
      }
    />
  );
}
