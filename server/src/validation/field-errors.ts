import { FIELD_ERROR_CODES, type FieldErrorCode } from '@naqous/domain';
import type { z } from 'zod';
import type { FieldErrors } from '../errors/api-error.js';

const MAX_REPORTED_ISSUES = 50;

/** A schema chooses its own code by using it as the issue's message. */
function getFieldErrorCode(issue: z.core.$ZodIssue): FieldErrorCode {
  const declaredCode = FIELD_ERROR_CODES.find(code => code === issue.message);
  if (declaredCode) {
    return declaredCode;
  }
  switch (issue.code) {
    case 'invalid_type':
      return /received (undefined|null)$/.test(issue.message)
        ? 'required'
        : 'invalid';
    case 'too_big':
      return issue.origin === 'string' ? 'too_long' : 'out_of_range';
    case 'too_small':
      return issue.origin === 'string' ? 'required' : 'out_of_range';
    default:
      return 'invalid';
  }
}

/** Maps each dotted path to the code of its first issue; the root is `body`. */
export function toFieldErrors(
  issues: readonly z.core.$ZodIssue[],
): FieldErrors {
  const fields: FieldErrors = {};
  for (const issue of issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[issue.path.join('.') || 'body'] ??= getFieldErrorCode(issue);
  }
  return fields;
}
