import { choose } from '../../../src/commands/line/submit';
import { suggest } from '../../../src/commands/line/suggest';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { openAfterPause } from '../../../src/runtime/apps/launch';
import { dismissOverlay } from '../../../src/runtime/screen/overlay';
import { extendSession } from '../../../src/runtime/sessions/answers';
import { APPS, ORDINARY, TITLES } from '../apps';
import { outcomeOf, type World } from '../world';
import { type Actions, anyTarget } from './step';

/** Does something that may start or extend the app's session, and notes what was promised. */
async function timed(world: World, app: string, minutes: number, action: () => Promise<unknown>) {
  const { sessions, history, disk } = world;
  const stored = () => disk.records('sessions').get(world.keyOf(app))?.endsAtSteadyMs;
  const [before, wasAllSaved] = [stored(), history.isAllSaved()];
  const replies = await world.repliesTo(action);
  const outcome = outcomeOf(replies, / (for|extended by) \d/);
  // Unconfirmed, a session that reached the disk is owed all the same.
  const isStored = wasAllSaved && stored() !== undefined && stored() !== before;
  const moment = history.moment + 1;
  if (outcome === 'done' || isStored) {
    const wasWarned = outcomeOf(replies, /^not saved/) === 'done';
    sessions.stop(app, moment);
    sessions.start(app, minutes * MINUTE_MS, 'promised', wasWarned ? moment : undefined);
  } else if (outcome === 'unknown' || !world.isListed(app)) {
    sessions.doubt(app);
    sessions.start(app, minutes * MINUTE_MS, 'possible');
  }
}

async function launch(world: World, app: string, line: string, answer: 'open' | 'cancel' | number) {
  const { user, phone } = world;
  await world.tap((launcher) => {
    const row = suggest(launcher, line).find(({ entries }) => entries?.[0]?.title === app);
    choose(launcher, line, row);
  });
  const pause = phone.app && user.overlay();
  if (pause?.kind !== 'pause') return;
  if (answer === 'cancel') return world.tap(dismissOverlay);
  await user.waitSeconds(pause.secondsLeft);
  const quickMs = answer === 'open' ? undefined : answer * MINUTE_MS;
  await world.tap((launcher) => openAfterPause(launcher, quickMs));
}

async function openOutside(world: World, app: string) {
  const { phone, android, history } = world;
  const { packageName, profile } = APPS[app];
  // From one copy of an app to another, Android reports no change.
  if (!world.canRun(app) || android.screen.top.packageName === packageName) return;
  const opening = phone.open(packageName, profile);
  history.openedOutside = android.screen.top;
  await opening;
  await phone.unlock();
}

export const launchingActions: Actions = {
  launch: {
    weight: 30,
    atPrompt: true,
    draw: (dice) => [dice.pick(TITLES), dice.pick(['open', 'cancel', 5, 20])],
    run(world, app, answer) {
      const action = () => launch(world, app, app, answer);
      return typeof answer === 'number' ? timed(world, app, answer, action) : action();
    },
  },
  session: {
    weight: 30,
    atPrompt: true,
    draw: (dice) => [dice.pick(ORDINARY), dice.upTo(240)],
    run: (world, app, minutes) =>
      timed(world, app, minutes, () => launch(world, app, `${app} ${minutes}m`, 'open')),
  },
  stop: {
    weight: 4,
    atPrompt: true,
    draw: (dice) => [dice.pick(ORDINARY)],
    async run(world, app) {
      const outcome = outcomeOf(await world.type(`stop ${app}`), /^stopped/);
      if (outcome === 'done') world.sessions.stop(app);
      if (outcome === 'unknown') world.sessions.doubt(app);
    },
  },
  pause: {
    weight: 4,
    atPrompt: true,
    draw: (dice) => [anyTarget(dice), dice.pick([3, 5, 'off'])],
    run: (world, target, seconds) => world.type(`pause ${target} ${seconds}`),
  },
  answerOverlay: {
    weight: 15,
    draw: (dice) => [dice.pick(['+5m', '+5m', 'Close'])],
    async run(world, answer) {
      const overlay = world.phone.app && world.user.front() === 'launcher' && world.user.overlay();
      if (!overlay) return;
      if (overlay.kind !== 'sessionEnd' || answer === 'Close') return world.tap(dismissOverlay);
      const extend = () => world.tap((launcher) => extendSession(launcher, overlay.app));
      await timed(world, world.appNamedIn(overlay.app), 5, extend);
    },
  },
  answerNotice: {
    weight: 25,
    draw: (dice) =>
      dice.chance(0.7)
        ? ['sessions', dice.pick(['+5m', '+5m', 'Close', 'tap', 'swipe'])]
        : [dice.pick(['digest', 'weekly']), dice.pick(['tap', 'swipe'])],
    async run(world, channel, answer) {
      const { shade, inspect } = world.phone;
      const id = inspect.notices().find((notice) => notice.channel === channel)?.id;
      if (!id) return;
      if (answer === 'swipe') return shade.remove(id);
      const tap = () => shade.tapNotice(id, answer === 'tap' ? undefined : answer);
      await (answer === '+5m' ? timed(world, world.appNamedIn(id), 5, tap) : tap());
    },
  },
  openOutside: {
    weight: 35,
    draw: (dice) => [dice.pick(TITLES)],
    run: openOutside,
  },
  /** Goes for whatever is closed or limited. */
  relapse: {
    weight: 40,
    draw: (dice) => [dice.between(0, 9)],
    async run(world, number) {
      const { blocking } = world;
      const tempting = ORDINARY.filter(
        (app) => blocking.whyClosed(app, true) || blocking.allowanceMs(app) < Infinity,
      );
      if (tempting.length > 0) await openOutside(world, tempting[number % tempting.length]);
    },
  },
  press: {
    weight: 20,
    draw: (dice) => [dice.pick(['home', 'back'])],
    run: ({ phone }, button) => phone[button](),
  },
  screenOff: { weight: 35, endedBy: () => ['unlock'], run: ({ phone }) => phone.screenOff() },
  unlock: { weight: 10, run: ({ phone }) => phone.unlock() },
  window: {
    weight: 8,
    draw: (dice) => [dice.pick(['keyboard', 'shade', 'shareSheet', 'permissionDialog', 'alarm'])],
    run: ({ phone }, kind) => phone.system.raiseWindow(kind),
  },
};
