import { remove } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { Dice } from './dice';
import { blockingActions } from './steps/blocking';
import { dataActions } from './steps/data';
import { launchingActions } from './steps/launching';
import { notificationActions } from './steps/notifications';
import type { Actions, Step } from './steps/step';
import { PERMISSIONS, systemActions, ZONES } from './steps/system';

export const ACTIONS: Actions = {
  ...launchingActions,
  ...blockingActions,
  ...notificationActions,
  ...dataActions,
  ...systemActions,
};

/** All that happens to one phone, from a fresh install with Pro and every permission. */
export interface Life {
  readonly now: string;
  readonly zone: string;
  readonly steps: readonly Step[];
}

export function planLife(seed: number, days: number): Life {
  const dice = new Dice(seed);
  // The months in which these zones change their clocks, and one in which the year does.
  const now = `2027-${dice.pick(['03', '09', '10', '12'])}-${dice.between(10, 28)}T09:00`;
  const zone = dice.pick(ZONES);
  const drawAction = withHabits(dice);
  const withheld = dice.chance(0.3) ? PERMISSIONS.filter(() => dice.chance(0.5)) : [];
  const steps: Step[] = [['digestAdd', 18 * 60], ...withheld.map((name): Step => ['revoke', name])];
  if (dice.chance(0.35)) steps.push(['set', 'signalsComeSingly', true]);
  const endings: { turn: number; step: Step }[] = [];

  for (let turn = 0, minutesLeft = days * 24 * 60; minutesLeft > 0; turn += 1) {
    if (dice.chance(0.2)) steps.push(['killAtCall', dice.between(1, dice.pick([20, 80, 250]))]);
    else if (dice.chance(0.04)) steps.push(['failWrite', dice.upTo(5)]);
    steps.push(...remove(endings, (ending) => ending.turn === turn).map(({ step }) => step));

    if (dice.chance(0.28)) {
      const minutes = Math.min(minutesLeft, dice.upTo(20 * 60));
      steps.push(['wait', minutes]);
      minutesLeft -= minutes;
    } else {
      const name = drawAction();
      const { draw, endedBy } = ACTIONS[name];
      const args = draw?.(dice) ?? [];
      steps.push([name, ...args]);
      if (endedBy)
        endings.push({
          turn: turn + 1 + dice.upTo(dice.pick([20, 20, 300])),
          step: endedBy(...args),
        });
    }
  }
  return { now, zone, steps };
}

/** Each life has its own habits, since some faults need one thing often and another seldom. */
function withHabits(dice: Dice) {
  const habits = Object.entries(ACTIONS).map(([name, { weight }]) => ({
    name,
    weight: weight * dice.pick([0.1, 0.1, 1, 1, 1, 4]),
  }));
  const total = sumBy(habits, ({ weight }) => weight);
  return () => {
    let left = dice.fraction() * total;
    return habits.find(({ weight }) => (left -= weight) < 0).name;
  };
}
