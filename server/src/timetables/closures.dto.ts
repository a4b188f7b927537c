import { MAX_LENGTHS } from '@naqous/domain';
import { z } from 'zod';
import {
  createOptionalTextSchema,
  dateSchema,
  idSchema,
  versionSchema,
} from '../validation/fields.js';
import {
  dateField,
  integerField,
  nullableTextField,
  uuidField,
} from '../validation/response-fields.js';

const closureFieldsSchema = z
  .object({
    startDate: dateSchema,
    endDate: dateSchema,
    noteEn: createOptionalTextSchema(MAX_LENGTHS.note),
    noteAr: createOptionalTextSchema(MAX_LENGTHS.note),
  })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ['endDate'],
    message: 'end_before_start',
  });

export const closureCreateSchema = closureFieldsSchema
  .safeExtend({ id: idSchema, churchId: idSchema })
  .meta({ id: 'ClosureCreate' });
export type ClosureCreate = z.infer<typeof closureCreateSchema>;

export const closureUpdateSchema = closureFieldsSchema
  .safeExtend({ version: versionSchema })
  .meta({ id: 'ClosureUpdate' });
export type ClosureUpdate = z.infer<typeof closureUpdateSchema>;

export const closureSchema = z
  .object({
    id: uuidField,
    churchId: uuidField,
    startDate: dateField,
    endDate: dateField,
    noteEn: nullableTextField,
    noteAr: nullableTextField,
    version: integerField,
  })
  .meta({ id: 'Closure' });
