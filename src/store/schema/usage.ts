import * as z from 'zod/mini';
import type { UsageDay } from '../../domain/usage/days';
import type { Cursor } from '../../domain/usage/fold';
import { defineTable, defineValue } from '../definitions';
import { countSchema, dateKeySchema } from './ids';

const lengthSchema = z.number().check(z.nonnegative());

const daySchema: z.ZodMiniType<UsageDay> = z.object({
  elapsedMs: lengthSchema,
  totalMs: lengthSchema,
  beforeSummaryMs: lengthSchema,
  packages: z.record(z.string(), z.object({ foregroundMs: lengthSchema, opens: countSchema })),
});

const screensSchema = z.array(
  z.object({ packageName: z.string(), className: z.nullable(z.string()) }),
);

const cursorSchema: z.ZodMiniType<Cursor> = z.object({
  wallMs: z.number(),
  steadyMs: z.number(),
  foreground: z.object({
    open: screensSchema,
    awaitingStop: screensSchema,
    lastPackage: z.nullable(z.string()),
    resumedTwice: z.boolean(),
  }),
});

export const usageTables = {
  usageDays: defineTable({ id: dateKeySchema, row: daySchema, onDisk: true }),
};

export const usageValues = {
  /** Always written in the same commit as the days that it accounts for. */
  usageCursor: defineValue(z.nullable(cursorSchema), null),
  /** The latest Sundays whose summary was posted or passed over. */
  summarisedSundays: defineValue(z.array(dateKeySchema), []),
};
