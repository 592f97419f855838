import { union } from 'es-toolkit/array/union';
import { type AppKey, appOfEntry, isEntryId } from '../../domain/apps/keys';
import { type Result, refuse } from '../../domain/result';
import { mergeRecords, namedIn, renameProfiles } from '../../domain/transfer/appRecords';
import { type Export, type ExportedSettings, readExport } from '../../store/exportFile';
import type { ValueTypes } from '../../store/schema/schema';
import type { PortableRecords } from '../../store/schema/transfer';
import { entryOfApp } from '../apps/catalog';
import type { Launcher } from '../core/context';
import { save } from '../core/save';
import { importUsage } from '../usage/ledger';
import { type LocalRecords, readAppRecords, writeAppRecords } from './appRecords';
import { profileNames } from './profileNames';

const MAX_FILE_MB = 20;

/** Asks for a file and checks all of it. Changes nothing. */
export async function pickExport({ ports }: Launcher): Promise<Result<Export>> {
  try {
    const file = await ports.files.pick();
    if (!file) return refuse('no file chosen');
    if (file.sizeBytes > MAX_FILE_MB * 1e6) return refuse(`that file is over ${MAX_FILE_MB} MB`);
    return readExport(await file.text());
  } catch {
    return refuse('that file could not be read');
  }
}

/** All or nothing. */
export function importData(
  launcher: Launcher,
  { settings, screenTime, ...records }: Export,
): Result {
  const setOne = <Name extends keyof ExportedSettings>(name: Name, value: ValueTypes[Name]): void =>
    launcher.store.values[name].set(value);
  return save(launcher, () => {
    for (const name of Object.keys(settings) as (keyof ExportedSettings)[])
      setOne(name, settings[name]);
    importUsage(launcher, screenTime);
    applyRecords(launcher, records);
  });
}

/** Gives a profile that has appeared, or been unlocked, what an import held for it. */
export function reconcileImport(launcher: Launcher): void {
  const waiting = launcher.store.values.waitingRecords.get();
  if (waiting && profileNames(launcher).some(([name]) => waiting.profiles.includes(name))) {
    const saved = launcher.store.commit(() => applyRecords(launcher, waiting));
    if (saved.ok) launcher.reconcile();
  }
}

function applyRecords(launcher: Launcher, records: PortableRecords): void {
  const { awaitedApps, waitingRecords } = launcher.store.values;
  const ids = new Map(profileNames(launcher).filter(([name]) => records.profiles.includes(name)));
  const replaced = [...ids.values()];
  const added = renameProfiles(records, (name) => ids.get(name));
  const kept = renameProfiles(readAppRecords(launcher), (id) =>
    replaced.includes(id) ? undefined : id,
  );
  writeAppRecords(launcher, mergeRecords(added, kept) as LocalRecords);

  const apps = namedIn(added).map((key) => (isEntryId(key) ? appOfEntry(key) : (key as AppKey)));
  awaitedApps.set(union(awaitedApps.get(), apps).filter((app) => !entryOfApp(launcher, app)));
  const profiles = records.profiles.filter((name) => !ids.has(name));
  const rest = renameProfiles(records, (name) => (ids.has(name) ? undefined : name));
  waitingRecords.set(namedIn(rest).length > 0 ? { profiles, ...rest } : null);
}
