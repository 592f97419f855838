import { memoize } from 'es-toolkit/function';
import { marksIn } from '../model/digest';
import type { World } from '../world';
import type { Invariant } from './invariant';

export const MAX_HELD = 500;

const idsByMark = memoize(
  (rows) =>
    new Map<string, number>(
      rows.flatMap(({ id, lines }) => marksIn(lines).map((mark) => [mark, id])),
    ),
  { cache: new WeakMap() },
);

export const heldRows = ({ disk }: World) =>
  disk.rows(`SELECT id, json_extract(body, '$.lines') AS lines FROM held ORDER BY id`);

export const noNotificationLost: Invariant = (world, check) => {
  const { digest, disk, history } = world;
  const rows = heldRows(world);
  const held = idsByMark(rows);
  const inShade = new Set(world.marksInShade());
  const readCount = [...digest.lines.values()].filter(
    ({ mayGo, heldId }) => mayGo && heldId,
  ).length;
  const wasFull = rows.length + readCount >= MAX_HELD;
  const droppedIds = new Set<number>();

  for (const [mark, line] of digest.lines) {
    const heldId = held.get(mark);
    const place = heldId !== undefined ? 'held' : inShade.has(mark) ? 'left in the shade' : null;
    if (place && place !== line.place) {
      const isWrong = line.mustPass && place === 'held';
      check(
        line.mustPass ? 'what must pass stays in the shade' : `a line is ${place}`,
        !isWrong,
        mark,
      );
    }
    if (!place && !line.mayGo) {
      const wasOldest = wasFull && (line.heldId ?? 0) < (rows[0]?.id ?? Infinity);
      check('only the oldest past 500 go', wasOldest, { mark, was: line.place });
      droppedIds.add(line.heldId);
    }
    if (!place) digest.lines.delete(mark);
    if (place !== line.place) line.sinceMoment = history.moment;
    Object.assign(line, { place, heldId, mayGo: false });
  }

  const droppedCount = disk.value('droppedCount') ?? 0;
  if (droppedIds.size > 0) {
    const summary = history.called('notices.post') ? world.summary() : undefined;
    const announced = Number(/(\d+) went unseen/.exec(summary?.text)?.[1] ?? 0);
    const counted = announced + droppedCount - digest.droppedCount;
    check('what goes is counted', counted >= droppedIds.size, { counted, gone: droppedIds.size });
  }
  digest.droppedCount = droppedCount;
};
