import { once } from 'es-toolkit/function/once';
import { type AppKey, refOf } from '../../domain/apps/keys';
import { type AppUsage, todayOf, type UsageDay, usageOfAll } from '../../domain/usage/days';
import { foldTime } from '../../domain/usage/fold';
import { followClock } from '../../domain/usage/movedClock';
import { profileById } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { isWorking } from '../permissions';
import { latestUsage } from './ledger';
import { isSpanStillOpen } from './read';

/**
 * These apps' use today, with the span still open. Null without access, or if none has screen time.
 * It never guesses: after a change of front app it falls short until `ensureFreshUsage` is true.
 */
export function usageToday(launcher: Launcher, apps: readonly AppKey[]): AppUsage | null {
  return usageNow(launcher)(apps);
}

/** `usageToday` for many lists of apps. Asks Android once, so use it and drop it. */
export function usageNow(launcher: Launcher): (apps: readonly AppKey[]) => AppUsage | null {
  const hasAccess = once(() => isWorking(launcher, 'usage'));
  const today = once(() => recordOfToday(launcher));
  return (apps) => {
    const packageNames = measuredPackages(launcher, apps);
    return packageNames.length > 0 && hasAccess() ? usageOfAll(today(), packageNames) : null;
  };
}

/** Android's log covers the personal profile alone. */
export function hasScreenTime(launcher: Launcher, app: AppKey): boolean {
  return profileById(launcher, refOf(app).profileId)?.kind === 'personal';
}

export function measuredPackages(launcher: Launcher, apps: readonly AppKey[]): string[] {
  return apps.filter((app) => hasScreenTime(launcher, app)).map((app) => refOf(app).packageName);
}

function recordOfToday(launcher: Launcher): UsageDay | undefined {
  const now = launcher.now();
  const latest = latestUsage(launcher);
  if (!latest) return launcher.store.tables.usageDays.get(todayOf(now));
  const followed = followClock(latest, now);
  const isRunning = followed.cursor.foreground.open.length > 0 && isSpanStillOpen(launcher);
  return (isRunning ? foldTime(followed, now.wallMs, now) : followed).days[todayOf(now)];
}
