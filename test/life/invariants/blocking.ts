import { LAUNCHER_PACKAGE } from '../../../dev/phone/android/system';
import { statusOf } from '../../../src/runtime/status';
import { copiesOf, isPrivate, VITAL } from '../apps';
import type { World } from '../world';
import type { Invariant } from './invariant';

/** The app in front, if Android has given the running launcher a way to know and to cover it. */
export function watchedApp(world: World) {
  const { android, history, phone } = world;
  const { on, top } = android.screen;
  if (!phone.app || !on || !android.permissions.connected.accessibility) return undefined;
  // A kill loses the window signal, and then only the usage log of the personal profile is left.
  const isKnown = history.sawArrival || (history.readsUsage && top.profileId === 0);
  const app = world.titleOf(top);
  return isKnown && world.isListed(app) && !world.isRinging(top.packageName) ? app : undefined;
}

export const noRestrictedAppInFront: Invariant = (world, check) => {
  const { android, blocking, history } = world;
  const { top } = android.screen;
  const whyClosed = (app: string) => blocking.whyClosed(app, history.readsUsage);

  const watched = watchedApp(world);
  for (const front of history.fronts) {
    const app = world.titleOf(front);
    const copies = top === history.openedOutside ? copiesOf(front.packageName) : [app];
    const reason = copies.map(whyClosed).find(Boolean);
    const hasStayed = android.screen.on && app === world.titleOf(top);
    if (reason && (hasStayed ? watched : history.called('screen.comeForward'))) {
      check(`covered for a ${reason}`, !hasStayed, app);
    }
  }

  if (history.called('apps.launch') || history.called('shade.runTapAction')) {
    const opened = history.fronts.findLast(({ packageName }) => packageName !== LAUNCHER_PACKAGE);
    if (!opened || world.isRinging(opened.packageName)) return;
    // The launcher may learn that a limit is spent only from the read that the launch sets off.
    const reason = blocking.whyClosed(world.titleOf(opened), false);
    check('the launcher opens only what is free', !reason, { opened, reason });
  }
};

export const nothingVitalBlocked: Invariant = (world, check) => {
  const { android, blocking, history, phone, user } = world;
  if (!phone.app) return;
  const caseOf = (packageName: string) => {
    if (copiesOf(packageName).some((app) => VITAL.includes(app))) return 'a vital app';
    // Only the listener can see that an app rings.
    return android.permissions.connected.listener && world.isRinging(packageName) && 'a call';
  };
  const overlay = user.overlay();
  const blocked = overlay?.kind === 'block' && overlay.app.split(':')[1];
  if (blocked)
    check('a block screen names nothing vital', caseOf(blocked) !== 'a vital app', blocked);

  const last = history.fronts.findLast(({ packageName }) => packageName !== LAUNCHER_PACKAGE);
  const what = last && caseOf(last.packageName);
  if (!what) return;
  const isCovered = Boolean(blocked) && history.called('screen.comeForward');
  const isAtRisk =
    what === 'a call'
      ? blocking.whyClosed(world.titleOf(last), history.readsUsage)
      : blocking.running().length > 0;
  if (isCovered || isAtRisk) check(`${what} stays in front`, !isCovered, { last, overlay });
};

export const noDetoxEndsEarly: Invariant = (world, check) => {
  const { blocking, disk, phone } = world;
  const apps = blocking.running().flatMap(({ kind, apps }) => (kind === 'detox' ? apps : []));
  if (apps.length === 0) return;

  const stored = [...disk.records('restrictions').values()].filter(({ kind }) => kind === 'detox');
  const unstored = apps.filter((app) => !stored.some((row) => row.apps.includes(world.keyOf(app))));
  check('it is on disk', unstored.length === 0, unstored);
  if (!phone.app) return;

  const lines = statusOf(phone.app).running.filter(({ text }) => text.startsWith('detox'));
  const shown = lines.flatMap(({ hint }) => hint.split(', '));
  const missing = apps.filter(
    (app) => !isPrivate(app) && world.isListed(app) && !shown.includes(app),
  );
  check('the status line shows it', missing.length === 0, missing);
};
