import * as z from 'zod/mini';
import { type HeldDraft, type HeldItem, MAX_HELD } from '../domain/digest/held';
import type { Database, SqlValue } from '../ports/database';

// Held notifications stay out of TinyBase, so that neither a start nor a wake has to load them.
// Nothing here opens a transaction: the store's `commit` wraps every write.

export const HELD_SCHEMA_SQL: string = `
  CREATE TABLE IF NOT EXISTS held (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    key TEXT NOT NULL,
    groupKey TEXT,
    lastPostedAtMs INTEGER NOT NULL,
    announcedLines INTEGER NOT NULL,
    body TEXT NOT NULL
  );
  CREATE INDEX IF NOT EXISTS heldByKey ON held (key);
  CREATE INDEX IF NOT EXISTS heldByGroup ON held (groupKey, lastPostedAtMs)
    WHERE groupKey IS NOT NULL;
`;

const linesSchema = z.array(
  z.object({ from: z.nullable(z.string()), text: z.string(), atMs: z.number() }),
);

const itemSchema = z.object({
  id: z.number(),
  key: z.string(),
  groupKey: z.nullable(z.string()),
  announcedLines: z.int().check(z.nonnegative()),
  profileId: z.number(),
  packageName: z.string(),
  postedAtMs: z.number(),
  lines: linesSchema,
  latest: z.object({
    style: z.enum(['conversation', 'list', 'plain']),
    title: z.nullable(z.string()),
    postedAtMs: z.number(),
    lines: linesSchema,
  }),
});

function select(database: Database, clause: string, params: SqlValue[]): HeldItem[] {
  const rows = database.getAllSync<{ body: string }>(`SELECT * FROM held ${clause}`, params);
  return rows.flatMap(({ body, ...columns }) => {
    try {
      return [itemSchema.parse({ ...JSON.parse(body), ...columns })];
    } catch {
      // One bad row costs that row only.
      return [];
    }
  });
}

/** Newest first. */
export function listHeld(database: Database, afterId: number = 0): HeldItem[] {
  return select(database, 'WHERE id > ? ORDER BY id DESC', [afterId]);
}

/** Differs whenever the list would, and reads no item. */
export function heldFingerprint(database: Database): string | null {
  const sql = 'SELECT group_concat(id) AS ids FROM held';
  return database.getAllSync<{ ids: string | null }>(sql, [])[0]?.ids ?? null;
}

export function countHeld(database: Database): number {
  const [row] = database.getAllSync<{ count: number }>('SELECT count(*) AS count FROM held', []);
  return row?.count ?? 0;
}

/** The item that an update under this key continues. */
export function findHeld(database: Database, key: string): HeldItem | null {
  return select(database, 'WHERE key = ? ORDER BY id DESC LIMIT 1', [key])[0] ?? null;
}

/** When a held child of the group was last posted, with new lines or without. */
export function lastChildPostedAtMs(database: Database, groupKey: string | null): number | null {
  const [row] = database.getAllSync<{ atMs: number | null }>(
    'SELECT max(lastPostedAtMs) AS atMs FROM held WHERE groupKey = ?',
    [groupKey],
  );
  return row?.atMs ?? null;
}

/** Writes the item under `id`, or as the newest when that is null. */
export function putHeld(database: Database, item: HeldDraft, id: number | null): void {
  const { profileId, packageName, postedAtMs, lines, latest } = item;
  const body = JSON.stringify({ profileId, packageName, postedAtMs, lines, latest });
  database.runSync('INSERT OR REPLACE INTO held VALUES (?, ?, ?, ?, ?, ?)', [
    id,
    item.key,
    item.groupKey,
    latest.postedAtMs,
    item.announcedLines,
    body,
  ]);
}

export function removeHeld(database: Database, id: number): void {
  database.runSync('DELETE FROM held WHERE id = ?', [id]);
}

interface Dropped {
  readonly count: number;
  /** Those under which nothing is held any more. */
  readonly endedKeys: string[];
}

/** Drops the oldest items past the limit. */
export function dropOverflow(database: Database): Dropped {
  const oldest = database.getAllSync<{ id: number; key: string; goesOn: number }>(
    `SELECT id, key, EXISTS (SELECT 1 FROM held WHERE key = old.key AND id > old.id) AS goesOn
     FROM held AS old ORDER BY id LIMIT max(0, (SELECT count(*) FROM held) - ?)`,
    [MAX_HELD],
  );
  const last = oldest.at(-1);
  if (last) database.runSync('DELETE FROM held WHERE id <= ?', [last.id]);
  return {
    count: oldest.length,
    endedKeys: oldest.filter(({ goesOn }) => !goesOn).map(({ key }) => key),
  };
}
