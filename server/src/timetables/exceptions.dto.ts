import { EXCEPTION_ACTIONS, MAX_LENGTHS } from '@naqous/domain';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  timeSchema,
  versionSchema,
} from '../validation/fields.js';
import {
  dateField,
  integerField,
  nullableTextField,
  timeField,
  uuidField,
} from '../validation/response-fields.js';

const exceptionFieldsSchema = z
  .object({
    date: dateSchema,
    action: z.enum(EXCEPTION_ACTIONS),
    newStartTime: timeSchema
      .nullable()
      .default(null)
      .describe('HH:mm. Required for a move, ignored for a cancellation.'),
    note: createOptionalTextSchema(MAX_LENGTHS.note),
  })
  .refine(
    ({ action, newStartTime }) => action !== 'move' || newStartTime !== null,
    { path: ['newStartTime'], message: 'required' },
  )
  .overwrite(fields =>
    fields.action === 'cancel' ? { ...fields, newStartTime: null } : fields,
  );

export const exceptionCreateSchema = exceptionFieldsSchema
  .safeExtend({ id: idSchema, ruleId: idSchema })
  .meta({ id: 'ExceptionCreate' });
export type ExceptionCreate = z.infer<typeof exceptionCreateSchema>;

export const exceptionUpdateSchema = exceptionFieldsSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: 'ExceptionUpdate' });
export type ExceptionUpdate = z.infer<typeof exceptionUpdateSchema>;

export const exceptionSchema = z
  .object({
    id: uuidField,
    ruleId: uuidField,
    date: dateField,
    action: z.enum(EXCEPTION_ACTIONS),
    newStartTime: timeField.nullable(),
    note: nullableTextField,
    version: integerField,
  })
  .meta({ id: 'Exception' });
