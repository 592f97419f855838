import type { ReactNode } from 'react';
import { parsePassingWords } from '../../domain/digest/words';
import {
  addPassingWords,
  passingWordsOf,
  removePassingWords,
} from '../../runtime/digest/passingWords';
import { Button } from '../kit/Button';
import { FieldPage } from '../kit/FieldPage';
import { Note } from '../kit/Note';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';

export function PassingWords({ onAdd }: { readonly onAdd: () => void }): ReactNode {
  const launcher = useLauncher();
  return (
    <Section title="words that always pass">
      <Note>A notification with one of these comes at once, from any app.</Note>
      {passingWordsOf(launcher).map((word) => (
        <Row key={word} label={word}>
          <Button
            kind="plain"
            label="✕"
            spoken={`remove ${word}`}
            onPress={() => toastIfRefused(removePassingWords(launcher, [word]))}
          />
        </Row>
      ))}
      <Row label="add words" onPress={onAdd} />
    </Section>
  );
}

export function NewWordsPage({ onBack }: { readonly onBack: () => void }): ReactNode {
  const launcher = useLauncher();
  return (
    <FieldPage
      title="add words"
      label="words"
      note={`Such as a child's name or "school". Commas separate several.`}
      onSubmit={(typed) => {
        const words = parsePassingWords(typed);
        return words.ok ? addPassingWords(launcher, words.value) : words;
      }}
      onClose={onBack}
    />
  );
}
