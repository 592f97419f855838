import * as z from 'zod/mini';
import { isName } from '../../domain/apps/names';
import { isPauseLength } from '../../domain/sessions/lengths';
import { defineTable, defineValue } from '../definitions';
import { appKeySchema, countSchema, dateKeySchema, entryIdSchema } from './ids';

export const nameSchema = z.string().check(z.refine(isName));

export const choicesSchema = z.object({
  hidden: z.boolean(),
  pauseSeconds: z.int().check(z.refine((seconds) => seconds === 0 || isPauseLength(seconds))),
  /** Null until the user says: essentials are then allowed, and other apps are not. */
  notificationAllowed: z.nullable(z.boolean()),
});
export type AppChoices = z.infer<typeof choicesSchema>;
export const DEFAULT_CHOICES: AppChoices = {
  hidden: false,
  pauseSeconds: 0,
  notificationAllowed: null,
};

const countsByAppSchema = z.record(z.string(), countSchema);

export const appTables = {
  /** An app left at its defaults has no row. */
  choices: defineTable({ id: appKeySchema, row: choicesSchema }),
  pins: defineTable({ id: entryIdSchema, row: z.object({ order: countSchema }) }),
  aliases: defineTable({ id: entryIdSchema, row: z.object({ name: nameSchema }) }),
  groups: defineTable({ id: nameSchema, row: z.object({ apps: z.array(appKeySchema) }) }),
  /** What happened at the launcher itself, which needs no usage access and covers every profile. */
  launchDays: defineTable({
    id: dateKeySchema,
    row: z.object({ opened: countsByAppSchema, backedOut: countsByAppSchema }),
    onDisk: true,
  }),
};

export const appValues = {
  swipeUpEntry: defineValue(z.nullable(entryIdSchema), null),
  /** Taken to be in front when nothing says otherwise. */
  lastLaunchedApp: defineValue(z.nullable(appKeySchema), null),
  /** Named by an import and not yet seen on this phone, so their absence is no uninstall. */
  awaitedApps: defineValue(z.array(appKeySchema), []),
};
