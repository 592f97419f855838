import type { Entry } from '../../domain/apps/entries';
import type { AppKey } from '../../domain/apps/keys';
import type { Result } from '../../domain/result';
import { formatDuration, formatTimeLeft } from '../../domain/time/format';
import { mayShow, titleOf } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { ensurePass, save } from '../core/save';
import { permissionLine } from '../permissions';
import { type Line, print, type Status } from '../prompt/output';
import { reminderIdOf } from './reminder';

/** Replaces the app's session, if it has one. The reminder comes even if this cannot be saved. */
export function startSession(launcher: Launcher, entry: Entry, durationMs: number): void {
  const endsAtSteadyMs = launcher.now().steadyMs + durationMs;
  ensurePass(launcher);
  launcher.store.record(() => {
    endSession(launcher, entry.app);
    launcher.store.tables.sessions.set(entry.app, {
      entry: entry.id,
      publicTitle: entry.profileKind === 'private' ? null : entry.title,
      durationMs,
      endsAtSteadyMs,
      state: 'running',
    });
  });
  print(
    launcher,
    `${entry.title} for ${formatDuration(durationMs)}`,
    ...savingProblems(launcher),
    ...reminderProblems(launcher),
  );
}

/** Deletes the session and withdraws its reminder. Belongs inside a commit or a record. */
export function endSession(launcher: Launcher, app: AppKey): void {
  const { sessions } = launcher.store.tables;
  const session = sessions.get(app);
  if (!session) return;
  sessions.delete(app);
  launcher.ports.notices.cancel(reminderIdOf(app, session));
}

/** The apps with a session, among those that may be shown. */
export function appsInSession(launcher: Launcher): AppKey[] {
  return launcher.store.tables.sessions.ids().filter((app) => mayShow(launcher, app));
}

export function stopSessions(launcher: Launcher, apps: readonly AppKey[]): Result {
  return save(launcher, () => {
    for (const app of apps) endSession(launcher, app);
  });
}

export function sessionStatus(launcher: Launcher): Status {
  const running = [...launcher.store.tables.sessions.all()].flatMap(([app, session]): Line[] => {
    const title = titleOf(launcher, app);
    if (title === null || session.state === 'ended') return [];
    const left = formatTimeLeft(Math.max(0, session.endsAtSteadyMs - launcher.now().steadyMs));
    return [{ text: `${title} ${left} left${session.state === 'extended' ? ', extended' : ''}` }];
  });
  return { running, problems: running.length > 0 ? reminderProblems(launcher) : [] };
}

export function savingProblems({ store }: Launcher): Line[] {
  // An empty commit writes whatever a record could not.
  const saved = store.commit(() => {});
  return saved.ok ? [] : [{ text: saved.reason, hint: 'a restart would lose the reminder' }];
}

function reminderProblems(launcher: Launcher): Line[] {
  return launcher.ports.notices.canPost('sessions') ? [] : [permissionLine(launcher, 'post')];
}
