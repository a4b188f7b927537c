import { MAX_LENGTHS } from '@naqous/domain';
import { z } from 'zod';
import { CHANGE_ACTIONS, RECORD_TYPES } from '../database/schema/index.js';
import { createTextSchema, idSchema } from '../validation/fields.js';
import {
  instantField,
  integerField,
  nullableTextField,
  uuidField,
} from '../validation/response-fields.js';

export const recordsQuerySchema = z.object({
  q: createTextSchema(MAX_LENGTHS.name)
    .min(1)
    .describe(
      'An id, or words of a name, town, title, note or e-mail address.',
    ),
});
export type RecordsQuery = z.infer<typeof recordsQuerySchema>;

export const foundRecordSchema = z
  .object({
    recordType: z.enum(RECORD_TYPES).exclude(['report']),
    id: uuidField,
    churchId: uuidField.nullable(),
    nameEn: nullableTextField.describe(
      "The church's name for a part of its timetable; the e-mail address for staff.",
    ),
    nameAr: nullableTextField,
    detailEn: nullableTextField.describe(
      'The town of a church; the title or note of a part of its timetable.',
    ),
    detailAr: nullableTextField,
    hidden: z.boolean(),
  })
  .meta({ id: 'FoundRecord' });
export type FoundRecord = z.infer<typeof foundRecordSchema>;

export const changesQuerySchema = z.object({
  before: z.coerce
    .number()
    .int()
    .min(1)
    .optional()
    .describe('The id of the last change of the previous page.'),
  recordId: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type ChangesQuery = z.infer<typeof changesQuerySchema>;

export const changeSchema = z
  .object({
    id: integerField,
    actorEmail: nullableTextField.describe('Null for the command line.'),
    action: z.enum(CHANGE_ACTIONS),
    recordType: z.enum(RECORD_TYPES),
    recordId: uuidField.nullable(),
    churchId: uuidField.nullable(),
    nameEn: nullableTextField,
    nameAr: nullableTextField,
    changedAt: instantField,
  })
  .meta({ id: 'Change' });
export type Change = z.infer<typeof changeSchema>;
