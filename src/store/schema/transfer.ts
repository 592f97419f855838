import * as z from 'zod/mini';
import { PROFILE_KINDS } from '../../domain/apps/facts';
import { isAppKey, isEntryId } from '../../domain/apps/keys';
import { checkRange } from '../../domain/restrictions/rules';
import { type AppRecords, profileOf } from '../../domain/transfer/appRecords';
import { defineValue } from '../definitions';
import { choicesSchema, nameSchema } from './apps';
import { budgetShape, hasBudget, weeklyHoursShape } from './restrictions';

const MAX_LIST_LENGTH = 10_000;

/** A second profile of one kind is "clone2". */
const PROFILE_NAME = new RegExp(`^(${PROFILE_KINDS.join('|')})\\d*$`);

function listOf<T>(item: z.ZodMiniType<T>): z.ZodMiniType<T[]> {
  return z.array(item).check(z.maxLength(MAX_LIST_LENGTH));
}

function portable(isLocal: (key: string) => boolean): z.ZodMiniType<string> {
  const isPortable = (key: string): boolean =>
    PROFILE_NAME.test(profileOf(key)) && isLocal(key.replace(profileOf(key), '0'));
  return z.string().check(z.refine(isPortable));
}

const app = portable(isAppKey);
const entry = portable(isEntryId);
const subjectShape = { apps: listOf(app), groups: listOf(nameSchema) };

/** Records that name profiles by kind, so that they mean the same on any phone. */
export interface PortableRecords extends AppRecords {
  /** The profiles that the records speak for, even one of which they say nothing. */
  readonly profiles: readonly string[];
}

export const portableRecordsShape = {
  profiles: listOf(z.string().check(z.regex(PROFILE_NAME))),
  choices: listOf(z.object({ app, ...choicesSchema.shape })),
  pins: listOf(entry),
  aliases: listOf(z.object({ name: nameSchema, entry })),
  swipeUp: z.nullable(entry),
  groups: listOf(z.object({ name: nameSchema, apps: listOf(app) })),
  schedules: listOf(
    z
      .object({ ...subjectShape, ...weeklyHoursShape })
      .check(z.refine((hours) => checkRange(hours).ok)),
  ),
  limits: listOf(z.object({ ...subjectShape, ...budgetShape }).check(z.refine(hasBudget))),
  detoxApps: listOf(app),
};

export const transferValues = {
  /** The part of an import that is about profiles which are absent or locked. */
  waitingRecords: defineValue<PortableRecords | null>(
    z.nullable(z.object(portableRecordsShape)),
    null,
  ),
};
