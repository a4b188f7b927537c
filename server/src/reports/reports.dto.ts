import { MAX_LENGTHS, REPORT_TOPICS } from '@naqous/domain';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../validation/fields.js';
import {
  instantField,
  nullableTextField,
  uuidField,
} from '../validation/response-fields.js';

export const reportCreateSchema = z
  .object({
    id: idSchema,
    churchId: idSchema,
    topic: z.enum(REPORT_TOPICS),
    message: createTextSchema(MAX_LENGTHS.reportMessage).min(1),
  })
  .meta({ id: 'ReportCreate' });
export type ReportCreate = z.infer<typeof reportCreateSchema>;

export const reportsQuerySchema = z.object({
  status: z.enum(['open', 'resolved']).default('open'),
});
export type ReportsQuery = z.infer<typeof reportsQuerySchema>;

export const reportSchema = z
  .object({
    id: uuidField,
    churchId: uuidField,
    church: z.object({
      nameEn: nullableTextField,
      nameAr: nullableTextField,
      town: z.string(),
      townAr: nullableTextField,
      groupingId: uuidField,
    }),
    topic: z.enum(REPORT_TOPICS),
    message: z.string(),
    createdAt: instantField,
    resolvedAt: instantField.nullable(),
  })
  .meta({ id: 'Report' });
export type Report = z.infer<typeof reportSchema>;
