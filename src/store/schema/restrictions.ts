import * as z from 'zod/mini';
import type { Budget } from '../../domain/restrictions/limits';
import { checkRange, RESTRICTION_KINDS } from '../../domain/restrictions/rules';
import { defineTable, defineValue } from '../definitions';
import { appKeySchema, dateKeySchema, minuteOfDaySchema } from './ids';

/** Counts up, so that it also gives the order in which rules were made. */
const serialSchema = z.string().check(z.regex(/^\d{1,9}$/));
const appsSchema = z.readonly(z.array(appKeySchema));

/** What a schedule or a limit is about. A group stands for whichever apps it holds at the time. */
const subjectSchema = z.object({ apps: appsSchema, groups: z.readonly(z.array(z.string())) });
export type Subject = z.infer<typeof subjectSchema>;

export const weeklyHoursShape = {
  days: z.readonly(z.array(z.int().check(z.gte(0), z.lte(6))).check(z.minLength(1))),
  startMinute: minuteOfDaySchema,
  endMinute: minuteOfDaySchema,
};

const scheduleSchema = z
  .object({
    subject: subjectSchema,
    ...weeklyHoursShape,
    detachedStartWallMs: z.nullable(z.number()),
  })
  .check(z.refine((range) => checkRange(range).ok));

export const budgetShape = {
  timeMs: z.nullable(z.int().check(z.positive())),
  opens: z.nullable(z.int().check(z.positive())),
};

export function hasBudget({ timeMs, opens }: Budget): boolean {
  return timeMs !== null || opens !== null;
}

const limitSchema = z.object({ subject: subjectSchema, ...budgetShape }).check(z.refine(hasBudget));

const restrictionSchema = z.object({
  kind: z.enum(RESTRICTION_KINDS),
  apps: appsSchema,
  endsAtSteadyMs: z.number(),
  ruleId: z.nullable(serialSchema),
  sparedCopies: z.optional(appsSchema),
});

export const restrictionTables = {
  /** Only what is running: an expired or cancelled restriction is deleted. */
  restrictions: defineTable({ id: serialSchema, row: restrictionSchema }),
  schedules: defineTable({ id: serialSchema, row: scheduleSchema }),
  limits: defineTable({ id: serialSchema, row: limitSchema }),
};

export const restrictionValues = {
  /** For the next detox. A running one has its own list. */
  detoxApps: defineValue(appsSchema, []),
  /** Whether schedules and limits apply. It trails Pro, so that a pass can tell when Pro lapses. */
  rulesAwake: defineValue(z.boolean(), false),
  /** Dates that the clock was moved away from. Limits count them until that day really ends. */
  datesLeft: defineValue(z.object({ dates: z.array(dateKeySchema), endsAtSteadyMs: z.number() }), {
    dates: [],
    endsAtSteadyMs: 0,
  }),
};
