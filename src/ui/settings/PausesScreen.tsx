import { type ReactNode, useState } from 'react';
import type { Entry } from '../../domain/apps/entries';
import { type Result, refuse } from '../../domain/result';
import { isPauseLength, MAX_PAUSE_SECONDS, MIN_PAUSE_SECONDS } from '../../domain/sessions/lengths';
import { changeChoices, choicesOf } from '../../runtime/apps/choices';
import { AppPicker } from '../apps/AppPicker';
import { eachApp } from '../apps/candidates';
import { FieldPage } from '../kit/FieldPage';
import { useLauncher } from '../useLauncher';
import { CollectionPage, type Member } from './CollectionPage';

const SUGGESTED_SECONDS = 5;
const RANGE = `${MIN_PAUSE_SECONDS} to ${MAX_PAUSE_SECONDS} seconds`;

export function PausesScreen(): ReactNode {
  const launcher = useLauncher();
  const [step, setStep] = useState<'list' | 'pick' | Entry>('list');
  const showList = (): void => setStep('list');
  const secondsOf = ({ app }: Entry): number => choicesOf(launcher, app).pauseSeconds;
  const setPause = ({ app }: Entry, pauseSeconds: number): Result =>
    changeChoices(launcher, [app], { pauseSeconds });

  function toMember(entry: Entry): Member {
    const seconds = secondsOf(entry);
    return {
      label: entry.title,
      detail: `${seconds} seconds`,
      edit: () => setStep(entry),
      remove: () => setPause(entry, 0),
      restore: () => setPause(entry, seconds),
    };
  }

  if (step === 'pick') return <AppPicker title="pause an app" onPick={setStep} onBack={showList} />;
  if (step !== 'list') {
    return (
      <FieldPage
        title={step.title}
        label="seconds"
        inputMode="numeric"
        selectTextOnFocus
        note={`It waits ${RANGE} before you can open it.`}
        initial={String(secondsOf(step) || SUGGESTED_SECONDS)}
        onSubmit={(typed) =>
          isPauseLength(Number(typed)) ? setPause(step, Number(typed)) : refuse(RANGE)
        }
        onClose={showList}
      />
    );
  }
  return (
    <CollectionPage
      title="launch pauses"
      hint="A paused app waits a few seconds before it opens, so that you can change your mind."
      members={eachApp(launcher)
        .filter((entry) => secondsOf(entry) > 0)
        .map(toMember)}
      add={{ label: 'pause an app', onPress: () => setStep('pick') }}
    />
  );
}
