/** One step of a small seeded generator: the next seed, and a number from 0 up to 1. */
export function draw(source: { seed: number }): number {
  source.seed = (Math.imul(source.seed, 1664525) + 1013904223) >>> 0;
  const mixed = Math.imul(source.seed ^ (source.seed >>> 16), 0x45d9f3b);
  return (mixed >>> 0) / 2 ** 32;
}
