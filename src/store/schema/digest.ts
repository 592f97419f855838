import * as z from 'zod/mini';
import { MAX_DIGEST_TIMES } from '../../domain/digest/slots';
import { isPassingWord, MAX_PASSING_WORDS } from '../../domain/digest/words';
import { defineValue } from '../definitions';
import { countSchema, dateKeySchema, minuteOfDaySchema } from './ids';

const digestTimeSchema = z.object({
  minuteOfDay: minuteOfDaySchema,
  enabled: z.boolean(),
});
export type DigestTime = z.infer<typeof digestTimeSchema>;

/** The user's choices. The other values are bookkeeping, which belongs to this phone. */
export const digestSettingValues = {
  digestTimes: defineValue(z.array(digestTimeSchema).check(z.maxLength(MAX_DIGEST_TIMES)), []),
  passingWords: defineValue(
    z.array(z.string().check(z.refine(isPassingWord))).check(z.maxLength(MAX_PASSING_WORDS)),
    [],
  ),
};

export const digestValues = {
  ...digestSettingValues,
  /** The post times, by key, of what was in the shade when holding began. Null while it is off. */
  shadeBeforeHolding: defineValue(z.nullable(z.record(z.string(), z.number())), null),
  /** For each enabled minute of the day, the dates on which it has come round. */
  digestPassedDates: defineValue(z.record(z.string(), z.array(dateKeySchema)), {}),
  isDigestOwed: defineValue(z.boolean(), false),
  /** Numbers the summaries, so that each alerts once. */
  summaryCount: defineValue(countSchema, 0),
  /** The newest held item that a digest has announced. Ids only grow, so it marks them all. */
  lastAnnouncedId: defineValue(countSchema, 0),
  /** Items dropped past the limit since the last summary. */
  droppedCount: defineValue(countSchema, 0),
};
