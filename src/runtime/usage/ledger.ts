import { isEqual } from 'es-toolkit/predicate/isEqual';
import type { UsageDays } from '../../domain/usage/days';
import type { Cursor, Folded } from '../../domain/usage/fold';
import { cursorAt, type Ledger, type Reading } from '../../domain/usage/reading';
import type { Launcher } from '../core/context';
import { memory } from '../core/memory';

interface Cache {
  saved: Ledger | null;
  /** Only while the disk is behind `saved`, after a failed write. */
  daysOnDisk: UsageDays | null;
  current: Folded | null;
}

const cache = memory(
  (): Cache => ({
    saved: null,
    daysOnDisk: null,
    current: null,
  }),
);

/** What is on disk or owed to it. The days are loaded by the first read of the log, never at start. */
export function savedLedger(launcher: Launcher): Ledger {
  const { tables, values } = launcher.store;
  const cached = cache(launcher);
  cached.saved ??= {
    cursor: values.usageCursor.get(),
    days: Object.fromEntries(tables.usageDays.all()),
  };
  return cached.saved;
}

/** Screen time up to the latest read. Null without access, and until this process has made one. */
export function latestUsage(launcher: Launcher): Folded | null {
  return cache(launcher).current;
}

export function forgetLatestUsage(launcher: Launcher): void {
  cache(launcher).current = null;
}

/** If the write fails, reading goes on in memory, and the next write that works makes up for it. */
export function keepReading(launcher: Launcher, { settled, current }: Reading): void {
  const { usageDays } = launcher.store.tables;
  const before = savedLedger(launcher);
  cache(launcher).current = current;
  if (isEqual(settled.cursor, before.cursor)) return;
  const onDisk = cache(launcher).daysOnDisk ?? before.days;
  const written = launcher.store.commit(() => {
    launcher.store.values.usageCursor.set(settled.cursor);
    for (const date of Object.keys(onDisk)) if (!settled.days[date]) usageDays.delete(date);
    for (const [date, day] of Object.entries(settled.days)) {
      if (day !== onDisk[date]) usageDays.set(date, day);
    }
  });
  cache(launcher).saved = settled;
  cache(launcher).daysOnDisk = written.ok ? null : onDisk;
}

/** Inside an import's commit. Where Android's log covers the same day, the fuller one stands. */
export function importUsage(launcher: Launcher, days: UsageDays): void {
  replace(launcher, days, null);
}

/** Inside a reset's commit. Counting starts again from now, or the log would bring it all back. */
export function eraseUsage(launcher: Launcher): void {
  const now = launcher.now();
  replace(launcher, {}, cursorAt(now.wallMs - 1, now));
}

function replace(launcher: Launcher, days: UsageDays, cursor: Cursor | null): void {
  const { usageDays } = launcher.store.tables;
  for (const date of usageDays.ids()) usageDays.delete(date);
  for (const [date, day] of Object.entries(days)) usageDays.set(date, day);
  launcher.store.values.usageCursor.set(cursor);
  cache(launcher).saved = null;
  cache(launcher).daysOnDisk = null;
  forgetLatestUsage(launcher);
}
