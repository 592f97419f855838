import type { SqlJsStatic } from 'sql.js';
import { type Failure, live } from './live';
import type { Life } from './plan';

/** Leaves out ever smaller runs of steps, for as long as the same rule still fails. */
export async function shrink(sql: SqlJsStatic, life: Life, failure: Failure) {
  const upTo = (steps: Life['steps'], found: Failure) => ({
    life: { ...life, steps: steps.slice(0, found.stepIndex + 1) },
    failure: found,
  });
  let best = upTo(life.steps, failure);

  async function tryInstead(steps: Life['steps']) {
    const found = await live(sql, { ...life, steps });
    if (found?.rule === failure.rule) best = upTo(steps, found);
    return found?.rule === failure.rule;
  }

  /** Tries it without the run, and then with only the time that the run took. */
  async function leaveOut(from: number, count: number) {
    const { steps } = best.life;
    const run = steps.slice(from, from + count);
    const minutes = run.reduce(
      (sum, [name, amount]) => sum + (['wait', 'reboot'].includes(name) ? Number(amount) : 0),
      0,
    );
    if (await tryInstead(steps.toSpliced(from, count))) return true;
    return (
      minutes > 0 && run.length > 1 && tryInstead(steps.toSpliced(from, count, ['wait', minutes]))
    );
  }

  for (let length = Infinity; best.life.steps.length < length;) {
    length = best.life.steps.length;
    for (let count = length >> 1; count > 0; count >>= 1) {
      for (let from = 0; from < best.life.steps.length - 1;) {
        if (!(await leaveOut(from, Math.min(count, best.life.steps.length - 1 - from))))
          from += count;
      }
    }
  }
  return best;
}

export function describeFailure({ life, failure }: { life: Life; failure: Failure }) {
  return [
    `Broken: ${failure.rule}`,
    failure.detail,
    `From ${life.now} in ${life.zone}:`,
    ...life.steps.map((step) => `  ${step.join(' ')}`),
    `Replay: npm run soak -- --replay '${JSON.stringify(life)}'`,
  ].join('\n');
}
