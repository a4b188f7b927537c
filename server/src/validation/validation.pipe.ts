import { StandardSchemaValidationPipe } from '@nestjs/common';
import type { z } from 'zod';
import { createValidationError } from '../errors/api-error.js';
import { toFieldErrors } from './field-errors.js';

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    // Every schema of this API is a zod schema.
    exceptionFactory: issues =>
      createValidationError(toFieldErrors(issues as z.core.$ZodIssue[])),
  });
}
