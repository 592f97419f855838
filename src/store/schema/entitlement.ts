import * as z from 'zod/mini';
import { type Entitlement, STANDINGS, UNANSWERED } from '../../domain/entitlement/entitlement';
import { defineValue } from '../definitions';

const entitlementSchema = z.object({
  standing: z.enum(STANDINGS),
  owesAcknowledgement: z.boolean(),
  paidCheckedAtSteadyMs: z.number(),
});

export const entitlementValues = {
  entitlement: defineValue<Entitlement>(entitlementSchema, UNANSWERED),
};
