import { draw } from '../../dev/phone/random';

export class Dice {
  private readonly source: { seed: number };

  constructor(seed: number) {
    // Neighbouring seeds would otherwise begin alike.
    this.source = { seed: Math.imul(seed, 0x9e3779b1) };
  }

  fraction() {
    return draw(this.source);
  }

  /** Both ends included. */
  between(least: number, most: number) {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  /** From 1, with each order of magnitude as likely as the next. */
  upTo(most: number) {
    return Math.floor((most + 1) ** this.fraction());
  }

  chance(likelihood: number) {
    return this.fraction() < likelihood;
  }

  pick<const T>(options: readonly T[]) {
    return options[this.between(0, options.length - 1)];
  }
}
