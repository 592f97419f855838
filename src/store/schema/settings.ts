import * as z from 'zod/mini';
import { checkTemplate, SEARCH_ENGINES } from '../../domain/addresses/searchEngines';
import { defineValue } from '../definitions';

export const settingValues = {
  theme: defineValue(z.enum(['dark', 'light', 'system']), 'dark'),
  scheme: defineValue(z.enum(['green', 'mono', 'amber']), 'green'),
  textSize: defineValue(z.enum(['small', 'medium', 'large', 'largest']), 'medium'),
  keyboardOnArrival: defineValue(z.boolean(), true),
  searchTemplate: defineValue(
    z.string().check(z.refine((template) => checkTemplate(template).ok)),
    SEARCH_ENGINES[0].template,
  ),
  weeklySummaryEnabled: defineValue(z.boolean(), true),
};
