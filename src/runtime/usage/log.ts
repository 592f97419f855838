import { memoize } from 'es-toolkit/function/memoize';
import { type KindOf, type PackageKind, packageInFront } from '../../domain/usage/foreground';
import { placeInLog } from '../../domain/usage/movedClock';
import { readLog, unreadRange } from '../../domain/usage/reading';
import { hasLauncherIcon, rolesOf } from '../apps/roles';
import type { Launcher } from '../core/context';
import { isWorking } from '../permissions';
import { frontOf, noteAppInFront } from '../screen/front';
import { keepReading, latestUsage, savedLedger } from './ledger';

/** False if Android would not show the log. */
export async function foldNewEvents(launcher: Launcher): Promise<boolean> {
  const ledger = savedLedger(launcher);
  const now = launcher.now();
  const events = await launcher.ports.usage.events(...unreadRange(ledger.cursor, now));
  // Without access the log looks empty, and the cursor would pass over real use.
  if (!events || !isWorking(launcher, 'usage')) return false;
  const wasClockMoved = placeInLog(now, launcher.now()) !== now.wallMs;
  if (wasClockMoved || savedLedger(launcher) !== ledger) return foldNewEvents(launcher);
  const lastShown = latestUsage(launcher)?.cursor;
  keepReading(launcher, readLog(ledger, events, packageKinds(launcher), now, lastShown));
  return true;
}

/** Takes the front app from the latest read, where window signals cannot know better. */
export function recoverFront(launcher: Launcher): void {
  const { kind } = frontOf(launcher);
  const latest = latestUsage(launcher);
  if (!latest || kind === 'launcher') return;
  if (kind === 'app' && isWorking(launcher, 'accessibility')) return;
  const isUnlocked = launcher.ports.screen.isUnlocked();
  const front = packageInFront(latest.cursor.foreground, packageKinds(launcher), isUnlocked);
  if (front !== null && front !== rolesOf(launcher).self) noteAppInFront(launcher, front);
}

/** An app is whatever has a launcher icon, or had screen time before it was uninstalled. */
function packageKinds(launcher: Launcher): KindOf {
  const { self, homes, settings } = rolesOf(launcher);
  const days = Object.values((latestUsage(launcher) ?? savedLedger(launcher)).days);
  return memoize((packageName: string): PackageKind => {
    // Android's Settings is a home app too, for the moments before the first unlock.
    const isHome = homes.includes(packageName) && !settings.includes(packageName);
    if (isHome || packageName === self) return 'home';
    const wasCounted = days.some((day) => packageName in day.packages);
    return wasCounted || hasLauncherIcon(launcher, packageName) ? 'app' : 'system';
  });
}
