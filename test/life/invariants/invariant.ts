import type { World } from '../world';

/**
 * Says that there was something real to check, and whether it held. `what` names the case in the
 * tally, and `detail` goes into a failure.
 */
export type Check = (what: string, holds: boolean, detail?: unknown) => void;

export type Invariant = (world: World, check: Check) => void;
