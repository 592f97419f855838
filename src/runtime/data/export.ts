import { mapValues } from 'es-toolkit/object/mapValues';
import { ok, type Result, refuse } from '../../domain/result';
import { dateKeyOf, localTime } from '../../domain/time/local';
import { mergeRecords, renameProfiles } from '../../domain/transfer/appRecords';
import { EXPORTED_SETTINGS, type ExportedSettings, writeExport } from '../../store/exportFile';
import type { PortableRecords } from '../../store/schema/transfer';
import type { Launcher } from '../core/context';
import { latestUsage, savedLedger } from '../usage/ledger';
import { readUsage } from '../usage/read';
import { readAppRecords } from './appRecords';
import { profileNames } from './profileNames';

/** Asks where to save. The value is the file's name. */
export async function exportData(launcher: Launcher): Promise<Result<string>> {
  const { store, ports } = launcher;
  // The defaults that stand in for unreadable data would pass for a backup.
  if (store.problem) return refuse(`not exported: ${store.problem}`);
  await readUsage(launcher);
  const text = writeExport({
    settings: mapValues(EXPORTED_SETTINGS, (_, name) =>
      store.values[name].get(),
    ) as ExportedSettings,
    ...portableRecords(launcher),
    screenTime: (latestUsage(launcher) ?? savedLedger(launcher)).days,
  });
  const { wallMs, zone } = launcher.now();
  const fileName = `text-launcher-${dateKeyOf(localTime(wallMs, zone))}.json`;
  try {
    return (await ports.files.save(fileName, text)) ? ok(fileName) : refuse('not exported');
  } catch {
    return refuse('not exported: the file could not be written');
  }
}

function portableRecords(launcher: Launcher): PortableRecords {
  const names = new Map(profileNames(launcher).map(([name, id]) => [id, name]));
  const records = renameProfiles(readAppRecords(launcher), (id) => names.get(id));
  const waiting = launcher.store.values.waitingRecords.get();
  if (!waiting) return { profiles: [...names.values()], ...records };

  const passedOn = waiting.profiles.filter((name) => !name.startsWith('private'));
  const stillWaiting = renameProfiles(waiting, (name) => passedOn.find((other) => other === name));
  return { profiles: [...names.values(), ...passedOn], ...mergeRecords(records, stillWaiting) };
}
