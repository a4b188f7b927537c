import { FIELD_ERROR_CODES } from '@naqous/domain';
import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from './api-error.js';

const errorCodeSchema = z
  .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
  .meta({ id: 'ErrorCode' });
const fieldErrorCodeSchema = z
  .enum(FIELD_ERROR_CODES)
  .meta({ id: 'FieldErrorCode' });

export const apiErrorSchema = z
  .object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z
      .record(z.string(), fieldErrorCodeSchema)
      .optional()
      .describe(
        'With validation_failed: the reason for each dotted field path.',
      ),
    orphanedDates: z
      .array(z.string())
      .optional()
      .describe('With orphaned_exceptions: the dates of those exceptions.'),
    retryAfterS: z
      .int()
      .optional()
      .describe('With rate_limited: seconds until the limit lifts.'),
  })
  .meta({ id: 'ApiError' });
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
