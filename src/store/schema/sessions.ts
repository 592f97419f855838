import * as z from 'zod/mini';
import { defineTable } from '../definitions';
import { appKeySchema, entryIdSchema } from './ids';

const sessionSchema = z.object({
  entry: entryIdSchema,
  /** For the reminder, which may be due before the apps are listed. Null for a private app. */
  publicTitle: z.nullable(z.string()),
  /** Extensions included. */
  durationMs: z.number().check(z.positive()),
  endsAtSteadyMs: z.number(),
  /** An ended session waits for its answer. A closed or cancelled one is deleted. */
  state: z.enum(['running', 'extended', 'ended']),
});
export type Session = z.infer<typeof sessionSchema>;

export const sessionTables = {
  sessions: defineTable({ id: appKeySchema, row: sessionSchema }),
};
