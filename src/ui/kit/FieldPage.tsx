import { type ComponentProps, type ReactNode, useState } from 'react';
import type { Result } from '../../domain/result';
import { Button, ButtonRow } from './Button';
import { Field } from './Field';
import { Note } from './Note';
import { Page } from './Page';

interface Props
  extends Pick<
    ComponentProps<typeof Field>,
    'label' | 'placeholder' | 'inputMode' | 'selectTextOnFocus'
  > {
  readonly title: string;
  readonly note: string;
  readonly initial?: string;
  readonly submitLabel?: string;
  /** A refusal is shown beside the field, which keeps its text. */
  readonly onSubmit: (text: string) => Result<unknown>;
  /** After a success, or when the user leaves. */
  readonly onClose: () => void;
}

/** A page that asks for one value. Leaving with a changed one takes a second answer. */
export function FieldPage(props: Props): ReactNode {
  const { title, note, initial = '', submitLabel = 'save', onSubmit, onClose, ...field } = props;
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string | null>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  function edit(next: string): void {
    setText(next);
    setError(null);
    setIsLeaving(false);
  }

  function submit(): void {
    const result = onSubmit(text);
    if (result.ok) onClose();
    else setError(result.reason);
  }

  function leave(): void {
    if (text === initial || isLeaving) return onClose();
    setIsLeaving(true);
    setError('not saved: discard it?');
  }

  return (
    <Page
      title={title}
      onBack={leave}
      footer={
        <ButtonRow>
          {isLeaving ? <Button label="discard" onPress={onClose} /> : null}
          <Button kind="primary" label={submitLabel} onPress={submit} />
        </ButtonRow>
      }
    >
      <Field
        {...field}
        autoFocus
        value={text}
        error={error}
        onChangeText={edit}
        onSubmitEditing={submit}
      />
      <Note>{note}</Note>
    </Page>
  );
}
