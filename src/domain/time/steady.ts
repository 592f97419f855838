/** Android's three clocks, read together. */
export interface ClockReading {
  readonly wallMs: number;
  /** Since boot, sleep included. Nobody can move it. */
  readonly elapsedMs: number;
  readonly bootCount: number;
}

/** A reading whose steady time is known. Storing the latest one carries steady time over boots. */
export interface Anchor extends ClockReading {
  readonly steadyMs: number;
}

/**
 * Steady time only runs forward, whatever is done to the clock, so a deadline is a plain number.
 * Across a boot only the wall clock knows how long the phone was off; if it claims less than the
 * new uptime it is wrong, and the uptime counts.
 */
export function advanceAnchor(anchor: Anchor | null, reading: ClockReading): Anchor {
  if (!anchor) return { ...reading, steadyMs: reading.wallMs };
  const sameBoot = reading.bootCount === anchor.bootCount && reading.elapsedMs >= anchor.elapsedMs;
  const passedMs = sameBoot
    ? reading.elapsedMs - anchor.elapsedMs
    : Math.max(reading.wallMs - anchor.wallMs, reading.elapsedMs);
  return { ...reading, steadyMs: anchor.steadyMs + passedMs };
}
