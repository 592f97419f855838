import { formatTime } from '../../domain/time/format';
import type { Launcher } from '../../runtime/core/context';
import { heldItems } from '../../runtime/digest/items';
import { missingGrants } from '../../runtime/digest/status';
import {
  digestTimes,
  isDigestOn,
  removeDigestTime,
  setDigestTimes,
} from '../../runtime/digest/times';
import { type Line, print, report } from '../../runtime/prompt/output';
import { showScreen } from '../../runtime/screen/requests';
import { type Command, form } from '../command';
import { type Param, startingWith, word } from '../params/param';
import { timeOfDay } from '../params/time';
import { allowCommands } from './allow';
import { passingWordForms } from './passingWords';

const digestTime: Param<number> = {
  ...timeOfDay,
  complete: (launcher, text) =>
    startingWith(
      text,
      digestTimes(launcher).map((time) => shown(launcher, time.minuteOfDay).toLowerCase()),
    ),
};

function shown({ ports }: Launcher, minuteOfDay: number): string {
  return formatTime(minuteOfDay, ports.clock.formats());
}

function timesLine(launcher: Launcher): string {
  const enabled = digestTimes(launcher).filter((time) => time.enabled);
  if (enabled.length === 0) return 'digest off';
  return `digest at ${enabled.map((time) => shown(launcher, time.minuteOfDay)).join(', ')}`;
}

/** What was held can be read even after a permission has gone. */
function show(launcher: Launcher): void {
  const missing = missingGrants(launcher);
  if (missing.length > 0 && heldItems(launcher).length === 0) print(launcher, ...missing);
  else showScreen(launcher, 'Digest');
}

function addTime(launcher: Launcher, minuteOfDay: number): void {
  const sounds: Line = {
    text: 'held apps can still make a sound',
    hint: 'silence them',
    onTap: () => showScreen(launcher, 'DigestSettings'),
  };
  const notes = isDigestOn(launcher) ? [] : [sounds];
  const saved = setDigestTimes(launcher, [minuteOfDay]);
  report(launcher, saved, timesLine(launcher), ...notes, ...missingGrants(launcher));
}

function removeTime(launcher: Launcher, minuteOfDay: number): void {
  if (!digestTimes(launcher).some((time) => time.minuteOfDay === minuteOfDay)) {
    return print(launcher, `no digest at ${shown(launcher, minuteOfDay)}`);
  }
  const saved = removeDigestTime(launcher, minuteOfDay);
  report(launcher, saved, timesLine(launcher));
}

export const digestCommands: readonly Command[] = [
  {
    name: 'digest',
    summary: 'see held notifications',
    forms: [
      form([], show),
      form([word('add'), timeOfDay], (launcher, _, minute) => addTime(launcher, minute)),
      form([word('remove'), digestTime], (launcher, _, minute) => removeTime(launcher, minute)),
      ...passingWordForms,
    ],
    examples: [
      'digest',
      'digest add 18:00',
      'digest remove 6pm',
      'digest pass school, Mia',
      'digest unpass school',
    ],
  },
  ...allowCommands,
];
