import * as z from 'zod/mini';
import { type AppKey, type EntryId, isAppKey, isEntryId } from '../../domain/apps/keys';

export const appKeySchema = z.custom<AppKey>(isAppKey);
export const entryIdSchema = z.custom<EntryId>(isEntryId);
export const dateKeySchema = z.iso.date();
export const countSchema = z.int().check(z.nonnegative());
export const minuteOfDaySchema = z.int().check(z.gte(0), z.lt(24 * 60));
