import { type AppKey, isAppKey } from '../../domain/apps/keys';
import { EXTENSION_MS } from '../../domain/sessions/lengths';
import { formatDuration } from '../../domain/time/format';
import type { Notice } from '../../ports/notices';
import type { Session } from '../../store/schema/sessions';

export interface ReminderAnswer {
  readonly action: string;
  readonly app: AppKey;
  readonly reminderId: string;
}

/** The deadline is part of it, so that an answer to an old reminder cannot touch a later one. */
export function reminderIdOf(app: AppKey, session: Session): string {
  return `session ${app} ${session.endsAtSteadyMs}`;
}

export function toReminder(app: AppKey, session: Session): Notice {
  const id = reminderIdOf(app, session);
  const title = `${formatDuration(session.durationMs)} up`;
  return {
    id,
    channel: 'sessions',
    title,
    text: session.publicTitle ?? 'your timed session has ended',
    lockScreenTitle: title,
    tapPayload: `${id} show`,
    buttons: [
      { label: 'Close', payload: `${id} close`, opensLauncher: true },
      { label: `+${formatDuration(EXTENSION_MS)}`, payload: `${id} extend`, opensLauncher: false },
    ],
  };
}

/** Null for the payloads of other notices. */
export function readReminderAnswer(payload: string): ReminderAnswer | null {
  const [subject, app, deadline, action] = payload.split(' ');
  if (subject !== 'session' || !isAppKey(app) || !action) return null;
  return { action, app, reminderId: `${subject} ${app} ${deadline}` };
}
