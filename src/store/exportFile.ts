import { mapValues } from 'es-toolkit/object/mapValues';
import * as z from 'zod/mini';
import { ok, type Result, refuse } from '../domain/result';
import { namedIn, profileOf } from '../domain/transfer/appRecords';
import type { UsageDays } from '../domain/usage/days';
import { digestSettingValues } from './schema/digest';
import type { ValueTypes } from './schema/schema';
import { settingValues } from './schema/settings';
import { type PortableRecords, portableRecordsShape } from './schema/transfer';
import { usageTables } from './schema/usage';

const FORMAT = 'text-launcher';
const VERSION = 1;

export const EXPORTED_SETTINGS = { ...settingValues, ...digestSettingValues };
export type ExportedSettings = Pick<ValueTypes, keyof typeof EXPORTED_SETTINGS>;

/** Never the paid state, held messages or anything that is running. */
export interface Export extends PortableRecords {
  readonly settings: ExportedSettings;
  readonly screenTime: UsageDays;
}

const headerSchema = z.object({ format: z.literal(FORMAT), version: z.optional(z.unknown()) });

const exportSchema: z.ZodMiniType<Export> = z.object({
  settings: z.object(
    mapValues(EXPORTED_SETTINGS, ({ schema }) => schema),
  ) as z.ZodMiniType<ExportedSettings>,
  ...portableRecordsShape,
  screenTime: z.record(usageTables.usageDays.id, usageTables.usageDays.row),
});

export function writeExport(contents: Export): string {
  return `${JSON.stringify({ format: FORMAT, version: VERSION, ...contents }, null, 2)}\n`;
}

export function readExport(text: string): Result<Export> {
  const json = parseJson(text);
  if (!json.ok) return json;
  const header = headerSchema.safeParse(json.value);
  if (!header.success) return refuse('that file is not a Text Launcher export');
  if (Number(header.data.version) > VERSION)
    return refuse('that file is from a newer version: update this app');
  if (header.data.version !== VERSION) return refuse(`bad file: version must be ${VERSION}`);

  const contents = exportSchema.safeParse(json.value, { reportInput: true });
  if (!contents.success) return refuse(`bad file: ${describe(contents.error.issues)}`);
  const stray = namedIn(contents.data).find(
    (key) => !contents.data.profiles.includes(profileOf(key)),
  );
  return stray ? refuse(`bad file: profiles lacks ${profileOf(stray)}`) : ok(contents.data);
}

function parseJson(text: string): Result<unknown> {
  // Trimming also takes the byte-order mark that some editors add.
  const trimmed = text.trim();
  if (!trimmed) return refuse('that file is empty');
  try {
    return ok(JSON.parse(trimmed));
  } catch (error) {
    return refuse(`that file is not JSON in UTF-8: ${(error as SyntaxError).message}`);
  }
}

function describe([issue]: readonly z.core.$ZodIssue[]): string {
  const place = issue?.path.join('.');
  if (issue?.input === undefined) return `${place} is missing`;
  if (issue.code === 'too_big' && issue.origin === 'array')
    return `${place} has over ${issue.maximum} items`;
  return `${place} cannot be ${JSON.stringify(issue.input).slice(0, 60)}`;
}
