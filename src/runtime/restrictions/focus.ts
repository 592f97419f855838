import { uniq } from 'es-toolkit/array/uniq';
import type { Result } from '../../domain/result';
import { allEntries } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { isAllowed } from '../digest/allowed';
import { loosen, type OnSaved } from './loosen';
import { addRestriction, deleteRestrictions } from './records';

/** Fixes what is spared, so that neither allowing an app nor installing one gets round it. */
export function startFocus(launcher: Launcher, durationMs: number): Result {
  // An allowed app may be absent just now, or locked away in private space.
  const known = [
    ...allEntries(launcher).map(({ app }) => app),
    ...launcher.store.tables.choices.ids(),
  ];
  const apps = uniq(known).filter((app) => isAllowed(launcher, app));
  const endsAtSteadyMs = launcher.now().steadyMs + durationMs;
  return save(launcher, () =>
    addRestriction(launcher, { kind: 'focus', apps, endsAtSteadyMs, ruleId: null }),
  );
}

export function endFocus(launcher: Launcher, onSaved: OnSaved): void {
  const change = (): void => deleteRestrictions(launcher, ({ kind }) => kind === 'focus');
  const words = { title: 'end this focus early', confirmLabel: 'End focus' };
  loosen(launcher, { ...words, freesAnApp: true, change }, onSaved);
}
