import { HOUR_MS } from '../../../src/domain/time/units';
import { marksIn } from '../model/digest';
import type { World } from '../world';
import type { Invariant } from './invariant';

const STALE_AFTER_MS = HOUR_MS;

const alertsOf = ({ history }: World, subject: string) =>
  history.alerted.filter((id) => id.startsWith(subject));

export const remindersAlertOnce: Invariant = (world, check) => {
  const { history, sessions, time } = world;
  for (const session of sessions.all) {
    const leftMs = time.leastLeftMs(session.end);
    const isExcused = leftMs < -STALE_AFTER_MS || (leftMs <= 0 && !world.canPost('sessions'));
    const isForgotten = history.mayHaveForgotten(session.changedAtMoment);
    if (isForgotten || (session.state === 'promised' && isExcused)) session.state = 'possible';
  }

  for (const id of alertsOf(world, 'session')) {
    const due = sessions
      .open(world.appNamedIn(id))
      .filter(({ end }) => time.leastLeftMs(end) <= 0 && time.mostLeftMs(end) >= -STALE_AFTER_MS);
    const session = due.find(({ state }) => state === 'promised') ?? due[0];
    if (!session && history.mayHaveForgotten(history.alertMoments.get(id))) {
      check('excused: repeated after a kill that left it unsaved', true);
      continue;
    }
    check('an alert is for a session that is due and has had none', session !== undefined, id);
    Object.assign(session, { state: 'reminded', changedAtMoment: undefined });
  }

  const isOver = ({ end }) => time.mostLeftMs(end) <= 0;
  const silent = sessions.all.find((session) => session.state === 'promised' && isOver(session));
  if (history.hasFinishedAPass() && sessions.all.some(isOver))
    check('no due session is silent', !silent, silent);
  sessions.all = sessions.all.filter(({ end }) => time.mostLeftMs(end) >= -STALE_AFTER_MS);
};

export const digestsAlertOnce: Invariant = (world, check) => {
  const { android, digest, history } = world;
  digest.followClock(history);
  digest.mayAlert ||= history.mayHaveForgotten(history.moment);
  const held = [...digest.lines.values()].filter(({ place }) => place === 'held');

  const alerts = alertsOf(world, 'digest');
  for (const id of alerts) {
    check('one summary comes for a digest time', digest.mayAlert && alerts.length === 1, alerts);
    for (const mark of marksIn(android.notices.shown.get(id)?.text ?? '')) {
      const line = digest.lines.get(mark);
      if (!line) continue;
      const { quotedAtMoment } = line;
      const isNews =
        !(quotedAtMoment >= line.sinceMoment) || history.mayHaveForgotten(quotedAtMoment);
      check('a line is announced once', isNews, mark);
      line.quotedAtMoment = history.moment;
    }
  }

  // A summary that a kill left unmarked is posted again, silently, with whatever is held by then.
  const isPostedAgain =
    history.called('notices.post') &&
    history.mayHaveForgotten(history.alertMoments.get(world.summary()?.id));
  const isAnnounced = alerts.length > 0 || isPostedAgain;
  const isSettled = history.hasFinishedAPass() && world.canPost('digest');
  const hasNews = held.some((line) => !line.isKnown && line.sinceMoment < history.moment);
  if (digest.mustAlert && hasNews && isSettled) check('no due digest is silent', isAnnounced);
  if (isAnnounced) for (const line of held) line.isKnown = true;
  if (isSettled || !hasNews) digest.mustAlert = false;
  if (isSettled) digest.mayAlert = false;

  for (const id of alertsOf(world, 'weekly')) {
    const earlier = history.alertMoments.get(id);
    check('a week is summarised once', !earlier || history.mayHaveForgotten(earlier), id);
  }
};
