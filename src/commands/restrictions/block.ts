import { difference } from 'es-toolkit/array/difference';
import { groupBy } from 'es-toolkit/array/groupBy';
import { intersection } from 'es-toolkit/array/intersection';
import { type AppKey, refOf } from '../../domain/apps/keys';
import { decide, type Verdict } from '../../domain/restrictions/decision';
import { MAX_BLOCK_MS } from '../../domain/restrictions/rules';
import { WAYS_OUT } from '../../domain/restrictions/wording';
import { mayShow, titlesOf } from '../../runtime/apps/catalog';
import type { Launcher } from '../../runtime/core/context';
import { type Line, print, report } from '../../runtime/prompt/output';
import { startBlock, unblock, unblockableApps } from '../../runtime/restrictions/blocks';
import { whenOf } from '../../runtime/restrictions/gate';
import { inForceOf, runningOf } from '../../runtime/restrictions/inForce';
import { coverageLines } from '../../runtime/restrictions/status';
import { type Command, form } from '../command';
import { appsOf, type Target, targets } from '../params/targets';
import { duration } from '../params/time';

const length = duration({ maxMs: MAX_BLOCK_MS, usual: ['30m', '2h', '1d'] });

function block(launcher: Launcher, chosen: readonly Target[], durationMs: number): void {
  const apps = appsOf(chosen);
  const started = startBlock(launcher, apps, durationMs);
  report(launcher, started, ...standing(launcher, apps, 'not blocked'), ...coverageLines(launcher));
}

function end(launcher: Launcher, chosen: readonly Target[]): void {
  const apps = appsOf(chosen);
  const inDetox = runningOf(launcher, 'detox').flatMap((detox) => detox.apps);
  const freed = difference(intersection(apps, unblockableApps(launcher)), inDetox);
  if (!freed.some((app) => mayShow(launcher, app))) {
    return print(launcher, ...standing(launcher, apps, 'not blocked'));
  }
  unblock(launcher, freed, (saved) =>
    report(launcher, saved, ...standing(launcher, apps, 'unblocked')),
  );
}

/** How things really stand for these apps, which another rule may keep closed for longer. */
function standing(launcher: Launcher, apps: readonly AppKey[], whenOpen: string): Line[] {
  const stateOf = (verdict: Verdict | null): Line => {
    if (!verdict) return { text: whenOpen };
    const { reason, opensAtSteadyMs: opensAt } = verdict;
    const until = opensAt === null ? 'at all hours' : `until ${whenOf(launcher, opensAt)}`;
    const isUnblockable = reason === 'block' || reason === 'schedule';
    return { text: `blocked ${until}`, hint: isUnblockable ? undefined : WAYS_OUT[reason] };
  };
  const states = apps
    .filter((app) => mayShow(launcher, app))
    .map((app) => ({ app, ...stateOf(decide(inForceOf(launcher), refOf(app))) }));
  return Object.entries(groupBy(states, ({ text }) => text)).map(([state, alike]) => {
    const titles = titlesOf(
      launcher,
      alike.map(({ app }) => app),
    );
    return { text: `${titles} ${state}`, hint: alike[0]?.hint };
  });
}

export const blockCommands: readonly Command[] = [
  {
    name: 'block',
    summary: 'close apps for up to 7 days',
    forms: [form([targets(), length], block, { paid: true })],
    examples: ['block reddit 2h', 'block netflix, pinterest 1d'],
  },
  {
    name: 'unblock',
    summary: "end a block or a schedule's window early",
    forms: [form([targets(unblockableApps)], end)],
    examples: ['unblock reddit'],
  },
];
