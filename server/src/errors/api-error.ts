import type { FieldErrorCode } from '@naqous/domain';

/** Every error code of the API with its HTTP status. */
export const ERROR_STATUSES = {
  validation_failed: 400,
  malformed_request: 400,
  invalid_code: 400,
  unauthenticated: 401,
  grouping_forbidden: 403,
  admin_required: 403,
  not_found: 404,
  version_conflict: 409,
  orphaned_exceptions: 409,
  exception_exists: 409,
  grouping_not_empty: 409,
  denomination_not_empty: 409,
  email_taken: 409,
  last_admin: 409,
  timetable_empty: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  routing_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
export type FieldErrors = Record<string, FieldErrorCode>;

interface ErrorDetails {
  fields?: FieldErrors;
  orphanedDates?: string[];
  retryAfterS?: number;
}

/** A refusal that the API reports to its client; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function createValidationError(fields: FieldErrors): ApiError {
  const fieldList = Object.entries(fields)
    .map(([path, code]) => `${path} (${code})`)
    .join(', ');
  return new ApiError('validation_failed', `Invalid fields: ${fieldList}`, {
    fields,
  });
}
