import { partition } from 'es-toolkit/array/partition';
import type { AppKey } from '../../domain/apps/keys';
import { entryOfApp, mayShow, titleOf, titlesOf } from '../../runtime/apps/catalog';
import type { Launcher } from '../../runtime/core/context';
import { setAllowed, whyNeverHeld } from '../../runtime/digest/allowed';
import { openNotificationSettings } from '../../runtime/digest/sounds';
import { missingGrants } from '../../runtime/digest/status';
import { isDigestOn } from '../../runtime/digest/times';
import { type Line, report } from '../../runtime/prompt/output';
import { fillPrompt } from '../../runtime/screen/requests';
import { type Command, form } from '../command';
import { appsOf, namesOf, type Target, targets } from '../params/targets';

function allow(launcher: Launcher, chosen: readonly Target[]): void {
  report(launcher, setAllowed(launcher, appsOf(chosen), true), `allowed ${namesOf(chosen)}`);
}

function hold(launcher: Launcher, chosen: readonly Target[]): void {
  // Saved for every app, because the same choice decides what a focus spares.
  const saved = setAllowed(launcher, appsOf(chosen), false);
  const visible = appsOf(chosen).filter((app) => mayShow(launcher, app));
  const [held, passing] = partition(visible, (app) => whyNeverHeld(launcher, app) === null);
  const refusals = passing.map(
    (app) => `cannot hold ${titleOf(launcher, app)}: ${whyNeverHeld(launcher, app)}`,
  );
  report(launcher, saved, ...refusals, ...(held.length > 0 ? holdingLines(launcher, held) : []));
}

function holdingLines(launcher: Launcher, apps: readonly AppKey[]): Line[] {
  const noTime: Line = {
    text: 'no digest time yet',
    hint: 'add one to start',
    onTap: () => fillPrompt(launcher, 'digest add '),
  };
  const sounds: Line = {
    text: 'a sound can still come first',
    items: apps
      .flatMap((app) => entryOfApp(launcher, app) ?? [])
      .map((entry) => ({
        text: `silence ${entry.title}`,
        onTap: () => report(launcher, openNotificationSettings(launcher, entry)),
      })),
  };
  return [
    { text: `holding ${titlesOf(launcher, apps)}` },
    isDigestOn(launcher) ? sounds : noTime,
    ...missingGrants(launcher),
  ];
}

export const allowCommands: readonly Command[] = [
  {
    name: 'allow',
    summary: 'let an app notify at once',
    forms: [form([targets()], allow)],
    examples: ['allow whatsapp, telegram'],
  },
  {
    name: 'hold',
    summary: "hold an app's notifications",
    forms: [form([targets()], hold)],
    examples: ['hold telegram'],
  },
];
