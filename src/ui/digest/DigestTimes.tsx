import type { ReactNode } from 'react';
import { SUGGESTED_DIGEST_MINUTES } from '../../domain/digest/slots';
import { refuse } from '../../domain/result';
import { formatTime } from '../../domain/time/format';
import { parseTime } from '../../domain/time/parseTime';
import { digestTimes, removeDigestTime, setDigestTimes } from '../../runtime/digest/times';
import { Button } from '../kit/Button';
import { FieldPage } from '../kit/FieldPage';
import { Note } from '../kit/Note';
import { Row } from '../kit/Row';
import { Section } from '../kit/Section';
import { toastIfRefused } from '../kit/Toasts';
import { useLauncher } from '../useLauncher';

export function DigestTimes({ onAdd }: { readonly onAdd: () => void }): ReactNode {
  const launcher = useLauncher();
  const times = digestTimes(launcher);
  const formats = launcher.ports.clock.formats();
  const shown = (minuteOfDay: number): string => formatTime(minuteOfDay, formats);
  return (
    <Section title="times">
      <Note>Notifications wait, and come as one summary at each time.</Note>
      {times.map(({ minuteOfDay, enabled }) => (
        <Row
          key={minuteOfDay}
          role="checkbox"
          aria-checked={enabled}
          mark={enabled ? '[x]' : '[ ]'}
          label={shown(minuteOfDay)}
          onPress={() => toastIfRefused(setDigestTimes(launcher, [minuteOfDay], !enabled))}
        >
          <Button
            kind="plain"
            label="✕"
            spoken={`remove ${shown(minuteOfDay)}`}
            onPress={() => toastIfRefused(removeDigestTime(launcher, minuteOfDay))}
          />
        </Row>
      ))}
      {times.length === 0 ? (
        <Row
          label={`use ${SUGGESTED_DIGEST_MINUTES.map(shown).join(', ')}`}
          onPress={() => toastIfRefused(setDigestTimes(launcher, SUGGESTED_DIGEST_MINUTES))}
        />
      ) : null}
      <Row label="add a time" onPress={onAdd} />
    </Section>
  );
}

export function NewTimePage({ onBack }: { readonly onBack: () => void }): ReactNode {
  const launcher = useLauncher();
  return (
    <FieldPage
      title="add a time"
      label="time"
      note="Every day at this time, such as 18:00 or 6:30 pm."
      onSubmit={(typed) => {
        const minute = parseTime(typed);
        return minute === null ? refuse('not a time of day') : setDigestTimes(launcher, [minute]);
      }}
      onClose={onBack}
    />
  );
}
