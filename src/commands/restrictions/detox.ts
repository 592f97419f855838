import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import type { AppKey } from '../../domain/apps/keys';
import { MAX_DETOX_MS } from '../../domain/restrictions/rules';
import { DAY_MS } from '../../domain/time/units';
import { titlesOf } from '../../runtime/apps/catalog';
import type { Launcher } from '../../runtime/core/context';
import { isPro, proLine } from '../../runtime/entitlement/pro';
import { print, report } from '../../runtime/prompt/output';
import { askYes } from '../../runtime/prompt/questions';
import { detoxApps, setDetoxApps, startDetox } from '../../runtime/restrictions/detox';
import { whenOf } from '../../runtime/restrictions/gate';
import { coverageLines, runningLines } from '../../runtime/restrictions/status';
import { showScreen } from '../../runtime/screen/requests';
import { type Command, form } from '../command';
import { type Param, refused, word } from '../params/param';
import { appsOf, targets } from '../params/targets';
import { duration } from '../params/time';

const NO_WAY_OUT = 'a detox cannot be ended early';
const ENDING_WORDS = word('off', 'stop', 'cancel', 'end');

const days = duration({
  usage: '<n>d',
  minMs: DAY_MS,
  maxMs: MAX_DETOX_MS,
  bareUnitMs: DAY_MS,
  usual: ['1d', '7d', '30d'],
});

/** Answers "detox off" plainly, without the usage or the completions ever offering it. */
const length: Param<number> = {
  ...days,
  read: (launcher, text) =>
    ENDING_WORDS.read(launcher, text).kind === 'value'
      ? refused(NO_WAY_OUT)
      : days.read(launcher, text),
};

function propose(launcher: Launcher, durationMs: number): void {
  const apps = detoxApps(launcher);
  if (apps.length === 0) {
    const onTap = (): void => showScreen(launcher, 'DetoxApps');
    return print(launcher, { text: 'no detox apps chosen', hint: 'choose apps', onTap });
  }
  const end = whenOf(launcher, launcher.now().steadyMs + durationMs);
  print(launcher, `close ${titlesOf(launcher, apps)} until ${end}?`, NO_WAY_OUT);
  askYes(launcher, { text: 'start the detox', run: () => start(launcher, apps, durationMs) });
}

function start(launcher: Launcher, apps: readonly AppKey[], durationMs: number): void {
  // The question may have stood for a long time.
  if (!isPro(launcher)) return print(launcher, proLine(launcher));
  const started = startDetox(launcher, apps, durationMs);
  report(launcher, started, ...runningLines(launcher, 'detox'), ...coverageLines(launcher));
}

function setList(launcher: Launcher, apps: readonly AppKey[]): void {
  const saved = setDetoxApps(launcher, apps);
  const isRunning = runningLines(launcher, 'detox').length > 0;
  report(launcher, saved, {
    text: `detox apps: ${titlesOf(launcher, detoxApps(launcher)) || 'none'}`,
    hint: isRunning ? 'the running detox is unchanged' : undefined,
  });
}

export const detoxCommand: Command = {
  name: 'detox',
  summary: 'close apps for days, with no way back',
  forms: [
    form([length], propose, { paid: true }),
    form([word('add'), targets()], (launcher, _, chosen) =>
      setList(launcher, union(detoxApps(launcher), appsOf(chosen))),
    ),
    form([word('remove'), targets(detoxApps)], (launcher, _, chosen) =>
      setList(launcher, difference(detoxApps(launcher), appsOf(chosen))),
    ),
  ],
  examples: ['detox add tiktok, reddit', 'detox remove reddit', 'detox 30d'],
};
