import type { SqlJsStatic } from 'sql.js';
import { SimulatedPhone } from '../../dev/phone/phone';
import { choose, submit } from '../../src/commands/line/submit';
import { suggest } from '../../src/commands/line/suggest';
import type { Launcher } from '../../src/runtime/core/context';
import { createLauncher } from '../../src/runtime/launcher';
import { finishOnboarding } from '../../src/runtime/onboarding';
import { outputLines } from '../../src/runtime/prompt/output';
import { overlayOf } from '../../src/runtime/screen/overlay';

/** Someone holding the simulated phone, who does what the screens would do for them. */
export class User {
  readonly phone: SimulatedPhone<Launcher>;
  private waits: { leftMs: number; resolve: () => void }[] = [];

  constructor(sql: SqlJsStatic, start = createLauncher) {
    this.phone = new SimulatedPhone({
      sql,
      start,
      afterReset: finishOnboarding,
      // Waits within a wake pass at once. Countdowns and timeouts wait for `waitSeconds`.
      delay: (leftMs) =>
        new Promise((resolve) =>
          leftMs < 1000 ? resolve() : this.waits.push({ leftMs, resolve }),
        ),
    });
  }

  get launcher() {
    if (!this.phone.app) throw new Error('The launcher is not running: press Home first');
    return this.phone.app;
  }

  /** The text of each suggestion for a line, best first. */
  rows(line: string) {
    return suggest(this.launcher, line).map((row) => row.text);
  }

  /** Goes home if need be, types the line and presses Enter. Resolves to the replies. */
  async run(line: string) {
    if (!this.phone.app || this.front() !== 'launcher') await this.phone.home();
    return this.repliesTo(() => submit(this.launcher, line));
  }

  async runAll(...lines: string[]) {
    for (const line of lines) await this.run(line);
  }

  /** Types the line and taps the suggestion with this text. */
  tapRow(line: string, text: string) {
    const row = suggest(this.launcher, line).find((candidate) => candidate.text === text);
    if (!row) throw new Error(`No row "${text}" among: ${this.rows(line).join(' | ')}`);
    return this.repliesTo(() => choose(this.launcher, line, row));
  }

  /** Taps the latest line or item of output with this text. */
  tap(text: string) {
    const shown = outputLines(this.launcher).flatMap((line) => [line, ...(line.items ?? [])]);
    const onTap = shown.findLast((line) => line.text === text && line.onTap)?.onTap;
    if (!onTap) throw new Error(`Cannot tap "${text}" in: ${this.output().join(' | ')}`);
    return this.repliesTo(onTap);
  }

  /** Calls an action as a screen would, and lets the phone settle. */
  async act<T>(action: (launcher: Launcher) => T) {
    const result = action(this.launcher);
    await this.phone.settle();
    return result;
  }

  /** Real time passes for countdowns and timeouts. The phone's clock does not move. */
  async waitSeconds(seconds: number) {
    for (let second = 0; second < seconds; second += 1) {
      for (const wait of this.waits) if ((wait.leftMs -= 1000) <= 0) wait.resolve();
      this.waits = this.waits.filter((wait) => wait.leftMs > 0);
      await this.phone.settle();
    }
  }

  /** Every line and item, echoes included. */
  output() {
    return textsOf(outputLines(this.launcher));
  }

  overlay() {
    return overlayOf(this.launcher);
  }

  front() {
    return this.phone.inspect.front();
  }

  private async repliesTo(action: () => unknown) {
    const { launcher } = this;
    const before = new Set(outputLines(launcher));
    await this.act(action);
    return textsOf(outputLines(launcher).filter((line) => !before.has(line) && !line.isEcho));
  }
}

function textsOf(lines: ReturnType<typeof outputLines>) {
  return lines.flatMap((line) => [line, ...(line.items ?? [])]).flatMap(({ text }) => text || []);
}
