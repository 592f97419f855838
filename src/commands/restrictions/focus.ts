import { lastEndOf } from '../../domain/restrictions/decision';
import { MAX_FOCUS_MS } from '../../domain/restrictions/rules';
import { MINUTE_MS } from '../../domain/time/units';
import { whenAppsAreListed } from '../../runtime/apps/reconcile';
import type { Launcher } from '../../runtime/core/context';
import { print, report } from '../../runtime/prompt/output';
import { endFocus, startFocus } from '../../runtime/restrictions/focus';
import { whenOf } from '../../runtime/restrictions/gate';
import { runningOf } from '../../runtime/restrictions/inForce';
import { coverageLines } from '../../runtime/restrictions/status';
import { type Command, form } from '../command';
import { word } from '../params/param';
import { duration } from '../params/time';

const length = duration({
  usage: '<minutes>',
  maxMs: MAX_FOCUS_MS,
  bareUnitMs: MINUTE_MS,
  usual: ['25', '50', '90'],
});

function start(launcher: Launcher, durationMs: number): void {
  whenAppsAreListed(launcher, () => {
    const started = startFocus(launcher, durationMs);
    if (!started.ok) return report(launcher, started);
    const text = `focus until ${whenOf(launcher, lastEndOf(runningOf(launcher, 'focus')))}`;
    print(launcher, { text, hint: 'allowed apps still open' }, ...coverageLines(launcher));
  });
}

function end(launcher: Launcher): void {
  if (runningOf(launcher, 'focus').length === 0) return print(launcher, 'no focus running');
  endFocus(launcher, (saved) => report(launcher, saved, 'focus ended'));
}

export const focusCommand: Command = {
  name: 'focus',
  summary: 'close all but allowed apps for a while',
  forms: [form([length], start, { paid: true }), form([word('off')], end)],
  examples: ['focus 25', 'focus off'],
};
