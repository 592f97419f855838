import type { Invariant } from './invariant';

export const MAX_HELD = 500;

export const noNotificationLost: Invariant = (world, check) => {
  const { digest, disk, history } = world;
  const { ids, idByMark } = disk.held();
  const inShade = new Set(world.marksInShade());
  const readCount = [...digest.lines.values()].filter(
    ({ mayGo, heldId }) => mayGo && heldId,
  ).length;
  const wasFull = ids.length + readCount >= MAX_HELD;
  const droppedIds = new Set<number>();

  for (const [mark, line] of digest.lines) {
    const heldId = idByMark.get(mark);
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
      const wasOldest = wasFull && (line.heldId ?? 0) < (ids[0] ?? Infinity);
      check('only the oldest past 500 go', wasOldest, { mark, was: line.place });
      droppedIds.add(line.heldId);
    }
    if (!place) digest.lines.delete(mark);
    if (place !== line.place) line.sinceMoment = history.moment;
    Object.assign(line, { place, heldId, mayGo: false });
  }

  digest.untoldDrops += droppedIds.size;
  if (digest.untoldDrops === 0) return;
  const summary = history.called('notices.post') ? world.summary() : undefined;
  const told = Number(/(\d+) went unseen/.exec(summary?.text)?.[1] ?? 0);
  digest.untoldDrops = Math.max(0, digest.untoldDrops - told);
  if (droppedIds.size === 0 && !summary) return;
  const counted = disk.value('droppedCount') ?? 0;
  check('what goes is counted', counted >= digest.untoldDrops, {
    counted,
    gone: digest.untoldDrops,
  });
};
