import type { SqlJsStatic } from 'sql.js';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time/units';
import { dismissOverlay } from '../../src/runtime/screen/overlay';
import { APPS } from './apps';
import { INVARIANTS } from './invariants/invariants';
import { ACTIONS, type Life } from './plan';
import { appsNamedIn, type Step } from './steps/step';
import { PERMISSIONS } from './steps/system';
import { World } from './world';

/** By invariant and case: how often there was something real to check. */
export type Tally = Record<string, Record<string, number>>;

export interface Failure {
  readonly rule: string;
  readonly detail: string;
  readonly stepIndex: number;
}

class Violation extends Error {
  constructor(
    readonly rule: string,
    detail: unknown,
  ) {
    super(typeof detail === 'string' ? detail : JSON.stringify(detail));
  }
}

/** Lives the life until an invariant fails. The same life always goes the same way. */
export async function live(
  sql: SqlJsStatic,
  life: Life,
  tally: Tally = {},
): Promise<Failure | null> {
  const world = new World(sql);
  const { phone, user, history } = world;
  const { now, zone, steps } = life;
  /** A kill or a failing write, which waits for the next step. */
  let fault: Step | null = null;

  async function checked(action: () => Promise<unknown>, armed: Step | null = null) {
    if (armed) phone.faults[armed[0]](armed[1]);
    await action();
    history.advance(phone.faults.clear());
    for (const [name, invariant] of Object.entries(INVARIANTS)) {
      const counts = (tally[name] ??= {});
      invariant(world, (what, holds, detail) => {
        if (!holds) throw new Violation(`${name}: ${what}`, detail);
        counts[what] = (counts[what] ?? 0) + 1;
      });
    }
  }

  /** Stops at every alarm. A fault strikes the first, and later ones that are for a deadline. */
  async function wait(durationMs: number) {
    for (let leftMs = durationMs; leftMs > 0;) {
      // Android restarts a dead launcher at once if it has a service to bind.
      if (!phone.app) await checked(() => phone.advance(0));
      const alarm = phone.inspect.alarm();
      const stretchMs = Math.min(leftMs, alarm.inMs + alarm.lateMs);
      const isStruck = leftMs === durationMs || (phone.app && alarm.inMs < HOUR_MS);
      await checked(() => phone.advance(stretchMs), isStruck ? fault : null);
      leftMs -= stretchMs;
    }
  }

  async function goToPrompt() {
    await phone.unlock();
    if (!phone.app || user.front() !== 'launcher') await phone.open('launcher');
    while (user.overlay()) await world.tap(dismissOverlay);
  }

  async function take(step: Step) {
    const [name, ...args] = step;
    if (name === 'wait') return wait(Number(args[0]) * MINUTE_MS);
    const { atPrompt, run } = ACTIONS[name];
    if (atPrompt) {
      if (!appsNamedIn(step).every((app) => world.isListed(app))) return;
      if (!phone.app || user.front() !== 'launcher' || user.overlay()) await checked(goToPrompt);
    }
    await checked(() => run(world, ...args), fault);
  }

  await phone.reset({ now, zone, apps: Object.values(APPS), granted: PERMISSIONS, pro: true });
  history.begin();
  let stepIndex = -1;
  try {
    await checked(() => phone.settle());
    for (const step of steps) {
      stepIndex += 1;
      const isFault = step[0] === 'killAtCall' || step[0] === 'failWrite';
      if (!isFault) await take(step);
      fault = isFault ? step : null;
    }
    return null;
  } catch (error) {
    return error instanceof Violation
      ? { rule: error.rule, detail: error.message, stepIndex }
      : { rule: `nothing throws: ${error.message}`, detail: error.stack, stepIndex };
  } finally {
    // sql.js keeps a database in memory until it is closed.
    phone.faults.replaceDatabase(new Uint8Array());
  }
}
