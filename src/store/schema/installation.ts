import * as z from 'zod/mini';
import { defineValue } from '../definitions';

const anchorSchema = z.object({
  steadyMs: z.number(),
  wallMs: z.number(),
  elapsedMs: z.number(),
  bootCount: z.int(),
});

export const installationValues = {
  onboarded: defineValue(z.boolean(), false),
  clockAnchor: defineValue(z.nullable(anchorSchema), null),
};
