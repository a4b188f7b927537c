import {
  isSupportedDate,
  isValidDurationMin,
  isValidEmail,
  isValidMonthDay,
  isValidTime,
  isValidWebsite,
  LEBANON_BOUNDS,
  MAX_LENGTHS,
  normalizeWebsite,
  toWesternDigits,
} from '@naqous/domain';
import { z } from 'zod';
import { normalizePhone } from './phone.js';

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_PATTERN = /[\0\p{Surrogate}]/u;
const MAX_INT4 = 2 ** 31 - 1;

export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !UNSTORABLE_PATTERN.test(text), 'invalid');
}

/** Reads an omitted, `null` or blank value as `null`. */
export function createOptionalTextSchema(
  maxLength: number,
): z.ZodType<string | null, string | null | undefined> {
  return createTextSchema(maxLength)
    .nullish()
    .transform(text => text || null);
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export type IdParams = z.infer<typeof idParamsSchema>;

export const versionSchema = z.int().min(1).max(MAX_INT4);
export const versionQuerySchema = z.object({
  version: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_INT4)
    .optional()
    .describe('When given, a record with another version is kept (409).'),
});
export type VersionQuery = z.infer<typeof versionQuerySchema>;

export const latSchema = z
  .number()
  .min(LEBANON_BOUNDS.minLat, 'outside_lebanon')
  .max(LEBANON_BOUNDS.maxLat, 'outside_lebanon');
export const lonSchema = z
  .number()
  .min(LEBANON_BOUNDS.minLon, 'outside_lebanon')
  .max(LEBANON_BOUNDS.maxLon, 'outside_lebanon');

export const dateSchema = z
  .string()
  .overwrite(toWesternDigits)
  .refine(isSupportedDate, 'invalid_date')
  .meta({ format: 'date' });
export const timeSchema = z
  .string()
  .overwrite(toWesternDigits)
  .refine(isValidTime, 'invalid_time')
  .describe('Beirut wall clock, HH:mm.');
export const durationMinSchema = z
  .number()
  .refine(isValidDurationMin, 'invalid_duration')
  .describe('Whole minutes, 5 to 300.');

export const emailSchema = createTextSchema(MAX_LENGTHS.email)
  .toLowerCase()
  .refine(isValidEmail, 'invalid_email');

export const optionalEmailSchema = createOptionalTextSchema(
  MAX_LENGTHS.email,
).refine(text => text === null || isValidEmail(text), 'invalid_email');

export const optionalWebsiteSchema = createOptionalTextSchema(
  MAX_LENGTHS.website,
)
  .transform(text => text && normalizeWebsite(text))
  .refine(text => text === null || isValidWebsite(text), 'invalid_website')
  .refine(text => (text ?? '').length <= MAX_LENGTHS.website, 'too_long');

export const optionalPhoneSchema = createOptionalTextSchema(
  MAX_LENGTHS.phone,
).transform((text, context) => {
  const phone = text && normalizePhone(text);
  if (text !== null && phone === null) {
    context.addIssue({ code: 'custom', message: 'invalid_phone' });
  }
  return phone;
});

export const monthDaySchema = z
  .object({ month: z.int().min(1).max(12), day: z.int().min(1).max(31) })
  .refine(({ month, day }) => isValidMonthDay(month, day), 'invalid_date');
