import { type AppKey, refOf } from '../../domain/apps/keys';
import { EXTENSION_MS } from '../../domain/sessions/lengths';
import { formatDuration } from '../../domain/time/format';
import { entryById } from '../apps/catalog';
import { launch } from '../apps/launch';
import { whenAppsAreListed } from '../apps/reconcile';
import type { Launcher } from '../core/context';
import { ensurePass } from '../core/save';
import { print } from '../prompt/output';
import { isInFront } from '../screen/front';
import { returnToPrompt } from '../screen/requests';
import { reminderIdOf } from './reminder';
import { endSession, savingProblems } from './sessions';

/** "Close": the session is over, and the user is home. */
export function closeSession(launcher: Launcher, app: AppKey): void {
  launcher.store.record(() => endSession(launcher, app));
  returnToPrompt(launcher);
  launcher.reconcile();
}

/** "+5m": counts from now, and returns to the app. A second tap finds nothing to extend. */
export function extendSession(launcher: Launcher, app: AppKey): void {
  const { sessions } = launcher.store.tables;
  const session = sessions.get(app);
  const { steadyMs } = launcher.now();
  if (!session || session.endsAtSteadyMs > steadyMs) return;
  ensurePass(launcher);
  launcher.store.record(() =>
    sessions.set(app, {
      ...session,
      durationMs: session.durationMs + EXTENSION_MS,
      endsAtSteadyMs: steadyMs + EXTENSION_MS,
      state: 'extended',
    }),
  );
  // Only now: if the process died before the write, the reminder is still there to tap again.
  launcher.ports.notices.cancel(reminderIdOf(app, session));
  launcher.reconcile();
  whenAppsAreListed(launcher, () => {
    const entry = entryById(launcher, session.entry);
    if (!entry) return;
    print(
      launcher,
      `${entry.title} extended by ${formatDuration(EXTENSION_MS)}`,
      ...savingProblems(launcher),
    );
    if (!isInFront(launcher, refOf(app).packageName)) launch(launcher, entry, { skipPause: true });
  });
}
