import { type AppKey, refOf } from '../../domain/apps/keys';
import { isLiveCallOrAlarm } from '../../domain/digest/live';
import { REMINDER_LIFE_MS } from '../../domain/sessions/lengths';
import type { Session } from '../../store/schema/sessions';
import { mayShow } from '../apps/catalog';
import type { Launcher, Outlook, Pass } from '../core/context';
import { memory } from '../core/memory';
import { isWorking } from '../permissions';
import { arrivalCount, frontOf, isInFront } from '../screen/front';
import { closeOverlay, interrupt, type Overlay, overlayOf, showOverlay } from '../screen/overlay';
import { readUsage } from '../usage/read';
import { closeSession, extendSession } from './answers';
import { type ReminderAnswer, readReminderAnswer, reminderIdOf, toReminder } from './reminder';
import { endSession } from './sessions';

const lastLook = memory((): { occasion: string | null; wasShown: boolean } => ({
  occasion: null,
  wasShown: false,
}));

export function reconcileSessions(launcher: Launcher, pass: Pass): Outlook {
  const { sessions } = launcher.store.tables;
  for (const signal of pass.signals) {
    const answer = signal.kind === 'noticeAction' && readReminderAnswer(signal.payload);
    if (answer) takeAnswer(launcher, answer);
  }
  for (const [app, session] of sessions.all()) remindIfDue(launcher, pass, app, session);
  showEnded(launcher);

  const all = [...sessions.all().values()];
  const running = all.filter((session) => session.state !== 'ended');
  return {
    dueAtSteadyMs: Math.min(...running.map((session) => session.endsAtSteadyMs)),
    wakeFor: running.length < all.length ? ['window', 'unlock'] : [],
  };
}

function takeAnswer(launcher: Launcher, { action, app, reminderId }: ReminderAnswer): void {
  const session = launcher.store.tables.sessions.get(app);
  if (!session || reminderIdOf(app, session) !== reminderId)
    launcher.ports.notices.cancel(reminderId);
  else if (action === 'extend') extendSession(launcher, app);
  else if (action === 'close') closeSession(launcher, app);
}

function remindIfDue(launcher: Launcher, { now }: Pass, app: AppKey, session: Session): void {
  const { store, ports } = launcher;
  const overdueMs = now.steadyMs - session.endsAtSteadyMs;
  if (overdueMs > REMINDER_LIFE_MS) {
    store.record(() => endSession(launcher, app));
  } else if (overdueMs >= 0 && session.state !== 'ended') {
    // Posted first: after a kill in between it is posted again, which does not alert twice.
    ports.notices.post(toReminder(app, session));
    store.record(() => store.tables.sessions.set(app, { ...session, state: 'ended' }));
  }
}

/** The overlay waits for the launcher or for the session's own app, and covers nothing else. */
function showEnded(launcher: Launcher): void {
  const waiting = waitingOverlays(launcher);
  const shown = overlayOf(launcher);
  if (shown?.kind === 'sessionEnd' && !waiting.some(({ app }) => app === shown.app)) {
    closeOverlay(launcher);
  }
  const [first] = waiting;
  if (!first) {
    Object.assign(lastLook(launcher), { occasion: null, wasShown: false });
  } else if (frontOf(launcher).kind === 'launcher') {
    if (!overlayOf(launcher)) showOverlay(launcher, first);
    lastLook(launcher).wasShown = true;
  } else {
    const occasion = `${arrivalCount(launcher)} ${waiting.map(({ app }) => app).join()}`;
    if (lastLook(launcher).occasion === occasion) return;
    lastLook(launcher).occasion = occasion;
    launcher.spawn('sessions', () => coverOwnApp(launcher));
  }
}

async function coverOwnApp(launcher: Launcher): Promise<void> {
  // Without window signals, only the usage log can tell that the user has moved on.
  if (frontOf(launcher).kind === 'unknown' || !isWorking(launcher, 'accessibility')) {
    await readUsage(launcher);
  }
  const overlay = waitingOverlays(launcher).find(({ app }) => seemsInFront(launcher, app));
  const shown = overlayOf(launcher);
  const isBeingBlocked = shown?.kind === 'block' && shown.app === overlay?.app;
  if (overlay && !isBeingBlocked && !launcher.ports.shade.list()?.some(isLiveCallOrAlarm)) {
    interrupt(launcher, overlay);
  }
}

function seemsInFront(launcher: Launcher, app: AppKey): boolean {
  if (frontOf(launcher).kind !== 'unknown') return isInFront(launcher, refOf(app).packageName);
  // Whoever has left a reminder that was already up has gone somewhere else.
  const { wasShown } = lastLook(launcher);
  return !wasShown && launcher.store.values.lastLaunchedApp.get() === app;
}

function waitingOverlays(launcher: Launcher): Extract<Overlay, { kind: 'sessionEnd' }>[] {
  return [...launcher.store.tables.sessions.all()]
    .filter(([app, session]) => session.state === 'ended' && mayShow(launcher, app))
    .map(([app, { durationMs }]) => ({
      kind: 'sessionEnd',
      app,
      durationMs,
      onDismiss: () => closeSession(launcher, app),
    }));
}
