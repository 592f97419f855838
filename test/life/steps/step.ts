import { MINUTE_MS } from '../../../src/domain/time/units';
import { APPS, GROUP, ORDINARY } from '../apps';
import type { Dice } from '../dice';
import type { World } from '../world';

/** A name and its arguments: plain data, which means something whichever steps are left out. */
export type Step = [name: string, ...args: unknown[]];

export interface Action {
  /** How often it is drawn, against the others. */
  readonly weight: number;
  readonly draw?: (dice: Dice) => unknown[];
  /** The user first goes to the prompt, and gives up if an app that it names is not listed. */
  readonly atPrompt?: true;
  /** The step that ends this trouble, sooner or later. */
  readonly endedBy?: (...args) => Step;
  /** Does it, and tells the model what the user now knows. */
  readonly run: (world: World, ...args) => Promise<unknown>;
}

export type Actions = Record<string, Action>;

export const anyTarget = (dice: Dice) => (dice.chance(0.2) ? GROUP : dice.pick(ORDINARY));

/** A half hour outside 01:00 to 04:00, where clocks change. The domain's own tests cover those. */
export const anyMinuteOfDay = (dice: Dice) => (dice.between(8, 49) * 30) % (24 * 60);

export const appsNamedIn = ([, ...args]: Step) =>
  args.flat().filter((arg): arg is string => typeof arg === 'string' && arg in APPS);

/** "18:30". */
export const asTyped = (minuteOfDay: number) =>
  new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16);
