import type { AppKey } from '../../domain/apps/keys';
import { isPauseLength, MAX_PAUSE_SECONDS, MIN_PAUSE_SECONDS } from '../../domain/sessions/lengths';
import { parseDuration } from '../../domain/time/parseDuration';
import { SECOND_MS } from '../../domain/time/units';
import { titlesOf } from '../../runtime/apps/catalog';
import { changeChoices } from '../../runtime/apps/choices';
import type { Launcher } from '../../runtime/core/context';
import { print, report } from '../../runtime/prompt/output';
import { appsInSession, stopSessions } from '../../runtime/sessions/sessions';
import { type Command, form } from '../command';
import { MISMATCH, type Param, refused, startingWith, value, word } from '../params/param';
import { appsOf, namesOf, type Target, targets } from '../params/targets';

const pauseSeconds: Param<number> = {
  usage: '<seconds>',
  maxWords: 2,
  read(_, text) {
    const durationMs = parseDuration(text, SECOND_MS);
    if (durationMs === null) return MISMATCH;
    const seconds = durationMs / SECOND_MS;
    if (seconds === 0) return value(0, 'off');
    return isPauseLength(seconds)
      ? value(seconds, `${seconds}s`)
      : refused(`a pause is ${MIN_PAUSE_SECONDS} to ${MAX_PAUSE_SECONDS} seconds`);
  },
  complete: (_, text) => startingWith(text, ['5', '10', '30']),
};

function setPause(launcher: Launcher, chosen: readonly Target[], seconds: number): void {
  const saved = changeChoices(launcher, appsOf(chosen), { pauseSeconds: seconds });
  report(launcher, saved, `${seconds > 0 ? `${seconds}s` : 'no'} pause before ${namesOf(chosen)}`);
}

function stop(launcher: Launcher, wanted?: readonly AppKey[]): void {
  const apps = appsInSession(launcher).filter((app) => wanted?.includes(app) ?? true);
  if (apps.length === 0) return print(launcher, 'no session running');
  report(launcher, stopSessions(launcher, apps), `stopped ${titlesOf(launcher, apps)}`);
}

export const sessionCommands: readonly Command[] = [
  {
    name: 'pause',
    summary: 'wait a few seconds before an app opens',
    forms: [
      form([targets(), pauseSeconds], setPause),
      form([targets(), word('off')], (launcher, chosen) => setPause(launcher, chosen, 0)),
    ],
    examples: ['pause instagram 5', 'pause instagram off'],
  },
  {
    name: 'stop',
    summary: 'cancel a timed session',
    forms: [
      form([], (launcher) => stop(launcher)),
      form([targets(appsInSession)], (launcher, chosen) => stop(launcher, appsOf(chosen))),
    ],
    examples: ['instagram 10m', 'stop instagram'],
  },
];
