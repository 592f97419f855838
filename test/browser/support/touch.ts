import type { Locator } from '@playwright/test';

/** Drags from the middle of the target. Down is positive. */
export async function swipe(target: Locator, distanceDp: number): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('There is nothing to swipe on');
  await mouse.down();
  await mouse.move(box.x + box.width / 2, box.y + box.height / 2 + distanceDp, { steps: 8 });
  await mouse.up();
}

export function longPress(target: Locator): Promise<void> {
  return target.click({ delay: 900 });
}
